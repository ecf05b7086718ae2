import {loadActiveRelease, readActiveVersion} from './activeRelease.js';
import {createPool, describeDatabaseError} from './connection.js';
import {createMediaReader} from './createMediaReader.js';

// LISTEN is not used, because it works neither on a standby nor through a transaction pooler.
const POLL_INTERVAL_MS = 1000;

/**
 * Returns a FeedRepository that holds the active release in memory, and keeps it while the database is unreachable.
 * `startPolling(logger)` resolves after the first check, whether or not it succeeds. `close()` stops the polling.
 */
export function createDatabaseRepository(databaseUrl) {
    const pool = createPool(databaseUrl);
    let activeRelease = null;
    let lastFailureReason = null;
    let pollTimer;
    let isClosed = false;

    async function synchronizeRelease(logger) {
        const version = await readActiveVersion(pool);

        if (version === (activeRelease?.version ?? null)) {
            return;
        }

        const release = await loadActiveRelease(pool, activeRelease?.resources);

        if (release === null) {
            throw new Error('the database no longer has an active release');
        }

        activeRelease = release;
        logger.info(`Serving release ${release.id}`);
    }

    async function pollDatabase(logger) {
        try {
            await synchronizeRelease(logger);

            if (lastFailureReason !== null) {
                logger.info('The database is readable again');
            }

            lastFailureReason = null;
        } catch (error) {
            const reason = describeDatabaseError(error);

            if (reason !== lastFailureReason && !isClosed) {
                logger.error(`Cannot read the active release: ${reason}`);
            }

            lastFailureReason = reason;
        }

        if (!isClosed) {
            pollTimer = setTimeout(pollDatabase, POLL_INTERVAL_MS, logger);
        }
    }

    return {
        getActiveRelease: () => activeRelease,
        isSynchronized: () => lastFailureReason === null,
        findMedia: createMediaReader(pool).findMedia,
        startPolling: pollDatabase,
        async close() {
            isClosed = true;
            clearTimeout(pollTimer);
            await pool.end();
        },
    };
}
