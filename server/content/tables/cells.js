import {MAX_CELL_LENGTH} from '../limits.js';
import {InvalidValue, rejectText} from '../values/invalidValue.js';
import {parseField} from '../values/parseField.js';

const MAX_CACHE_SIZE = 2048;
const SPREADSHEET_ERROR_PATTERN = /^#(?:NAME\?|REF!|VALUE!|DIV\/0!|NUM!|NULL!|ERROR!)$/;

/** Matches the second cell of `a, "b"`, which keeps its quotes because a space precedes them. */
const INDENTED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;

/** Replaces non-breaking spaces, removes zero-width spaces and trims `cell`. */
export function cleanCell(cell) {
    if (!/[\s\u200b]/.test(cell)) {
        return cell;
    }

    return cell
        .replace(INDENTED_QUOTES_PATTERN, '$1')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(/[\u200b\ufeff]/g, '')
        .trim();
}

export function hasText(cell) {
    return cleanCell(cell) !== '';
}

function parseCell(field, cell, format) {
    if (cell.length > MAX_CELL_LENGTH) {
        return rejectText(cell, `must be at most ${MAX_CELL_LENGTH} characters`);
    }

    const text = cleanCell(cell);

    return SPREADSHEET_ERROR_PATTERN.test(text) ? new InvalidValue(`holds the spreadsheet formula error ${text}`) : parseField(field, text, format);
}

/** Returns a function that converts the cells of one column. Statistics repeat few distinct cells many times, so results are cached. */
export function createCellParser(field, format) {
    const valueByCell = new Map();

    return (cell) => {
        let value = valueByCell.get(cell);

        if (value === undefined) {
            value = parseCell(field, cell, format);

            if (valueByCell.size < MAX_CACHE_SIZE) {
                valueByCell.set(cell, value);
            }
        }

        return value;
    };
}
