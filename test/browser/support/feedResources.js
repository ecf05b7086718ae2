import {FAN_ART_KEY, GUIDES_KEY, HEROES_KEY, listVariantKeys, NEWS_KEY, REGIONS_KEY, STATIC_KEYS} from '#core/feed/feedKeys.js';
import {listEditorialImagePaths, listRosterImagePaths} from '#core/feed/mediaPaths.js';

export async function fetchFeedBody(feedUrl, feedKey) {
    const response = await fetch(feedUrl + feedKey);

    if (!response.ok) {
        throw new Error(`${response.url} responded with status ${response.status}`);
    }

    return response.json();
}

/** Returns every feed key and image path that a complete prefetch stores. */
export async function listPrefetchedResources(feedUrl) {
    const [regions, roster, posts, guides, fanArt] = await Promise.all(
        [REGIONS_KEY, HEROES_KEY, NEWS_KEY, GUIDES_KEY, FAN_ART_KEY].map((feedKey) => fetchFeedBody(feedUrl, feedKey)),
    );

    return [...STATIC_KEYS, ...listVariantKeys(regions), ...listRosterImagePaths(roster), ...listEditorialImagePaths({posts, guides, fanArt})];
}
