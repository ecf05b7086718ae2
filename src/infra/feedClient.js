import {isValidFeedBody} from '#core/feed/schemas.js';

const REQUEST_TIMEOUT_MS = 10000;

/** @returns {Promise<import('#core/ports.js').FeedResponse>} */
async function readResponse(response, feedKey, requestEtag) {
    if (response.status === 304 && requestEtag !== null) {
        return {status: 'notModified'};
    }

    if (response.status !== 200) {
        return {status: 'failed', reason: `GET ${feedKey} returned status ${response.status}`};
    }

    const body = await response.json();

    if (!isValidFeedBody(feedKey, body)) {
        return {status: 'failed', reason: `GET ${feedKey} returned a body that does not match its schema`};
    }

    return {status: 'modified', body, etag: response.headers.get('ETag')};
}

/**
 * @param {{baseUrl: string, sendRequest?: typeof fetch}} options
 * @returns {import('#core/ports.js').FeedClient}
 */
export function createFeedClient({baseUrl, sendRequest = fetch}) {
    const urlPrefix = baseUrl.replace(/\/+$/, '');

    function resolveUrl(path) {
        return `${urlPrefix}${path}`;
    }

    async function fetchResource(feedKey, etag) {
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
        const headers = etag === null ? {} : {'If-None-Match': etag};

        try {
            const response = await sendRequest(resolveUrl(feedKey), {headers, credentials: 'omit', signal: controller.signal});

            return await readResponse(response, feedKey, etag);
        } catch (error) {
            return {status: 'failed', reason: `GET ${feedKey} failed: ${error.message}`};
        } finally {
            clearTimeout(timer);
        }
    }

    return {fetchResource, resolveUrl};
}
