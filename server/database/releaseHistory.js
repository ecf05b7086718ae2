import {selectIfMigrated} from './connection.js';

/**
 * @typedef {object} HistoryEntry
 * @property {number} id
 * @property {number | null} previousReleaseId
 * @property {Date} publishedAt
 * @property {string} publishedBy A database role.
 * @property {string} summary
 * @property {boolean} isActive
 * @property {number | null} inactiveDayCount Whole days since another release last replaced this one.
 */

/** @returns {Promise<HistoryEntry[]>} Every stored release, newest first. */
export function listReleases(database) {
    return selectIfMigrated(
        database,
        `SELECT id, previous_release_id AS "previousReleaseId", published_at AS "publishedAt", published_by AS "publishedBy", summary,
                release_id IS NOT NULL AS "isActive", extract(day FROM clock_timestamp() - deactivated_at)::integer AS "inactiveDayCount"
         FROM releases LEFT JOIN active_release ON release_id = id
         ORDER BY id DESC`,
    );
}

/** Deletes the releases with `releaseIds`, and the bodies and media that no other release uses. Returns the number of deleted media files. */
export async function deleteReleases(client, releaseIds) {
    await client.query('DELETE FROM releases WHERE id = ANY($1)', [releaseIds]);
    await client.query('DELETE FROM resource_bodies AS body WHERE NOT EXISTS (SELECT FROM release_resources WHERE hash = body.hash)');
    const {rowCount} = await client.query('DELETE FROM media_files AS file WHERE NOT EXISTS (SELECT FROM release_media WHERE file_name = file.file_name)');

    return rowCount;
}
