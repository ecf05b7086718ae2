import {calculateSum} from '../collections.js';

// Widths are in em, and are rounded up from those of Inter SemiBold.
const MIN_COLUMN_WIDTH = 2;
const MAX_COLUMN_WIDTH = 14;
const PREFERRED_MAX_LINE_COUNT = 3;

function estimateCharacterWidth(character) {
    if (" .,:;!'Iijl".includes(character)) {
        return 0.33;
    }

    if ('MWmw@%'.includes(character) || character > '\u017f') {
        return 1.05;
    }

    return character === character.toLowerCase() ? 0.67 : 0.78;
}

function findMaxWidth(texts) {
    const widths = texts.map((text) => calculateSum([...text].map(estimateCharacterWidth)));

    return widths.reduce((maxWidth, width) => Math.max(maxWidth, width), MIN_COLUMN_WIDTH);
}

function measureColumn(cellTexts) {
    const maxWidth = findMaxWidth(cellTexts);
    const wordWidth = findMaxWidth(cellTexts.flatMap((text) => text.split(' ')));

    return {minWidth: Math.min(Math.max(wordWidth, maxWidth / PREFERRED_MAX_LINE_COUNT), MAX_COLUMN_WIDTH), maxWidth};
}

/**
 * Sizes the columns of a table from its text, because React Native has no table layout.
 *
 * @param {string[][]} textRows
 * @returns {import('./blocks.js').TableColumn[]}
 */
export function measureColumns(textRows) {
    const columnCount = textRows.reduce((count, texts) => Math.max(count, texts.length), 0);

    return Array.from({length: columnCount}, (_, columnIndex) => measureColumn(textRows.map((texts) => texts[columnIndex] ?? '')));
}
