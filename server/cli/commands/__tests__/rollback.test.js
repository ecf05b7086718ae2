import {createNewsRelease} from '../../../../test/support/releases.js';
import {runContentCommand} from '../../../../test/support/serverProcesses.js';
import {createTestDatabase} from '../../../../test/support/testDatabase.js';
import {publishRelease} from '../../../publishing/publishRelease.js';

let database;
let readOnlyUrl;

beforeEach(async () => {
    database = await createTestDatabase();
    readOnlyUrl = await database.createReadOnlyUrl();
    await publishRelease(database.client, createNewsRelease('First'));
    await publishRelease(database.client, createNewsRelease('Second'));
});

afterEach(() => database?.drop());

test('names the release that it activated and the command that undoes it', async () => {
    expect(await runContentCommand(['rollback'], database.url)).toEqual({
        exitCode: 0,
        output: 'Release 1 is active. To undo this, run: npm run content -- rollback 2\n',
    });
});

test('says when the requested release is already active', async () => {
    expect(await runContentCommand(['rollback', '2'], database.url)).toEqual({exitCode: 0, output: 'Release 2 is already active.\n'});
});

test('rejects a release that is not a number', async () => {
    expect(await runContentCommand(['rollback', '1st'], database.url)).toEqual({
        exitCode: 1,
        output: expect.stringContaining('must be a non-negative integer'),
    });
});

test("is refused for the feed server's role", async () => {
    expect(await runContentCommand(['rollback'], readOnlyUrl)).toEqual({exitCode: 1, output: expect.stringContaining('The role in DATABASE_URL cannot write')});
});
