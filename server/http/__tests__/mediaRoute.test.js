import {Readable} from 'node:stream';
import {createTestFeedApp} from '../../../test/support/feedApp.js';
import {createRelease, createVideoBytes, getVideoFileName} from '../../../test/support/releases.js';

const video = createVideoBytes(1000);
const url = `/media/${getVideoFileName(video)}`;
let app;

/** Returns an app whose video fails at the first read. */
function createAppWithUnreadableVideo() {
    const release = createRelease({}, [video]);
    release.media.get(getVideoFileName(video)).openStream = () => Readable.from([Promise.reject(new Error('internal detail'))]);

    return createTestFeedApp(release);
}

beforeAll(async () => {
    app = await createTestFeedApp(createRelease({}, [video]));
});

test('serves a whole file as immutable', async () => {
    const response = await app.inject(url);

    expect(response.rawPayload).toEqual(video);
    expect(response.headers).toMatchObject({
        'accept-ranges': 'bytes',
        'cache-control': 'public, max-age=31536000, immutable',
        'content-length': '1000',
        'content-type': 'video/mp4',
    });
});

test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=900-', 900, 999],
    ['bytes=-10', 990, 999],
    ['bytes=990-5000', 990, 999],
])('serves the range %s', async (range, start, end) => {
    const response = await app.inject({url, headers: {range}});

    expect(response.statusCode).toBe(206);
    expect(response.headers).toMatchObject({'content-range': `bytes ${start}-${end}/1000`, 'content-length': String(end - start + 1)});
    expect(response.rawPayload).toEqual(video.subarray(start, end + 1));
});

test.each(['bytes=0-1,5-6', 'bytes=-5000', 'items=0-1', 'nonsense'])('serves the whole file for the range %s', async (range) => {
    const response = await app.inject({url, headers: {range}});

    expect(response.statusCode).toBe(200);
    expect(response.rawPayload).toEqual(video);
});

test('ignores the range when If-Range names another file', async () => {
    const response = await app.inject({url, headers: {range: 'bytes=0-1', 'if-range': '"other"'}});

    expect(response.statusCode).toBe(200);
});

test('answers 416 to a range past the end', async () => {
    const response = await app.inject({url, headers: {range: 'bytes=1000-'}});

    expect(response).toMatchObject({statusCode: 416, headers: {'content-range': 'bytes */1000', 'cache-control': 'no-store'}});
});

test('answers 304 to a matching If-None-Match', async () => {
    const {headers} = await app.inject(url);
    const response = await app.inject({url, headers: {'if-none-match': headers.etag}});

    expect(response.statusCode).toBe(304);
});

test('answers HEAD without reading the file', async () => {
    const unreadableApp = await createAppWithUnreadableVideo();
    const response = await unreadableApp.inject({method: 'HEAD', url});

    expect(response).toMatchObject({statusCode: 200, body: '', headers: {'content-length': '1000'}});
});

test.each(['0123456789abcdef.png', '..%2F..%2Fpackage.json', '%00.mp4', ''])('answers the name "%s" with an uncacheable 404', async (fileName) => {
    const response = await app.inject(`/media/${fileName}`);

    expect(response).toMatchObject({statusCode: 404, headers: {'cache-control': 'no-store'}});
});

test('forbids caching a read error', async () => {
    const unreadableApp = await createAppWithUnreadableVideo();
    const response = await unreadableApp.inject({url, headers: {range: 'bytes=0-1'}});

    expect(response).toMatchObject({statusCode: 500, headers: {'cache-control': 'no-store'}});
    expect(response.headers).not.toHaveProperty('etag');
});

test('hides the details of a read error', async () => {
    const unreadableApp = await createAppWithUnreadableVideo();
    const response = await unreadableApp.inject(url);

    expect(response.json()).toEqual({message: 'Internal server error'});
});
