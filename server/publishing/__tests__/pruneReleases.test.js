import {createNewsRelease, createVideoBytes, getVideoFileName} from '../../../test/support/releases.js';
import {createTestDatabase} from '../../../test/support/testDatabase.js';
import {listReleases} from '../../database/releaseHistory.js';
import {pruneReleases} from '../pruneReleases.js';
import {publishRelease} from '../publishRelease.js';
import {rollBackRelease} from '../rollBackRelease.js';

const obsoleteVideo = createVideoBytes(10);
const sharedVideo = createVideoBytes(20);
let database;

async function listReleaseIds() {
    return (await listReleases(database.client)).map((release) => release.id);
}

beforeEach(async () => {
    database = await createTestDatabase();
    await publishRelease(database.client, createNewsRelease('First', [obsoleteVideo, sharedVideo]));
    await publishRelease(database.client, createNewsRelease('Second'));
    await publishRelease(database.client, createNewsRelease('Third', [sharedVideo]));
    await publishRelease(database.client, createNewsRelease('Fourth'));
});

afterEach(() => database?.drop());

test('keeps the active release and the one that it replaced', async () => {
    await pruneReleases(database.client, 0);

    expect(await listReleaseIds()).toEqual([4, 3]);
});

test('keeps an old release that a rollback made active', async () => {
    await rollBackRelease(database.client, 1);
    await pruneReleases(database.client, 0);

    expect(await listReleaseIds()).toEqual([1]);
});

test('counts the age of a release from its deactivation', async () => {
    await database.client.query("UPDATE releases SET published_at = now() - interval '1 year'");
    await database.client.query("UPDATE releases SET deactivated_at = now() - interval '45 days' WHERE id = 1");
    await pruneReleases(database.client, 40);

    expect(await listReleaseIds()).toEqual([4, 3, 2]);
});

test('deletes only the media that no remaining release uses', async () => {
    await pruneReleases(database.client, 0);
    const {rows} = await database.client.query('SELECT file_name FROM media_chunks');

    expect(rows).toEqual([{file_name: getVideoFileName(sharedVideo)}]);
});

test('deletes the bodies of deleted releases', async () => {
    await pruneReleases(database.client, 0);

    expect(await database.client.query('SELECT FROM resource_bodies')).toMatchObject({rowCount: 2});
});
