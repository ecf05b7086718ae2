import {getMetaKey} from '#core/feed/feedKeys.js';
import {createMetaStat} from '#test/support/factories.js';
import {createTestDevice} from '#test/support/testDevice.js';
import {createStore} from '../../createStore.js';
import {selectFeedEntry, setSubscription} from '../feedSlice.js';
import {loadFeed} from '../feedThunks.js';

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

test('shows a response that a full disk cannot store', async () => {
    feedServer.bodies.set(FEED_KEY, []);
    services.cacheStorage.isDiskFull = true;

    await store.dispatch(loadFeed(FEED_KEY, {isForced: true}));

    expect(getEntry()).toMatchObject({hasFailed: false, resource: {body: [], isStored: false}});
});

test('drops a variant from the store with its last subscriber', async () => {
    await store.dispatch(loadFeed(FEED_KEY));

    store.dispatch(setSubscription({subscriberId: 'test', feedKeys: []}));

    expect(store.getState().feed.entries).toEqual({});
});
