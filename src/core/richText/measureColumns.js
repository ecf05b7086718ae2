const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_LENGTH = 24;
const PREFERRED_MAX_LINE_COUNT = 3;

function findMaxLength(sequences) {
    return sequences.reduce((maxLength, sequence) => Math.max(maxLength, sequence.length), 0);
}

function measureColumn(cellTexts) {
    const maxLength = Math.max(findMaxLength(cellTexts), MIN_COLUMN_LENGTH);
    const wordLength = findMaxLength(cellTexts.flatMap((text) => text.split(' ')));
    const wrappedLength = Math.max(wordLength, Math.ceil(maxLength / PREFERRED_MAX_LINE_COUNT), MIN_COLUMN_LENGTH);

    return {minLength: Math.min(wrappedLength, MAX_COLUMN_LENGTH), maxLength};
}

/**
 * Sizes the columns of a table from its text, because React Native has no table layout.
 *
 * @param {string[][]} textRows
 * @returns {import('./blocks.js').TableColumn[]}
 */
export function measureColumns(textRows) {
    return Array.from({length: findMaxLength(textRows)}, (_, columnIndex) => measureColumn(textRows.map((texts) => texts[columnIndex] ?? '')));
}
