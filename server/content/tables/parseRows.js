import Papa from 'papaparse';
import {MAX_ERRORS_PER_TABLE} from '../limits.js';
import {InvalidValue} from '../values/invalidValue.js';
import {cleanCell, hasText} from './cells.js';
import {mapColumns} from './mapColumns.js';

const MAX_TITLE_CELL_COUNT = 2;

/** Calls `visitRow(cells, line, hasQuoteError)` for each row of `text` until it returns false. */
function visitRows(text, delimiter, visitRow) {
    let line = 1;
    let lineEndOffset = text.indexOf('\n');

    Papa.parse(text, {
        delimiter,
        newline: '\n',
        // Fast mode splits the whole text into lines first, which takes more time and memory on a large table.
        fastMode: false,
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

/** Reports the rows above the header that are valid data, which happens when a sheet is sorted together with its header. */
function checkTitleRows(source, file, titleRows, columns) {
    for (const {cells, line} of titleRows) {
        const isValidRow = columns.every(({index, parseCell}) => !(parseCell(cells[index] ?? '') instanceof InvalidValue));

        if (isValidRow && cells.filter(hasText).length > MAX_TITLE_CELL_COUNT) {
            source.addError({file, line}, 'the row looks like data, but it is above the header. Move it below the header, or delete it');
        }
    }
}

/**
 * Converts the rows of `text` below `header`, the result of findHeader.
 *
 * @returns {import('./readTable.js').Row[] | null} Null when the text cannot be read to its end.
 */
export function parseRows(source, file, text, schema, header) {
    const maxErrorCount = source.errors.length + MAX_ERRORS_PER_TABLE;
    const titleRows = [];
    const rows = [];
    let headerCells = null;
    let columns = null;
    let unnamedIndexes = [];
    let isReadable = true;

    function readHeaderRow(cells, line) {
        headerCells = cells;
        columns = mapColumns(source, {file, line}, cells, schema, header.decimalMark);
        unnamedIndexes = [...cells.keys()].filter((index) => !hasText(cells[index]));
        isReadable = columns !== null;
    }

    function readDataRow(cells, line) {
        if (cells.length > headerCells.length) {
            const advice = `Put quotes around a value that contains ${JSON.stringify(header.delimiter)}, or remove the extra cells`;
            source.addError({file, line}, `the row has ${cells.length} cells, but the header has ${headerCells.length}. ${advice}`);

            return;
        }

        if (unnamedIndexes.some((index) => hasText(cells[index] ?? ''))) {
            source.addOmission(file, `ignored cells without a header, from line ${line} on`);
            unnamedIndexes = [];
        }

        rows.push(parseRow(source, file, line, cells, columns));
    }

    visitRows(text, header.delimiter, (cells, line, hasQuoteError) => {
        if (hasQuoteError) {
            source.addError({file, line}, 'a cell starts with a quote (") and does not end with one. Put quotes around the cell and double those inside it');
            isReadable = false;
        } else if (source.errors.length >= maxErrorCount) {
            source.addError({file}, `the rows from line ${line} on were not checked, because the file already has ${MAX_ERRORS_PER_TABLE} errors`);
            isReadable = false;
        } else if (titleRows.length < header.rowIndex) {
            titleRows.push({cells, line});
        } else if (headerCells === null) {
            readHeaderRow(cells, line);
        } else if (cells.some(hasText) && !isRepeatedHeader(cells, headerCells)) {
            readDataRow(cells, line);
        }

        return isReadable;
    });

    if (!isReadable) {
        return null;
    }

    checkTitleRows(source, file, titleRows, columns);

    return rows;
}
