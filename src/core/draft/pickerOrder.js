import {sortHeroesByName} from '../heroes/roster.js';
import {indexStatsByHeroId} from './ranking.js';

/** Returns every one of `heroes` by descending `rateKey`, then by name. Heroes without that rate are last. */
export function sortHeroesByRate(heroes, stats, rateKey) {
    const statByHeroId = indexStatsByHeroId(stats);
    const getRate = (hero) => statByHeroId.get(hero.id)?.[rateKey] ?? -1;

    return [...sortHeroesByName(heroes)].sort((first, second) => getRate(second) - getRate(first));
}
