import {readTables} from '../tables/readTable.js';
import {createReferenceParser} from '../values/names.js';
import {parseId, parseSingleLine} from '../values/text.js';
import {ID_KEY, sortUniqueRows} from '../uniqueRows.js';

const ITEM_SCHEMA = {
    fields: {
        id: {parse: parseId, aliases: ['itemId']},
        name: {parse: parseSingleLine, aliases: ['itemName', 'item']},
        icon: {parse: parseSingleLine, isOptional: true, aliases: ['iconUrl']},
    },
};

/** Returns the Item records, sorted by id, and a ValueParser for references to them. */
export async function readItems(source, files, {mediaLibrary}) {
    const {rows, isComplete} = await readTables(source, files, ITEM_SCHEMA);
    const items = await Promise.all(
        sortUniqueRows(source, rows, ID_KEY).map(async ({file, line, values}) => ({
            id: values.id,
            name: values.name,
            iconUrl: await mediaLibrary.loadImageUrl(values.icon, 'icon', {file, line, field: 'icon'}),
        })),
    );

    // An unreadable items.csv is one error, not one more for each item of each build.
    return {items, parseItemId: isComplete ? createReferenceParser(items, 'an item in items.csv') : parseSingleLine};
}
