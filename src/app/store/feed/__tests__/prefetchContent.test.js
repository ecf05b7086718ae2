import {FAN_ART_KEY, getMetaKey, listVariantKeys, STATIC_KEYS} from '#core/feed/feedKeys.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {createFanArt, createImagePath} from '#test/support/factories.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';
import {createTestDevice} from '#test/support/testDevice.js';
import {createStore} from '../../createStore.js';
import {saveRecord} from '../../records/recordThunks.js';
import {listUncachedKeys, readCachedResource} from '../feedCache.js';
import {loadFeed} from '../feedThunks.js';
import {prefetchContent} from '../prefetchContent.js';

const ALL_KEYS = [...STATIC_KEYS, ...listVariantKeys(['Global', 'Europe'])];
const VARIANT_KEY = getMetaKey('Mythic', 'Europe');
const PORTRAIT_PATHS = FIXTURE_HEROES.map((hero) => hero.portraitUrl);
const SEVEN_HOURS_MS = 7 * 60 * 60 * 1000;

let feedServer;
let services;
let store;

function runPrefetch(options) {
    return store.dispatch(prefetchContent({includesEverything: false, ...options}));
}

beforeEach(() => {
    ({feedServer, services} = createTestDevice());
    store = createStore(services);
});

test('stores the JSON of every rank, region and period', async () => {
    await runPrefetch();

    expect(await listUncachedKeys(services.cacheStorage, ALL_KEYS)).toEqual([]);
});

test('replaces a corrupt body that is still fresh', async () => {
    await runPrefetch();
    await services.cacheStorage.set(`body:${FAN_ART_KEY}`, 'corrupt');

    await runPrefetch();

    expect(await readCachedResource(services.cacheStorage, FAN_ART_KEY)).not.toBeNull();
});

test('holds nothing in the store', async () => {
    await runPrefetch();

    expect(store.getState().feed.entries).toEqual({});
});

test('requests the selected rank first', async () => {
    await store.dispatch(saveRecord(metaFiltersRecord, (filters) => ({...filters, rank: 'Legend'})));

    await runPrefetch();

    expect(feedServer.requests[STATIC_KEYS.length].feedKey).toContain('rank=Legend');
});

test.each([
    [false, PORTRAIT_PATHS],
    [true, [...PORTRAIT_PATHS, createFanArt().imageUrl]],
])('downloads editorial images only with includesEverything (%p)', async (includesEverything, expectedPaths) => {
    await runPrefetch({includesEverything});

    expect([...services.mediaCache.cachedPaths]).toEqual(expectedPaths);
});

test.each([
    [false, 1],
    [true, 2],
])('revalidates a stale unused variant only with includesEverything (%p)', async (includesEverything, expectedRequestCount) => {
    await runPrefetch();
    jest.setSystemTime(Date.now() + SEVEN_HOURS_MS);

    await runPrefetch({includesEverything});

    expect(feedServer.listRequests(VARIANT_KEY)).toHaveLength(expectedRequestCount);
});

test('repairs a variant whose first write was interrupted', async () => {
    services.cacheStorage.textByKey.set(`body:${VARIANT_KEY}`, '{"etag": "a", "bo');

    await runPrefetch();

    expect(await readCachedResource(services.cacheStorage, VARIANT_KEY)).toMatchObject({body: feedServer.bodies.get(VARIANT_KEY)});
});

test('repairs a variant that an offline load found invalid', async () => {
    await runPrefetch();
    await services.cacheStorage.set(`body:${VARIANT_KEY}`, {etag: 'a', body: {rows: 1}});
    feedServer.faultMode = 'networkError';
    await store.dispatch(loadFeed(VARIANT_KEY));
    feedServer.faultMode = 'none';

    await runPrefetch();

    expect(await readCachedResource(services.cacheStorage, VARIANT_KEY)).toMatchObject({body: feedServer.bodies.get(VARIANT_KEY)});
});

test('deletes an image that the feed no longer references', async () => {
    services.mediaCache.cachedPaths.add(createImagePath(9999));

    await runPrefetch();

    expect(services.mediaCache.getLocalUri(createImagePath(9999))).toBeNull();
});

test('deletes no image while a body that references images is unavailable', async () => {
    await runPrefetch({includesEverything: true});
    await services.cacheStorage.remove(`body:${FAN_ART_KEY}`);
    feedServer.faultMode = 'serverError';

    await runPrefetch();

    expect(services.mediaCache.cachedPaths).toContain(createFanArt().imageUrl);
});

test('stops early while the feed is down', async () => {
    feedServer.faultMode = 'serverError';

    expect(await runPrefetch()).toBe(false);
    expect(feedServer.requests.length).toBeLessThan(16);
});

test('ends within 40 s while every request times out', async () => {
    const onResult = jest.fn();
    feedServer.faultMode = 'timeout';

    runPrefetch().then(onResult);
    await jest.advanceTimersByTimeAsync(40000);

    expect(onResult).toHaveBeenCalledWith(false);
});

test('reports a full disk as incomplete', async () => {
    services.cacheStorage.isDiskFull = true;

    expect(await runPrefetch()).toBe(false);
});

test('reports progress up to the total', async () => {
    const onProgress = jest.fn();
    const totalCount = ALL_KEYS.length - STATIC_KEYS.length + PORTRAIT_PATHS.length;

    await runPrefetch({onProgress});

    expect(onProgress).toHaveBeenLastCalledWith({completedCount: totalCount, totalCount});
});
