import {indexByField, sortNewestFirst} from '../collections.js';
import {formatNumber} from '../format/numbers.js';

const MAX_POST_COUNT = 5;

function filterByHero(records, heroId) {
    return records.filter((record) => record.heroId === heroId);
}

export function listHeroSkills(skills, heroId) {
    return filterByHero(skills, heroId).sort((first, second) => first.order - second.order);
}

export function listHeroCombos(combos, heroId) {
    return filterByHero(combos, heroId);
}

/** Returns the hero's builds, each with its `items`. An item is null when the roster, which is cached separately, lacks it. */
export function listHeroBuilds(builds, items, heroId) {
    const itemById = indexByField(items, 'id');

    return filterByHero(builds, heroId).map((build) => ({...build, items: build.itemIds.map((itemId) => itemById.get(itemId) ?? null)}));
}

export function listHeroGuides(guides, heroId) {
    return sortNewestFirst(filterByHero(guides, heroId), 'publishedAt');
}

export function listHeroNews(posts, heroId) {
    const heroPosts = posts.filter((post) => post.heroIds.includes(heroId));

    return sortNewestFirst(heroPosts, 'publishedAt').slice(0, MAX_POST_COUNT);
}

export function listLoreParagraphs(lore) {
    return lore
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.trim())
        .filter(Boolean);
}

/** Jungle and Roam are positions rather than lanes of the map, so they have no suffix. */
export function formatLane(lane) {
    return ['Jungle', 'Roam'].includes(lane) ? lane : `${lane} lane`;
}

/** A skill whose `cooldownSec` is null is a passive. */
export function formatCooldown(cooldownSec) {
    if (cooldownSec === null) {
        return 'Passive';
    }

    return cooldownSec === 0 ? 'No cooldown' : `${formatNumber(cooldownSec)} s`;
}
