import {createHash} from 'node:crypto';
import {Readable} from 'node:stream';
import {gzipSync} from 'node:zlib';

function calculateHash(data) {
    return createHash('sha256').update(data).digest('hex');
}

function createResource(body) {
    const json = JSON.stringify(body);

    return {hash: calculateHash(json), gzipBody: gzipSync(json), recordCount: (body.heroes ?? body.heroIds ?? body).length};
}

function createVideoFile(bytes) {
    return {
        contentType: 'video/mp4',
        byteLength: bytes.length,
        openStream: (range) => Readable.from(range ? bytes.subarray(range.start, range.end + 1) : bytes),
    };
}

/** Returns `byteLength` bytes without a repeating pattern, so that a wrong offset changes the result. */
export function createVideoBytes(byteLength) {
    return createHash('shake256', {outputLength: byteLength}).update(String(byteLength)).digest();
}

export function getVideoFileName(bytes) {
    return `${calculateHash(bytes)}.mp4`;
}

/** Returns a Release of the JSON values in `bodyByFeedKey` and the byte buffers in `videos`, without a content directory. */
export function createRelease(bodyByFeedKey, videos = []) {
    return {
        resources: new Map(Object.entries(bodyByFeedKey).map(([feedKey, body]) => [feedKey, createResource(body)])),
        media: new Map(videos.map((bytes) => [getVideoFileName(bytes), createVideoFile(bytes)])),
    };
}

/** Returns a Release whose only resource is one news post with this `title`. */
export function createNewsRelease(title, videos = []) {
    return createRelease({'/news': [{id: 'post', title}]}, videos);
}
