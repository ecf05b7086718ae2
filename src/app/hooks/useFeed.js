import {useCallback, useEffect, useId, useMemo} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '#app/store/connectionSlice.js';
import {selectFeedEntry, setSubscription} from '#app/store/feed/feedSlice.js';
import {loadFeed, revalidateFeeds} from '#app/store/feed/feedThunks.js';

/**
 * @typedef {object} Feed
 * @property {Record<string, any>} bodies Each body under the name of its key; null until it has loaded.
 * @property {'loading' | 'ready' | 'unavailable'} status `ready` once every required body has loaded.
 * @property {boolean} isOutdated Whether the device is offline or the last request for a required body failed.
 * @property {boolean} isReadingCache Whether any body, required or optional, is being read from disk.
 * @property {boolean} isRequesting
 * @property {number | null} fetchedAt When the oldest required body was last confirmed; null when unknown.
 * @property {() => Promise<unknown>} refreshAll Forces a request for every key.
 */

function getStatus(requiredEntries) {
    const missingEntries = requiredEntries.filter((entry) => entry.resource === null);

    if (missingEntries.length === 0) {
        return 'ready';
    }

    return missingEntries.some((entry) => entry.hasFailed) ? 'unavailable' : 'loading';
}

function getOldestFetchTime(entries) {
    const fetchTimes = entries.map((entry) => entry.resource?.fetchedAt ?? null);

    return fetchTimes.includes(null) ? null : Math.min(...fetchTimes);
}

/** Keeps the resources at `feedKeys` in the store while the component is mounted. */
function useSubscription(feedKeys) {
    const dispatch = useDispatch();
    const subscriberId = useId();

    useEffect(() => {
        dispatch(setSubscription({subscriberId, feedKeys}));
        feedKeys.forEach((feedKey) => dispatch(loadFeed(feedKey)));
    }, [dispatch, subscriberId, feedKeys]);

    // Unsubscribing only on unmount keeps the unchanged keys loaded when one key changes.
    useEffect(() => () => dispatch(setSubscription({subscriberId, feedKeys: []})), [dispatch, subscriberId]);
}

/**
 * Loads feed resources for a screen: `useFeed({roster: HEROES_KEY}, {regions: REGIONS_KEY})`.
 *
 * @param {Record<string, string>} requiredKeys The feed keys that the screen cannot render without, by name.
 * @param {Record<string, string>} optionalKeys
 * @returns {Feed}
 */
export function useFeed(requiredKeys, optionalKeys = {}) {
    const dispatch = useDispatch();
    const keyByName = {...requiredKeys, ...optionalKeys};
    const serializedKeys = JSON.stringify(Object.values(keyByName));
    const feedKeys = useMemo(() => JSON.parse(serializedKeys), [serializedKeys]);
    const entries = useSelector((state) => feedKeys.map((feedKey) => selectFeedEntry(state, feedKey)), shallowEqual);
    const requiredEntries = entries.slice(0, Object.keys(requiredKeys).length);
    const isOffline = useSelector(selectIsOffline);
    const refreshAll = useCallback(() => dispatch(revalidateFeeds(feedKeys)), [dispatch, feedKeys]);

    useSubscription(feedKeys);

    return {
        bodies: Object.fromEntries(Object.keys(keyByName).map((name, index) => [name, entries[index].resource?.body ?? null])),
        status: getStatus(requiredEntries),
        isOutdated: isOffline || requiredEntries.some((entry) => entry.hasFailed),
        isReadingCache: entries.some((entry) => entry.resource === null && !entry.isRequesting && !entry.hasFailed),
        isRequesting: requiredEntries.some((entry) => entry.isRequesting),
        fetchedAt: getOldestFetchTime(requiredEntries),
        refreshAll,
    };
}
