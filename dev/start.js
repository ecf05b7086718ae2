// `npm run dev`: starts the stand-in feed and the browser preview.
import {readPort} from '../server/http/readHttpSettings.js';
import {startDevelopmentPreview} from './preview/server/startDevelopmentPreview.js';
import {startFeed} from './startFeed.js';

async function startServers() {
    const host = process.env.FEED_HOST || '127.0.0.1';
    const feedPort = readPort(process.env, 'FEED_PORT', 4000);
    const previewPort = readPort(process.env, 'PREVIEW_PORT', 5173);
    const feed = await startFeed({host, port: feedPort, isWatching: true, log: console.log});

    console.log('Starting the preview');
    const preview = await startDevelopmentPreview({feedUrl: feed.url, contentDirectory: feed.contentDirectory, host, port: previewPort});

    console.log(`\nLanecall is ready in ${process.uptime().toFixed(1)} s\n\n  Preview  ${preview.url}\n  Feed     ${feed.url}\n`);
}

try {
    await startServers();
} catch (error) {
    console.error(error.message);

    if (error.message.includes('already in use')) {
        console.error('Set FEED_PORT or PREVIEW_PORT to a free port.');
    }

    process.exit(1);
}
