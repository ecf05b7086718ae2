/** Returns a FeedRepository without a database. `activateRelease(release)` replaces its resources and adds to its media. */
export function createMemoryRepository() {
    const mediaByFileName = new Map();
    let activeRelease = null;

    return {
        activateRelease({resources, media}) {
            media.forEach((mediaFile, fileName) => mediaByFileName.set(fileName, mediaFile));
            activeRelease = {id: (activeRelease?.id ?? 0) + 1, resources};
        },
        getActiveRelease: () => activeRelease,
        isSynchronized: () => true,
        findMedia: async (fileName) => mediaByFileName.get(fileName) ?? null,
    };
}
