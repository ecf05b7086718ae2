import {TEAM_SIZE} from '../feed/enums.js';
import {indexHeroesById} from '../heroes/roster.js';

/**
 * @typedef {'ally' | 'enemy' | 'ban'} Side
 * @typedef {Record<Side, string[]>} Lineup The hero ids of each side, in slot order.
 * @typedef {Record<Side, import('../feed/records.js').Hero[]>} Teams A lineup with heroes in place of ids.
 */

export const SIDES = ['ally', 'enemy', 'ban'];
export const SIDE_CAPACITIES = {ally: TEAM_SIZE, enemy: TEAM_SIZE, ban: 10};

/** @type {Lineup} */
export const EMPTY_LINEUP = {ally: [], enemy: [], ban: []};

function mapSides(lineup, transformList) {
    return Object.fromEntries(SIDES.map((side) => [side, transformList(lineup[side])]));
}

/** Returns the side that holds `heroId`, or null. */
export function findSide(lineup, heroId) {
    return SIDES.find((side) => lineup[side].includes(heroId)) ?? null;
}

/** @param {Lineup | Teams} lineup */
export function isSideFull(lineup, side) {
    return lineup[side].length >= SIDE_CAPACITIES[side];
}

/** @param {Lineup | Teams} lineup */
export function isLineupEmpty(lineup) {
    return SIDES.every((side) => lineup[side].length === 0);
}

/**
 * Looks up the ids of `lineup` in `heroes`, and omits those that the roster lacks.
 *
 * @returns {Teams}
 */
export function resolveTeams(lineup, heroes) {
    const heroById = indexHeroesById(heroes);

    return mapSides(lineup, (heroIds) => heroIds.flatMap((heroId) => heroById.get(heroId) ?? []));
}

export function removeUnknownHeroes(lineup, heroes) {
    return mapSides(resolveTeams(lineup, heroes), (team) => team.map((hero) => hero.id));
}

/** Puts `heroId` in the next empty slot of `side`. Returns `lineup` itself when the side is full or the hero is already placed. */
export function addHero(lineup, side, heroId) {
    return isSideFull(lineup, side) || findSide(lineup, heroId) !== null ? lineup : {...lineup, [side]: [...lineup[side], heroId]};
}

/** Puts `heroId` in the slot of `replacedHeroId`. Returns `lineup` itself when `heroId` is already placed. */
export function replaceHero(lineup, replacedHeroId, heroId) {
    if (findSide(lineup, heroId) !== null) {
        return lineup;
    }

    return mapSides(lineup, (heroIds) => heroIds.map((placedId) => (placedId === replacedHeroId ? heroId : placedId)));
}

export function removeHero(lineup, heroId) {
    return mapSides(lineup, (heroIds) => heroIds.filter((placedId) => placedId !== heroId));
}

/**
 * Returns the teams for ranking the replacements of the ally `hero`. It moves to the bans, so that it is neither scored nor suggested.
 *
 * @param {Teams} teams
 * @returns {Teams}
 */
export function vacateAllySlot(teams, hero) {
    return {...teams, ally: teams.ally.filter((ally) => ally.id !== hero.id), ban: [...teams.ban, hero]};
}
