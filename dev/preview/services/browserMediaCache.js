import {delMany, entries, set} from 'idb-keyval';
import pLimit from 'p-limit';

const MAX_CONCURRENT_DOWNLOADS = 4;
const DOWNLOAD_TIMEOUT_MS = 30000;

function convertToDataUrl(blob) {
    return new Promise((resolve) => {
        const reader = new FileReader();

        reader.onloadend = () => resolve(reader.result);
        reader.readAsDataURL(blob);
    });
}

/**
 * Keeps images as blobs in an IndexedDB object store. A local URI is an object URL.
 *
 * @returns {import('#core/ports.js').MediaCache}
 */
export function createBrowserMediaCache({store, resolveUrl}) {
    const imageByPath = new Map();
    const pendingDownloadByPath = new Map();
    const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);

    function addToIndex(path, blob) {
        imageByPath.set(path, {blob, uri: URL.createObjectURL(blob)});
    }

    async function storeImage(path) {
        const response = await fetch(resolveUrl(path), {credentials: 'omit', signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)});

        if (response.status !== 200) {
            return false;
        }

        const blob = await response.blob();
        await set(path, blob, store);
        addToIndex(path, blob);

        return true;
    }

    return {
        async loadIndex() {
            const storedEntries = await entries(store).catch(() => []);

            storedEntries.forEach(([path, blob]) => addToIndex(path, blob));
        },

        getLocalUri: (path) => imageByPath.get(path)?.uri ?? null,

        async downloadImage(path) {
            if (imageByPath.has(path)) {
                return true;
            }

            if (!pendingDownloadByPath.has(path)) {
                const pendingDownload = limitConcurrency(storeImage, path)
                    .catch(() => false)
                    .finally(() => pendingDownloadByPath.delete(path));

                pendingDownloadByPath.set(path, pendingDownload);
            }

            return pendingDownloadByPath.get(path);
        },

        readDataUrl: async (path) => (imageByPath.has(path) ? convertToDataUrl(imageByPath.get(path).blob) : null),

        async pruneImages(referencedPaths) {
            const referencedPathSet = new Set(referencedPaths);
            const unreferencedPaths = [...imageByPath.keys()].filter((path) => !referencedPathSet.has(path));

            unreferencedPaths.forEach((path) => imageByPath.delete(path));
            await delMany(unreferencedPaths, store);
        },

        getSize: async () => [...imageByPath.values()].reduce((byteCount, {blob}) => byteCount + blob.size, 0),
    };
}
