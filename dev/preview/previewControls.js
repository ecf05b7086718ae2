import {clear, keys} from 'idb-keyval';
import {cacheStore, mediaStore, recordStore} from './objectStores.js';
import {getSettings, updateSettings} from './previewSettings.js';
import {createBrowserStorage} from './services/browserStorage.js';
import {offsetClock} from './services/offsetClock.js';

export const HOUR_MS = 60 * 60 * 1000;

/** One hour more than the age at which the app refetches a resource. */
export const STALE_AGE_MS = 7 * HOUR_MS;

const CACHE_META_PREFIX = 'meta:';

const recordStorage = createBrowserStorage(recordStore);
const cacheStorage = createBrowserStorage(cacheStore);

export function setOffline(isOffline) {
    updateSettings({isOffline});
}

export function setAdResult(adResult) {
    updateSettings({adResult});
}

export function advanceClock(durationMs) {
    updateSettings({clockOffsetMs: getSettings().clockOffsetMs + durationMs});
}

export function resetClock() {
    updateSettings({clockOffsetMs: 0});
}

export async function listCachedFeedKeys() {
    const storageKeys = await cacheStorage.listKeys();

    return storageKeys.filter((key) => key.startsWith(CACHE_META_PREFIX)).map((key) => key.slice(CACHE_META_PREFIX.length));
}

export function listCachedImagePaths() {
    return keys(mediaStore);
}

/** Makes every cached resource stale, so that the next launch refetches it. */
export async function expireCache() {
    const staleTime = offsetClock.getTime() - STALE_AGE_MS;

    for (const feedKey of await listCachedFeedKeys()) {
        const cacheMeta = await cacheStorage.get(CACHE_META_PREFIX + feedKey);
        await cacheStorage.set(CACHE_META_PREFIX + feedKey, {...cacheMeta, fetchedAt: staleTime});
    }
}

export async function clearStorage() {
    await Promise.all([recordStore, cacheStore, mediaStore].map((store) => clear(store)));
}

/** Writes each entry of `valueByKey` to the player's records. */
export async function seedRecords(valueByKey) {
    await Promise.all(Object.entries(valueByKey).map(([key, value]) => recordStorage.set(key, value)));
}
