import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, mkdir, rename} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {GENERATED_DIRECTORY} from '../../paths.js';
import {drawArtwork} from './drawArtwork.js';

const CACHE_DIRECTORY = path.join(GENERATED_DIRECTORY, 'art');

const SIZE_BY_DIRECTORY = {
    portraits: {width: 480, height: 480},
    items: {width: 144, height: 144},
    skills: {width: 144, height: 144},
    news: {width: 1120, height: 630},
    fanart: {width: 840, height: 1080},
};

/** Returns the path of a JPEG of `svg`. The file is cached by content, so a change to one artwork renders only that one. */
async function renderJpeg(svg) {
    const cachePath = path.join(CACHE_DIRECTORY, `${createHash('sha256').update(svg).digest('hex')}.jpg`);

    if (!existsSync(cachePath)) {
        const temporaryPath = `${cachePath}.${randomUUID()}`;

        await sharp(Buffer.from(svg)).jpeg({quality: 94, chromaSubsampling: '4:4:4'}).toFile(temporaryPath);
        await rename(temporaryPath, cachePath);
    }

    return cachePath;
}

async function writeArtwork(artwork, mediaDirectory) {
    const size = SIZE_BY_DIRECTORY[artwork.path.split('/')[0]];

    if (!size) {
        throw new Error(`art.csv: path must start with one of ${Object.keys(SIZE_BY_DIRECTORY).join(', ')}, received "${artwork.path}"`);
    }

    await cp(await renderJpeg(drawArtwork(artwork, size)), path.join(mediaDirectory, artwork.path));
}

export async function writeArtworks(artworks, mediaDirectory) {
    const limitConcurrency = pLimit(availableParallelism());

    await mkdir(CACHE_DIRECTORY, {recursive: true});
    await Promise.all(artworks.map((artwork) => limitConcurrency(writeArtwork, artwork, mediaDirectory)));
}
