import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {waitUntil} from './waitUntil.js';

export const SERVER_PATH = fileURLToPath(new URL('../../server/main.js', import.meta.url));
export const CONTENT_CLI_PATH = fileURLToPath(new URL('../../server/cli/main.js', import.meta.url));

/** Starts Node with `nodeArguments`. `result` resolves with `{exitCode, output}`, where `output` holds both stdout and stderr. */
export function startNodeProcess(nodeArguments, environment = {}) {
    const child = spawn(process.execPath, nodeArguments, {env: {...process.env, ...environment}, stdio: ['ignore', 'pipe', 'pipe', 'ipc']});
    let output = '';

    for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text) => (output += text));
    }

    const result = once(child, 'close').then(([exitCode]) => ({exitCode, output}));

    return {
        childProcess: child,
        result,
        getOutput: () => output,
        hasExited: () => child.stdout.closed && child.stderr.closed,
        stop(signal = 'SIGTERM') {
            child.kill(signal);

            return result;
        },
    };
}

/** Starts a Node process that prints "listening at <url>", and resolves with that process and its `url`. */
export async function startHttpProcess(nodeArguments, environment) {
    const child = startNodeProcess(nodeArguments, environment);
    const findUrl = () => child.getOutput().match(/listening at (http:\/\/[\d.:]+)/)?.[1];

    await waitUntil(() => findUrl() || child.hasExited());

    if (child.hasExited()) {
        throw new Error(`The server exited during startup:\n${(await child.result).output}`);
    }

    return {...child, url: findUrl()};
}

export function startFeedServer(databaseUrl, environment = {}) {
    return startHttpProcess([SERVER_PATH], {DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', ...environment});
}

export function startContentCommand(commandArguments, databaseUrl) {
    return startNodeProcess([CONTENT_CLI_PATH, ...commandArguments], {DATABASE_URL: databaseUrl});
}

export function runContentCommand(commandArguments, databaseUrl) {
    return startContentCommand(commandArguments, databaseUrl).result;
}
