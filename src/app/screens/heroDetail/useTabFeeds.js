import {useFeed} from '#app/hooks/useFeed.js';
import {BUILDS_KEY, getTrendsKey, GUIDES_KEY, HEROES_KEY, NEWS_KEY} from '#core/feed/feedKeys.js';

/** Loads the resource of the sub-tab `tab` as `tabFeed` and, on Guides, the related news as `newsFeed`. */
export function useTabFeeds(tab, {rank, region}) {
    const feedKeysByTab = {overview: {trends: getTrendsKey(rank, region)}, builds: {builds: BUILDS_KEY}, guides: {guides: GUIDES_KEY}};
    const tabFeed = useFeed(feedKeysByTab[tab] ?? {roster: HEROES_KEY});

    // Parsing the news blocks the JavaScript thread, so it starts after the guides have loaded.
    const newsFeed = useFeed(tabFeed.bodies.guides ? {posts: NEWS_KEY} : {});

    return {tabFeed, newsFeed};
}
