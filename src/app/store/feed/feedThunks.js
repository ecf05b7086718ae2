import {isStale} from '#core/feed/cacheAge.js';
import {readCachedResource, writeCachedResource} from './feedCache.js';
import {resetEntries, selectFeedEntry, selectSubscribedKeys, updateEntry} from './feedSlice.js';

/** Resolves with the resource from the store, else from disk, else with null. */
function restoreResource(feedKey) {
    return async (dispatch, getState, {cacheStorage, shareTask}) => {
        const getLoadedResource = () => selectFeedEntry(getState(), feedKey).resource;
        const cachedResource = getLoadedResource() ?? (await shareTask(`read ${feedKey}`, () => readCachedResource(cacheStorage, feedKey)));

        // A response that arrived during the disk read is newer than the file.
        if (cachedResource !== null && getLoadedResource() === null) {
            dispatch(updateEntry({feedKey, resource: cachedResource}));
        }

        return getLoadedResource() ?? cachedResource;
    };
}

/** Requests `feedKey` and stores the result. Resolves with null when the request fails. */
async function requestResource({feedClient, cacheStorage, clock}, feedKey, cachedResource) {
    const response = await feedClient.fetchResource(feedKey, cachedResource?.etag ?? null);

    if (response.status === 'failed') {
        return null;
    }

    const content = response.status === 'modified' ? {body: response.body, etag: response.etag, isStored: false} : cachedResource;
    const resource = {...content, fetchedAt: clock.getTime()};

    return {...resource, isStored: await writeCachedResource(cacheStorage, feedKey, resource)};
}

/**
 * Shows the cached resource at `feedKey`, then revalidates it if it is stale or `isForced` is set.
 * Resolves with `{body, isCurrent}`: the best available body or null, and whether a fresh copy is on disk.
 */
export function loadFeed(feedKey, {isForced = false} = {}) {
    return async (dispatch, getState, services) => {
        const cachedResource = await dispatch(restoreResource(feedKey));

        if (!isForced && cachedResource !== null && !isStale(cachedResource.fetchedAt, services.clock.getTime())) {
            const isStored = cachedResource.isStored || (await writeCachedResource(services.cacheStorage, feedKey, cachedResource));

            return {body: cachedResource.body, isCurrent: isStored};
        }

        dispatch(updateEntry({feedKey, isRequesting: true}));

        const resource = await services.shareTask(`request ${feedKey}`, () => requestResource(services, feedKey, cachedResource));

        if (resource === null) {
            dispatch(updateEntry({feedKey, isRequesting: false, hasFailed: true}));

            return {body: cachedResource?.body ?? null, isCurrent: false};
        }

        dispatch(updateEntry({feedKey, resource, isRequesting: false, hasFailed: false}));

        return {body: resource.body, isCurrent: resource.isStored};
    };
}

/** Revalidates each resource in use that is stale or whose last request failed, and each of `forcedKeys` regardless of its age. */
export function revalidateFeeds(forcedKeys = []) {
    return (dispatch, getState) => {
        const state = getState();
        const isForcedKey = (feedKey) => forcedKeys.includes(feedKey) || selectFeedEntry(state, feedKey).hasFailed;

        return Promise.all(selectSubscribedKeys(state).map((feedKey) => dispatch(loadFeed(feedKey, {isForced: isForcedKey(feedKey)}))));
    };
}

/** Revalidates after a change of connection or a return to the foreground. A request that was already pending is repeated once if it fails. */
export function resumeFeeds() {
    return async (dispatch, getState) => {
        const state = getState();
        const hasPendingRequest = selectSubscribedKeys(state).some((feedKey) => selectFeedEntry(state, feedKey).isRequesting);

        await dispatch(revalidateFeeds());

        if (hasPendingRequest) {
            await dispatch(revalidateFeeds());
        }
    };
}

/** Deletes the cached feed and images, then starts reloading the resources in use. Rejects when a file cannot be deleted. */
export function clearCache() {
    return async (dispatch, getState, {cacheStorage, mediaCache}) => {
        const storageKeys = await cacheStorage.listKeys();

        try {
            await Promise.all([mediaCache.pruneImages([]), ...storageKeys.map((storageKey) => cacheStorage.remove(storageKey))]);
        } finally {
            dispatch(resetEntries());
            dispatch(revalidateFeeds());
        }
    };
}
