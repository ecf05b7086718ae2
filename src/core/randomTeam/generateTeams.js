import {TEAM_SIZE} from '../feed/enums.js';
import {assignCandidates, calculateCost} from './assignment.js';
import {hasHero, listLockedHeroes, playsSlotLane} from './teams.js';

/** A power of two, so that sums of costs are exact. */
const TIE_BREAKER_STEP_COUNT = 2 ** 20;

/**
 * Fills `teams` with distinct heroes as one minimum-cost assignment, which finds a solution whenever one exists.
 * Independent random tie-breakers give heroes with the same lanes the same chance. Returns null without a solution.
 */
function fillTeams(teams, heroes, isOnePerLane, randomSource) {
    const positions = teams.flatMap((team) => team.map((slot, slotIndex) => ({team, slot, slotIndex})));
    const lockedHeroes = teams.flatMap(listLockedHeroes);

    function isAllowed({team, slotIndex}, hero) {
        const isLockedInOtherTeam = lockedHeroes.includes(hero) && !listLockedHeroes(team).includes(hero);

        return !isLockedInOtherTeam && (!isOnePerLane || playsSlotLane(hero, slotIndex));
    }

    function getCost(position, hero) {
        const isLocked = lockedHeroes.includes(hero);
        const isSameSlot = position.slot.hero === hero;
        const isLockedHeroMoved = isLocked && !isSameSlot;
        const isSlotUnchanged = !isLocked && isSameSlot;
        const isHeroRepeated = !isLocked && hasHero(position.team, hero);

        // The penalty on every unlocked hero makes the assignment include all locked heroes.
        const penalties = [!isAllowed(position, hero), !isLocked, isLockedHeroMoved, isSlotUnchanged, isHeroRepeated];

        return calculateCost(penalties, randomSource.getInteger(TIE_BREAKER_STEP_COUNT) / TIE_BREAKER_STEP_COUNT);
    }

    if (heroes.length < positions.length) {
        return null;
    }

    const slots = assignCandidates(positions, heroes, getCost).map((hero) => ({hero, isLocked: lockedHeroes.includes(hero)}));
    const isSolution = listLockedHeroes(slots).length === lockedHeroes.length && slots.every(({hero}, index) => isAllowed(positions[index], hero));

    return isSolution ? teams.map((_, teamIndex) => slots.slice(teamIndex * TEAM_SIZE, (teamIndex + 1) * TEAM_SIZE)) : null;
}

/**
 * Re-rolls the unlocked slots of `teams`, changing as many of them as possible. A locked hero stays in its team, and moves
 * to another of its lanes only when no solution leaves it in its slot.
 *
 * @param {{teams: import('./teams.js').Slot[][], heroes: object[], options: import('./teams.js').TeamOptions}} request
 * @param {import('../ports.js').RandomSource} randomSource
 * @returns {import('./teams.js').Slot[][] | null} Null when no teams satisfy the options and the locks.
 */
export function generateTeams({teams, heroes, options}, randomSource) {
    const teamGroups = options.allowsDuplicates ? teams.map((team) => [team]) : [teams];
    const filledGroups = teamGroups.map((teamGroup) => fillTeams(teamGroup, heroes, options.isOnePerLane, randomSource));

    return filledGroups.includes(null) ? null : filledGroups.flat();
}
