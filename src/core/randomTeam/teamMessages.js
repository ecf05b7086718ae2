import {LANES, TEAM_SIZE} from '../feed/enums.js';
import {arrangeTeam} from './arrangeTeam.js';
import {hasHero, listLockedHeroes, playsSlotLane} from './teams.js';

function describeSmallRoster({teams, heroes, options}) {
    if (heroes.length < TEAM_SIZE) {
        return `A team needs five heroes, and the roster has ${heroes.length}.`;
    }

    const isTooSmall = !options.allowsDuplicates && heroes.length < teams.length * TEAM_SIZE;

    return isTooSmall ? `Two teams need ten heroes, and the roster has ${heroes.length}. Allow duplicates across teams.` : null;
}

function describeDuplicateLock({teams, options}) {
    const duplicateHero = teams.flatMap(listLockedHeroes).find((hero, index, lockedHeroes) => lockedHeroes.indexOf(hero) !== index);

    return duplicateHero && !options.allowsDuplicates ? `${duplicateHero.name} is locked in both teams. Unlock one, or allow duplicates.` : null;
}

function describeLaneConflict({teams, options}) {
    const [slot] = teams.flatMap((team) => arrangeTeam(team).filter(({hero, isLocked}, slotIndex) => isLocked && !playsSlotLane(hero, slotIndex)));

    return slot && options.isOnePerLane ? `Your locks leave no lane for ${slot.hero.name}. Unlock a hero, or turn off “One per lane”.` : null;
}

function describeLaneShortage({heroes}) {
    const emptyLane = LANES.find((lane) => !heroes.some((hero) => hero.lanes.includes(lane)));

    return emptyLane ? `No hero plays ${emptyLane}. Turn off “One per lane”.` : 'Too few heroes are left to cover every lane. Change your locks or options.';
}

/** Tells the player why `generateTeams` found no solution for `request`, and what to change. */
export function describeGenerationFailure(request) {
    return describeSmallRoster(request) ?? describeDuplicateLock(request) ?? describeLaneConflict(request) ?? describeLaneShortage(request);
}

/** Returns a short label for a slot that breaks an option which was set after it was filled, or null. */
export function describeSlotConflict({teams, options}, teamIndex, slotIndex) {
    const {hero} = teams[teamIndex][slotIndex];

    if (hero === null) {
        return null;
    }

    if (options.isOnePerLane && !playsSlotLane(hero, slotIndex)) {
        return 'Off lane';
    }

    return !options.allowsDuplicates && teams.filter((team) => hasHero(team, hero)).length > 1 ? 'Duplicate' : null;
}
