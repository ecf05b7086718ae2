import {createSlice, freeze} from '@reduxjs/toolkit';
import {STATIC_KEYS} from '#core/feed/feedKeys.js';

/**
 * @typedef {object} FeedEntry
 * @property {import('./feedCache.js').FeedResource | null} resource
 * @property {boolean} isRequesting
 * @property {boolean} hasFailed Whether the last request failed.
 */

/** @type {FeedEntry} */
const EMPTY_ENTRY = {resource: null, isRequesting: false, hasFailed: false};

function listSubscribedKeys(state) {
    return [...new Set(Object.values(state.keysBySubscriber).flat())];
}

/** Holds the feed resources that screens use. A parameterized resource is dropped with its last subscriber and stays on disk. */
export const feedSlice = createSlice({
    name: 'feed',
    initialState: {entries: {}, keysBySubscriber: {}},
    reducers: {
        setSubscription(state, {payload: {subscriberId, feedKeys}}) {
            if (feedKeys.length === 0) {
                delete state.keysBySubscriber[subscriberId];
            } else {
                state.keysBySubscriber[subscriberId] = feedKeys;
            }

            const retainedKeys = [...STATIC_KEYS, ...listSubscribedKeys(state)];

            for (const feedKey of Object.keys(state.entries).filter((key) => !retainedKeys.includes(key))) {
                delete state.entries[feedKey];
            }

            for (const feedKey of feedKeys) {
                state.entries[feedKey] ??= EMPTY_ENTRY;
            }
        },
        updateEntry(state, {payload: {feedKey, ...changes}}) {
            if (feedKey in state.entries) {
                // Immer skips a frozen object, so the shallow freeze saves a traversal of the whole body.
                freeze(changes.resource);
                Object.assign(state.entries[feedKey], changes);
            }
        },
        resetEntries(state) {
            state.entries = Object.fromEntries(listSubscribedKeys(state).map((feedKey) => [feedKey, EMPTY_ENTRY]));
        },
    },
    selectors: {
        selectFeedEntry: (state, feedKey) => state.entries[feedKey] ?? EMPTY_ENTRY,
        selectSubscribedKeys: listSubscribedKeys,
        selectLatestStaticFetchTime: (state) => Math.max(...STATIC_KEYS.map((feedKey) => state.entries[feedKey]?.resource?.fetchedAt ?? 0)),
    },
});

export const {setSubscription, updateEntry, resetEntries} = feedSlice.actions;
export const {selectFeedEntry, selectSubscribedKeys, selectLatestStaticFetchTime} = feedSlice.selectors;
