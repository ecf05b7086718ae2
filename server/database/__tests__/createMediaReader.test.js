import {once} from 'node:events';
import {createNewsRelease, createVideoBytes, getVideoFileName} from '../../../test/support/releases.js';
import {createTestDatabase} from '../../../test/support/testDatabase.js';
import {publishRelease} from '../../publishing/publishRelease.js';
import {createMediaReader} from '../createMediaReader.js';
import {CHUNK_BYTE_LENGTH} from '../mediaChunks.js';
import {deleteReleases} from '../releaseHistory.js';

const video = createVideoBytes(CHUNK_BYTE_LENGTH * 10 + 17);
const fileName = getVideoFileName(video);
let database;

async function readMedia(reader, range) {
    const media = await reader.findMedia(fileName);

    return Buffer.concat(await media.openStream(range).toArray());
}

function createRecordingReader() {
    const queries = [];
    const reader = createMediaReader({
        query(sql, values) {
            queries.push(sql);

            return database.client.query(sql, values);
        },
    });

    return {reader, queries};
}

beforeEach(async () => {
    database = await createTestDatabase();
    await publishRelease(database.client, createNewsRelease('First', [video]));
});

afterEach(() => database?.drop());

test('reads a whole file', async () => {
    const bytes = await readMedia(createMediaReader(database.client));

    expect(bytes.equals(video)).toBe(true);
});

test.each([
    ['the first byte', 0, 0],
    ['exactly one chunk', CHUNK_BYTE_LENGTH, CHUNK_BYTE_LENGTH * 2 - 1],
    ['a range across three chunks', CHUNK_BYTE_LENGTH - 1, CHUNK_BYTE_LENGTH * 2],
    ['the last byte', video.length - 1, video.length - 1],
])('reads %s', async (description, start, end) => {
    const bytes = await readMedia(createMediaReader(database.client), {start, end});

    expect(bytes.equals(video.subarray(start, end + 1))).toBe(true);
});

test('resolves with null for an unknown file', async () => {
    expect(await createMediaReader(database.client).findMedia('0123456789abcdef.png')).toBeNull();
});

test('finds a file that only an earlier release uses', async () => {
    await publishRelease(database.client, createNewsRelease('Second'));

    expect(await createMediaReader(database.client).findMedia(fileName)).toMatchObject({contentType: 'video/mp4', byteLength: video.length});
});

test('finds a file that was requested before it was published', async () => {
    const laterVideo = createVideoBytes(20);
    const reader = createMediaReader(database.client);
    await reader.findMedia(getVideoFileName(laterVideo));
    await publishRelease(database.client, createNewsRelease('Second', [laterVideo]));

    expect(await reader.findMedia(getVideoFileName(laterVideo))).toMatchObject({byteLength: 20});
});

test('does not load a whole file for a client that reads only its start', async () => {
    const {reader, queries} = createRecordingReader();
    const stream = (await reader.findMedia(fileName)).openStream();
    await once(stream, 'readable');
    await once(stream.destroy(), 'close');

    expect(queries.length).toBeLessThanOrEqual(3);
});

test('serves a second read from memory', async () => {
    const {reader, queries} = createRecordingReader();
    await readMedia(reader);
    const firstReadQueryCount = queries.length;
    await readMedia(reader);

    expect(queries).toHaveLength(firstReadQueryCount);
});

test('reports a file as missing when it was pruned after its first lookup', async () => {
    const reader = createMediaReader(database.client);
    await reader.findMedia(fileName);
    await publishRelease(database.client, createNewsRelease('Second'));
    await deleteReleases(database.client, [1]);

    await expect(readMedia(reader)).rejects.toMatchObject({statusCode: 404});
    expect(await reader.findMedia(fileName)).toBeNull();
});
