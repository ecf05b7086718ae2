import {randomUUID} from 'node:crypto';
import {createContentDirectory, HERO_HEADER, removeContentDirectories} from '../../../../test/support/contentDirectory.js';
import {startDatabaseProxy} from '../../../../test/support/databaseProxy.js';
import {CONTENT_CLI_PATH, runContentCommand, startContentCommand, startNodeProcess} from '../../../../test/support/serverProcesses.js';
import {createTestDatabase} from '../../../../test/support/testDatabase.js';
import {waitUntil} from '../../../../test/support/waitUntil.js';
import {loadActiveRelease} from '../../../database/activeRelease.js';
import {listReleases} from '../../../database/releaseHistory.js';

const ONE_HERO_FILES = {'heroes.csv': [HERO_HEADER, 'orsk,Orsk,Tank,Roam,90,30,60,20']};
let database;

function createPostFiles(postId, publishedAt = '2025-01-17T09:00:00Z') {
    return {[`news/${postId}.md`]: ['---', 'category: event', 'title: Spring Cup', `publishedAt: ${publishedAt}`, '---', 'It starts today.']};
}

async function startPublish(files, ...options) {
    return startContentCommand(['publish', await createContentDirectory(files), ...options], database.url);
}

async function runPublish(files, ...options) {
    return (await startPublish(files, ...options)).result;
}

beforeEach(async () => {
    database = await createTestDatabase();
});

afterEach(() => database?.drop());
afterAll(removeContentDirectories);

test('publishes nothing from invalid content', async () => {
    const result = await runPublish({'heroes.csv': [HERO_HEADER, 'orsk,Orsk,Tank,Roam,900,30,60,20']});

    expect(result).toEqual({exitCode: 1, output: expect.stringContaining('heroes.csv:2: durability')});
    expect(await listReleases(database.client)).toEqual([]);
});

test('publishes nothing when npm has consumed --dry-run', async () => {
    const environment = {DATABASE_URL: database.url, npm_config_dry_run: 'true'};
    const {result} = startNodeProcess([CONTENT_CLI_PATH, 'publish', await createContentDirectory()], environment);

    expect(await result).toEqual({exitCode: 1, output: expect.stringContaining('npm consumed --dry-run')});
    expect(await listReleases(database.client)).toEqual([]);
});

test('lists the content that a release leaves out', async () => {
    const {output} = await runPublish(createPostFiles('later-cup', `${new Date().getFullYear() + 2}-01-17T09:00:00Z`));

    expect(output).toContain('news/later-cup.md');
});

test('reports an unreachable database in one line, without the password', async () => {
    const password = randomUUID();
    const proxy = await startDatabaseProxy(database);
    proxy.setMode('disconnect');
    const result = await runContentCommand(['publish', await createContentDirectory()], `postgres://editor:${password}@127.0.0.1:${proxy.port}/feed`);
    await proxy.close();

    expect(result).toEqual({exitCode: 1, output: expect.stringMatching(/^Cannot connect to PostgreSQL.*\n$/)});
    expect(result.output).not.toContain(password);
});

describe('with an active release', () => {
    beforeEach(() => runPublish({}));

    test('prints what changed', async () => {
        const result = await runPublish(createPostFiles('spring-cup'));

        expect(result).toEqual({
            exitCode: 0,
            output: expect.stringContaining('Changes since release 1:\n  News: 1 added (spring-cup)\n\nPublished release 2.'),
        });
    });

    test('reports unchanged content', async () => {
        expect(await runPublish({})).toEqual({exitCode: 0, output: expect.stringContaining('No changes: release 1')});
    });

    test('--dry-run prints the changes and creates no release', async () => {
        const result = await runPublish(createPostFiles('spring-cup'), '--dry-run');

        expect(result).toEqual({exitCode: 0, output: expect.stringContaining('News: 1 added (spring-cup)')});
        expect(await listReleases(database.client)).toHaveLength(1);
    });

    test('refuses to drop heroes and names the option', async () => {
        expect(await runPublish(ONE_HERO_FILES)).toEqual({exitCode: 1, output: expect.stringMatching(/roster: tey-run, vael-is\n.*--allow-removals/)});
    });

    test('--allow-removals drops heroes', async () => {
        await runPublish(ONE_HERO_FILES, '--allow-removals');

        expect((await loadActiveRelease(database.client)).resources.get('/heroes').recordCount).toBe(1);
    });
});

describe('with a publisher that is blocked in the middle of its transaction', () => {
    let firstRelease;
    let blockedPublisher;

    function unblockPublisher() {
        return database.client.query('ROLLBACK');
    }

    async function runSecondPublish(files) {
        const secondPublisher = await startPublish(files);
        await waitUntil(async () => (await database.countBlockedSessions()) === 2);
        await unblockPublisher();
        await blockedPublisher.result;

        return secondPublisher.result;
    }

    beforeEach(async () => {
        await runPublish({});
        firstRelease = await loadActiveRelease(database.client);

        // A publisher writes to release_media after it has inserted the release and its bodies.
        await database.client.query('BEGIN; LOCK TABLE release_media');
        blockedPublisher = await startPublish(createPostFiles('spring-cup'));
        await waitUntil(database.countBlockedSessions);
    });

    test('killing it leaves the old release whole', async () => {
        await blockedPublisher.stop('SIGKILL');
        await unblockPublisher();

        expect(await loadActiveRelease(database.client)).toEqual(firstRelease);
        expect(await listReleases(database.client)).toHaveLength(1);
    });

    test('killing it does not obstruct the next publish', async () => {
        await blockedPublisher.stop('SIGKILL');
        await unblockPublisher();

        expect(await runPublish(createPostFiles('spring-cup'))).toEqual({exitCode: 0, output: expect.stringContaining('Changes since release 1:')});
    });

    test('a second publish waits and then replaces its release', async () => {
        await runSecondPublish({...createPostFiles('spring-cup'), ...createPostFiles('summer-cup')});

        expect(await listReleases(database.client)).toMatchObject([
            {id: 3, previousReleaseId: 2, summary: 'News +1', isActive: true},
            {id: 2, previousReleaseId: 1, summary: 'News +1'},
            {id: 1},
        ]);
    });

    test('a second publish is checked for removals against its release', async () => {
        expect(await runSecondPublish({})).toEqual({exitCode: 1, output: expect.stringContaining('News emptied: spring-cup')});
    });
});
