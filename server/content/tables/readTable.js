import {readTextFile} from '../files/readTextFile.js';
import {MAX_HEADER_ROW_NUMBER, MAX_TABLE_BYTES} from '../limits.js';
import {findHeader} from './findHeader.js';
import {parseRows} from './parseRows.js';

/**
 * @typedef {object} TableSchema
 * @property {Record<string, import('../values/parseField.js').Field>} fields By column name.
 * @property {(header: string) => {key: string, field: object} | null} [matchExtraColumn] Accepts columns that the editor names.
 * @property {number} [maxByteLength]
 */

/** @typedef {{file: string, line: number, values: object, isValid: boolean}} Row An invalid cell is absent from `values`. */

function listRequiredKeys({fields}) {
    return Object.keys(fields).filter((key) => !fields[key].isOptional);
}

/**
 * Reads one CSV file and reports its errors to `source`.
 *
 * @param {TableSchema} schema
 * @returns {Promise<Row[] | null>} Null when the file cannot be read to its end.
 */
async function readTable(source, file, schema) {
    const text = await readTextFile(source, file, schema.maxByteLength ?? MAX_TABLE_BYTES);

    if (text === null) {
        return null;
    }

    const header = findHeader(text, schema.fields);

    if (header === null) {
        const expectedHeader = `${listRequiredKeys(schema).join(', ')}, separated by commas, semicolons or tabs`;
        source.addError({file, line: 1}, `the file has no header in its first ${MAX_HEADER_ROW_NUMBER} rows. Expected the columns ${expectedHeader}`);

        return null;
    }

    return parseRows(source, file, text, schema, header);
}

/** Reads `files` as one table. `isComplete` is false when one of them cannot be read to its end. */
export async function readTables(source, files, schema) {
    const tables = [];

    for (const file of files) {
        tables.push(await readTable(source, file, schema));
    }

    return {rows: [].concat(...tables.filter((rows) => rows !== null)), isComplete: !tables.includes(null)};
}
