import {memoizeByObject} from '../collections.js';
import {FIXED_POINT_SCALE} from '../feed/statistics.js';

/**
 * @typedef {object} PairScore
 * @property {number | null} score The change in win rate as a fraction; null for a pair without data.
 * @property {boolean} isLowSample
 */

/** Returns the cached map from a hero id to its row and column index in `matrix`. */
const indexMatrixHeroes = memoizeByObject((matrix) => new Map(matrix.heroIds.map((heroId, index) => [heroId, index])));

/** A binary search. Most pairs of a small rank have a low sample, and building a Set of them takes longer than a whole ranking. */
function includesSorted(ascendingValues, value) {
    let startIndex = 0;
    let endIndex = ascendingValues.length;

    while (startIndex < endIndex) {
        const middleIndex = Math.floor((startIndex + endIndex) / 2);

        if (ascendingValues[middleIndex] < value) {
            startIndex = middleIndex + 1;
        } else {
            endIndex = middleIndex;
        }
    }

    return ascendingValues[startIndex] === value;
}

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

    return {score: cell / FIXED_POINT_SCALE, isLowSample: includesSorted(matrix.lowSampleIndexes[relation], row * matrix.heroIds.length + column)};
}

/** Returns the PairScore of `hero` with each of `otherHeroes`, together with that `otherHero`. */
export function listPairScores(matrix, relation, hero, otherHeroes) {
    return otherHeroes.map((otherHero) => ({otherHero, ...getPairScore(matrix, relation, hero.id, otherHero.id)}));
}

/**
 * Returns a function from a hero to the sum of its scores with `otherHeroes`, or to null when none of those pairs has data.
 * The cells are added as integers, so equal sums are exactly equal.
 */
export function createScoreSumFunction(matrix, relation, otherHeroes) {
    const indexByHeroId = indexMatrixHeroes(matrix);
    const columns = otherHeroes.flatMap((otherHero) => indexByHeroId.get(otherHero.id) ?? []);

    return (hero) => {
        const cells = matrix[relation][indexByHeroId.get(hero.id)] ?? [];
        const sum = sumKnownScores(columns.map((column) => cells[column] ?? null));

        return divideScore(sum, FIXED_POINT_SCALE);
    };
}

/** Returns the sum of `scores`, in which a null element counts as 0. Returns null when every element is null. */
export function sumKnownScores(scores) {
    return scores.reduce((sum, score) => (score === null ? sum : (sum ?? 0) + score), null);
}

export function divideScore(score, divisor) {
    return score === null ? null : score / divisor;
}

export function isMatrixEmpty(matrix) {
    return matrix.heroIds.length === 0;
}
