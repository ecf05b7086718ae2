import {createHash} from 'node:crypto';

const HASH_LENGTH = 32;

/** Returns the first 128 bits of the SHA-256 of `chunks`, an array or stream of Buffers, in hexadecimal. */
export async function calculateContentHash(chunks) {
    const hash = createHash('sha256');

    for await (const chunk of chunks) {
        hash.update(chunk);
    }

    return hash.digest('hex').slice(0, HASH_LENGTH);
}
