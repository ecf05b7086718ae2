import {getEmptyBody} from '#core/feed/emptyBodies.js';
import {createTestFeedApp} from '#test/support/feedApp.js';
import {createNewsRelease, createVideoBytes, getVideoFileName} from '#test/support/releases.js';
import {addFaultInjection, FAULT_DELAY_MS} from '../addFaultInjection.js';
import {createMemoryRepository} from '../createMemoryRepository.js';

const video = createVideoBytes(10);
let app;
let feedUrl;

function setFaultMode(mode) {
    return fetch(`${feedUrl}/dev/fault`, {method: 'PUT', headers: {'content-type': 'application/json'}, body: JSON.stringify({mode})});
}

async function fetchWithFault(mode, feedPath, options) {
    await setFaultMode(mode);

    return fetch(`${feedUrl}${feedPath}`, options);
}

beforeEach(async () => {
    const repository = createMemoryRepository();
    repository.activateRelease(createNewsRelease('Patch notes', [video]));
    app = await createTestFeedApp(null, {repository});
    addFaultInjection(app, repository);
    feedUrl = await app.listen({host: '127.0.0.1', port: 0});
});

afterEach(async () => {
    app.server.closeAllConnections();
    await app.close();
});

test('reports the selected mode', async () => {
    const response = await fetchWithFault('serverError', '/dev/fault');

    expect(await response.json()).toEqual({mode: 'serverError'});
});

test('rejects an unknown mode', async () => {
    const response = await setFaultMode('unknown');

    expect(response.status).toBe(400);
});

test('allows a cross-origin PUT', async () => {
    const headers = {origin: 'https://preview.example', 'access-control-request-method': 'PUT'};
    const response = await app.inject({method: 'OPTIONS', url: '/dev/fault', headers});

    expect(response.headers).toMatchObject({'access-control-allow-methods': 'GET, PUT', 'access-control-allow-headers': 'Content-Type'});
});

test.each([
    ['none', 200],
    ['notModified', 304],
    ['notFound', 404],
    ['serverError', 500],
])('%s answers %i', async (mode, expectedStatus) => {
    const response = await fetchWithFault(mode, '/news');

    expect(response.status).toBe(expectedStatus);
});

test.each(['/news', '/matchups?rank=All&periodDays=7&format=matrix'])('empty answers %s with its empty body', async (feedKey) => {
    const response = await fetchWithFault('empty', feedKey);

    expect(await response.json()).toEqual(getEmptyBody(feedKey));
});

test('truncated answers with the first half of the body', async () => {
    const response = await fetchWithFault('truncated', '/news');

    expect(await response.text()).toBe('[{"id":"post","tit');
});

test('loginPage answers 200 with HTML', async () => {
    const response = await fetchWithFault('loginPage', '/news');

    expect(response.status).toBe(200);
    expect(await response.text()).toMatch(/^<!doctype html>/);
});

test('delay answers with the real body after the delay', async () => {
    const startTime = performance.now();
    const response = await fetchWithFault('delay', '/news');

    expect(performance.now() - startTime).toBeGreaterThan(FAULT_DELAY_MS * 0.9);
    expect(await response.json()).toHaveLength(1);
});

test('timeout does not answer', async () => {
    await expect(fetchWithFault('timeout', '/news', {signal: AbortSignal.timeout(500)})).rejects.toMatchObject({name: 'TimeoutError'});
});

test('a fault does not apply to media', async () => {
    const response = await fetchWithFault('serverError', `/media/${getVideoFileName(video)}`);

    expect(response.status).toBe(200);
});
