import {createReadStream, statSync} from 'node:fs';
import {open, stat} from 'node:fs/promises';
import {calculateContentHash} from '../contentHash.js';
import {findFileProblem} from '../files/fileProblems.js';
import {MAX_VIDEO_BYTES} from '../limits.js';
import {InvalidValue} from '../values/invalidValue.js';
import {findMp4Problem} from './findMp4Problem.js';

async function findVideoProblem(filePath) {
    const fileHandle = await open(filePath);

    try {
        return await findMp4Problem(fileHandle);
    } finally {
        await fileHandle.close();
    }
}

/** Opens `filePath`. The stream fails when the file differs from `hashedStats`, because its bytes would no longer match their hash. */
function openUnchangedFile(filePath, hashedStats, range) {
    const stream = createReadStream(filePath, {start: range?.start, end: range?.end});
    const stats = statSync(filePath, {throwIfNoEntry: false});

    if (stats?.size !== hashedStats.size || stats.mtimeMs !== hashedStats.mtimeMs) {
        stream.destroy(new Error(`${filePath} changed after the release was built`));
    }

    return stream;
}

/**
 * Checks and hashes the video at `filePath` without holding it in memory.
 *
 * @returns {Promise<{fileName: string, hash: string, mediaFile: import('../release.js').MediaFile} | InvalidValue>}
 */
export async function inspectVideo(filePath) {
    const problem = (await findFileProblem(filePath, MAX_VIDEO_BYTES)) ?? (await findVideoProblem(filePath));

    if (problem !== null) {
        return new InvalidValue(problem);
    }

    const stats = await stat(filePath);
    const hash = await calculateContentHash(createReadStream(filePath));
    const mediaFile = {contentType: 'video/mp4', byteLength: stats.size, openStream: (range) => openUnchangedFile(filePath, stats, range)};

    return {fileName: `${hash}.mp4`, hash, mediaFile};
}
