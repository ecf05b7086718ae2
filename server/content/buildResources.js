import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import pLimit from 'p-limit';
import {compareStrings} from '../../src/core/collections.js';
import {buildMatchupMatrix} from '../../src/core/feed/buildMatchupMatrix.js';
import {buildTrends} from '../../src/core/feed/buildTrends.js';
import {GLOBAL_REGION} from '../../src/core/feed/enums.js';
import * as feedKeys from '../../src/core/feed/feedKeys.js';
import {calculateContentHash} from './contentHash.js';

const MAX_CONCURRENT_TABLE_COUNT = 4;

/** zlib returns to the main thread after each output chunk. A large chunk lets it compress one body while the next is serialized. */
const GZIP_CHUNK_SIZE = 512 * 1024;

const compressBytes = promisify(gzip);

async function createResourceEntry([feedKey, body]) {
    const jsonBytes = Buffer.from(JSON.stringify(body));
    const [gzipChunk, hash] = await Promise.all([compressBytes(jsonBytes, {chunkSize: GZIP_CHUNK_SIZE}), calculateContentHash([jsonBytes])]);

    // The copy releases the unused part of the chunk.
    return [feedKey, {hash, gzipBody: Buffer.from(gzipChunk), recordCount: (body.heroes ?? body.heroIds ?? body).length}];
}

function listStaticBodies({heroes, skills, combos, items, builds, guides, posts, fanArt, metaTables}) {
    const regions = metaTables.map(([stat]) => stat.region).sort(new Intl.Collator('en').compare);

    return [
        [feedKeys.HEROES_KEY, {heroes, skills, combos, items}],
        [feedKeys.REGIONS_KEY, [...new Set([GLOBAL_REGION, ...regions])]],
        [feedKeys.BUILDS_KEY, builds],
        [feedKeys.GUIDES_KEY, guides],
        [feedKeys.NEWS_KEY, posts],
        [feedKeys.FAN_ART_KEY, fanArt],
    ];
}

/** `stats` belong to one rank and region and are sorted by date. */
function listMetaBodies(stats) {
    const {rank, region, dataDate: newestDate} = stats.at(-1);

    return [
        [feedKeys.getMetaKey(rank, region), stats.filter((stat) => stat.dataDate === newestDate)],
        [feedKeys.getTrendsKey(rank, region), buildTrends(stats)],
    ];
}

/** `stats` belong to one rank and period. */
function listMatchupBodies(stats) {
    const [{rank, periodDays}] = stats;

    return [
        [feedKeys.getMatchupRowsKey(rank, periodDays), stats],
        [feedKeys.getMatrixKey(rank, periodDays), buildMatchupMatrix(stats)],
    ];
}

/** @returns {Promise<Map<string, import('./release.js').Resource>>} Sorted by feed key. */
export async function buildResources(records) {
    const limitConcurrency = pLimit(MAX_CONCURRENT_TABLE_COUNT);

    // A table's bodies are built inside the limited task, so that few matrices are in memory at once.
    const queueBodies = (listBodies, input) => limitConcurrency(() => Promise.all(listBodies(input).map(createResourceEntry)));
    const entryGroups = await Promise.all([
        queueBodies(listStaticBodies, records),
        ...records.metaTables.map((stats) => queueBodies(listMetaBodies, stats)),
        ...records.matchupTables.map((stats) => queueBodies(listMatchupBodies, stats)),
    ]);

    return new Map(entryGroups.flat().sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey)));
}
