import {createTestFeedApp} from '../../../test/support/feedApp.js';
import {createNewsRelease, createVideoBytes, getVideoFileName} from '../../../test/support/releases.js';

const COMPARED_HEADERS = ['cache-control', 'content-encoding', 'content-length', 'content-type', 'etag'];
const video = createVideoBytes(1000);
let app;

async function fetchResponseHead(method, path, requestHeaders) {
    const response = await fetch(`${app.listeningOrigin}${path}`, {method, headers: requestHeaders});
    await response.arrayBuffer();

    return {status: response.status, headers: COMPARED_HEADERS.map((name) => [name, response.headers.get(name)])};
}

beforeAll(async () => {
    app = await createTestFeedApp(createNewsRelease('Patch notes', [video]));
    await app.listen({host: '127.0.0.1', port: 0});
});

afterAll(async () => {
    app.server.closeAllConnections();
    await app.close();
});

test.each([
    ['a gzip response', '/news', {'accept-encoding': 'gzip'}],
    ['a plain response', '/news', {'accept-encoding': 'identity'}],
    ['a 304', '/news', {'if-none-match': '*'}],
    ['a media range', `/media/${getVideoFileName(video)}`, {range: 'bytes=0-9'}],
])('HEAD has the status and headers of GET for %s', async (description, path, requestHeaders) => {
    expect(await fetchResponseHead('HEAD', path, requestHeaders)).toEqual(await fetchResponseHead('GET', path, requestHeaders));
});
