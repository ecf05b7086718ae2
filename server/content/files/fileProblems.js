import {stat} from 'node:fs/promises';
import {BYTES_PER_MEGABYTE} from '../limits.js';

/** Describes a failed file system call. Rethrows any other `error`. */
export function describeFileError(error) {
    if (error.syscall === undefined) {
        throw error;
    }

    return error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
}

/** Returns why `filePath` must not be opened, or null for a regular file of at most `maxByteLength` bytes. */
export async function findFileProblem(filePath, maxByteLength) {
    const stats = await stat(filePath);

    if (!stats.isFile()) {
        return 'is not a regular file';
    }

    if (stats.size > maxByteLength) {
        return `is ${Math.ceil((stats.size / BYTES_PER_MEGABYTE) * 10) / 10} MB, over the limit of ${maxByteLength / BYTES_PER_MEGABYTE} MB`;
    }

    return null;
}
