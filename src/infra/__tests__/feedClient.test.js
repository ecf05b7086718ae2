import {jest} from '@jest/globals';
import {REGIONS_KEY} from '#core/feed/feedKeys.js';
import {createFakeFeedServer, FAKE_FEED_URL} from '#test/fakes/feedServer.js';
import {createFeedClient} from '../feedClient.js';

let server;
let client;

beforeEach(() => {
    jest.useFakeTimers();
    server = createFakeFeedServer(new Map([[REGIONS_KEY, ['Global']]]));
    client = createFeedClient({baseUrl: FAKE_FEED_URL, sendRequest: server.sendRequest});
});

test('returns the body and ETag of a 200', async () => {
    expect(await client.fetchResource(REGIONS_KEY, null)).toEqual({status: 'modified', body: ['Global'], etag: expect.stringMatching(/^".+"$/)});
});

test('returns notModified for a matching ETag', async () => {
    const {etag} = await client.fetchResource(REGIONS_KEY, null);

    expect(await client.fetchResource(REGIONS_KEY, etag)).toEqual({status: 'notModified'});
});

test('sends no credentials, headers or cache option without an ETag', async () => {
    await client.fetchResource(REGIONS_KEY, null);

    expect(server.requests).toEqual([{url: `${FAKE_FEED_URL}/regions`, feedKey: REGIONS_KEY, credentials: 'omit', headers: {}, signal: expect.anything()}]);
});

test.each(['networkError', 'serverError', 'notFound', 'truncated', 'malformed', 'loginPage', 'notModified'])(
    'fails an unconditional request on %s',
    async (faultMode) => {
        server.faultMode = faultMode;

        expect(await client.fetchResource(REGIONS_KEY, null)).toEqual({status: 'failed', reason: expect.stringContaining('GET /regions')});
    },
);

test.each(['timeout', 'stalledBody'])('aborts the request after exactly 10 s on %s', async (faultMode) => {
    const onResponse = jest.fn();
    server.faultMode = faultMode;

    client.fetchResource(REGIONS_KEY, null).then(onResponse);
    await jest.advanceTimersByTimeAsync(9999);
    expect(onResponse).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onResponse).toHaveBeenCalledWith(expect.objectContaining({status: 'failed'}));
});

test('resolves a path below a base URL that has a prefix and a trailing slash', () => {
    expect(createFeedClient({baseUrl: 'https://feed.test/v1/'}).resolveUrl('/heroes')).toBe('https://feed.test/v1/heroes');
});
