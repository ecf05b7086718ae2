import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {connectionSlice} from './connectionSlice.js';
import {createTaskCoordinator} from './createTaskCoordinator.js';
import {feedSlice} from './feed/feedSlice.js';
import {quizSlice} from './quiz/quizSlice.js';
import {randomTeamSlice} from './randomTeam/randomTeamSlice.js';
import {recordsSlice} from './records/recordsSlice.js';

// Redux Toolkit's development checks would traverse whole feed bodies and the match log on every action.
const LARGE_STATE_PATHS = ['feed.entries', 'records.matches'];
const LARGE_ACTION_PATHS = ['payload.resource', 'payload.value'];

/** @param {import('#core/ports.js').Services} services Thunks receive them as their third argument. */
export function createStore(services) {
    return configureStore({
        reducer: combineSlices(connectionSlice, feedSlice, quizSlice, randomTeamSlice, recordsSlice),
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: {extraArgument: {...services, ...createTaskCoordinator()}},
                immutableCheck: {ignoredPaths: LARGE_STATE_PATHS},
                serializableCheck: {ignoredPaths: LARGE_STATE_PATHS, ignoredActionPaths: LARGE_ACTION_PATHS},
            }),
    });
}
