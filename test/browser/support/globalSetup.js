import {rmSync} from 'node:fs';
import {startProductionPreview} from '../../../dev/preview/server/startProductionPreview.js';
import {startFeed} from '../../../dev/startFeed.js';

/** Starts the feed and the preview on free ports, and passes their URLs to the workers. Returns the teardown function. */
export default async function startServers(config) {
    const feed = await startFeed();
    const preview = await startProductionPreview({feedUrl: feed.url, contentDirectory: feed.contentDirectory});

    process.env.BROWSER_TEST_FEED_URL = feed.url;
    process.env.BROWSER_TEST_PREVIEW_URL = preview.url;

    // Playwright still writes to the output directory after the teardown. A failed run keeps the directory for its screenshots.
    process.once('exit', (exitCode) => {
        if (exitCode === 0) {
            rmSync(config.projects[0].outputDir, {recursive: true, force: true});
        }
    });

    return async () => {
        await Promise.all([preview.close(), feed.close()]);
    };
}
