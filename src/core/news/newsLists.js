import {memoizeByObject, sortNewestFirst} from '../collections.js';
import {indexHeroesById} from '../heroes/roster.js';

const sortPosts = memoizeByObject((posts) => sortNewestFirst(posts, 'publishedAt'));

/** Returns the cached copy of the array `pieces`, newest first. */
export const sortFanArt = memoizeByObject((pieces) => sortNewestFirst(pieces, 'addedAt'));

/** Returns the posts in `category`, or all of them when it is null, newest first. */
export function listPosts(posts, category) {
    const sortedPosts = sortPosts(posts);

    return category === null ? sortedPosts : sortedPosts.filter((post) => post.category === category);
}

/** Returns undefined when `heroId` is null, or when `roster`, which is cached separately, is null or lacks the hero. */
export function findRelatedHero(roster, heroId) {
    return roster === null ? undefined : indexHeroesById(roster.heroes).get(heroId);
}

export function listRelatedHeroes(roster, post) {
    return post.heroIds.map((heroId) => findRelatedHero(roster, heroId)).filter(Boolean);
}
