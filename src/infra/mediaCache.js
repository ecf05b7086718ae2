import pLimit from 'p-limit';
import {IMAGE_PATH_PATTERN} from '#core/feed/mediaPaths.js';
import {downloadFile} from './files/downloadFile.js';
import {createPrivateDirectory, deletePath, formatFileUri, listFiles, readBase64} from './files/fileOperations.js';
import {memoizeUntilRejected} from './memoizeUntilRejected.js';

export const RETRY_DELAY_MS = 5000;

const MEDIA_PATH_PREFIX = '/media/';
const DOWNLOAD_CONCURRENCY = 4;
const DEFAULT_MAX_BYTES = 300 * 1024 * 1024;

/**
 * Feed images as files. A file name is a content hash, so a cached image is never stale.
 *
 * @param {object} options
 * @param {import('./files/fileOperations.js').FileSystem} options.fileSystem
 * @param {string} options.directory
 * @param {(path: string) => string} options.resolveUrl
 * @param {import('#core/ports.js').Clock} options.clock
 * @param {number} [options.maxBytes] At this total no download starts until `pruneImages` frees space. Eviction would make every prefetch download again.
 * @returns {import('#core/ports.js').MediaCache}
 */
export function createMediaCache({fileSystem, directory, resolveUrl, clock, maxBytes = DEFAULT_MAX_BYTES}) {
    const sizesByPath = new Map();
    const downloadsByPath = new Map();
    const failureTimesByPath = new Map();
    const enqueueDownload = pLimit(DOWNLOAD_CONCURRENCY);
    let totalSize = 0;
    let attemptCount = 0;

    function getFilePath(path) {
        return `${directory}/${path.slice(MEDIA_PATH_PREFIX.length)}`;
    }

    function addToIndex(path, size) {
        sizesByPath.set(path, size);
        totalSize += size;
    }

    const readIndex = memoizeUntilRejected(async () => {
        await createPrivateDirectory(fileSystem, directory);

        const temporaryPaths = [];

        for (const {relativePath, size} of await listFiles(fileSystem, directory)) {
            const path = MEDIA_PATH_PREFIX + relativePath;

            if (IMAGE_PATH_PATTERN.test(path)) {
                addToIndex(path, size);
            } else {
                temporaryPaths.push(getFilePath(path));
            }
        }

        await Promise.allSettled(temporaryPaths.map((temporaryPath) => deletePath(fileSystem, temporaryPath)));
    });

    async function storeImage(path) {
        try {
            await readIndex();

            if (!sizesByPath.has(path) && totalSize < maxBytes) {
                // Unique per attempt, because Android can still be writing the file of an attempt that timed out.
                const temporaryPath = `${getFilePath(path)}.${++attemptCount}.tmp`;

                addToIndex(path, await downloadFile(fileSystem, {url: resolveUrl(path), path: getFilePath(path), temporaryPath}));
            }
        } catch {
            failureTimesByPath.set(path, clock.getTime());
        }

        downloadsByPath.delete(path);

        return sizesByPath.has(path);
    }

    function hasFailedRecently(path) {
        return failureTimesByPath.has(path) && Math.abs(clock.getTime() - failureTimesByPath.get(path)) < RETRY_DELAY_MS;
    }

    async function downloadImage(path) {
        if (sizesByPath.has(path)) {
            return true;
        }

        if (!IMAGE_PATH_PATTERN.test(path) || hasFailedRecently(path)) {
            return false;
        }

        if (!downloadsByPath.has(path)) {
            downloadsByPath.set(path, enqueueDownload(storeImage, path));
        }

        return downloadsByPath.get(path);
    }

    async function readDataUrl(path) {
        if (!sizesByPath.has(path)) {
            return null;
        }

        try {
            return `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${await readBase64(fileSystem, getFilePath(path))}`;
        } catch {
            return null;
        }
    }

    function deleteImage(path) {
        totalSize -= sizesByPath.get(path);
        sizesByPath.delete(path);

        return deletePath(fileSystem, getFilePath(path));
    }

    async function pruneImages(referencedPaths) {
        const retainedPaths = new Set(referencedPaths);

        await Promise.all([...sizesByPath.keys()].filter((path) => !retainedPaths.has(path)).map(deleteImage));
    }

    return {
        // Without an index, images load from the feed; the next download reads the directory again.
        loadIndex: () => readIndex().catch(() => {}),
        getLocalUri: (path) => (sizesByPath.has(path) ? formatFileUri(getFilePath(path)) : null),
        downloadImage,
        readDataUrl,
        pruneImages,
        getSize: async () => totalSize,
    };
}
