import {indexByField} from '../collections.js';
import {FIXED_POINT_SCALE, isLowSample} from '../feed/statistics.js';
import {compareHeroNames, indexHeroesById} from '../heroes/roster.js';
import {assignTiers} from './tiers.js';

/**
 * @typedef {object} MetaRow
 * @property {import('../feed/records.js').Hero} hero
 * @property {import('../feed/records.js').MetaStat} stat
 * @property {'S' | 'A' | 'B' | 'C' | 'D' | null} tier
 * @property {boolean} isLowSample
 * @property {number | null} winRateChange The change since the previous data date, as a fraction.
 */

/** Looks up the data date of `stat`, because /meta and /trends are cached separately and can be of different ages. */
function calculateWinRateChange(stat, trends) {
    const dateIndex = trends.dataDates.indexOf(stat.dataDate);
    const heroIndex = trends.heroIds.indexOf(stat.heroId);

    if (dateIndex < 1 || heroIndex === -1) {
        return null;
    }

    const [previousRate, currentRate] = trends.winRate[heroIndex].slice(dateIndex - 1);

    return previousRate === null || currentRate === null ? null : (currentRate - previousRate) / FIXED_POINT_SCALE;
}

/**
 * Returns a row for each of `heroes` that has statistics. Tiers come from all of `stats`, so filtering `heroes` does not change them.
 *
 * @returns {MetaRow[]}
 */
export function buildMetaRows({heroes, stats, trends = null}) {
    const statByHeroId = indexByField(stats, 'heroId');
    const tierByHeroId = assignTiers(stats);

    return heroes
        .filter((hero) => statByHeroId.has(hero.id))
        .map((hero) => {
            const stat = statByHeroId.get(hero.id);

            return {
                hero,
                stat,
                tier: tierByHeroId.get(hero.id) ?? null,
                isLowSample: isLowSample(stat.matches),
                winRateChange: trends === null ? null : calculateWinRateChange(stat, trends),
            };
        });
}

/** Returns `rows` by descending `rateKey`, then by name. Missing rates follow the others, and low-sample rows are last. */
export function sortMetaRows(rows, rateKey) {
    return [...rows].sort(
        (first, second) =>
            Number(first.isLowSample) - Number(second.isLowSample) ||
            (second.stat[rateKey] ?? -1) - (first.stat[rateKey] ?? -1) ||
            compareHeroNames(first.hero, second.hero),
    );
}

/** Returns a function that maps a rate to its position, from 0 to 1, in the range of `rateKey` among the stats without a low sample. */
export function createRateScale(stats, rateKey) {
    const rates = stats.filter((stat) => !isLowSample(stat.matches) && stat[rateKey] !== null).map((stat) => stat[rateKey]);
    const minRate = Math.min(...rates);
    const maxRate = Math.max(...rates);

    return (rate) => (maxRate > minRate ? Math.min(Math.max((rate - minRate) / (maxRate - minRate), 0), 1) : rate);
}

export function listUnknownHeroIds(heroes, stats) {
    const heroById = indexHeroesById(heroes);

    return stats.map((stat) => stat.heroId).filter((heroId) => !heroById.has(heroId));
}
