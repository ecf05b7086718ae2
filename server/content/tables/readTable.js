import Papa from 'papaparse';
import {readTextFile} from '../files/readTextFile.js';
import {MAX_ERRORS_PER_TABLE, MAX_HEADER_ROW_NUMBER, MAX_TABLE_BYTES} from '../limits.js';
import {InvalidValue} from '../values/invalidValue.js';
import {cleanCell} from './cells.js';
import {findHeader} from './findHeader.js';
import {mapColumns} from './mapColumns.js';

const MAX_TITLE_CELL_COUNT = 2;

/**
 * @typedef {object} TableSchema
 * @property {Record<string, import('../values/parseField.js').Field>} fields By column name.
 * @property {(header: string) => {key: string, field: object} | null} [matchExtraColumn] Accepts columns that the editor names.
 */

/** @typedef {{file: string, line: number, values: object, isValid: boolean}} Row An invalid cell is absent from `values`. */

/** Calls `visitRow(cells, line, hasQuoteError)` for each row of `text` until it returns false. */
function visitRows(text, delimiter, visitRow) {
    let line = 1;
    let lineEndOffset = text.indexOf('\n');

    Papa.parse(text, {
        delimiter,
        newline: '\n',
        step({data: cells, errors, meta}, parser) {
            if (!visitRow(cells, line, errors.length > 0)) {
                parser.abort();
            }

            // A quoted cell can span several lines.
            while (lineEndOffset !== -1 && lineEndOffset < meta.cursor) {
                line++;
                lineEndOffset = text.indexOf('\n', lineEndOffset + 1);
            }
        },
    });
}

function hasText(cell) {
    return /[^\s\u200b]/.test(cell);
}

function isRepeatedHeader(cells, headerCells) {
    return cells[1] === headerCells[1] && cells.every((cell, index) => cleanCell(cell) === cleanCell(headerCells[index] ?? ''));
}

function parseRow(source, file, line, cells, columns) {
    const row = {file, line, values: {}, isValid: true};

    for (const {key, index, parseCell} of columns) {
        const value = parseCell(cells[index] ?? '');

        if (value instanceof InvalidValue) {
            source.addError({file, line, field: key}, value.problem);
            row.isValid = false;
        } else {
            row.values[key] = value;
        }
    }

    return row;
}

function listRequiredKeys({fields}) {
    return Object.keys(fields).filter((key) => !fields[key].isOptional);
}

function parseRows(source, file, text, schema, header) {
    const maxErrorCount = source.errors.length + MAX_ERRORS_PER_TABLE;
    const minDataCellCount = Math.max(listRequiredKeys(schema).length, MAX_TITLE_CELL_COUNT + 1);
    const rows = [];
    let rowIndex = 0;
    let headerCells = [];
    let columns = [];
    let isReadable = true;

    function readDataRow(cells, line) {
        if (cells.length > headerCells.length) {
            const advice = `Put quotes around a value that contains ${JSON.stringify(header.delimiter)}, or remove the extra cells`;
            source.addError({file, line}, `the row has ${cells.length} cells, but the header has ${headerCells.length}. ${advice}`);
        } else {
            rows.push(parseRow(source, file, line, cells, columns));
        }
    }

    visitRows(text, header.delimiter, (cells, line, hasQuoteError) => {
        if (hasQuoteError) {
            source.addError({file, line}, 'a cell starts with a quote (") and does not end with one. Put quotes around the cell and double those inside it');
            isReadable = false;
        } else if (source.errors.length >= maxErrorCount) {
            source.addError({file}, `the rows from line ${line} on were not checked, because the file already has ${MAX_ERRORS_PER_TABLE} errors`);
            isReadable = false;
        } else if (rowIndex === header.rowIndex) {
            headerCells = cells;
            columns = mapColumns(source, {file, line}, cells, schema, header.decimalMark);
            isReadable = columns !== null;
        } else if (rowIndex < header.rowIndex && cells.filter(hasText).length >= minDataCellCount) {
            source.addError({file, line}, 'the row looks like data, but it is above the header. Move it below the header, or delete it');
        } else if (rowIndex > header.rowIndex && cells.some(hasText) && !isRepeatedHeader(cells, headerCells)) {
            readDataRow(cells, line);
        }

        rowIndex++;

        return isReadable;
    });

    return isReadable ? rows : null;
}

/**
 * Reads one CSV file and reports its errors to `source`.
 *
 * @param {TableSchema} schema
 * @returns {Promise<Row[] | null>} Null when the file cannot be read to its end.
 */
export async function readTable(source, file, schema) {
    const text = await readTextFile(source, file, MAX_TABLE_BYTES);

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

    return {rows: tables.flatMap((rows) => rows ?? []), isComplete: !tables.includes(null)};
}
