import {groupElements} from '../../../src/core/collections.js';
import {normalizeName} from '../../../src/core/heroes/normalizeName.js';
import {quoteText} from '../values/invalidValue.js';
import {findNearestName} from '../values/names.js';
import {cleanCell, createCellParser} from './cells.js';

const PERCENT_UNIT_PATTERN = /(?:\bin )?(?:%|percent(?:age)?|pct)/i;

/** Returns the indexes of the `headers` that spell `key` or, when there is none, the first alias of `field` that occurs. */
export function findColumnIndexes(headers, key, {aliases = []}) {
    const normalizedHeaders = headers.map((header) => normalizeName(header.replace(PERCENT_UNIT_PATTERN, '')));
    const name = [key, ...aliases].map(normalizeName).find((candidate) => normalizedHeaders.includes(candidate));

    return [...headers.keys()].filter((index) => normalizedHeaders[index] === name);
}

/** Returns the element of `headers` that is probably a typing error for `key`. */
function findMisspelling(key, headers) {
    const nearest = findNearestName(key, headers);

    return nearest?.editDistance <= (key.length > 5 ? 2 : 1) ? nearest.name : undefined;
}

function listHeaderProblems(fields, columns, extraHeaders) {
    const columnsByKey = groupElements(columns, (column) => column.key);
    const problems = [];

    for (const [key, keyColumns] of columnsByKey) {
        if (keyColumns.length > 1) {
            problems.push({key, problem: `has duplicate columns, numbers ${keyColumns.map((column) => column.index + 1).join(' and ')}. Keep one`});
        }
    }

    for (const key of Object.keys(fields).filter((fieldKey) => !columnsByKey.has(fieldKey))) {
        const misspelling = findMisspelling(key, extraHeaders);

        if (misspelling !== undefined) {
            problems.push({key, problem: `column is missing, and the header ${quoteText(misspelling)} looks like a misspelling of it. Rename that header`});
        } else if (!fields[key].isOptional) {
            problems.push({key, problem: `column is missing from the header. ${fields[key].missingAdvice ?? 'Add it'}`});
        }
    }

    return problems;
}

/**
 * Assigns the cells of the header row at `location` to the fields of `schema`. Returns null after reporting an unusable header.
 *
 * @returns {{key: string, index: number, parseCell: (cell: string) => unknown}[] | null}
 */
export function mapColumns(source, location, headerCells, {fields, matchExtraColumn = () => null}, decimalMark) {
    const headers = headerCells.map(cleanCell);
    const columns = Object.entries(fields).flatMap(([key, field]) => findColumnIndexes(headers, key, field).map((index) => ({key, field, index})));
    const fieldIndexes = new Set(columns.map((column) => column.index));
    const extraHeaders = [];

    for (const [index, header] of headers.entries()) {
        const extraColumn = matchExtraColumn(header);

        if (extraColumn !== null) {
            columns.push({...extraColumn, index});
        } else if (header !== '' && !fieldIndexes.has(index)) {
            extraHeaders.push(header);
        }
    }

    const problems = listHeaderProblems(fields, columns, extraHeaders);

    if (problems.length > 0) {
        problems.forEach(({key, problem}) => source.addError({...location, field: key}, problem));

        return null;
    }

    if (extraHeaders.length > 0) {
        source.addOmission(location.file, `ignored ${extraHeaders.length === 1 ? 'column' : 'columns'} ${extraHeaders.map(quoteText).join(', ')}`);
    }

    return columns.map(({key, field, index}) => ({
        key,
        index,
        parseCell: createCellParser(field, {decimalMark, hasPercentHeader: PERCENT_UNIT_PATTERN.test(headers[index])}),
    }));
}
