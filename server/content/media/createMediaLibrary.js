import {realpath} from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import {groupElements} from '../../../src/core/collections.js';
import {describeFileError} from '../files/fileProblems.js';
import {InvalidValue, quoteText, rejectText} from '../values/invalidValue.js';
import {suggestName} from '../values/names.js';
import {convertImage} from './convertImage.js';
import {inspectVideo} from './inspectVideo.js';

const MAX_CONCURRENT_FILE_COUNT = 8;
const MEDIA_PREFIX_PATTERN = /^(?:\.\.\/|\/)?media\//i;

/** Windows and macOS ignore case and Unicode form in file names, so a path that works there must work everywhere. */
function getPathKey(mediaPath) {
    return mediaPath.normalize('NFC').toLowerCase();
}

function getMediaPath(file) {
    return file.replace(MEDIA_PREFIX_PATTERN, '');
}

/**
 * Resolves references to the `files` in media/, and converts each file once per use.
 * Each `load` function reports a problem at the `location` of the reference and then resolves to null.
 */
export function createMediaLibrary(source, files) {
    const filesByPathKey = groupElements(files, (file) => getPathKey(getMediaPath(file)));
    const unusedFiles = new Set(files);
    const conversions = new Map();
    const mediaFiles = new Map();
    const limitConcurrency = pLimit(MAX_CONCURRENT_FILE_COUNT);

    function resolveReference(reference) {
        if (/^(?:[a-z][a-z\d+.-]+:|\/\/)/i.test(reference)) {
            return rejectText(reference, 'must use a file in media/, not a remote URL', 'Copy the file into media/');
        }

        const mediaPath = getMediaPath(path.posix.normalize(reference.replaceAll('\\', '/')));

        if (mediaPath.split('/')[0] === '..' || path.win32.isAbsolute(mediaPath)) {
            return rejectText(reference, 'must use a relative path that does not leave media/');
        }

        const candidates = filesByPathKey.get(getPathKey(mediaPath)) ?? [];
        const file = candidates.length === 1 ? candidates[0] : candidates.find((candidate) => getMediaPath(candidate) === mediaPath);

        return file ?? rejectText(reference, 'uses a file that does not exist in media/', suggestName(mediaPath, files.map(getMediaPath)));
    }

    async function convertFile(file, use) {
        try {
            const mediaDirectory = await realpath(path.join(source.directory, file.split('/')[0]));
            const filePath = await realpath(path.join(source.directory, file));

            if (!filePath.startsWith(mediaDirectory + path.sep)) {
                return new InvalidValue('is a symbolic link that leaves media/');
            }

            return await (use === 'video' ? inspectVideo(filePath) : convertImage(filePath, use));
        } catch (error) {
            return new InvalidValue(describeFileError(error));
        }
    }

    async function loadFile(reference, use, location) {
        const file = resolveReference(reference);

        if (file instanceof InvalidValue) {
            source.addError(location, file.problem);

            return null;
        }

        const conversionKey = `${use} ${file}`;

        if (!conversions.has(conversionKey)) {
            conversions.set(conversionKey, limitConcurrency(convertFile, file, use));
            unusedFiles.delete(file);
        }

        const result = await conversions.get(conversionKey);

        if (result instanceof InvalidValue) {
            source.addError(location, `uses ${quoteText(file)}, which ${result.problem}`);

            return null;
        }

        mediaFiles.set(result.fileName, result.mediaFile);

        return result;
    }

    async function loadImage(reference, use, location) {
        const image = await loadFile(reference, use, location);

        return image === null ? null : {url: `/media/${image.fileName}`, width: image.width, height: image.height};
    }

    /** `reference` may be absent, as for a hero without a portrait. */
    async function loadImageUrl(reference, use, location) {
        const image = reference ? await loadImage(reference, use, location) : null;

        return image?.url ?? null;
    }

    async function loadVideoId(reference, location) {
        return (await loadFile(reference, 'video', location))?.hash ?? null;
    }

    return {loadImage, loadImageUrl, loadVideoId, mediaFiles, unusedFiles};
}
