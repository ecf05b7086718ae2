import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_TEAM_OPTIONS, EMPTY_TEAM} from '#core/randomTeam/teams.js';

/** Always holds two teams, so that the second keeps its locks while only one is shown. */
export const randomTeamSlice = createSlice({
    name: 'randomTeam',
    initialState: {options: DEFAULT_TEAM_OPTIONS, storedTeams: [EMPTY_TEAM, EMPTY_TEAM], failureMessage: null},
    reducers: {
        updateTeamOptions(state, {payload: changes}) {
            Object.assign(state.options, changes);
            state.failureMessage = null;
        },

        /** A payload of one team leaves the second team unchanged. */
        replaceTeams(state, {payload: storedTeams}) {
            state.storedTeams.splice(0, storedTeams.length, ...storedTeams);
            state.failureMessage = null;
        },
        toggleLock(state, {payload: {teamIndex, slotIndex}}) {
            const slot = state.storedTeams[teamIndex][slotIndex];

            slot.isLocked = !slot.isLocked;
            state.failureMessage = null;
        },
        setFailureMessage(state, {payload: message}) {
            state.failureMessage = message;
        },
    },
});

export const {updateTeamOptions, replaceTeams, toggleLock, setFailureMessage} = randomTeamSlice.actions;
export const selectRandomTeam = randomTeamSlice.selectSlice;
