import {FIXED_POINT_SCALE} from './statistics.js';

const TREND_DATE_COUNT = 14;

/** Keeps a product such as 0.5005 × 10000, which is just under 5005 in binary, from losing a unit. */
const EPSILON = 1e-6;

/** Truncates, because rounding here and again for display would show 0.54046 as 54.1%. */
function truncateToFixedPoint(rate) {
    return Math.floor(rate * FIXED_POINT_SCALE + EPSILON);
}

/**
 * Builds the trends of one rank and region from its rows of any number of data dates.
 *
 * @param {import('./records.js').MetaStat[]} stats
 * @returns {import('./records.js').Trends}
 */
export function buildTrends(stats) {
    const dataDates = [...new Set(stats.map((stat) => stat.dataDate))].sort().slice(-TREND_DATE_COUNT);
    const recentStats = stats.filter((stat) => stat.dataDate >= dataDates[0]);
    const heroIds = [...new Set(recentStats.map((stat) => stat.heroId))].sort();

    function buildRateTable(rateKey) {
        const rowByHeroId = new Map(heroIds.map((heroId) => [heroId, dataDates.map(() => null)]));

        for (const stat of recentStats) {
            if (stat[rateKey] !== null) {
                rowByHeroId.get(stat.heroId)[dataDates.indexOf(stat.dataDate)] = truncateToFixedPoint(stat[rateKey]);
            }
        }

        return [...rowByHeroId.values()];
    }

    return {dataDates, heroIds, winRate: buildRateTable('winRate'), pickRate: buildRateTable('pickRate'), banRate: buildRateTable('banRate')};
}
