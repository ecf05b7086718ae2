import {readTables} from '../tables/readTable.js';
import {parseDate} from '../values/dates.js';
import {parseId, parseSingleLine} from '../values/text.js';
import {ID_KEY, sortUniqueRows} from '../uniqueRows.js';

/** Returns entries whose records are FanArt, sorted by id. */
export async function readFanArt(source, files, {parseHeroId, mediaLibrary}) {
    const fields = {
        id: {parse: parseId},
        image: {parse: parseSingleLine, aliases: ['imageUrl']},
        artistHandle: {parse: parseSingleLine, aliases: ['artist']},
        heroId: {parse: parseHeroId, isOptional: true, aliases: ['hero', 'heroName']},
        addedAt: {parse: parseDate, aliases: ['added', 'date']},
    };
    const {rows} = await readTables(source, files, {fields});

    return Promise.all(
        sortUniqueRows(source, rows, ID_KEY).map(async ({file, line, values}) => ({
            file,
            record: {
                id: values.id,
                imageUrl: await mediaLibrary.loadImageUrl(values.image, 'editorial', {file, line, field: 'image'}),
                artistHandle: values.artistHandle,
                heroId: values.heroId ?? null,
                addedAt: values.addedAt,
            },
        })),
    );
}
