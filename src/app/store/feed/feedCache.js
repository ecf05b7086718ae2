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

/** Treats an unreadable value as absent and removes it, because storage refuses to write over one. */
async function readCacheValue(cacheStorage, storageKey) {
    try {
        return await cacheStorage.get(storageKey);
    } catch {
        await Promise.allSettled([cacheStorage.remove(storageKey)]);

        return null;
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
        return null;
    }

    const etag = stored.etag ?? null;

    return {body: stored.body, etag, fetchedAt: cacheMeta?.etag === etag ? cacheMeta.fetchedAt : null, isStored: true};
}

/** Writes the parts of `resource` that are not on disk. Resolves with whether its body is on disk afterwards. */
export async function writeCachedResource(cacheStorage, feedKey, {body, etag, fetchedAt, isStored}) {
    try {
        if (!isStored) {
            await cacheStorage.set(getBodyStorageKey(feedKey), {etag, body});
        }

        await cacheStorage.set(getCacheMetaStorageKey(feedKey), {feedKey, fetchedAt, etag});

        return true;
    } catch {
        return isStored;
    }
}

export async function listUncachedKeys(cacheStorage, feedKeys) {
    const storageKeys = new Set(await cacheStorage.listKeys());

    return feedKeys.filter((feedKey) => !storageKeys.has(getBodyStorageKey(feedKey)));
}
