import {ConnectOnce} from './ConnectOnce.js';

/**
 * Renders `skeleton` while `feed` loads, "Connect once to load data" when it cannot, and otherwise `children(feed.bodies)`.
 *
 * @param {{feed: import('#app/hooks/useFeed.js').Feed}} props
 */
export function FeedContent({feed, skeleton, children}) {
    if (feed.status === 'loading') {
        return skeleton;
    }

    return feed.status === 'unavailable' ? <ConnectOnce feed={feed} /> : children(feed.bodies);
}
