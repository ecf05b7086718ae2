/**
 * Returns `rows` in the order of their keys, and reports each row that repeats the key of an earlier one.
 * A row whose key is undefined already has an error and is left out.
 *
 * @param {{file: string, line: number | null, values: object}[]} rows
 * @param {{field: string, getKey: (values: object) => string | undefined, describeKey: (values: object) => string}} key
 */
export function sortUniqueRows(source, rows, {field, getKey, describeKey}) {
    const rowByKey = new Map();

    for (const row of rows) {
        const key = getKey(row.values);
        const firstRow = rowByKey.get(key);

        if (firstRow !== undefined) {
            const firstLocation = firstRow.line === null ? firstRow.file : `${firstRow.file}:${firstRow.line}`;
            source.addError({file: row.file, line: row.line, field}, `is a duplicate: ${describeKey(row.values)} is already in ${firstLocation}`);
        } else if (key !== undefined) {
            rowByKey.set(key, row);
        }
    }

    return [...rowByKey.keys()].sort().map((key) => rowByKey.get(key));
}

export const ID_KEY = {field: 'id', getKey: ({id}) => id?.toLowerCase(), describeKey: ({id}) => `"${id}"`};
