import {LANES, TEAM_SIZE} from '../feed/enums.js';
import {indexHeroesById} from '../heroes/roster.js';

/**
 * With "one per lane", the slot at index N of a team has the lane `LANES[N]`.
 *
 * @typedef {{heroId: string | null, isLocked: boolean}} StoredSlot
 * @typedef {{hero: object | null, isLocked: boolean}} Slot
 * @typedef {{teamCount: 1 | 2, isOnePerLane: boolean, allowsDuplicates: boolean}} TeamOptions
 */

/** @type {TeamOptions} */
export const DEFAULT_TEAM_OPTIONS = {teamCount: 1, isOnePerLane: false, allowsDuplicates: false};

/** @type {StoredSlot[]} */
export const EMPTY_TEAM = Array.from({length: TEAM_SIZE}, () => ({heroId: null, isLocked: false}));

/** @returns {Slot[]} A slot whose hero is not in `heroes` is empty and unlocked. */
export function resolveTeam(storedTeam, heroes) {
    return storedTeam.map(({heroId, isLocked}) => {
        const hero = indexHeroesById(heroes).get(heroId) ?? null;

        return {hero, isLocked: isLocked && hero !== null};
    });
}

/** @returns {Slot[][]} */
export function resolveVisibleTeams({options, storedTeams}, heroes) {
    return storedTeams.slice(0, options.teamCount).map((storedTeam) => resolveTeam(storedTeam, heroes));
}

/** @returns {StoredSlot[]} */
export function serializeTeam(team) {
    return team.map(({hero, isLocked}) => ({heroId: hero?.id ?? null, isLocked}));
}

export function listLockedHeroes(team) {
    return team.filter((slot) => slot.isLocked).map((slot) => slot.hero);
}

export function hasHero(team, hero) {
    return team.some((slot) => slot.hero === hero);
}

export function playsSlotLane(hero, slotIndex) {
    return hero.lanes.includes(LANES[slotIndex]);
}
