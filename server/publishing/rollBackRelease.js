import {activateRelease, readActiveVersion} from '../database/activeRelease.js';
import {listReleases} from '../database/releaseHistory.js';
import {runExclusiveTransaction} from '../database/runExclusiveTransaction.js';

/**
 * Activates the release with `requestedReleaseId`, by default the one that the active release replaced.
 *
 * @returns {Promise<{releaseId: number, replacedReleaseId: number}>}
 */
export async function rollBackRelease(client, requestedReleaseId) {
    if ((await readActiveVersion(client)) === null) {
        throw new Error('No release is published yet.');
    }

    return runExclusiveTransaction(client, async () => {
        const releases = await listReleases(client);
        const activeRelease = releases.find((release) => release.isActive);
        const releaseId = requestedReleaseId ?? activeRelease.previousReleaseId;

        if (releaseId === null) {
            throw new Error(`Release ${activeRelease.id} has no stored predecessor. The history command lists the releases.`);
        }

        if (!releases.some((release) => release.id === releaseId)) {
            throw new Error(`Release ${releaseId} does not exist. The history command lists the releases.`);
        }

        await activateRelease(client, releaseId);

        return {releaseId, replacedReleaseId: activeRelease.id};
    });
}
