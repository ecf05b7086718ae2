import * as v from 'valibot';
import {ABILITY_KEYS, BUILD_ITEM_COUNT, GUIDE_KINDS, LANES, NEWS_CATEGORIES, PERIOD_DAYS, RANKS, RATE_KEYS, RELATIONS, ROLES} from './enums.js';
import {getResourceType} from './feedKeys.js';
import {IMAGE_PATH_PATTERN, VIDEO_ID_PATTERN} from './mediaPaths.js';
import {FIXED_POINT_SCALE} from './statistics.js';

const stringListSchema = v.array(v.string());
const dateSchema = v.pipe(v.string(), v.isoDate());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const rateSchema = v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(1)));
const imagePathSchema = v.pipe(v.string(), v.regex(IMAGE_PATH_PATTERN));

const heroSchema = v.object({
    id: v.string(),
    name: v.string(),
    aliases: stringListSchema,
    roles: v.pipe(v.array(v.picklist(ROLES)), v.nonEmpty()),
    lanes: v.pipe(v.array(v.picklist(LANES)), v.nonEmpty()),
    portraitUrl: v.nullable(imagePathSchema),
    attributes: v.array(v.object({key: v.string(), value: v.number()})),
    scores: v.object(v.entriesFromList(ABILITY_KEYS, v.pipe(countSchema, v.maxValue(100)))),
    lore: v.string(),
    releaseDate: v.nullable(dateSchema),
});

const skillSchema = v.object({
    id: v.string(),
    heroId: v.string(),
    order: v.number(),
    name: v.string(),
    iconUrl: v.nullable(imagePathSchema),
    cooldownSec: v.nullable(v.number()),
    description: v.string(),
});

const rosterSchema = v.object({
    heroes: v.array(heroSchema),
    skills: v.array(skillSchema),
    combos: v.array(v.object({id: v.string(), heroId: v.string(), title: v.string(), steps: stringListSchema})),
    items: v.array(v.object({id: v.string(), name: v.string(), iconUrl: v.nullable(imagePathSchema)})),
});

const metaStatSchema = v.object({
    heroId: v.string(),
    rank: v.picklist(RANKS),
    region: v.string(),
    ...v.entriesFromList(RATE_KEYS, rateSchema),
    matches: v.nullable(countSchema),
    dataDate: dateSchema,
});

const matchupStatSchema = v.object({
    heroId: v.string(),
    otherHeroId: v.string(),
    relation: v.picklist(RELATIONS),
    rank: v.picklist(RANKS),
    periodDays: v.picklist(PERIOD_DAYS),
    score: v.pipe(v.number(), v.minValue(-1), v.maxValue(1)),
    matches: v.nullable(countSchema),
});

const buildSchema = v.object({
    id: v.string(),
    heroId: v.string(),
    sourceLabel: v.string(),
    patch: v.string(),
    itemIds: v.pipe(stringListSchema, v.length(BUILD_ITEM_COUNT)),
    emblem: v.string(),
    spell: v.string(),
});

const guideSchema = v.object({
    id: v.string(),
    heroId: v.string(),
    kind: v.picklist(GUIDE_KINDS),
    title: v.string(),
    body: v.nullable(v.string()),
    videoId: v.nullable(v.pipe(v.string(), v.regex(VIDEO_ID_PATTERN))),
    publishedAt: dateSchema,
});

const newsPostSchema = v.object({
    id: v.string(),
    category: v.picklist(NEWS_CATEGORIES),
    title: v.string(),
    body: v.string(),
    imageUrls: v.array(imagePathSchema),
    costs: v.array(v.object({label: v.string(), diamonds: countSchema})),
    tips: stringListSchema,
    heroIds: stringListSchema,
    publishedAt: v.pipe(v.string(), v.isoTimestamp()),
});

const fanArtSchema = v.object({id: v.string(), imageUrl: imagePathSchema, artistHandle: v.string(), heroId: v.nullable(v.string()), addedAt: dateSchema});

/** Checks the cells in a plain loop, which is much faster on Hermes than a schema per cell. */
function isFixedPointRow(row, columnCount) {
    if (!Array.isArray(row) || row.length !== columnCount) {
        return false;
    }

    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
        const cell = row[columnIndex];

        if (cell !== null && (typeof cell !== 'number' || cell > FIXED_POINT_SCALE || cell < -FIXED_POINT_SCALE)) {
            return false;
        }
    }

    return true;
}

function isFixedPointTable(rows, rowCount, columnCount) {
    return rows.length === rowCount && rows.every((row) => isFixedPointRow(row, columnCount));
}

const tableSchema = v.array(v.unknown());
const indexListSchema = v.custom((indexes) => Array.isArray(indexes) && indexes.every(Number.isInteger));

const matrixSchema = v.pipe(
    v.object({
        heroIds: stringListSchema,
        ...v.entriesFromList(RELATIONS, tableSchema),
        lowSampleIndexes: v.object(v.entriesFromList(RELATIONS, indexListSchema)),
        hasMatchCounts: v.boolean(),
    }),
    v.check((matrix) => RELATIONS.every((relation) => isFixedPointTable(matrix[relation], matrix.heroIds.length, matrix.heroIds.length))),
);

const trendsSchema = v.pipe(
    v.object({dataDates: v.array(dateSchema), heroIds: stringListSchema, ...v.entriesFromList(RATE_KEYS, tableSchema)}),
    v.check((trends) => RATE_KEYS.every((rateKey) => isFixedPointTable(trends[rateKey], trends.heroIds.length, trends.dataDates.length))),
);

const BODY_SCHEMAS = {
    heroes: rosterSchema,
    regions: stringListSchema,
    meta: v.array(metaStatSchema),
    trends: trendsSchema,
    matchups: v.array(matchupStatSchema),
    matrix: matrixSchema,
    builds: v.array(buildSchema),
    guides: v.array(guideSchema),
    news: v.array(newsPostSchema),
    fanart: v.array(fanArtSchema),
};

/** Returns whether `body` has the format of the resource at `feedKey`. Unknown fields are allowed. */
export function isValidFeedBody(feedKey, body) {
    return v.is(BODY_SCHEMAS[getResourceType(feedKey)], body);
}
