import {createHash} from 'node:crypto';
import {createGunzip, gzipSync} from 'node:zlib';
import {Negotiator} from '@fastify/accept-negotiator';
import {getEmptyBody} from '../../src/core/feed/emptyBodies.js';
import {getResourceType} from '../../src/core/feed/feedKeys.js';
import {formatEtag, isNotModified} from './entityTags.js';
import {HttpError} from './HttpError.js';
import {FEED_PATHS, parseFeedKey} from './parseFeedKey.js';

const encodingNegotiator = new Negotiator({supportedValues: ['gzip']});
const emptyResourceByType = new Map();

/** Returns the resource that represents `feedKey` when a release has no data for it. */
export function getEmptyResource(feedKey) {
    const resourceType = getResourceType(feedKey);

    if (!emptyResourceByType.has(resourceType)) {
        const json = JSON.stringify(getEmptyBody(feedKey));
        emptyResourceByType.set(resourceType, {hash: createHash('sha256').update(json).digest('hex'), gzipBody: gzipSync(json), recordCount: 0});
    }

    return emptyResourceByType.get(resourceType);
}

/** Returns the active release's resource at `feedKey`. */
export function getActiveResource(repository, feedKey) {
    const release = repository.getActiveRelease();

    // An empty body would replace the content that phones have cached; an error keeps it.
    if (release === null) {
        throw new HttpError(503, 'No release is available yet', {'retry-after': '5'});
    }

    return release.resources.get(feedKey) ?? getEmptyResource(feedKey);
}

export function sendResource(request, reply, {hash, gzipBody}) {
    const etag = formatEtag(hash);
    reply.header('etag', etag).header('cache-control', 'no-cache').header('vary', 'Accept-Encoding');

    // A 304 has no Content-Encoding, because Android would try to decompress the empty body.
    if (isNotModified(request, etag)) {
        reply.code(304).send();
        return;
    }

    reply.header('content-type', 'application/json; charset=utf-8');

    if (encodingNegotiator.negotiate(request.headers['accept-encoding']) === 'gzip') {
        reply.header('content-encoding', 'gzip').send(gzipBody);
    } else {
        reply.send(createGunzip().end(gzipBody));
    }
}

export function addResourceRoutes(app, repository) {
    for (const feedPath of FEED_PATHS) {
        app.route({
            method: ['GET', 'HEAD'],
            url: feedPath,
            handler: (request, reply) => sendResource(request, reply, getActiveResource(repository, parseFeedKey(feedPath, request.query))),
        });
    }
}
