import {activateRelease, loadActiveRelease} from '../database/activeRelease.js';
import {applyMigrations} from '../database/applyMigrations.js';
import {insertRelease} from '../database/insertRelease.js';
import {runExclusiveTransaction} from '../database/runExclusiveTransaction.js';
import {compareReleases, haveSameContent} from './compareReleases.js';
import {summarizeChanges} from './formatComparison.js';

/**
 * @typedef {object} Publication
 * @property {'unchanged' | 'blocked' | 'ready' | 'published'} status `blocked` means that the release has removals that were not allowed.
 * @property {number | null} previousReleaseId The release that was compared.
 * @property {number} [releaseId] The new release, when the status is `published`.
 * @property {import('./compareReleases.js').Change[]} changes
 * @property {import('./compareReleases.js').Removal[]} removals
 */

/**
 * Compares `release` with the active release and writes nothing.
 *
 * @returns {Promise<Publication>}
 */
export async function planPublication(client, release, {allowRemovals = false} = {}) {
    const activeRelease = await loadActiveRelease(client, release.resources);
    const activeResources = activeRelease?.resources ?? new Map();
    const previousReleaseId = activeRelease?.id ?? null;

    if (haveSameContent(activeResources, release.resources)) {
        return {status: 'unchanged', previousReleaseId, changes: [], removals: []};
    }

    const {changes, removals} = compareReleases(activeResources, release.resources);

    return {status: removals.length > 0 && !allowRemovals ? 'blocked' : 'ready', previousReleaseId, changes, removals};
}

/**
 * Applies pending migrations, then compares, stores and activates `release` in one transaction.
 *
 * @returns {Promise<Publication>}
 */
export async function publishRelease(client, release, {allowRemovals = false, onProgress = () => {}} = {}) {
    const migrationNames = await applyMigrations(client);
    migrationNames.forEach((name) => onProgress(`Applied the database migration ${name}`));

    return runExclusiveTransaction(client, async () => {
        const plan = await planPublication(client, release, {allowRemovals});

        if (plan.status !== 'ready') {
            return plan;
        }

        onProgress('Uploading the release');
        const releaseId = await insertRelease(client, release, {previousReleaseId: plan.previousReleaseId, summary: summarizeChanges(plan.changes)});
        await activateRelease(client, releaseId);

        return {...plan, status: 'published', releaseId};
    });
}
