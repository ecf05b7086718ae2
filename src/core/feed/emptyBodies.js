import {getResourceType} from './feedKeys.js';

const EMPTY_OBJECT_BODIES = {
    heroes: {heroes: [], skills: [], combos: [], items: []},
    matrix: {heroIds: [], counter: [], synergy: [], lowSampleIndexes: {counter: [], synergy: []}, hasMatchCounts: false},
    trends: {dataDates: [], heroIds: [], winRate: [], pickRate: [], banRate: []},
};

/** Returns the body of the resource at `feedKey` when it has no data. */
export function getEmptyBody(feedKey) {
    return EMPTY_OBJECT_BODIES[getResourceType(feedKey)] ?? [];
}
