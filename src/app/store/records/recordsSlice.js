import {createSlice, freeze} from '@reduxjs/toolkit';

/** @typedef {'loading' | 'ready' | 'unreadable' | 'newer'} RecordStatus */

/** Holds `{status, value}` by record key. */
export const recordsSlice = createSlice({
    name: 'records',
    initialState: {},
    reducers: {
        updateRecordState(state, {payload: {key, ...changes}}) {
            // Immer skips a frozen object, so the shallow freeze saves a traversal of the whole match log.
            freeze(changes.value);
            state[key] ??= {};
            Object.assign(state[key], changes);
        },
    },
    selectors: {
        selectRecordStatus: (state, definition) => state[definition.key]?.status ?? 'loading',
        selectRecordValue: (state, definition) => state[definition.key]?.value ?? definition.defaultValue,
    },
});

export const {updateRecordState} = recordsSlice.actions;
export const {selectRecordStatus, selectRecordValue} = recordsSlice.selectors;
