import pLimit from 'p-limit';
import {draftRecord} from '#core/draft/draftRecord.js';
import {isStale} from '#core/feed/cacheAge.js';
import {getEmptyBody} from '#core/feed/emptyBodies.js';
import {FAN_ART_KEY, GUIDES_KEY, HEROES_KEY, listVariantKeys, NEWS_KEY, REGIONS_KEY, STATIC_KEYS} from '#core/feed/feedKeys.js';
import {listEditorialImagePaths, listRosterImagePaths} from '#core/feed/mediaPaths.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {selectRecordValue} from '../records/recordsSlice.js';
import {loadRecord} from '../records/recordThunks.js';
import {listUncachedKeys, readCacheMeta} from './feedCache.js';
import {loadFeed} from './feedThunks.js';

const CONCURRENT_DOWNLOAD_COUNT = 3;
const MAX_CONSECUTIVE_FAILURE_COUNT = 6;

/** Calls `downloadItem` for each of `items` until MAX_CONSECUTIVE_FAILURE_COUNT downloads fail in a row. Resolves with whether all succeeded. */
async function downloadAll(items, downloadItem, onSuccess) {
    const limitConcurrency = pLimit(CONCURRENT_DOWNLOAD_COUNT);
    let consecutiveFailureCount = 0;

    async function attemptDownload(item) {
        if (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT && (await downloadItem(item))) {
            consecutiveFailureCount = 0;
            onSuccess();

            return true;
        }

        consecutiveFailureCount++;

        return false;
    }

    const results = await Promise.all(items.map((item) => limitConcurrency(attemptDownload, item)));

    return results.every(Boolean);
}

async function listStaleKeys({cacheStorage, clock}, feedKeys) {
    const cacheMetas = await Promise.all(feedKeys.map((feedKey) => readCacheMeta(cacheStorage, feedKey)));

    return feedKeys.filter((_, index) => isStale(cacheMetas[index]?.fetchedAt ?? null, clock.getTime()));
}

async function listPendingKeys(services, feedKeys, includesStaleKeys) {
    const uncachedKeys = await listUncachedKeys(services.cacheStorage, feedKeys);
    const staleKeys = includesStaleKeys ? await listStaleKeys(services, feedKeys) : [];

    return [...new Set([...uncachedKeys, ...staleKeys])];
}

function runPrefetch({includesEverything, onProgress}) {
    return async (dispatch, getState, services) => {
        const {mediaCache} = services;
        // Reading each body lists its images, and replaces a corrupt file while the feed is reachable.
        const staticResults = await Promise.all(STATIC_KEYS.map((feedKey) => dispatch(loadFeed(feedKey))));
        const bodies = Object.fromEntries(STATIC_KEYS.map((feedKey, index) => [feedKey, staticResults[index].body ?? getEmptyBody(feedKey)]));
        const areStaticKeysCurrent = staticResults.every((result) => result.isCurrent);
        const rosterPaths = listRosterImagePaths(bodies[HEROES_KEY]);
        const allPaths = [...rosterPaths, ...listEditorialImagePaths({posts: bodies[NEWS_KEY], guides: bodies[GUIDES_KEY], fanArt: bodies[FAN_ART_KEY]})];

        if (areStaticKeysCurrent) {
            await mediaCache.pruneImages(allPaths);
        }

        await dispatch(loadRecord(draftRecord));

        const selectedRanks = [metaFiltersRecord, draftRecord].map((definition) => selectRecordValue(getState(), definition).rank);
        const pendingKeys = await listPendingKeys(services, listVariantKeys(bodies[REGIONS_KEY], selectedRanks), includesEverything);
        const pendingPaths = (includesEverything ? allPaths : rosterPaths).filter((path) => mediaCache.getLocalUri(path) === null);
        let completedCount = 0;

        function reportSuccess() {
            completedCount++;
            onProgress?.({completedCount, totalCount: pendingKeys.length + pendingPaths.length});
        }

        const [areVariantsCurrent, areImagesCached] = await Promise.all([
            downloadAll(pendingKeys, async (feedKey) => (await dispatch(loadFeed(feedKey))).isCurrent, reportSuccess),
            downloadAll(pendingPaths, (path) => mediaCache.downloadImage(path), reportSuccess),
        ]);

        return areStaticKeysCurrent && areVariantsCurrent && areImagesCached;
    };
}

/**
 * Downloads every uncached JSON resource, portrait and icon to disk. With `includesEverything`, it also downloads the other
 * images and revalidates stale variants. Resolves with whether everything is on disk; never rejects.
 *
 * @param {{includesEverything: boolean, onProgress?: (progress: {completedCount: number, totalCount: number}) => void}} options
 */
export function prefetchContent(options) {
    return (dispatch, getState, {enqueueTask}) => enqueueTask('prefetch', () => dispatch(runPrefetch(options))).catch(() => false);
}
