import {generateTeams} from './generateTeams.js';
import {describeSlotConflict} from './teamMessages.js';
import {listLockedHeroes} from './teams.js';

/**
 * Takes the request of `generateTeams`, and rolls only the slots that are empty, or unlocked and in conflict with an option.
 *
 * @returns {import('./teams.js').Slot[][]} `request.teams` itself when those slots cannot be filled.
 */
export function completeTeams(request, randomSource) {
    const {teams} = request;
    const teamsWithKeptHeroesLocked = teams.map((team, teamIndex) =>
        team.map(({hero, isLocked}, slotIndex) => ({
            hero,
            isLocked: isLocked || (hero !== null && describeSlotConflict(request, teamIndex, slotIndex) === null),
        })),
    );
    const filledTeams = generateTeams({...request, teams: teamsWithKeptHeroesLocked}, randomSource);

    if (filledTeams === null) {
        return teams;
    }

    return filledTeams.map((team, teamIndex) => team.map(({hero}) => ({hero, isLocked: listLockedHeroes(teams[teamIndex]).includes(hero)})));
}
