import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
    name: 'connection',
    initialState: {isOffline: false, isMetered: true},
    reducers: {
        setConnection: (state, {payload}) => payload,
    },
    selectors: {
        selectIsOffline: (state) => state.isOffline,
        selectIsMetered: (state) => state.isMetered,
    },
});

export const {setConnection} = connectionSlice.actions;
export const {selectIsOffline, selectIsMetered} = connectionSlice.selectors;
