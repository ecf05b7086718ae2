import {convertToFixedPoint, isLowSample} from './statistics.js';

function buildRelationTable(stats, relation, indexByHeroId) {
    const heroCount = indexByHeroId.size;
    const scores = Array.from({length: heroCount}, () => new Array(heroCount).fill(null));
    const lowSampleIndexes = [];

    function fillEmptyCell(heroId, otherHeroId, score, matchCount) {
        const row = indexByHeroId.get(heroId);
        const column = indexByHeroId.get(otherHeroId);

        if (scores[row][column] !== null) {
            return;
        }

        scores[row][column] = convertToFixedPoint(score);

        if (isLowSample(matchCount)) {
            lowSampleIndexes.push(row * heroCount + column);
        }
    }

    const relationStats = stats.filter((stat) => stat.relation === relation);
    const reverseSign = relation === 'counter' ? -1 : 1;

    relationStats.forEach((stat) => fillEmptyCell(stat.heroId, stat.otherHeroId, stat.score, stat.matches));
    relationStats.forEach((stat) => fillEmptyCell(stat.otherHeroId, stat.heroId, reverseSign * stat.score, stat.matches));

    return {scores, lowSampleIndexes: lowSampleIndexes.sort((first, second) => first - second)};
}

/**
 * Builds the matrix of one rank and period. A missing pair takes the score of its reverse: negated for counter, equal for synergy.
 *
 * @param {import('./records.js').MatchupStat[]} stats
 * @returns {import('./records.js').MatchupMatrix}
 */
export function buildMatchupMatrix(stats) {
    const heroIdSet = new Set();
    stats.forEach((stat) => heroIdSet.add(stat.heroId).add(stat.otherHeroId));

    const heroIds = [...heroIdSet].sort();
    const indexByHeroId = new Map(heroIds.map((heroId, index) => [heroId, index]));
    const counter = buildRelationTable(stats, 'counter', indexByHeroId);
    const synergy = buildRelationTable(stats, 'synergy', indexByHeroId);

    return {
        heroIds,
        counter: counter.scores,
        synergy: synergy.scores,
        lowSampleIndexes: {counter: counter.lowSampleIndexes, synergy: synergy.lowSampleIndexes},
        hasMatchCounts: stats.some((stat) => stat.matches !== null),
    };
}
