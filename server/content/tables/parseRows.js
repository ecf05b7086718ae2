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

/** Returns whether most of `cells` are valid in `columns`, so that a row with a typing error counts too. */
function resemblesData(cells, columns) {
    const validColumns = columns.filter(({index, parseCell}) => !(parseCell(cells[index] ?? '') instanceof InvalidValue));
    const validCellCount = validColumns.filter(({index}) => hasText(cells[index] ?? '')).length;

    return validCellCount > columns.length - validColumns.length;
}

/** Reports the rows above the header that are more than a title. Data gets there when a sheet is sorted together with its header. */
function checkTitleRows(source, file, titleRows, columns) {
    for (const {cells, line} of titleRows.filter((row) => row.cells.filter(hasText).length > MAX_TITLE_CELL_COUNT)) {
        if (resemblesData(cells, columns)) {
            source.addError({file, line}, 'the row looks like data, but it is above the header. Move it below the header, or delete it');
        } else {
            source.addOmission(file, `ignored line ${line}, which is above the header`);
        }
    }
}

/** Returns whether the cell at `index` can be the previous column's number, shifted by the comma of an unquoted number such as 2,480. */
function isShiftedNumber(cells, index, columns) {
    const previousColumn = columns.find((column) => column.index === index - 1);

    return previousColumn !== undefined && /^\d/.test(cells[index] ?? '') && !(previousColumn.parseCell(cells[index]) instanceof InvalidValue);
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
    let namedCellCount = 0;
    let isReadable = true;

    function readHeaderRow(cells, line) {
        headerCells = cells;
        columns = mapColumns(source, {file, line}, cells, schema, header.decimalMark);
        unnamedIndexes = [...cells.keys()].filter((index) => !hasText(cells[index]));
        namedCellCount = cells.findLastIndex(hasText) + 1;
        isReadable = columns !== null;
    }

    function readDataRow(cells, line) {
        const isShifted = header.delimiter === ',' && cells.length > namedCellCount && isShiftedNumber(cells, namedCellCount, columns);

        if (cells.length > headerCells.length || isShifted) {
            const advice = `Put quotes around a value that contains ${JSON.stringify(header.delimiter)}, or remove the extra cells`;
            source.addError({file, line}, `the row has ${cells.length} cells, but the header has ${namedCellCount}. ${advice}`);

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
