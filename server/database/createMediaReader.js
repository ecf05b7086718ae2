import {Readable} from 'node:stream';
import {LRUCache} from 'lru-cache';
import {readByteRange} from './mediaChunks.js';

const MAX_CACHED_FILE_COUNT = 20000;
const MAX_CACHED_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the `findMedia` of a FeedRepository on `pool`. Files are streamed one chunk at a time through a cache of fixed size. */
export function createMediaReader(pool) {
    async function selectFile(fileName) {
        const {rows} = await pool.query('SELECT content_type, byte_length FROM media_files WHERE file_name = $1', [fileName]);

        return rows[0];
    }

    async function selectChunk({fileName, chunkIndex}) {
        const {rows} = await pool.query('SELECT data FROM media_chunks WHERE file_name = $1 AND chunk_index = $2', [fileName, chunkIndex]);

        if (rows.length === 0) {
            fileCache.delete(fileName);
            throw Object.assign(new Error(`The media file ${fileName} was pruned`), {statusCode: 404});
        }

        return rows[0].data;
    }

    // With `ignoreFetchAbort`, a request still gets its value when the entry is evicted during the query.
    const fileCache = new LRUCache({max: MAX_CACHED_FILE_COUNT, ignoreFetchAbort: true, fetchMethod: selectFile});
    const chunkCache = new LRUCache({
        maxSize: MAX_CACHED_BYTE_COUNT,
        sizeCalculation: (chunk) => chunk.length,
        ignoreFetchAbort: true,
        fetchMethod: (cacheKey, staleChunk, {context}) => selectChunk(context),
    });

    async function findMedia(fileName) {
        const row = await fileCache.fetch(fileName);

        if (row === undefined) {
            return null;
        }

        const loadChunk = (chunkIndex) => chunkCache.fetch(`${fileName}/${chunkIndex}`, {context: {fileName, chunkIndex}});

        return {
            contentType: row.content_type,
            byteLength: row.byte_length,
            openStream: (range = {start: 0, end: row.byte_length - 1}) => Readable.from(readByteRange(loadChunk, range), {objectMode: false}),
        };
    }

    return {findMedia};
}
