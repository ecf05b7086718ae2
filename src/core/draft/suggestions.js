import {buildMetaRows, sortMetaRows} from '../meta/metaRows.js';
import {listOpenLanes, playsAnyLane} from './lanes.js';
import {createScoreSumFunction, divideScore, listPairScores} from './pairScores.js';
import {listCandidates, selectTopEntries, SUGGESTION_COUNT} from './ranking.js';

/**
 * @typedef {object} Suggestion
 * @property {import('../feed/records.js').Hero} hero
 * @property {number | null} score The mean of the pair scores, in which a missing pair counts as 0; null when no pair has data.
 * @property {ReturnType<typeof listPairScores>} pairs
 * @property {boolean} isLaneTaken
 */

/** The side whose heroes a candidate is scored with. */
export const SIDE_BY_RELATION = {counter: 'enemy', synergy: 'ally'};

function markTakenLanes(entries, allies) {
    const openLanes = listOpenLanes(allies);

    return entries.map((entry) => ({...entry, isLaneTaken: !playsAnyLane(entry.hero, openLanes)}));
}

/**
 * Returns the rows of the Counters or the Synergy tab.
 *
 * @param {import('./ranking.js').DraftInput} input
 * @param {'counter' | 'synergy'} relation
 * @returns {Suggestion[]}
 */
export function listSuggestions(input, relation) {
    const {matrix, stats, teams} = input;
    const otherHeroes = teams[SIDE_BY_RELATION[relation]];
    const sumScores = createScoreSumFunction(matrix, relation, otherHeroes);
    const entries = listCandidates(input).map((hero) => ({hero, score: divideScore(sumScores(hero), otherHeroes.length)}));
    const suggestions = selectTopEntries(entries, stats).map((entry) => ({...entry, pairs: listPairScores(matrix, relation, entry.hero, otherHeroes)}));

    return markTakenLanes(suggestions, teams.ally);
}

/**
 * Returns the candidates with the highest win rates, as MetaRow objects with `isLaneTaken`.
 *
 * @param {import('./ranking.js').DraftInput} input
 */
export function listGeneralPicks(input) {
    const rows = sortMetaRows(buildMetaRows({heroes: listCandidates(input), stats: input.stats}), 'winRate');

    return markTakenLanes(rows.slice(0, SUGGESTION_COUNT), input.teams.ally);
}
