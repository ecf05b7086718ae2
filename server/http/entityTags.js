import fresh from 'fresh';

export function formatEtag(hash) {
    return `"${hash}"`;
}

/** Returns whether the If-None-Match header of `request` lists `etag`, in its strong or weak form. */
export function isNotModified(request, etag) {
    // Browsers add `Cache-Control: no-cache` to a fetch that sets If-None-Match, and `fresh` reports any such request as modified.
    return fresh({'if-none-match': request.headers['if-none-match']}, {etag});
}
