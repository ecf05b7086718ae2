import {compareStrings} from '../../src/core/collections.js';
import {quoteText} from './values/invalidValue.js';

/**
 * The values that no two rows may share.
 *
 * @typedef {object} UniqueKey
 * @property {string} field The field that a duplicate is reported at.
 * @property {(first: object, second: object) => number} compareValues
 * @property {(values: object) => string} describeValues
 */

/** Returns the UniqueKey of one text `field`, ignoring case. */
export function createTextKey(field) {
    return {
        field,
        compareValues: (first, second) => compareStrings(first[field].toLowerCase(), second[field].toLowerCase()),
        describeValues: (values) => quoteText(values[field]),
    };
}

export const ID_KEY = createTextKey('id');

/**
 * Returns `rows` sorted by a key. A row that repeats the key of an earlier one is reported and left out.
 * So is, without a second error, a row whose `field` is invalid.
 *
 * @param {{file: string, line: number | null, values: object}[]} rows
 * @param {UniqueKey} key
 */
export function sortUniqueRows(source, rows, {field, compareValues, describeValues}) {
    const sortedRows = rows.filter((row) => row.values[field] !== undefined).sort((first, second) => compareValues(first.values, second.values));
    const uniqueRows = [];

    for (const row of sortedRows) {
        const previousRow = uniqueRows.at(-1);

        if (previousRow === undefined || compareValues(previousRow.values, row.values) !== 0) {
            uniqueRows.push(row);
        } else {
            const previousLocation = previousRow.line === null ? previousRow.file : `${previousRow.file}:${previousRow.line}`;
            source.addError({file: row.file, line: row.line, field}, `is a duplicate: ${describeValues(row.values)} is already in ${previousLocation}`);
        }
    }

    return uniqueRows;
}
