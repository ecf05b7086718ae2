import path from 'node:path';
import {startStandInFeed} from './feed/startStandInFeed.js';
import {generateSample} from './sample/generateSample.js';

/**
 * Provides the feed that the environment selects: the one running at FEED_URL, else a stand-in feed over CONTENT_DIRECTORY, else one over the sample.
 *
 * @param {{host?: string, port?: number, isWatching?: boolean, log?: (message: string) => void}} options `isWatching` applies to CONTENT_DIRECTORY only.
 * @returns {Promise<{url: string, contentDirectory?: string, close: () => Promise<void>}>} Only a stand-in feed has a `contentDirectory`.
 */
export async function startFeed({host = '127.0.0.1', port = 0, isWatching = false, log = () => {}} = {}) {
    const {CONTENT_DIRECTORY, FEED_URL} = process.env;

    if (FEED_URL) {
        if (!/^https?:\/\//.test(FEED_URL) || !URL.canParse(FEED_URL)) {
            throw new Error(`FEED_URL must be an http or https URL, received "${FEED_URL}"`);
        }

        return {url: FEED_URL.replace(/\/+$/, ''), close: async () => {}};
    }

    const contentDirectory = CONTENT_DIRECTORY ? path.resolve(CONTENT_DIRECTORY) : await generateSample({log});

    log(`Building the feed from ${contentDirectory}`);
    const feed = await startStandInFeed({contentDirectory, host, port, isWatching: isWatching && Boolean(CONTENT_DIRECTORY), log});

    return {url: feed.url, contentDirectory, close: () => feed.close()};
}
