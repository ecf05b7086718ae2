import {createNewsRelease} from '../../../../test/support/releases.js';
import {runContentCommand} from '../../../../test/support/serverProcesses.js';
import {createTestDatabase} from '../../../../test/support/testDatabase.js';
import {publishRelease} from '../../../publishing/publishRelease.js';

let database;

beforeEach(async () => {
    database = await createTestDatabase();

    for (const title of ['First', 'Second', 'Third']) {
        await publishRelease(database.client, createNewsRelease(title));
    }
});

afterEach(() => database?.drop());

test('keeps recent releases by default', async () => {
    expect(await runContentCommand(['prune'], database.url)).toEqual({exitCode: 0, output: 'Releases deleted: 0. Media files deleted: 0.\n'});
});

test('--keep-days sets the retention period', async () => {
    expect(await runContentCommand(['prune', '--keep-days', '0'], database.url)).toEqual({
        exitCode: 0,
        output: 'Releases deleted: 1. Media files deleted: 0.\n',
    });
});
