import {buildRelease} from '../../server/content/buildRelease.js';
import {formatErrors, formatOmissions} from '../../server/content/formatReport.js';
import {createFeedApp} from '../../server/http/createFeedApp.js';
import {addFaultInjection} from './addFaultInjection.js';
import {createMemoryRepository} from './createMemoryRepository.js';
import {watchDirectory} from './watchDirectory.js';

/** Builds `contentDirectory` and activates the result. Rejects with the formatted errors when the content is invalid. */
async function loadContent({contentDirectory, repository, log}) {
    const {errors, omissions, release} = await buildRelease(contentDirectory);

    if (release === null) {
        throw new Error(formatErrors(errors));
    }

    if (omissions.length > 0) {
        log(formatOmissions(omissions));
    }

    repository.activateRelease(release);
}

/** Loads the content now and after each change, one build at a time. Resolves with the function that stops watching. */
async function loadAndWatchContent({contentDirectory, repository, log}) {
    let lastBuild = Promise.resolve();
    let isBuildQueued = false;

    async function runBuild() {
        isBuildQueued = false;

        try {
            await loadContent({contentDirectory, repository, log});
            log(`Built the content in ${contentDirectory}`);
        } catch (error) {
            log(error.message);
            log(repository.getActiveRelease() === null ? 'The feed answers 503 until the content is valid.' : 'The feed still serves the last valid content.');
        }
    }

    function queueBuild() {
        if (!isBuildQueued) {
            isBuildQueued = true;
            lastBuild = lastBuild.then(runBuild);
        }

        return lastBuild;
    }

    const stopWatching = await watchDirectory(contentDirectory, {onChange: queueBuild, onError: (error) => log(error.message)});
    await queueBuild();

    return async () => {
        await stopWatching();
        await lastBuild;
    };
}

/**
 * Serves `contentDirectory` from memory with the real feed's HTTP app, plus the fault modes.
 * Invalid content rejects, unless `isWatching` is set: then the errors go to `log` and the next save is built.
 *
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function startStandInFeed({contentDirectory, host = '127.0.0.1', port = 0, isWatching = false, log = console.log}) {
    const repository = createMemoryRepository();
    const app = await createFeedApp({repository, rateLimitPerMinute: Number.MAX_SAFE_INTEGER, logLevel: 'error'});

    addFaultInjection(app, repository);
    // The timeout fault leaves requests open, which would block a graceful close.
    app.addHook('preClose', async () => app.server.closeAllConnections());

    if (isWatching) {
        app.addHook('onClose', await loadAndWatchContent({contentDirectory, repository, log}));
    } else {
        await loadContent({contentDirectory, repository, log});
    }

    try {
        return {url: await app.listen({host, port}), close: () => app.close()};
    } catch (error) {
        await app.close();
        throw error;
    }
}
