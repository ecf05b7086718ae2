import path from 'node:path';
import {transformWithOxc} from 'vite';
import {describeContentSource} from './describeContentSource.js';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

/** React Native projects keep JSX in .js files, which Vite parses as plain JavaScript. */
const jsxPlugin = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: {id: {include: /\.js$/, exclude: [/\/node_modules\//, /^\0/]}},
        handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
    },
};

function addEmptyMediaRoute(server) {
    server.middlewares.use('/media', (request, response) => response.writeHead(204).end());
}

/** While the offline switch is on, media URLs point at the preview server. An empty response fails to load without a console error. */
const emptyMediaPlugin = {name: 'empty-media', configureServer: addEmptyMediaRoute, configurePreviewServer: addEmptyMediaRoute};

/** Drops the warning about `'use client'` in dependencies: the directive has no meaning outside server rendering. */
function filterBuildLog(level, log, handleLog) {
    if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
        handleLog(level, log);
    }
}

export function createViteConfig({feedUrl, contentDirectory, isDevelopment}) {
    const {title, description} = describeContentSource({feedUrl, contentDirectory});

    return {
        configFile: false,
        root: path.join(import.meta.dirname, '..'),
        logLevel: 'warn',
        clearScreen: false,
        plugins: [jsxPlugin, emptyMediaPlugin],
        define: {
            __DEV__: isDevelopment,
            global: 'globalThis',
            'import.meta.env.FEED_URL': JSON.stringify(feedUrl),
            'import.meta.env.CONTENT_SOURCE': JSON.stringify(contentDirectory ?? feedUrl),
            'import.meta.env.CONTENT_TITLE': JSON.stringify(title),
            'import.meta.env.CONTENT_DESCRIPTION': JSON.stringify(description),
            'import.meta.env.HAS_FAULT_MODES': contentDirectory !== undefined,
        },
        resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions: EXTENSIONS},
        // The dependency scan misses the import that jsxPlugin adds, and a late discovery reloads the page.
        optimizeDeps: {include: ['react/jsx-runtime'], rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: {'.js': 'jsx'}}},
        build: {chunkSizeWarningLimit: Infinity, reportCompressedSize: false, rolldownOptions: {onLog: filterBuildLog}},
    };
}
