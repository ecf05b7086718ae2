import {isDeepStrictEqual} from 'node:util';
import {gunzipSync} from 'node:zlib';
import {indexByField} from '../../src/core/collections.js';
import {getEmptyBody} from '../../src/core/feed/emptyBodies.js';
import {RELATIONS} from '../../src/core/feed/enums.js';
import {BUILDS_KEY, FAN_ART_KEY, getResourceType, GUIDES_KEY, HEROES_KEY, NEWS_KEY} from '../../src/core/feed/feedKeys.js';

/**
 * @typedef {{label: string, added: string[], changed: string[], removed: string[]}} Change The ids that differ in one kind of content.
 * @typedef {{description: string, ids: string[]}} Removal A loss of content that needs the editor's confirmation.
 * @typedef {{changes: Change[], removals: Removal[]}} Comparison
 */

const RECORD_LISTS = [
    {label: 'Heroes', feedKey: HEROES_KEY, field: 'heroes'},
    {label: 'Skills', feedKey: HEROES_KEY, field: 'skills'},
    {label: 'Combos', feedKey: HEROES_KEY, field: 'combos'},
    {label: 'Items', feedKey: HEROES_KEY, field: 'items'},
    {label: 'Builds', feedKey: BUILDS_KEY},
    {label: 'Guides', feedKey: GUIDES_KEY},
    {label: 'News', feedKey: NEWS_KEY},
    {label: 'Fan art', feedKey: FAN_ART_KEY},
];

// A matrix is derived from its matchup table, and /regions from the meta tables, so neither is listed.
const TABLE_GROUPS = [
    {label: 'Meta tables', resourceType: 'meta'},
    {label: 'Trend tables', resourceType: 'trends'},
    {label: 'Matchup tables', resourceType: 'matchups'},
];

function readBody(resources, feedKey) {
    return resources.has(feedKey) ? JSON.parse(gunzipSync(resources.get(feedKey).gzipBody)) : getEmptyBody(feedKey);
}

/** Returns a name such as "Mythic/Global" or "Mythic/7 days". */
function getTableName(feedKey) {
    const parameters = new URLSearchParams(feedKey.split('?')[1]);

    return `${parameters.get('rank')}/${parameters.get('region') ?? `${parameters.get('periodDays')} days`}`;
}

function listFeedKeys(resources, resourceType) {
    return [...resources.keys()].filter((feedKey) => getResourceType(feedKey) === resourceType).sort();
}

function indexRecords(resources, {feedKey, field}) {
    const body = readBody(resources, feedKey);

    return indexByField(field ? body[field] : body, 'id');
}

function indexTables(resources, {resourceType}) {
    return new Map(listFeedKeys(resources, resourceType).map((feedKey) => [getTableName(feedKey), resources.get(feedKey).hash]));
}

function compareIndexes(label, activeIndex, nextIndex) {
    return {
        label,
        added: [...nextIndex.keys()].filter((id) => !activeIndex.has(id)),
        changed: [...nextIndex.keys()].filter((id) => activeIndex.has(id) && !isDeepStrictEqual(activeIndex.get(id), nextIndex.get(id))),
        removed: [...activeIndex.keys()].filter((id) => !nextIndex.has(id)),
    };
}

/** Returns the result of `compareTable` for each table of `resourceType` that is in both releases. A table that disappears is reported with its group. */
function compareRemainingTables(activeResources, nextResources, resourceType, compareTable) {
    return listFeedKeys(activeResources, resourceType)
        .filter((feedKey) => nextResources.has(feedKey))
        .flatMap((feedKey) => compareTable(getTableName(feedKey), readBody(activeResources, feedKey), readBody(nextResources, feedKey)));
}

function findDroppedHeroes(tableName, activeBody, nextBody) {
    const nextHeroIds = new Set(nextBody.map((stat) => stat.heroId));

    return {
        description: `Heroes dropped from the meta table ${tableName}`,
        ids: activeBody.map((stat) => stat.heroId).filter((heroId) => !nextHeroIds.has(heroId)),
    };
}

function findDroppedRelations(tableName, activeBody, nextBody) {
    const hasScores = (scoreRows) => scoreRows.some((row) => row.some((score) => score !== null));

    return {
        description: `Scores emptied in the matchup table ${tableName}`,
        ids: RELATIONS.filter((relation) => hasScores(activeBody[relation]) && !hasScores(nextBody[relation])),
    };
}

/** A meta table goes back to an older data date when its newest file is deleted. */
function findDroppedDataDates(tableName, [activeStat], [nextStat]) {
    return nextStat.dataDate < activeStat.dataDate ? [`${tableName} ${activeStat.dataDate}`] : [];
}

/** Returns whether both maps have the same feed keys with the same bodies. */
export function haveSameContent(activeResources, nextResources) {
    return activeResources.size === nextResources.size && [...nextResources].every(([feedKey, {hash}]) => activeResources.get(feedKey)?.hash === hash);
}

/** @returns {Comparison} What differs between the resources of the active release and those of the next. */
export function compareReleases(activeResources, nextResources) {
    const changes = [];
    const removals = [];

    for (const recordList of RECORD_LISTS) {
        const nextIndex = indexRecords(nextResources, recordList);
        const change = compareIndexes(recordList.label, indexRecords(activeResources, recordList), nextIndex);
        changes.push(change);

        if (recordList.field === 'heroes') {
            removals.push({description: 'Heroes dropped from the roster', ids: change.removed});
        } else if (nextIndex.size === 0) {
            removals.push({description: `${recordList.label} emptied`, ids: change.removed});
        }
    }

    for (const tableGroup of TABLE_GROUPS) {
        const change = compareIndexes(tableGroup.label, indexTables(activeResources, tableGroup), indexTables(nextResources, tableGroup));
        changes.push(change);
        removals.push({description: `${tableGroup.label} emptied`, ids: change.removed});
    }

    const compareTables = (resourceType, compareTable) => compareRemainingTables(activeResources, nextResources, resourceType, compareTable);
    changes.push({label: 'Newest data dates', added: [], changed: [], removed: compareTables('meta', findDroppedDataDates)});
    removals.push(...compareTables('meta', findDroppedHeroes), ...compareTables('matrix', findDroppedRelations));

    return {
        changes: changes.filter(({added, changed, removed}) => added.length + changed.length + removed.length > 0),
        removals: removals.filter(({ids}) => ids.length > 0),
    };
}
