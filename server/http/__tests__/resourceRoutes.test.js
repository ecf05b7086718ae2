import {gunzipSync} from 'node:zlib';
import {getMatchupRowsKey, getMatrixKey, getMetaKey, getTrendsKey, STATIC_KEYS} from '../../../src/core/feed/feedKeys.js';
import {getEmptyBody} from '../../../src/core/feed/emptyBodies.js';
import {createTestFeedApp} from '../../../test/support/feedApp.js';
import {createRelease} from '../../../test/support/releases.js';

const GZIP_HEADERS = {'accept-encoding': 'gzip, deflate, br'};
const FEED_KEYS = [
    ...STATIC_KEYS,
    getMetaKey('Mythic', 'North Isles'),
    getTrendsKey('Mythic', 'North Isles'),
    getMatchupRowsKey('Mythic', 7),
    getMatrixKey('Mythic', 7),
];
const release = createRelease(Object.fromEntries(FEED_KEYS.map((feedKey) => [feedKey, [feedKey]])));
const newsEtag = `"${release.resources.get('/news').hash}"`;
let app;

beforeAll(async () => {
    app = await createTestFeedApp(release);
});

describe('routing', () => {
    test.each(FEED_KEYS)('serves the resource at %s', async (feedKey) => {
        const response = await app.inject(feedKey);

        expect(response.json()).toEqual([feedKey]);
    });

    test.each([
        ['/meta?region=North+Isles&rank=Mythic', getMetaKey('Mythic', 'North Isles')],
        ['/matchups?format=matrix&periodDays=7&rank=Mythic', getMatrixKey('Mythic', 7)],
        ['/matchups?rank=Mythic&periodDays=7&format=rows', getMatchupRowsKey('Mythic', 7)],
        ['/news?unknown=1', '/news'],
    ])('resolves %s to its canonical key', async (url, expectedKey) => {
        const response = await app.inject(url);

        expect(response.json()).toEqual([expectedKey]);
    });

    test.each([
        ['/meta?region=Global', /^rank must be one of All, .* received no value$/],
        ['/meta?rank=Wood&region=Global', /^rank must be one of .* received "Wood"$/],
        ['/meta?rank=All&rank=Epic&region=Global', /^rank must be/],
        ['/meta?rank=All', /^region must be one name from \/regions/],
        ['/trends?rank=All&region=', /^region must be one name from \/regions/],
        ['/matchups?rank=All&periodDays=15', /^periodDays must be one of 7, 14, 30, received "15"$/],
        ['/matchups?rank=All&periodDays=7&format=csv', /^format must be one of rows, matrix/],
    ])('answers %s with 400 and names the parameter', async (url, expectedMessage) => {
        const response = await app.inject(url);

        expect(response.statusCode).toBe(400);
        expect(response.json().message).toMatch(expectedMessage);
    });

    test.each(['POST', 'PUT', 'PATCH', 'DELETE'])('has no %s route', async (method) => {
        const response = await app.inject({method, url: '/news'});

        expect(response.statusCode).toBe(404);
    });

    test('answers 503 before the first release', async () => {
        const emptyApp = await createTestFeedApp(null);
        const response = await emptyApp.inject('/heroes');

        expect(response.statusCode).toBe(503);
    });
});

describe('a valid filter without data', () => {
    const emptyKeys = [getMetaKey('Elite', 'Nowhere'), getTrendsKey('Elite', 'Global'), getMatchupRowsKey('Elite', 14), getMatrixKey('Elite', 14)];

    test.each(emptyKeys)('%s returns the empty body', async (feedKey) => {
        const response = await app.inject(feedKey);

        expect(response.statusCode).toBe(200);
        expect(response.json()).toEqual(getEmptyBody(feedKey));
    });

    test.each(emptyKeys)('%s can be revalidated', async (url) => {
        const {headers} = await app.inject(url);
        const response = await app.inject({url, headers: {'if-none-match': headers.etag}});

        expect(response.statusCode).toBe(304);
    });
});

describe('encoding', () => {
    test('sends gzip to a client that accepts it', async () => {
        const response = await app.inject({url: '/news', headers: GZIP_HEADERS});

        expect(response.headers['content-encoding']).toBe('gzip');
        expect(gunzipSync(response.rawPayload).toString()).toBe('["/news"]');
    });

    test.each(['identity', 'br', 'gzip;q=0', ''])('sends plain JSON for Accept-Encoding "%s"', async (acceptEncoding) => {
        const response = await app.inject({url: '/news', headers: {'accept-encoding': acceptEncoding}});

        expect(response.headers).not.toHaveProperty('content-encoding');
        expect(response.body).toBe('["/news"]');
    });
});

describe('revalidation', () => {
    test('tells caches to revalidate with the content hash', async () => {
        const response = await app.inject('/news');

        expect(response.headers).toMatchObject({etag: newsEtag, 'cache-control': 'no-cache', vary: 'Accept-Encoding'});
    });

    test.each([
        ['the strong tag', newsEtag],
        ['the weak tag', `W/${newsEtag}`],
        ['a list with the tag', `"other", W/${newsEtag}`],
        ['a wildcard', '*'],
    ])('answers 304 to %s', async (description, ifNoneMatch) => {
        const response = await app.inject({url: '/news', headers: {'if-none-match': ifNoneMatch}});

        expect(response).toMatchObject({statusCode: 304, body: '', headers: {etag: newsEtag}});
    });

    test('answers 304 to a browser, which also sends Cache-Control: no-cache', async () => {
        const response = await app.inject({url: '/news', headers: {'if-none-match': newsEtag, 'cache-control': 'no-cache'}});

        expect(response.statusCode).toBe(304);
    });

    test('answers 200 to another tag', async () => {
        const response = await app.inject({url: '/news', headers: {'if-none-match': '"other"'}});

        expect(response.statusCode).toBe(200);
    });

    test('omits Content-Encoding from a 304', async () => {
        const response = await app.inject({url: '/news', headers: {...GZIP_HEADERS, 'if-none-match': newsEtag}});

        expect(response.headers).not.toHaveProperty('content-encoding');
    });
});
