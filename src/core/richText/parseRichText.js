import {DomUtils, parseDocument} from 'htmlparser2';
import {RICH_TEXT_ATTRIBUTES} from '../feed/richText.js';
import {escapeHtml} from '../guides/htmlPage.js';
import {sanitizeArticleBody} from '../guides/sanitizeArticleBody.js';
import {groupIntoBlocks, LINE_BREAK} from './blocks.js';
import {measureColumns} from './measureColumns.js';

/** Deeper lists and quotes are not indented, because a small phone would have no width left for their text. */
export const MAX_INDENT_DEPTH = 5;

const BULLETS = ['•', '–'];
const FORMAT_BY_TAG = {strong: {isBold: true}, em: {isItalic: true}, s: {isStruck: true}, code: {isCode: true}};

function renderImageTag(attributes) {
    return `<img ${RICH_TEXT_ATTRIBUTES.img.map((name) => `${name}="${escapeHtml(attributes[name] ?? '')}"`).join(' ')}>`;
}

function listChildElements(element, tagNames) {
    return element.children.filter((child) => tagNames.includes(child.name));
}

function convertInline(element, context, addedFormat) {
    const childContext = {...context, format: {...context.format, ...addedFormat}};

    return element.children.flatMap((child) => convertNode(child, childContext));
}

function convertBlocks(element, context) {
    return groupIntoBlocks(element.children.flatMap((child) => convertNode(child, context)));
}

function convertList(element, context) {
    const firstNumber = /^\d{1,9}$/.test(element.attribs.start) ? Number(element.attribs.start) : 1;
    const items = listChildElements(element, ['li']).map((item, itemIndex) => ({
        marker: element.name === 'ol' ? `${firstNumber + itemIndex}.` : BULLETS[context.depth % BULLETS.length],
        blocks: convertBlocks(item, {...context, depth: context.depth + 1}),
    }));

    return {type: 'list', items};
}

function convertQuote(element, context) {
    return {type: 'quote', blocks: convertBlocks(element, {...context, depth: context.depth + 1})};
}

function convertTable(element, context) {
    const sections = [element, ...listChildElements(element, ['thead', 'tbody'])];
    const cellRows = sections.flatMap((section) => listChildElements(section, ['tr'])).map((row) => listChildElements(row, ['th', 'td']));

    return {
        type: 'table',
        rows: cellRows.map((cells) => ({isHeader: cells.every((cell) => cell.name === 'th'), cells: cells.map((cell) => convertBlocks(cell, context))})),
        columns: measureColumns(cellRows.map((cells) => cells.map(DomUtils.textContent))),
    };
}

function convertImage({src, alt, width, height}) {
    const hasSize = [width, height].every((length) => /^[1-9]\d{0,4}$/.test(length));

    return {type: 'image', path: src, description: alt, size: hasSize ? {width: Number(width), height: Number(height)} : null};
}

/** Returns a block, a span, or a list of both. */
function convertNode(node, context) {
    if (node.type === 'text') {
        return {...context.format, text: node.data};
    }

    switch (node.name) {
        case 'p':
        case 'li':
            return convertBlocks(node, context);
        case 'h2':
        case 'h3':
        case 'h4':
            return convertBlocks(node, context).map((block) => (block.type === 'paragraph' ? {...block, headingLevel: Number(node.name[1])} : block));
        case 'ul':
        case 'ol':
            return context.depth < MAX_INDENT_DEPTH ? convertList(node, context) : convertBlocks(node, context);
        case 'blockquote':
            return context.depth < MAX_INDENT_DEPTH ? convertQuote(node, context) : convertBlocks(node, context);
        case 'table':
            return convertTable(node, context);
        case 'pre':
            return {type: 'code', text: DomUtils.textContent(node).trimEnd()};
        case 'img':
            return convertImage(node.attribs);
        case 'hr':
            return {type: 'rule'};
        case 'br':
            return LINE_BREAK;
        case 'a':
            return convertInline(node, context, context.allowsLinks ? {url: node.attribs.href} : {});
        default:
            return convertInline(node, context, FORMAT_BY_TAG[node.name]);
    }
}

/**
 * Converts a body of the feed to blocks that native components can render. Without `allowsLinks`, a link is only its text.
 *
 * @returns {import('./blocks.js').Block[]}
 */
export function parseRichText(html, {allowsLinks}) {
    return convertBlocks(parseDocument(sanitizeArticleBody(html, renderImageTag)), {allowsLinks, depth: 0, format: {}});
}
