import path from 'node:path';
import parseRange from 'range-parser';
import {getVideoPath, IMAGE_PATH_PATTERN, VIDEO_ID_PATTERN} from '../../src/core/feed/mediaPaths.js';
import {formatEtag, isNotModified} from './entityTags.js';
import {HttpError} from './HttpError.js';

const SINGLE_BYTE_RANGE_PATTERN = /^bytes=(\d+-\d*|-(?<suffixLength>\d+))$/;

function isMediaFileName(fileName, hash) {
    const mediaPath = `/media/${fileName}`;

    return IMAGE_PATH_PATTERN.test(mediaPath) || (VIDEO_ID_PATTERN.test(hash) && mediaPath === getVideoPath(hash));
}

/** Returns the inclusive byte range that `headers` request, or `undefined` for the whole file. HTTP allows ignoring a list of ranges. */
function readRange(headers, etag, byteLength) {
    const match = SINGLE_BYTE_RANGE_PATTERN.exec(headers.range ?? '');
    const isIfRangeSatisfied = (headers['if-range'] ?? etag) === etag;

    if (match === null || !isIfRangeSatisfied || Number(match.groups.suffixLength) > byteLength) {
        return undefined;
    }

    const ranges = parseRange(byteLength, headers.range);

    if (!Array.isArray(ranges)) {
        throw new HttpError(416, `Range must be within ${byteLength} bytes, received ${headers.range}`, {'content-range': `bytes */${byteLength}`});
    }

    return ranges[0];
}

async function sendMedia(repository, request, reply) {
    const {fileName} = request.params;
    const hash = path.parse(fileName).name;
    const media = isMediaFileName(fileName, hash) ? await repository.findMedia(fileName) : null;

    if (media === null) {
        throw new HttpError(404, 'No media file has this name');
    }

    const etag = formatEtag(hash);
    reply.header('etag', etag).header('cache-control', 'public, max-age=31536000, immutable').header('accept-ranges', 'bytes');

    if (isNotModified(request, etag)) {
        return reply.code(304).send();
    }

    const range = readRange(request.headers, etag, media.byteLength);
    reply.type(media.contentType).header('content-length', range ? range.end - range.start + 1 : media.byteLength);

    if (range) {
        reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${media.byteLength}`);
    }

    return reply.send(request.method === 'HEAD' ? undefined : media.openStream(range));
}

export function addMediaRoute(app, repository) {
    app.route({method: ['GET', 'HEAD'], url: '/media/:fileName', handler: (request, reply) => sendMedia(repository, request, reply)});
}
