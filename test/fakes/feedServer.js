import {createHash} from 'node:crypto';
import {getEmptyBody} from '#core/feed/emptyBodies.js';

export const FAKE_FEED_URL = 'https://feed.test';

const DELAY_MS = 3000;

function createResponse(status, text = '', etag = null) {
    return {status, headers: new Map([['ETag', etag]]), json: async () => JSON.parse(text)};
}

function respondWithBody(body, {headers}) {
    const text = JSON.stringify(body);
    const etag = `"${createHash('sha256').update(text).digest('hex').slice(0, 16)}"`;

    return headers['If-None-Match'] === etag ? createResponse(304) : createResponse(200, text, etag);
}

function rejectOnAbort(signal) {
    return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

const RESPONDERS = {
    none: respondWithBody,
    notModified: () => createResponse(304),
    delay: (body, request) => new Promise((resolve) => setTimeout(() => resolve(respondWithBody(body, request)), DELAY_MS)),
    timeout: (body, {signal}) => rejectOnAbort(signal),
    stalledBody: (body, {signal}) => ({...createResponse(200), json: () => rejectOnAbort(signal)}),
    networkError: () => Promise.reject(new TypeError('Network request failed')),
    serverError: () => createResponse(500),
    notFound: () => createResponse(404),
    empty: (body, request) => respondWithBody(getEmptyBody(request.feedKey), request),
    truncated: (body) => createResponse(200, JSON.stringify(body).slice(0, -1)),
    malformed: () => createResponse(200, '[{"heroId": 7, "winRate": "high"}]'),
    loginPage: () => createResponse(200, '<html>Sign in to this network</html>'),
};

/**
 * A feed behind a fake `fetch`, for the real feed client. Tests change `bodies` (a map by feed key), set `faultMode` to a key of
 * RESPONDERS, and read `requests`.
 */
export function createFakeFeedServer(bodies) {
    const server = {
        bodies,
        faultMode: 'none',
        requests: [],
        listRequests: (feedKey) => server.requests.filter((request) => request.feedKey === feedKey),
        async sendRequest(url, options) {
            const request = {url, feedKey: url.replace(FAKE_FEED_URL, ''), ...options};

            server.requests.push(request);

            return RESPONDERS[server.faultMode](bodies.get(request.feedKey) ?? getEmptyBody(request.feedKey), request);
        },
    };

    return server;
}
