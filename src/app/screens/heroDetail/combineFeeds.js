/**
 * Combines `feeds`, which load and fail independently, for the banner and pull-to-refresh of their screen.
 * The result has the bodies and status of the first feed, has the age of the oldest outdated feed, and refreshes all of them.
 *
 * @param {import('#app/hooks/useFeed.js').Feed[]} feeds
 * @returns {import('#app/hooks/useFeed.js').Feed}
 */
export function combineFeeds(feeds) {
    const [mainFeed] = feeds;
    const outdatedFeeds = feeds.filter((feed) => feed.status === 'ready' && feed.isOutdated);
    const [oldestOutdatedFeed] = outdatedFeeds.sort((first, second) => (first.fetchedAt ?? 0) - (second.fetchedAt ?? 0));
    const {isOutdated, fetchedAt} = oldestOutdatedFeed ?? mainFeed;

    return {
        bodies: mainFeed.bodies,
        status: mainFeed.status,
        isOutdated,
        fetchedAt,
        isReadingCache: feeds.some((feed) => feed.isReadingCache),
        isRequesting: feeds.some((feed) => feed.isRequesting),
        refreshAll: () => Promise.all(feeds.map((feed) => feed.refreshAll())),
    };
}
