import {useCallback, useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsOffline} from '#app/store/connectionSlice.js';
import {selectLatestStaticFetchTime} from '#app/store/feed/feedSlice.js';
import {useServices} from './useServices.js';

const NO_URIS = [];

/** Changes whenever a failed image is worth another attempt: the connection changed, or the feed answered again. */
function selectRetryToken(state) {
    return `${selectIsOffline(state)} ${selectLatestStaticFetchTime(state)}`;
}

/** Returns the URIs that failed to load since the last change of the retry token, and the function that adds one. */
function useFailedUris() {
    const [failedUris, setFailedUris] = useState(NO_URIS);
    const retryToken = useSelector((state) => (failedUris.length === 0 ? null : selectRetryToken(state)));
    const addFailedUri = useCallback((uri) => setFailedUris((uris) => [...uris, uri]), []);

    useEffect(() => (retryToken === null ? undefined : () => setFailedUris(NO_URIS)), [retryToken]);

    return [failedUris, addFailedUri];
}

/**
 * Returns the Image source for the media `path`: the cached file, else the remote URL, else null. `reportError` moves on to
 * the next of these. An image that is shown is also cached.
 */
export function useImageSource(path) {
    const {mediaCache, feedClient} = useServices();
    const [failedUris, addFailedUri] = useFailedUris();
    const source = useMemo(() => {
        const candidateUris = path === null ? NO_URIS : [mediaCache.getLocalUri(path), feedClient.resolveUrl(path)];
        const uri = candidateUris.find((candidateUri) => candidateUri !== null && !failedUris.includes(candidateUri));

        return uri === undefined ? null : {uri};
    }, [failedUris, feedClient, mediaCache, path]);
    const reportError = useCallback(() => addFailedUri(source.uri), [addFailedUri, source]);

    useEffect(() => {
        if (source !== null && mediaCache.getLocalUri(path) === null) {
            mediaCache.downloadImage(path);
        }
    }, [mediaCache, path, source]);

    return {source, reportError};
}
