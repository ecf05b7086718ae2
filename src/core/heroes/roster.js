import {compareStrings, indexByField, memoizeByObject} from '../collections.js';
import {normalizeName} from './normalizeName.js';

const getSortName = memoizeByObject((hero) => normalizeName(hero.name));

/** Returns the cached map from id to hero for the array `heroes`. */
export const indexHeroesById = memoizeByObject((heroes) => indexByField(heroes, 'id'));

/** Orders heroes from A to Z, ignoring case, accents and punctuation. */
export function compareHeroNames(firstHero, secondHero) {
    return compareStrings(getSortName(firstHero), getSortName(secondHero));
}

/** Returns the cached copy of the array `heroes` in name order. */
export const sortHeroesByName = memoizeByObject((heroes) => [...heroes].sort(compareHeroNames));
