import {isAlias, isScalar, Scalar} from 'yaml';
import {quoteText} from '../values/invalidValue.js';

export const QUOTE_ADVICE = 'Put the value in quotes';

/** The escapes that programs write. Any other backslash in double quotes is more likely a typed character, as in "x\_x". */
const INTENDED_ESCAPE_PATTERN = /\\["\\nuU \n]|\\x[\dA-F]{2}/g;

/** A continuation line that starts like a list entry. A negative number does not count. */
const INDENTED_ENTRY_PATTERN = /\n[ \t]*(-(?!\d).*)/;

/** Returns a comment that may have been typed as the start or the end of the unquoted scalar `node`, without its "#". */
function findAdjacentComment(node, yamlText) {
    const [startOffset, endOffset] = node.range;

    // Comment lines below an empty value are entries that were commented out.
    if (node.value === '') {
        return /^[ \t]*#(.*)/.exec(yamlText.slice(endOffset))?.[1];
    }

    const linePrefix = yamlText.slice(yamlText.lastIndexOf('\n', startOffset) + 1, startOffset);

    return linePrefix.trim() === '' ? (node.commentBefore ?? node.comment) : node.comment;
}

/** Returns how YAML syntax would alter the typed text of `node`, or null when it would not. `yamlText` is the text of the document. */
export function findAlteration(node, yamlText) {
    if (isAlias(node)) {
        return `starts with "*", which YAML reads as an alias, and aliases are not allowed. ${QUOTE_ADVICE}`;
    }

    if (node.anchor !== undefined) {
        return `starts with "&", which YAML reads as an anchor, and anchors and aliases are not allowed. ${QUOTE_ADVICE}`;
    }

    if (node.tag !== undefined) {
        return `starts with "!", which YAML reads as a tag. ${QUOTE_ADVICE}`;
    }

    if (!isScalar(node)) {
        return null;
    }

    const [startOffset, endOffset] = node.range;
    const typedText = yamlText.slice(startOffset, endOffset);
    const indentedEntry = node.type === Scalar.PLAIN ? INDENTED_ENTRY_PATTERN.exec(typedText)?.[1] : undefined;
    const comment = node.type === Scalar.PLAIN ? findAdjacentComment(node, yamlText) : undefined;

    if (comment !== undefined) {
        return `would lose ${quoteText(`#${comment}`.trim())}, which YAML reads as a comment. ${QUOTE_ADVICE}, or move the comment above the key`;
    }

    if (indentedEntry !== undefined) {
        return `would be joined with the line ${quoteText(indentedEntry)}. Indent that line like the other entries, or put the whole value in quotes`;
    }

    if (node.type === Scalar.QUOTE_DOUBLE && typedText.replace(INTENDED_ESCAPE_PATTERN, '').includes('\\')) {
        return 'has a backslash, which YAML reads as an escape inside double quotes. Use single quotes';
    }

    return null;
}
