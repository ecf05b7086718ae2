const IMAGE_BYTE_COUNT = 10000;

/**
 * Records which images are cached. A download succeeds while `feedServer` has no fault.
 *
 * @returns {import('#core/ports.js').MediaCache}
 */
export function createMemoryMediaCache(feedServer) {
    const cachedPaths = new Set();

    return {
        cachedPaths,
        loadIndex: async () => {},
        getLocalUri: (path) => (cachedPaths.has(path) ? `file://${path}` : null),
        async downloadImage(path) {
            if (feedServer.faultMode === 'none') {
                cachedPaths.add(path);
            }

            return cachedPaths.has(path);
        },
        readDataUrl: async (path) => (cachedPaths.has(path) ? `data:image/jpeg;base64,${btoa(path)}` : null),
        async pruneImages(referencedPaths) {
            [...cachedPaths].filter((path) => !referencedPaths.includes(path)).forEach((path) => cachedPaths.delete(path));
        },
        getSize: async () => cachedPaths.size * IMAGE_BYTE_COUNT,
    };
}
