import {isValidFeedBody} from '#core/feed/schemas.js';

/**
 * @typedef {object} FeedResource
 * @property {unknown} body
 * @property {string | null} etag
 * @property {number | null} fetchedAt Milliseconds since the Unix epoch; null when unknown.
 * @property {boolean} isStored Whether `body` is on disk.
 *
 * @typedef {{feedKey: string, fetchedAt: number, etag: string | null}} CacheMeta Stored apart from the body, so that a 304 writes little.
 */

function getBodyStorageKey(feedKey) {
    return `body:${feedKey}`;
}

function getCacheMetaStorageKey(feedKey) {
    return `meta:${feedKey}`;
}

/** Treats an unreadable value as absent. The value stays on disk, because the error can be transient. */
function readCacheValue(cacheStorage, storageKey) {
    return cacheStorage.get(storageKey).catch(() => null);
}

async function writeCacheValue(cacheStorage, storageKey, value) {
    try {
        await cacheStorage.set(storageKey, value);
    } catch {
        // Storage refuses to write over an unreadable value.
        await cacheStorage.get(storageKey).catch(() => cacheStorage.remove(storageKey));
        await cacheStorage.set(storageKey, value);
    }
}

/** @returns {Promise<CacheMeta | null>} */
export async function readCacheMeta(cacheStorage, feedKey) {
    const cacheMeta = await readCacheValue(cacheStorage, getCacheMetaStorageKey(feedKey));

    return Number.isFinite(cacheMeta?.fetchedAt) ? cacheMeta : null;
}

/** @returns {Promise<FeedResource | null>} Null for a missing or corrupt entry. */
export async function readCachedResource(cacheStorage, feedKey) {
    const [stored, cacheMeta] = await Promise.all([readCacheValue(cacheStorage, getBodyStorageKey(feedKey)), readCacheMeta(cacheStorage, feedKey)]);

    if (stored === null || !isValidFeedBody(feedKey, stored.body)) {
        // Without its CacheMeta the entry counts as uncached, so the prefetch repairs it.
        if (cacheMeta !== null) {
            await cacheStorage.remove(getCacheMetaStorageKey(feedKey)).catch(() => {});
        }

        return null;
    }

    const etag = stored.etag ?? null;

    return {body: stored.body, etag, fetchedAt: cacheMeta?.etag === etag ? cacheMeta.fetchedAt : null, isStored: true};
}

/** Writes the parts of `resource` that are not on disk. Resolves with whether its body is on disk afterwards. */
export async function writeCachedResource(cacheStorage, feedKey, {body, etag, fetchedAt, isStored}) {
    const bodyStorageKey = getBodyStorageKey(feedKey);

    try {
        // The cache can have been cleared since `isStored` was determined.
        if (!isStored || !(await cacheStorage.listKeys()).includes(bodyStorageKey)) {
            await writeCacheValue(cacheStorage, bodyStorageKey, {etag, body});
        }

        await writeCacheValue(cacheStorage, getCacheMetaStorageKey(feedKey), {feedKey, fetchedAt, etag});

        return true;
    } catch {
        return isStored;
    }
}

/** A body without a CacheMeta counts as uncached: its write was interrupted, or it could not be read. */
export async function listUncachedKeys(cacheStorage, feedKeys) {
    const storageKeys = new Set(await cacheStorage.listKeys());

    return feedKeys.filter((feedKey) => !storageKeys.has(getBodyStorageKey(feedKey)) || !storageKeys.has(getCacheMetaStorageKey(feedKey)));
}
