import {indexByField, memoizeByObject} from '../collections.js';
import {filterHeroes} from '../heroes/filterHeroes.js';
import {compareHeroNames} from '../heroes/roster.js';
import {SIDES} from './lineup.js';

/**
 * Everything that the rankings depend on.
 *
 * @typedef {object} DraftInput
 * @property {import('../feed/records.js').Hero[]} heroes
 * @property {import('../feed/records.js').MatchupMatrix} matrix
 * @property {import('../feed/records.js').MetaStat[]} stats
 * @property {import('./lineup.js').Teams} teams
 * @property {string | null} lane The "My lane" filter.
 * @property {Set<string> | null} myHeroIds The "My heroes" filter.
 */

export const SUGGESTION_COUNT = 10;

export const indexStatsByHeroId = memoizeByObject((stats) => indexByField(stats, 'heroId'));

/**
 * Returns the heroes that pass the filters and are neither placed nor banned.
 *
 * @param {DraftInput} input
 */
export function listCandidates({heroes, teams, lane, myHeroIds}) {
    const placedHeroIds = new Set(SIDES.flatMap((side) => teams[side].map((hero) => hero.id)));

    return filterHeroes(heroes, {lane, heroIds: myHeroIds}).filter((hero) => !placedHeroIds.has(hero.id));
}

/** Returns the best of the `{hero, score}` objects in `entries`. A null score ranks as 0. Ties go to the higher win rate, then to the name. */
export function selectTopEntries(entries, stats) {
    const statByHeroId = indexStatsByHeroId(stats);
    const getWinRate = (entry) => statByHeroId.get(entry.hero.id)?.winRate ?? -1;

    function compareEntries(first, second) {
        return (second.score ?? 0) - (first.score ?? 0) || getWinRate(second) - getWinRate(first) || compareHeroNames(first.hero, second.hero);
    }

    // An insertion sort into a short list: most entries are rejected by one comparison.
    const topEntries = [];

    for (const entry of entries) {
        const insertionIndex = topEntries.findLastIndex((topEntry) => compareEntries(topEntry, entry) <= 0) + 1;

        if (insertionIndex < SUGGESTION_COUNT) {
            topEntries.splice(insertionIndex, 0, entry);
            topEntries.splice(SUGGESTION_COUNT);
        }
    }

    return topEntries;
}
