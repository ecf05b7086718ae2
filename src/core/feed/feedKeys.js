import {PERIOD_DAYS, RANKS} from './enums.js';

// A feed key is the canonical path and query of a feed resource. The app and the server both index resources by it.

export const HEROES_KEY = '/heroes';
export const REGIONS_KEY = '/regions';
export const BUILDS_KEY = '/builds';
export const GUIDES_KEY = '/guides';
export const NEWS_KEY = '/news';
export const FAN_ART_KEY = '/fanart';

/** The keys of the resources that take no parameter. */
export const STATIC_KEYS = [HEROES_KEY, REGIONS_KEY, BUILDS_KEY, GUIDES_KEY, NEWS_KEY, FAN_ART_KEY];

export function getMetaKey(rank, region) {
    return `/meta?rank=${rank}&region=${encodeURIComponent(region)}`;
}

export function getTrendsKey(rank, region) {
    return `/trends?rank=${rank}&region=${encodeURIComponent(region)}`;
}

export function getMatchupRowsKey(rank, periodDays) {
    return `/matchups?rank=${rank}&periodDays=${periodDays}`;
}

export function getMatrixKey(rank, periodDays) {
    return `${getMatchupRowsKey(rank, periodDays)}&format=matrix`;
}

/**
 * Returns the name of the body format at `feedKey`.
 *
 * @returns {'heroes' | 'regions' | 'builds' | 'guides' | 'news' | 'fanart' | 'meta' | 'trends' | 'matchups' | 'matrix'}
 */
export function getResourceType(feedKey) {
    return feedKey.endsWith('&format=matrix') ? 'matrix' : feedKey.slice(1).split('?')[0];
}

/** Returns the key of every parameterized resource that the app reads. The keys of `preferredRanks` come first. */
export function listVariantKeys(regions, preferredRanks = []) {
    const orderedRanks = [...new Set([...preferredRanks, ...RANKS])];

    return orderedRanks.flatMap((rank) => [
        ...PERIOD_DAYS.map((periodDays) => getMatrixKey(rank, periodDays)),
        ...regions.flatMap((region) => [getMetaKey(rank, region), getTrendsKey(rank, region)]),
    ]);
}
