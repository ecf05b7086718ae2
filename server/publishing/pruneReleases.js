import {readActiveVersion} from '../database/activeRelease.js';
import {deleteReleases, listReleases} from '../database/releaseHistory.js';
import {runExclusiveTransaction} from '../database/runExclusiveTransaction.js';

/**
 * Deletes the releases that have been inactive for at least `keepDays`, except the default target of a rollback.
 * Age counts from deactivation, because until then phones fetch records that refer to a release's media.
 *
 * @returns {Promise<{releaseCount: number, mediaFileCount: number}>} What was deleted.
 */
export async function pruneReleases(client, keepDays) {
    if ((await readActiveVersion(client)) === null) {
        return {releaseCount: 0, mediaFileCount: 0};
    }

    return runExclusiveTransaction(client, async () => {
        const releases = await listReleases(client);
        const {previousReleaseId} = releases.find((release) => release.isActive);
        const isExpired = (release) => !release.isActive && release.id !== previousReleaseId && release.inactiveDayCount >= keepDays;
        const releaseIds = releases.filter(isExpired).map((release) => release.id);

        return {releaseCount: releaseIds.length, mediaFileCount: await deleteReleases(client, releaseIds)};
    });
}
