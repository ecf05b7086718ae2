import {getSettings} from '../previewSettings.js';

/**
 * Wraps `feedClient` so that nothing reaches the feed while the offline switch is on. Media URLs then point at the preview server, which has no media.
 *
 * @returns {import('#core/ports.js').FeedClient}
 */
export function addOfflineSwitch(feedClient) {
    return {
        async fetchResource(feedKey, etag) {
            return getSettings().isOffline ? {status: 'failed', reason: 'The offline switch is on'} : feedClient.fetchResource(feedKey, etag);
        },

        resolveUrl: (path) => (getSettings().isOffline ? location.origin + path : feedClient.resolveUrl(path)),
    };
}
