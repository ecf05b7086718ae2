import {once} from 'node:events';
import {watch} from 'chokidar';

const DEBOUNCE_MS = 150;

/** Calls `onChange` once after each burst of file changes under `directory`. Resolves with the function that stops watching. */
export async function watchDirectory(directory, {onChange, onError}) {
    const watcher = watch(directory, {ignoreInitial: true, ignored: /[\\/]\.git([\\/]|$)/});
    let debounceTimer;

    watcher.on('error', onError);
    watcher.on('all', () => {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(onChange, DEBOUNCE_MS);
    });

    await once(watcher, 'ready');

    return async () => {
        clearTimeout(debounceTimer);
        await watcher.close();
    };
}
