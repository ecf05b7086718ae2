import {Readable} from 'node:stream';
import {createNewsRelease, createRelease, createVideoBytes, getVideoFileName} from '../../../test/support/releases.js';
import {createTestDatabase} from '../../../test/support/testDatabase.js';
import {loadActiveRelease} from '../../database/activeRelease.js';
import {runWithClient} from '../../database/connection.js';
import {listReleases} from '../../database/releaseHistory.js';
import {planPublication, publishRelease} from '../publishRelease.js';

const video = createVideoBytes(100);
let database;

function createReleaseWithTruncatedVideo(title) {
    const release = createNewsRelease(title, [video]);
    release.media.get(getVideoFileName(video)).openStream = () => Readable.from(video.subarray(0, 10));

    return release;
}

beforeEach(async () => {
    database = await createTestDatabase();
});

afterEach(() => database?.drop());

test('stores and activates a release in a database without a schema', async () => {
    const release = createRelease({'/news': [{id: 'post'}], '/guides': [], '/builds': []});
    await publishRelease(database.client, release);

    expect((await loadActiveRelease(database.client)).resources).toEqual(release.resources);
});

test('creates no release for unchanged content', async () => {
    await publishRelease(database.client, createNewsRelease('First'));

    expect(await publishRelease(database.client, createNewsRelease('First'))).toMatchObject({status: 'unchanged'});
    expect(await listReleases(database.client)).toHaveLength(1);
});

test('creates no release when removals are not allowed', async () => {
    await publishRelease(database.client, createNewsRelease('First'));

    expect(await publishRelease(database.client, createRelease({'/news': []}))).toMatchObject({status: 'blocked'});
    expect(await listReleases(database.client)).toHaveLength(1);
});

test('does not read a media file that is already stored', async () => {
    await publishRelease(database.client, createNewsRelease('First', [video]));

    expect(await publishRelease(database.client, createReleaseWithTruncatedVideo('Second'))).toMatchObject({status: 'published'});
});

test('publishes nothing when a media file changes during the upload', async () => {
    await expect(publishRelease(database.client, createReleaseWithTruncatedVideo('First'))).rejects.toThrow('changed during publishing');
    expect(await listReleases(database.client)).toEqual([]);
});

test('two simultaneous first publishes both succeed', async () => {
    const publishNews = (title) => runWithClient(database.url, (client) => publishRelease(client, createNewsRelease(title, [video])));

    expect(await Promise.all([publishNews('First'), publishNews('Second')])).toMatchObject([{status: 'published'}, {status: 'published'}]);
});

test('planning creates no table', async () => {
    await planPublication(database.client, createNewsRelease('First'));

    expect(await database.client.query("SELECT FROM pg_tables WHERE schemaname = 'public'")).toMatchObject({rowCount: 0});
});
