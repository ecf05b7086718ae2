import {createNewsRelease} from '../../../test/support/releases.js';
import {createTestDatabase} from '../../../test/support/testDatabase.js';
import {loadActiveRelease} from '../../database/activeRelease.js';
import {publishRelease} from '../publishRelease.js';
import {rollBackRelease} from '../rollBackRelease.js';

let database;

async function publishTitles(...titles) {
    for (const title of titles) {
        await publishRelease(database.client, createNewsRelease(title));
    }
}

async function expectActiveTitle(expectedTitle) {
    expect((await loadActiveRelease(database.client)).resources).toEqual(createNewsRelease(expectedTitle).resources);
}

beforeEach(async () => {
    database = await createTestDatabase();
});

afterEach(() => database?.drop());

test('each rollback goes one release further back', async () => {
    await publishTitles('First', 'Second', 'Third');
    await rollBackRelease(database.client);
    await rollBackRelease(database.client);

    await expectActiveTitle('First');
});

test('skips a release that was rolled back earlier', async () => {
    await publishTitles('Correct', 'Faulty');
    await rollBackRelease(database.client);
    await publishTitles('Faulty again');
    await rollBackRelease(database.client);

    await expectActiveTitle('Correct');
});

test('activates a newer release by its id', async () => {
    await publishTitles('First', 'Second');
    const {replacedReleaseId} = await rollBackRelease(database.client);
    await rollBackRelease(database.client, replacedReleaseId);

    await expectActiveTitle('Second');
});

test('rejects an unknown id', async () => {
    await publishTitles('First');

    await expect(rollBackRelease(database.client, 99999999999)).rejects.toThrow('Release 99999999999 does not exist');
});

test('rejects a rollback of the first release', async () => {
    await publishTitles('First');

    await expect(rollBackRelease(database.client)).rejects.toThrow('Release 1 has no stored predecessor');
});

test('rejects a rollback before the first publish', async () => {
    await expect(rollBackRelease(database.client)).rejects.toThrow('No release is published yet');
});
