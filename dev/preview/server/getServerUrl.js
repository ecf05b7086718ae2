/** Returns the origin of a listening Vite server. */
export function getServerUrl({resolvedUrls}) {
    return new URL(resolvedUrls.local[0] ?? resolvedUrls.network[0]).origin;
}
