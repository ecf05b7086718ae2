import {createNewsRelease} from '../../../../test/support/releases.js';
import {runContentCommand} from '../../../../test/support/serverProcesses.js';
import {createTestDatabase} from '../../../../test/support/testDatabase.js';
import {publishRelease} from '../../../publishing/publishRelease.js';

let database;

beforeEach(async () => {
    database = await createTestDatabase();
});

afterEach(() => database?.drop());

test('says that nothing is published in a new database', async () => {
    expect(await runContentCommand(['history'], database.url)).toEqual({exitCode: 0, output: 'No release is published yet.\n'});
});

test('lists releases newest first and marks the active one', async () => {
    await publishRelease(database.client, createNewsRelease('First'));
    await publishRelease(database.client, createNewsRelease('Second'));
    const {output} = await runContentCommand(['history'], database.url);

    expect(output).toMatch(/^Release .*\n2 \(active\) .* News ~1\n1 +\d{4}-\d\d-\d\d \d\d:\d\d .* News \+1\n$/);
});

test('asks for DATABASE_URL in one line', async () => {
    expect(await runContentCommand(['history'], '')).toEqual({exitCode: 1, output: expect.stringMatching(/^DATABASE_URL is not set.*\n$/)});
});
