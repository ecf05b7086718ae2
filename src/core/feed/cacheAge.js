const MAX_CACHE_AGE_MS = 6 * 60 * 60 * 1000;

/** Returns whether an entry needs revalidation. A `fetchedAt` that is null or after `now` is stale. */
export function isStale(fetchedAt, now) {
    return fetchedAt === null || fetchedAt > now || now - fetchedAt > MAX_CACHE_AGE_MS;
}
