import {encodeJson} from './encodeJson.js';

/**
 * @typedef {object} FileFormat Both functions take or return the file in base64.
 * @property {(value: unknown) => string} encodeFile
 * @property {(base64: string) => unknown} decodeFile Returns `undefined` for an invalid file.
 */

/** The checksum line has 9 bytes, which is 12 base64 characters without padding, so the encoded lines can be joined and split. */
const ENCODED_CHECKSUM_LINE_LENGTH = 12;

/** Folds four characters at a time, because Hermes has no JIT compiler. The odd multiplier makes any one changed byte change the result. */
function encodeChecksumLine(encodedJsonLine) {
    const words = new Int32Array(new TextEncoder().encode(encodedJsonLine).buffer);
    const wordCount = words.length;
    let checksum = wordCount;

    for (let index = 0; index < wordCount; index++) {
        checksum = Math.imul(checksum, 31) + words[index];
    }

    const [unsignedChecksum] = Uint32Array.of(checksum);

    return btoa(`${unsignedChecksum.toString(16).padStart(8, '0')}\n`);
}

/** @type {FileFormat} A checksum line, then the value as ASCII JSON. */
export const checksummedFormat = {
    encodeFile(value) {
        const encodedJsonLine = encodeJson(value);

        return encodeChecksumLine(encodedJsonLine) + encodedJsonLine;
    },
    decodeFile(base64) {
        const encodedJsonLine = base64.slice(ENCODED_CHECKSUM_LINE_LENGTH);
        const isIntact = encodedJsonLine !== '' && base64.startsWith(encodeChecksumLine(encodedJsonLine));

        return isIntact ? JSON.parse(atob(encodedJsonLine)) : undefined;
    },
};

/** @type {FileFormat} One line of ASCII JSON. A file without its line end is truncated. */
export const plainFormat = {
    encodeFile: encodeJson,
    decodeFile(base64) {
        const text = atob(base64);

        try {
            return text.endsWith('\n') ? JSON.parse(text) : undefined;
        } catch {
            return undefined;
        }
    },
};
