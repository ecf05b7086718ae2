import {insertMediaChunks} from './mediaChunks.js';

async function insertResources(client, releaseId, resources) {
    const hashes = [...resources.values()].map((resource) => resource.hash);
    const recordCounts = [...resources.values()].map((resource) => resource.recordCount);
    const bodyByHash = new Map([...resources.values()].map((resource) => [resource.hash, resource.gzipBody]));
    const {rows: missingRows} = await client.query('SELECT unnest($1::text[]) AS hash EXCEPT SELECT hash FROM resource_bodies', [hashes]);

    for (const {hash} of missingRows) {
        await client.query('INSERT INTO resource_bodies (hash, gzip_body) VALUES ($1, $2)', [hash, bodyByHash.get(hash)]);
    }

    await client.query(
        `INSERT INTO release_resources (release_id, feed_key, hash, record_count)
         SELECT $1, * FROM unnest($2::text[], $3::text[], $4::integer[])`,
        [releaseId, [...resources.keys()], hashes, recordCounts],
    );
}

async function insertMedia(client, releaseId, media) {
    const fileNames = [...media.keys()];
    const mediaFiles = [...media.values()];
    const {rows: insertedRows} = await client.query(
        `INSERT INTO media_files (file_name, content_type, byte_length)
         SELECT * FROM unnest($1::text[], $2::text[], $3::integer[])
         ON CONFLICT DO NOTHING RETURNING file_name`,
        [fileNames, mediaFiles.map((mediaFile) => mediaFile.contentType), mediaFiles.map((mediaFile) => mediaFile.byteLength)],
    );

    for (const row of insertedRows) {
        await insertMediaChunks(client, row.file_name, media.get(row.file_name));
    }

    await client.query('INSERT INTO release_media (release_id, file_name) SELECT $1, unnest($2::text[])', [releaseId, fileNames]);
}

/** Stores `release` without activating it, and returns its id. Bodies and media that are already stored are not uploaded again. */
export async function insertRelease(client, release, {previousReleaseId, summary}) {
    const {rows} = await client.query('INSERT INTO releases (previous_release_id, summary) VALUES ($1, $2) RETURNING id', [previousReleaseId, summary]);
    const releaseId = rows[0].id;

    await insertResources(client, releaseId, release.resources);
    await insertMedia(client, releaseId, release.media);

    return releaseId;
}
