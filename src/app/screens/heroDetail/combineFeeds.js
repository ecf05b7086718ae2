/**
 * Combines `feeds`, which load and fail independently, for the banner and pull-to-refresh of their screen.
 * The result has the bodies and status of the first feed, is outdated when any loaded feed is, and refreshes all of them.
 *
 * @param {import('#app/hooks/useFeed.js').Feed[]} feeds
 * @returns {import('#app/hooks/useFeed.js').Feed}
 */
export function combineFeeds(feeds) {
    const [mainFeed] = feeds;
    const {isOutdated, fetchedAt} = feeds.find((feed) => feed.status === 'ready' && feed.isOutdated) ?? mainFeed;

    return {
        bodies: mainFeed.bodies,
        status: mainFeed.status,
        isOutdated,
        fetchedAt,
        isRequesting: feeds.some((feed) => feed.isRequesting),
        refreshAll: () => Promise.all(feeds.map((feed) => feed.refreshAll())),
    };
}
