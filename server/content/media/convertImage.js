import {readFile} from 'node:fs/promises';
import {Readable} from 'node:stream';
import sharp from 'sharp';
import {calculateContentHash} from '../contentHash.js';
import {findFileProblem} from '../files/fileProblems.js';
import {MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS} from '../limits.js';
import {InvalidValue} from '../values/invalidValue.js';

const MAX_SIZE_BY_USE = {icon: {width: 192, height: 192}, portrait: {width: 512, height: 512}, editorial: {width: 1440, height: 2560}};
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];
const JPEG_QUALITY = 82;
const RGBA_CHANNEL_COUNT = 4;
const OPAQUE_ALPHA = 255;

function hasTransparency(pixels, channelCount) {
    if (channelCount !== RGBA_CHANNEL_COUNT) {
        return false;
    }

    for (let alphaIndex = channelCount - 1; alphaIndex < pixels.length; alphaIndex += channelCount) {
        if (pixels[alphaIndex] !== OPAQUE_ALPHA) {
            return true;
        }
    }

    return false;
}

/** Returns the upright sRGB pixels of the image in `bytes`, reduced to `maxSize`, or an InvalidValue. */
async function decodeImage(bytes, maxSize) {
    try {
        // The pixel limit is checked here, from the header alone, so that the message can name the size.
        const image = sharp(bytes, {autoOrient: true, limitInputPixels: false});
        const {format: container, compression, width, height} = await image.metadata();
        const format = compression === 'hevc' ? 'heic' : container;

        if (!INPUT_FORMATS.includes(format)) {
            return new InvalidValue(`has the unsupported format ${format}. Export it as JPEG or PNG`);
        }

        if (width * height > MAX_IMAGE_PIXELS) {
            return new InvalidValue(`is ${width} × ${height} pixels, over the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels`);
        }

        return await image
            .resize({...maxSize, fit: 'inside', withoutEnlargement: true})
            .toColourspace('srgb')
            .raw()
            .toBuffer({resolveWithObject: true});
    } catch (error) {
        return new InvalidValue(`is corrupt or is not an image (${error.message.split('\n')[0]}). Export it as JPEG or PNG`);
    }
}

function createStreamOpener(bytes) {
    return (range) => Readable.from([range ? bytes.subarray(range.start, range.end + 1) : bytes], {objectMode: false});
}

/**
 * Re-encodes the image at `filePath` without its metadata: as PNG when it has transparent pixels, otherwise as JPEG.
 *
 * @param {keyof typeof MAX_SIZE_BY_USE} use
 * @returns {Promise<{fileName: string, width: number, height: number, mediaFile: import('../release.js').MediaFile} | InvalidValue>}
 */
export async function convertImage(filePath, use) {
    const problem = await findFileProblem(filePath, MAX_IMAGE_BYTES);
    const decoded = problem === null ? await decodeImage(await readFile(filePath), MAX_SIZE_BY_USE[use]) : new InvalidValue(problem);

    if (decoded instanceof InvalidValue) {
        return decoded;
    }

    const {width, height, channels} = decoded.info;
    const image = sharp(decoded.data, {raw: {width, height, channels}});
    const isPng = hasTransparency(decoded.data, channels);
    const bytes = await (isPng ? image.png() : image.removeAlpha().jpeg({quality: JPEG_QUALITY})).toBuffer();
    const mediaFile = {
        contentType: isPng ? 'image/png' : 'image/jpeg',
        byteLength: bytes.length,
        openStream: createStreamOpener(bytes),
    };

    return {fileName: `${await calculateContentHash([bytes])}.${isPng ? 'png' : 'jpg'}`, width, height, mediaFile};
}
