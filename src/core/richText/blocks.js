/**
 * @typedef {{text: string, isBold?: boolean, isItalic?: boolean, isStruck?: boolean, isCode?: boolean, url?: string}} Span
 *
 * @typedef {{type: 'paragraph', spans: Span[], headingLevel?: 2 | 3 | 4}} ParagraphBlock
 * @typedef {{type: 'list', items: {marker: string, blocks: Block[]}[]}} ListBlock
 * @typedef {{type: 'quote', blocks: Block[]}} QuoteBlock
 * @typedef {{type: 'code', text: string}} CodeBlock
 * @typedef {{type: 'image', path: string, description: string, size: {width: number, height: number} | null}} ImageBlock
 * @typedef {{type: 'table', rows: {isHeader: boolean, cells: Block[][]}[], columns: TableColumn[]}} TableBlock
 * @typedef {{minWidth: number, maxWidth: number}} TableColumn The widths, in em, that a column needs with and without wrapping.
 *
 * @typedef {ParagraphBlock | ListBlock | QuoteBlock | CodeBlock | ImageBlock | TableBlock | {type: 'rule'}} Block
 */

/** The span of a `br` element. It is compared by identity, because a newline in any other span is only a space. */
export const LINE_BREAK = {text: '\n'};

/** Replaces each newline of the HTML source with a space. Other spaces are kept, because they can be part of a player's handle. */
function removeSourceNewlines(span, spanIndex, spans) {
    if (span === LINE_BREAK) {
        return span;
    }

    let text = span.text.replace(/[ \t\r\n]+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : whitespace));

    if (spanIndex === 0 || spans[spanIndex - 1] === LINE_BREAK) {
        text = text.replace(/^\n/, '');
    }

    if (spanIndex === spans.length - 1) {
        text = text.replace(/\n$/, '');
    }

    return {...span, text: text.replaceAll('\n', ' ')};
}

/**
 * Wraps each run of spans in a paragraph, and omits a run that is only whitespace.
 *
 * @param {(Block | Span)[]} fragments
 * @returns {Block[]}
 */
export function groupIntoBlocks(fragments) {
    const blocks = [];
    let spans = [];

    function flushSpans() {
        if (spans.some((span) => span.text.trim() !== '')) {
            blocks.push({type: 'paragraph', spans: spans.map(removeSourceNewlines).filter((span) => span.text !== '')});
        }

        spans = [];
    }

    for (const fragment of fragments) {
        if (fragment.type === undefined) {
            spans.push(fragment);
        } else {
            flushSpans();
            blocks.push(fragment);
        }
    }

    flushSpans();

    return blocks;
}
