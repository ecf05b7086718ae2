/** The size of every row of media_chunks except a file's last. Stored files depend on it, so a change needs a migration. */
export const CHUNK_BYTE_LENGTH = 256 * 1024;

/** Regroups the buffers of `stream` into chunks of CHUNK_BYTE_LENGTH. */
async function* splitIntoChunks(stream) {
    let pendingBytes = Buffer.alloc(0);

    for await (const bytes of stream) {
        pendingBytes = Buffer.concat([pendingBytes, bytes]);

        while (pendingBytes.length >= CHUNK_BYTE_LENGTH) {
            yield pendingBytes.subarray(0, CHUNK_BYTE_LENGTH);
            pendingBytes = pendingBytes.subarray(CHUNK_BYTE_LENGTH);
        }
    }

    if (pendingBytes.length > 0) {
        yield pendingBytes;
    }
}

export async function insertMediaChunks(client, fileName, mediaFile) {
    let chunkIndex = 0;
    let byteCount = 0;

    for await (const chunk of splitIntoChunks(mediaFile.openStream())) {
        await client.query('INSERT INTO media_chunks (file_name, chunk_index, data) VALUES ($1, $2, $3)', [fileName, chunkIndex, chunk]);
        chunkIndex += 1;
        byteCount += chunk.length;
    }

    if (byteCount !== mediaFile.byteLength) {
        throw new Error(`A media file changed during publishing: expected ${mediaFile.byteLength} bytes, read ${byteCount}. Publish again.`);
    }
}

/** Yields the bytes from `start` to `end`, inclusive, of the file whose chunks `loadChunk(chunkIndex)` resolves with. */
export async function* readByteRange(loadChunk, {start, end}) {
    for (let chunkIndex = Math.floor(start / CHUNK_BYTE_LENGTH); chunkIndex * CHUNK_BYTE_LENGTH <= end; chunkIndex++) {
        const chunkOffset = chunkIndex * CHUNK_BYTE_LENGTH;
        const chunk = await loadChunk(chunkIndex);

        yield chunk.subarray(Math.max(start - chunkOffset, 0), end + 1 - chunkOffset);
    }
}
