import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, mergeConfig, preview} from 'vite';
import {createViteConfig} from './createViteConfig.js';
import {getServerUrl} from './getServerUrl.js';

/**
 * Builds the preview for production in a temporary directory and serves it on a free port. `close` deletes the build.
 *
 * @param {{feedUrl: string, contentDirectory?: string}} options `contentDirectory` is set for a stand-in feed, and enables the panel's fault modes.
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function startProductionPreview({feedUrl, contentDirectory}) {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lanecall-preview-'));
    const deleteBuild = () => rm(outputDirectory, {recursive: true, force: true});
    const config = mergeConfig(createViteConfig({feedUrl, contentDirectory, isDevelopment: false}), {
        build: {outDir: outputDirectory, emptyOutDir: true},
        preview: {host: '127.0.0.1', port: 0},
    });

    try {
        await build(config);
        const server = await preview(config);

        return {url: getServerUrl(server), close: () => server.close().finally(deleteBuild)};
    } catch (error) {
        await deleteBuild();
        throw error;
    }
}
