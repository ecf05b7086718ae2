import {getMetaKey} from '#core/feed/feedKeys.js';
import {createMetaStat} from '#test/support/factories.js';
import {createFileDevice} from '#test/support/fileDevice.js';
import {createTestDevice} from '#test/support/testDevice.js';
import {createStore} from '../../createStore.js';
import {readCachedResource} from '../feedCache.js';
import {selectFeedEntry, setSubscription} from '../feedSlice.js';
import {clearCache, loadFeed} from '../feedThunks.js';

const SIX_HOURS_MS = 6 * 60 * 60 * 1000;
const FEED_KEY = getMetaKey('All', 'Global');

let feedServer;
let services;
let store;

function restartStore() {
    store = createStore(services);
    store.dispatch(setSubscription({subscriberId: 'test', feedKeys: [FEED_KEY]}));
}

function getEntry() {
    return selectFeedEntry(store.getState(), FEED_KEY);
}

// Each test starts after a relaunch, with a fresh copy of FEED_KEY on disk.
beforeEach(async () => {
    ({feedServer, services} = createTestDevice());
    await createStore(services).dispatch(loadFeed(FEED_KEY));
    feedServer.requests = [];
    restartStore();
});

test.each([
    ['exactly 6 hours old', SIX_HOURS_MS, 0],
    ['older than 6 hours', SIX_HOURS_MS + 1, 1],
    ['from the future', -1, 1],
])('a cache entry that is %s (%i ms) causes %i requests', async (description, ageMs, expectedRequestCount) => {
    jest.setSystemTime(Date.now() + ageMs);

    await store.dispatch(loadFeed(FEED_KEY));

    expect(feedServer.requests).toHaveLength(expectedRequestCount);
});

test('shows the cached body while the request is pending', async () => {
    feedServer.faultMode = 'timeout';

    store.dispatch(loadFeed(FEED_KEY, {isForced: true}));
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntry()).toMatchObject({isRequesting: true, resource: {body: feedServer.bodies.get(FEED_KEY)}});
});

test('a 304 writes only fetchedAt', async () => {
    const setValue = jest.spyOn(services.cacheStorage, 'set');
    jest.setSystemTime(Date.now() + 1000);

    await store.dispatch(loadFeed(FEED_KEY, {isForced: true}));

    expect(setValue.mock.calls).toEqual([[`meta:${FEED_KEY}`, {feedKey: FEED_KEY, fetchedAt: Date.now(), etag: expect.any(String)}]]);
});

test('a 200 replaces the entry on disk', async () => {
    feedServer.bodies.set(FEED_KEY, [createMetaStat()]);

    await store.dispatch(loadFeed(FEED_KEY, {isForced: true}));
    restartStore();

    expect((await store.dispatch(loadFeed(FEED_KEY))).body).toEqual([createMetaStat()]);
    expect(feedServer.requests).toHaveLength(1);
});

test('concurrent callers share one request and each get its result', async () => {
    feedServer.bodies.set(FEED_KEY, []);

    const results = await Promise.all([1, 2, 3].map(() => store.dispatch(loadFeed(FEED_KEY, {isForced: true}))));

    expect(feedServer.requests).toHaveLength(1);
    expect(results).toEqual(Array(3).fill({body: [], isCurrent: true}));
});

test.each(['{"etag": "a", "bo', '{"etag": "a", "body": {"rows": 1}}'])('the corrupt entry %s causes an unconditional request', async (text) => {
    services.cacheStorage.textByKey.set(`body:${FEED_KEY}`, text);

    await store.dispatch(loadFeed(FEED_KEY));

    expect(feedServer.requests[0].headers).toEqual({});
    expect(getEntry().resource.body).toEqual(feedServer.bodies.get(FEED_KEY));
});

test('a 200 replaces an entry whose every file is corrupt', async () => {
    const device = createFileDevice();
    await createStore(device.services).dispatch(loadFeed(FEED_KEY));
    await createStore(device.services).dispatch(loadFeed(FEED_KEY, {isForced: true}));
    const files = await device.fileSystem.readDir(`${device.dataDirectory}/feed`);
    files.forEach((file) => device.fileSystem.corruptFile(file.path));
    device.restartProcess();

    await createStore(device.services).dispatch(loadFeed(FEED_KEY));

    expect(await readCachedResource(device.services.cacheStorage, FEED_KEY)).toMatchObject({
        body: device.feedServer.bodies.get(FEED_KEY),
        fetchedAt: Date.now(),
    });
});

test('keeps the cached body after a transient read error', async () => {
    feedServer.faultMode = 'networkError';
    jest.spyOn(services.cacheStorage, 'get').mockRejectedValueOnce(new Error('Too many open files'));
    await store.dispatch(loadFeed(FEED_KEY));

    await store.dispatch(loadFeed(FEED_KEY));

    expect(getEntry()).toMatchObject({resource: {body: feedServer.bodies.get(FEED_KEY)}});
});

describe('a response that a full disk cannot store', () => {
    beforeEach(async () => {
        feedServer.bodies.set(FEED_KEY, []);
        services.cacheStorage.isDiskFull = true;
        await store.dispatch(loadFeed(FEED_KEY, {isForced: true}));
    });

    test('is shown', () => {
        expect(getEntry()).toMatchObject({hasFailed: false, resource: {body: [], isStored: false}});
    });

    test('leaves the previous body on disk', async () => {
        expect((await readCachedResource(services.cacheStorage, FEED_KEY)).body).not.toEqual([]);
    });

    test('is not requested again while it is fresh', async () => {
        await store.dispatch(loadFeed(FEED_KEY));

        expect(feedServer.requests).toHaveLength(1);
    });

    test('is stored by the next load after space is freed', async () => {
        services.cacheStorage.isDiskFull = false;

        await store.dispatch(loadFeed(FEED_KEY));

        expect(await readCachedResource(services.cacheStorage, FEED_KEY)).toMatchObject({body: []});
    });
});

describe('clearCache', () => {
    test('leaves a body on disk when a 304 arrives after the deletion', async () => {
        feedServer.faultMode = 'delay';
        store.dispatch(loadFeed(FEED_KEY, {isForced: true}));
        await jest.advanceTimersByTimeAsync(0);

        await store.dispatch(clearCache());
        await jest.runAllTimersAsync();

        expect(await readCachedResource(services.cacheStorage, FEED_KEY)).toMatchObject({body: feedServer.bodies.get(FEED_KEY)});
    });

    test('stores the resources in use again after a partial failure', async () => {
        await store.dispatch(loadFeed(FEED_KEY));
        jest.spyOn(services.mediaCache, 'pruneImages').mockRejectedValue(new Error('Permission denied'));

        await expect(store.dispatch(clearCache())).rejects.toThrow('Permission denied');
        await jest.runAllTimersAsync();

        expect(await readCachedResource(services.cacheStorage, FEED_KEY)).toMatchObject({body: feedServer.bodies.get(FEED_KEY)});
    });
});

test('drops a variant from the store with its last subscriber', async () => {
    await store.dispatch(loadFeed(FEED_KEY));

    store.dispatch(setSubscription({subscriberId: 'test', feedKeys: []}));

    expect(store.getState().feed.entries).toEqual({});
});
