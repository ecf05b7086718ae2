import path from 'node:path';
import {createServer} from 'vite';
import {PROJECT_DIRECTORY} from '../../paths.js';
import {createViteConfig} from './createViteConfig.js';
import {getServerUrl} from './getServerUrl.js';

/**
 * Serves the preview from source, and reloads the page when a source file changes.
 *
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function startDevelopmentPreview({feedUrl, contentDirectory, host, port}) {
    const server = await createServer({
        ...createViteConfig({feedUrl, contentDirectory, isDevelopment: true}),
        // Two servers that share a dependency cache invalidate each other's modules.
        cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules', '.vite', String(port)),
        server: {host, port, strictPort: true, warmup: {clientFiles: ['./main.js', './PreviewApp.js']}},
    });

    await server.listen();

    return {url: getServerUrl(server), close: () => server.close()};
}
