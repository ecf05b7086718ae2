import {memoizeByObject} from '../collections.js';
import {FIXED_POINT_SCALE} from '../feed/statistics.js';

/**
 * @typedef {object} PairScore
 * @property {number | null} score The change in win rate as a fraction; null for a pair without data.
 * @property {boolean} isLowSample
 */

/** Returns the cached map from a hero id to its row and column index in `matrix`. */
export const indexMatrixHeroes = memoizeByObject((matrix) => new Map(matrix.heroIds.map((heroId, index) => [heroId, index])));

const getIndexSet = memoizeByObject((indexes) => new Set(indexes));

/**
 * Returns the score of `heroId` against (counter) or with (synergy) `otherHeroId`.
 *
 * @param {import('../feed/records.js').MatchupMatrix} matrix
 * @param {'counter' | 'synergy'} relation
 * @returns {PairScore}
 */
export function getPairScore(matrix, relation, heroId, otherHeroId) {
    const indexByHeroId = indexMatrixHeroes(matrix);
    const row = indexByHeroId.get(heroId);
    const column = indexByHeroId.get(otherHeroId);
    const cell = matrix[relation][row]?.[column] ?? null;

    if (cell === null) {
        return {score: null, isLowSample: false};
    }

    return {score: cell / FIXED_POINT_SCALE, isLowSample: getIndexSet(matrix.lowSampleIndexes[relation]).has(row * matrix.heroIds.length + column)};
}
