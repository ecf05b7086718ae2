import {memoizeByObject} from '../collections.js';
import {normalizeName} from './normalizeName.js';

/**
 * @typedef {object} HeroFilter A field that is absent or null does not restrict the result.
 * @property {string} [query]
 * @property {string | null} [role]
 * @property {string | null} [lane]
 * @property {Set<string> | null} [heroIds]
 */

function getInitials(name) {
    const words = name.split(/[^\p{L}\p{M}\p{N}]+/u);

    return words.map((word) => normalizeName(word).charAt(0)).join('');
}

const getSearchTerms = memoizeByObject((hero) => ({
    name: normalizeName(hero.name),
    aliases: hero.aliases.map(normalizeName),
    initials: getInitials(hero.name),
}));

/** The ways in which a query can match, best first. */
const MATCH_RULES = [
    (terms, query) => terms.name.startsWith(query),
    (terms, query) => terms.initials.startsWith(query) || terms.aliases.some((alias) => alias.startsWith(query)),
    (terms, query) => terms.name.includes(query) || terms.aliases.some((alias) => alias.includes(query)),
];

function searchHeroes(heroes, normalizedQuery) {
    const matches = MATCH_RULES.flatMap((matchesQuery) => heroes.filter((hero) => matchesQuery(getSearchTerms(hero), normalizedQuery)));

    return [...new Set(matches)];
}

/**
 * Returns the heroes that pass the filter. Prefix matches come first; otherwise the order of `heroes` is kept.
 *
 * @param {import('../feed/records.js').Hero[]} heroes
 * @param {HeroFilter} filter
 */
export function filterHeroes(heroes, {query = '', role = null, lane = null, heroIds = null}) {
    const candidates = heroes
        .filter((hero) => role === null || hero.roles.includes(role))
        .filter((hero) => lane === null || hero.lanes.includes(lane))
        .filter((hero) => heroIds === null || heroIds.has(hero.id));
    const normalizedQuery = normalizeName(query);

    return normalizedQuery === '' ? candidates : searchHeroes(candidates, normalizedQuery);
}
