import {selectIfMigrated} from './connection.js';

const LOAD_TIMEOUT_MS = 60000;

const ACTIVE_RELEASE_SQL = `
    SELECT id, concat(id, '@', extract(epoch FROM published_at)) AS version
    FROM releases JOIN active_release ON release_id = id`;

/**
 * Returns a value that changes whenever another release becomes active, or `null` before the first publish.
 * It includes the publication time, because a database restored from a backup uses ids again.
 */
export async function readActiveVersion(database) {
    const [row] = await selectIfMigrated(database, ACTIVE_RELEASE_SQL);

    return row?.version ?? null;
}

/**
 * Returns the active release as `{id, version, resources}`, or `null` before the first publish. One statement reads all of it, so a
 * concurrent publish or prune cannot mix releases. Bodies that `knownResources` holds are not transferred again.
 */
export async function loadActiveRelease(database, knownResources = new Map()) {
    const knownBodyByHash = new Map([...knownResources.values()].map((resource) => [resource.hash, resource.gzipBody]));
    const rows = await selectIfMigrated(database, {
        text: `
            SELECT id, version, feed_key, hash, record_count, CASE WHEN hash <> ALL($1) THEN gzip_body END AS gzip_body
            FROM (${ACTIVE_RELEASE_SQL}) AS release
            JOIN release_resources ON release_id = id
            JOIN resource_bodies USING (hash)`,
        values: [[...knownBodyByHash.keys()]],
        query_timeout: LOAD_TIMEOUT_MS,
    });

    if (rows.length === 0) {
        return null;
    }

    const createResource = (row) => ({hash: row.hash, gzipBody: row.gzip_body ?? knownBodyByHash.get(row.hash), recordCount: row.record_count});

    return {id: rows[0].id, version: rows[0].version, resources: new Map(rows.map((row) => [row.feed_key, createResource(row)]))};
}

export async function activateRelease(client, releaseId) {
    await client.query('UPDATE releases SET deactivated_at = clock_timestamp() FROM active_release WHERE release_id = id');
    await client.query('INSERT INTO active_release (release_id) VALUES ($1) ON CONFLICT (is_singleton) DO UPDATE SET release_id = $1', [releaseId]);
}
