import {calculateSum, memoizeByObject} from '../collections.js';
import {RATE_KEYS} from '../feed/enums.js';
import {isLowSample} from '../feed/statistics.js';

const RATE_WEIGHTS = {winRate: 1, pickRate: 0.25, banRate: 0.25};

/** A standard deviation below this value is floating-point noise from identical rates. */
const MIN_DEVIATION = 1e-12;

const TIER_LIMITS = [
    {tier: 'S', topPercent: 10},
    {tier: 'A', topPercent: 30},
    {tier: 'B', topPercent: 70},
    {tier: 'C', topPercent: 90},
    {tier: 'D', topPercent: 100},
];

function calculateZScores(values) {
    const mean = calculateSum(values) / values.length;
    const deviation = Math.sqrt(calculateSum(values.map((value) => (value - mean) ** 2)) / values.length);

    return values.map((value) => (deviation < MIN_DEVIATION ? 0 : (value - mean) / deviation));
}

function calculateStrengths(stats) {
    const weightedColumns = RATE_KEYS.map((rateKey) => calculateZScores(stats.map((stat) => stat[rateKey])).map((zScore) => zScore * RATE_WEIGHTS[rateKey]));

    return stats.map((_, statIndex) => calculateSum(weightedColumns.map((column) => column[statIndex])));
}

/**
 * Returns the tier by hero id for the MetaStat rows of one rank and region. Heroes of equal strength share the higher tier.
 * A hero with a low sample or a missing rate has no tier.
 */
export const assignTiers = memoizeByObject((stats) => {
    const ratedStats = stats.filter((stat) => !isLowSample(stat.matches) && RATE_KEYS.every((rateKey) => stat[rateKey] !== null));
    const strengths = calculateStrengths(ratedStats);
    const descendingStrengths = [...strengths].sort((first, second) => second - first);

    function getTier(strength) {
        const strongerPercent = (100 * descendingStrengths.indexOf(strength)) / ratedStats.length;

        return TIER_LIMITS.find(({topPercent}) => strongerPercent < topPercent).tier;
    }

    return new Map(ratedStats.map((stat, statIndex) => [stat.heroId, getTier(strengths[statIndex])]));
});
