import {randomUUID} from 'node:crypto';
import {startDatabaseProxy} from '../../test/support/databaseProxy.js';
import {createNewsRelease, createVideoBytes, getVideoFileName} from '../../test/support/releases.js';
import {SERVER_PATH, startFeedServer, startNodeProcess} from '../../test/support/serverProcesses.js';
import {createTestDatabase} from '../../test/support/testDatabase.js';
import {waitUntil} from '../../test/support/waitUntil.js';
import {publishRelease} from '../publishing/publishRelease.js';
import {rollBackRelease} from '../publishing/rollBackRelease.js';

const RELEASE_SWITCH_LIMIT_MS = 5000;
const video = createVideoBytes(600000);
const videoPath = `/media/${getVideoFileName(video)}`;
let database;
let proxy;
let servers = [];

async function startServer(databaseUrl = database.url, environment) {
    const server = await startFeedServer(databaseUrl, environment);
    servers.push(server);

    return server;
}

function publishNews(title) {
    return publishRelease(database.client, createNewsRelease(title, [video]));
}

async function fetchJson(server, path) {
    return (await fetch(`${server.url}${path}`)).json();
}

async function fetchNewsTitle(server) {
    return (await fetchJson(server, '/news'))[0]?.title;
}

async function expectNewsTitleWithin(timeoutMs, server, expectedTitle) {
    await expect(waitUntil(async () => (await fetchNewsTitle(server)) === expectedTitle, timeoutMs)).resolves.toBe(true);
}

async function expectVideo(response) {
    expect(video.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
}

function waitForHealthStatus(server, expectedStatus) {
    return waitUntil(async () => (await fetchJson(server, '/health')).status === expectedStatus);
}

beforeEach(async () => {
    database = await createTestDatabase();
    proxy = await startDatabaseProxy(database);
});

afterEach(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    servers = [];
    await proxy?.close();
    await database?.drop();
});

describe('startup', () => {
    test('exits with one line when DATABASE_URL is not set', async () => {
        const result = await startNodeProcess([SERVER_PATH], {DATABASE_URL: ''}).result;

        expect(result).toEqual({exitCode: 1, output: expect.stringMatching(/^DATABASE_URL is not set.*\n$/)});
    });

    test('a server started before the first migration serves the first release', async () => {
        const server = await startServer();
        await waitForHealthStatus(server, 'empty');
        await publishNews('First');

        await expectNewsTitleWithin(RELEASE_SWITCH_LIMIT_MS, server, 'First');
    });

    test('a server started during an outage loads the release afterwards', async () => {
        await publishNews('First');
        proxy.setMode('disconnect');
        const server = await startServer(proxy.url);
        await waitForHealthStatus(server, 'unavailable');
        proxy.setMode('forward');
        await waitForHealthStatus(server, 'ok');

        expect(await fetchNewsTitle(server)).toBe('First');
    });

    test('a read-only role is enough for JSON and media', async () => {
        const readOnlyUrl = await database.createReadOnlyUrl();
        await publishNews('First');
        const server = await startServer(readOnlyUrl);

        expect(await fetchNewsTitle(server)).toBe('First');
        await expectVideo(await fetch(`${server.url}${videoPath}`));
    });
});

describe('two replicas', () => {
    beforeEach(async () => {
        await publishNews('First');
        await publishNews('Second');
        await Promise.all([startServer(), startServer()]);
    });

    test('return equal ETags', async () => {
        const etags = await Promise.all(servers.map(async (server) => (await fetch(`${server.url}/news`)).headers.get('etag')));

        expect(etags).toEqual([expect.any(String), etags[0]]);
    });

    test('both serve a new release within 5 seconds', async () => {
        await publishNews('Third');

        await Promise.all(servers.map((server) => expectNewsTitleWithin(RELEASE_SWITCH_LIMIT_MS, server, 'Third')));
    });

    test('both follow a rollback within 5 seconds', async () => {
        await rollBackRelease(database.client);

        await Promise.all(servers.map((server) => expectNewsTitleWithin(RELEASE_SWITCH_LIMIT_MS, server, 'First')));
    });
});

describe.each(['disconnect', 'dropPackets'])('a database outage (%s)', (proxyMode) => {
    let server;

    beforeEach(async () => {
        await publishNews('First');
        server = await startServer(proxy.url);
        proxy.setMode(proxyMode);
        await waitForHealthStatus(server, 'degraded');
    });

    test('leaves the JSON feed available', async () => {
        expect(await fetchNewsTitle(server)).toBe('First');
    });

    test('ends without a restart', async () => {
        await publishNews('Second');
        proxy.setMode('forward');
        await waitForHealthStatus(server, 'ok');

        expect(await fetchNewsTitle(server)).toBe('Second');
    });
});

test('SIGTERM lets a running request finish before the process exits', async () => {
    await publishNews('First');
    const server = await startServer();
    await database.client.query('BEGIN; LOCK TABLE media_chunks');
    const pendingResponse = fetch(`${server.url}${videoPath}`);
    await waitUntil(database.countBlockedSessions);

    server.stop('SIGTERM');
    await waitUntil(() => server.getOutput().includes('Shutting down'));
    await database.client.query('ROLLBACK');

    await expectVideo(await pendingResponse);
    expect(await server.result).toMatchObject({exitCode: 0});
});

describe('the log', () => {
    test('has no client address for a failed request', async () => {
        const clientAddress = '198.51.100.7';
        proxy.setMode('disconnect');
        const server = await startServer(proxy.url, {TRUST_PROXY: '127.0.0.1'});
        await fetch(`${server.url}${videoPath}`, {headers: {'x-forwarded-for': clientAddress}});
        const {output} = await server.stop();

        expect(output).toContain(videoPath);
        expect(output).not.toContain(clientAddress);
    });

    test('has no database password after a failed connection', async () => {
        const password = randomUUID();
        const server = await startServer(`postgres://unknown_role:${password}@127.0.0.1:${proxy.port}/unknown_database`);
        await fetch(`${server.url}${videoPath}`);
        const {output} = await server.stop();

        expect(output).toContain('Cannot read the active release');
        expect(output).not.toContain(password);
    });
});
