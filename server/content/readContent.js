import {listContentFiles} from './files/listContentFiles.js';
import {createMediaLibrary} from './media/createMediaLibrary.js';
import {readFanArt} from './readers/readFanArt.js';
import {readGuides} from './readers/readGuides.js';
import {readHeroDetails} from './readers/readHeroDetails.js';
import {buildHeroEntry, readHeroTable} from './readers/readHeroes.js';
import {readItems} from './readers/readItems.js';
import {readMatchups} from './readers/readMatchups.js';
import {groupMetaRows, readMetaRows} from './readers/readMeta.js';
import {readNews} from './readers/readNews.js';

/** @typedef {{file: string, record: object}} Entry A feed record that can be scheduled, and the file that defines it. */

async function readRoster(source, files, heroRows, references) {
    const {items, parseItemId} = await readItems(source, files.items, references);
    const heroDetails = await readHeroDetails(source, files.heroDetails, {...references, parseItemId});
    const loreByHeroId = new Map(heroDetails.map(({heroId, lore}) => [heroId, lore]));
    const heroEntries = await Promise.all(heroRows.map((row) => buildHeroEntry(row, loreByHeroId.get(row.values.id) ?? '', references.mediaLibrary)));

    return {items, heroDetails, heroEntries};
}

/**
 * Reads and checks every file of `source`, scheduled content included. Returns null when there are errors.
 *
 * @param {import('./contentSource.js').ContentSource} source
 */
export async function readContent(source, onProgress) {
    const files = await listContentFiles(source);
    const heroTable = source.errors.length === 0 ? await readHeroTable(source, files.heroes) : null;

    // Every other file refers to heroes, so its errors would mostly repeat this one.
    if (heroTable === null) {
        return null;
    }

    const mediaLibrary = createMediaLibrary(source, files.media);
    const references = {parseHeroId: heroTable.parseHeroId, mediaLibrary};

    onProgress('Reading heroes, guides, news and media');
    const [roster, guideEntries, postEntries, fanArtEntries] = await Promise.all([
        readRoster(source, files, heroTable.rows, references),
        readGuides(source, files.guides, references),
        readNews(source, files.news, references),
        readFanArt(source, files.fanArt, references),
    ]);

    onProgress('Reading statistics');
    const metaTables = groupMetaRows(source, await readMetaRows(source, files.meta, references));
    const matchupTables = await readMatchups(source, files.matchups, references);

    if (source.errors.length > 0) {
        return null;
    }

    mediaLibrary.unusedFiles.forEach((file) => source.addOmission(file, 'no content file uses it'));

    return {...roster, guideEntries, postEntries, fanArtEntries, metaTables, matchupTables, mediaFiles: mediaLibrary.mediaFiles};
}
