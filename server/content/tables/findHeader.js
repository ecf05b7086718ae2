import Papa from 'papaparse';
import {MAX_HEADER_ROW_NUMBER} from '../limits.js';
import {findColumnIndexes} from './mapColumns.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_SEARCHED_LENGTH = 64 * 1024;

// Cells such as 51,2 and 0.125, whose separator cannot be a thousands separator.
const DECIMAL_COMMA_PATTERN = /[";\t] ?[+-]?(?:0,\d+|[\d.]+,(?:\d{1,2}|\d{4,}))\s?%?(?:[";\t]|$)/m;
const DECIMAL_POINT_PATTERN = /[";\t] ?[+-]?(?:0\.\d+|[\d,]+\.(?:\d{1,2}|\d{4,}))\s?%?(?:[";\t]|$)/m;

function detectDecimalMark(text, delimiter) {
    if (DECIMAL_COMMA_PATTERN.test(text)) {
        return ',';
    }

    return delimiter === ',' || DECIMAL_POINT_PATTERN.test(text) ? '.' : null;
}

/**
 * Finds the row and delimiter that name the most `fields`. Returns null when no row names any.
 *
 * @returns {{delimiter: string, rowIndex: number, decimalMark: '.' | ',' | null} | null}
 */
export function findHeader(text, fields) {
    const candidates = DELIMITERS.flatMap((delimiter) => {
        const rows = Papa.parse(text.slice(0, MAX_SEARCHED_LENGTH), {delimiter, newline: '\n'}).data.slice(0, MAX_HEADER_ROW_NUMBER);

        return rows.map((cells, rowIndex) => ({
            delimiter,
            rowIndex,
            fieldCount: Object.entries(fields).filter(([key, field]) => findColumnIndexes(cells, key, field).length > 0).length,
        }));
    });
    const [best] = candidates.filter(({fieldCount}) => fieldCount > 0).sort((first, second) => second.fieldCount - first.fieldCount);

    return best ? {delimiter: best.delimiter, rowIndex: best.rowIndex, decimalMark: detectDecimalMark(text, best.delimiter)} : null;
}
