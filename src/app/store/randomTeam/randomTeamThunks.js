import {arrangeTeam} from '#core/randomTeam/arrangeTeam.js';
import {completeTeams} from '#core/randomTeam/completeTeams.js';
import {generateTeams} from '#core/randomTeam/generateTeams.js';
import {describeGenerationFailure} from '#core/randomTeam/teamMessages.js';
import {resolveTeam, resolveVisibleTeams, serializeTeam} from '#core/randomTeam/teams.js';
import {replaceTeams, selectRandomTeam, setFailureMessage, updateTeamOptions} from './randomTeamSlice.js';

/** Rolls the visible slots that are empty or break an option, so that the player always has a lineup to lock from. */
export function fillOpenSlots(heroes) {
    return (dispatch, getState, {randomSource}) => {
        const {options, storedTeams} = selectRandomTeam(getState());
        const teams = completeTeams({teams: resolveVisibleTeams({options, storedTeams}, heroes), heroes, options}, randomSource);

        dispatch(replaceTeams(teams.map(serializeTeam)));
    };
}

/** Also fits the current teams to the new options. Switching "one per lane" on first moves their heroes to their lanes. */
export function changeTeamOptions(changes, heroes) {
    return (dispatch, getState) => {
        dispatch(updateTeamOptions(changes));

        if (changes.isOnePerLane) {
            const teams = selectRandomTeam(getState()).storedTeams.map((storedTeam) => resolveTeam(storedTeam, heroes));

            dispatch(replaceTeams(teams.map(arrangeTeam).map(serializeTeam)));
        }

        dispatch(fillOpenSlots(heroes));
    };
}

/** Takes the request of `generateTeams` and returns its result. */
export function rerollTeams(request) {
    return (dispatch, getState, {randomSource}) => {
        const teams = generateTeams(request, randomSource);

        dispatch(teams === null ? setFailureMessage(describeGenerationFailure(request)) : replaceTeams(teams.map(serializeTeam)));

        return teams;
    };
}
