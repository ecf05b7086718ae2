import {FAN_ART_KEY, getMetaKey, listVariantKeys, NEWS_KEY, STATIC_KEYS} from '#core/feed/feedKeys.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {createFanArt, createImagePath, createNewsPost} from '#test/support/factories.js';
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

describe('after a prefetch of a post with an image', () => {
    const IMAGE_PATH = createImagePath(7001);
    const NEXT_IMAGE_PATH = createImagePath(7002);

    async function listKeysReadByPrefetch() {
        const readCache = jest.spyOn(services.cacheStorage, 'get');

        await runPrefetch();

        return readCache.mock.calls.flat();
    }

    beforeEach(async () => {
        feedServer.bodies.set(NEWS_KEY, [createNewsPost({imageUrls: [IMAGE_PATH]})]);
        await runPrefetch({includesEverything: true});
    });

    test('does not read the fresh news body again', async () => {
        expect(await listKeysReadByPrefetch()).not.toContain(`body:${NEWS_KEY}`);
    });

    test('keeps the image', async () => {
        await runPrefetch();

        expect(services.mediaCache.cachedPaths).toContain(IMAGE_PATH);
    });

    test('downloads the image again when it is missing', async () => {
        services.mediaCache.cachedPaths.delete(IMAGE_PATH);

        await runPrefetch({includesEverything: true});

        expect(services.mediaCache.cachedPaths).toContain(IMAGE_PATH);
    });

    test.each(['null', '["/media/', '[1]'])('keeps the image when the stored image list is %s', async (text) => {
        services.cacheStorage.textByKey.set(`images:${NEWS_KEY}`, text);

        await runPrefetch();

        expect(services.mediaCache.cachedPaths).toContain(IMAGE_PATH);
    });

    test('stores a missing image list after a 304', async () => {
        await services.cacheStorage.remove(`images:${NEWS_KEY}`);

        await store.dispatch(loadFeed(NEWS_KEY, {isForced: true}));

        expect(await listKeysReadByPrefetch()).not.toContain(`body:${NEWS_KEY}`);
    });

    describe('and a change of that image on the feed', () => {
        beforeEach(() => {
            feedServer.bodies.set(NEWS_KEY, [createNewsPost({imageUrls: [NEXT_IMAGE_PATH]})]);
        });

        test('downloads the new image once the news is stale', async () => {
            jest.setSystemTime(Date.now() + SEVEN_HOURS_MS);

            await runPrefetch({includesEverything: true});

            expect(services.mediaCache.cachedPaths).toContain(NEXT_IMAGE_PATH);
        });

        test('downloads the new image after a forced load', async () => {
            await store.dispatch(loadFeed(NEWS_KEY, {isForced: true}));

            await runPrefetch({includesEverything: true});

            expect(services.mediaCache.cachedPaths).toContain(NEXT_IMAGE_PATH);
        });

        test('downloads the new image after a write that stored only the body', async () => {
            const setValue = services.cacheStorage.set;
            services.cacheStorage.set = (key, value) => (key.startsWith('body:') ? setValue(key, value) : Promise.reject(new Error('Interrupted')));
            await store.dispatch(loadFeed(NEWS_KEY, {isForced: true}));
            services.cacheStorage.set = setValue;

            await runPrefetch({includesEverything: true});

            expect(services.mediaCache.cachedPaths).toContain(NEXT_IMAGE_PATH);
        });
    });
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
