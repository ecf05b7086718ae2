import {unescape as decodeUrl} from 'node:querystring';
import MarkdownIt from 'markdown-it';
import {isHttpsUrl} from '../../../src/core/feed/richText.js';
import {quoteText} from '../values/invalidValue.js';
import {hasControlCharacter} from '../values/text.js';
import {sanitizeRichText} from './sanitizeRichText.js';

const markdown = new MarkdownIt({html: false, linkify: false, typographer: false});

// By default a javascript: link stays in the text unreported. As a token, it gets an error.
markdown.validateLink = () => true;

// Keeps a hidden token for each link definition, for checkLinkDefinitions.
markdown.disable('strip_references');

/** Returns the inline tokens and code blocks of `blockTokens`, each with its location. */
function listContentTokens(blockTokens, {file, firstLine}) {
    const entries = [];
    let line = firstLine;

    for (const blockToken of blockTokens) {
        line = blockToken.map === null ? line : firstLine + blockToken.map[0];

        for (const token of blockToken.children ?? [blockToken]) {
            entries.push({token, location: {file, line, field: 'body'}});
            line += token.type === 'softbreak' || token.type === 'hardbreak' ? 1 : 0;
        }
    }

    return entries;
}

function checkToken(source, {token, location}, checkText) {
    if (token.type === 'link_open' && !isHttpsUrl(token.attrGet('href'))) {
        source.addError(location, `has a link that does not start with https://, ${quoteText(token.attrGet('href'))}`);
    } else if (token.type === 'text' && token.content.includes('<!--')) {
        source.addError(location, 'has an HTML comment, which players would see as text. Remove it');
    } else if (hasControlCharacter(token.content)) {
        source.addError(location, `has a control character in ${quoteText(token.content)}`);
    } else {
        checkText(token.attrGet('href') ?? token.content, location);
    }
}

function countTableCells(rowText) {
    return rowText
        .replace(/^[\s>]*\|?/, '')
        .trimEnd()
        .replace(/\|$/, '')
        .split(/(?<!\\)\|/).length;
}

/** Markdown drops the cells of a table row that the header has no column for. */
function checkTableRows(source, blockTokens, {file, firstLine, text}) {
    const lines = text.split('\n');
    let columnCount = 0;

    for (const {type, map} of blockTokens) {
        if (type === 'table_open') {
            columnCount = countTableCells(lines[map[0]]);
        } else if (type === 'tr_open' && countTableCells(lines[map[0]]) > columnCount) {
            source.addError({file, line: firstLine + map[0], field: 'body'}, 'has a table row with more cells than its header. Write a | inside a cell as \\|');
        }
    }
}

/** Markdown reads a line such as "[Buff]: Orsk" as the definition of a link, and drops it when no link uses its label. */
function checkLinkDefinitions(source, entries) {
    const isDefinition = ({token}) => token.type === 'reference_definition';
    const usedLabels = new Set(entries.filter((entry) => !isDefinition(entry)).map(({token}) => token.meta?.label));

    for (const {token, location} of entries.filter(isDefinition)) {
        if (!usedLabels.has(token.meta.label)) {
            source.addError(location, 'has a "[label]: text" line, which Markdown hides as a link definition. Write \\[ at its start, or delete it');
        }
    }
}

async function resolveImage({token, location}, mediaLibrary) {
    const image = await mediaLibrary.loadImage(decodeUrl(token.attrGet('src')), 'editorial', location);

    if (image !== null) {
        token.attrs = Object.entries({src: image.url, width: String(image.width), height: String(image.height), alt: ''});
    }
}

/**
 * Renders a Markdown body as sanitized HTML. HTML in the Markdown stays text.
 *
 * @param {{file: string, firstLine: number, text: string}} body
 * @param {(text: string, location: object) => void} [checkText] Receives each run of text and each link target.
 */
export async function renderMarkdown(source, body, mediaLibrary, checkText = () => {}) {
    // Pasted non-breaking spaces would disable Markdown syntax and line wrapping. An intended one is written as &nbsp;.
    const blockTokens = markdown.parse(body.text.replaceAll('\u00a0', ' '), {});
    const entries = listContentTokens(blockTokens, body);

    entries.forEach((entry) => checkToken(source, entry, checkText));
    checkTableRows(source, blockTokens, body);
    checkLinkDefinitions(source, entries);
    await Promise.all(entries.filter(({token}) => token.type === 'image').map((entry) => resolveImage(entry, mediaLibrary)));

    return sanitizeRichText(markdown.renderer.render(blockTokens, markdown.options, {}));
}

/** Renders `texts` as an HTML list, without interpreting Markdown or HTML in them. */
export function renderTextList(texts) {
    return `<ul>${texts.map((text) => `<li>${markdown.utils.escapeHtml(text)}</li>`).join('')}</ul>`;
}
