import {arrangeTeam} from '#core/randomTeam/arrangeTeam.js';
import {generateTeams} from '#core/randomTeam/generateTeams.js';
import {describeGenerationFailure} from '#core/randomTeam/teamMessages.js';
import {resolveTeam, serializeTeam} from '#core/randomTeam/teams.js';
import {replaceTeams, selectRandomTeam, setFailureMessage, updateTeamOptions} from './randomTeamSlice.js';

/** Switching "one per lane" on also moves the current heroes to their lanes. */
export function changeTeamOptions(changes, heroes) {
    return (dispatch, getState) => {
        dispatch(updateTeamOptions(changes));

        if (changes.isOnePerLane) {
            const teams = selectRandomTeam(getState()).storedTeams.map((storedTeam) => resolveTeam(storedTeam, heroes));

            dispatch(replaceTeams(teams.map(arrangeTeam).map(serializeTeam)));
        }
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
