import {readFileSync} from 'node:fs';
import {appendFile, symlink, truncate} from 'node:fs/promises';
import path from 'node:path';
import {buffer as readStream} from 'node:stream/consumers';
import sharp from 'sharp';
import {
    buildContent,
    buildErrorReport,
    createContentDirectory,
    createImage,
    HERO_HEADER,
    readFeedBody,
    removeContentDirectories,
} from '../../../test/support/contentDirectory.js';
import {buildRelease} from '../buildRelease.js';
import {MAX_VIDEO_BYTES} from '../limits.js';

const IMAGE_BYTES = await createImage({width: 200, height: 200}).toBuffer();
const VIDEO_BYTES = readFileSync(new URL('fixtures/h264.mp4', import.meta.url));

afterAll(removeContentDirectories);

describe('images', () => {
    const createFiles = (bytes, reference = 'art/orsk.png') => ({
        'heroes.csv': [`${HERO_HEADER},portrait`, `orsk,Orsk,Tank,Roam,1,1,1,1,${reference}`],
        'media/art/orsk.png': bytes,
    });

    async function publishPortrait(image) {
        const result = await buildContent(createFiles(await image.toBuffer()));
        const mediaFile = result.release.media.get(path.basename(readFeedBody(result, '/heroes').heroes[0].portraitUrl));
        const bytes = await readStream(mediaFile.openStream());

        return {mediaFile, bytes, metadata: await sharp(bytes).metadata()};
    }

    test('a large opaque image becomes a smaller JPEG', async () => {
        const {mediaFile, bytes, metadata} = await publishPortrait(createImage({width: 2048, height: 1024}));

        expect(metadata).toMatchObject({format: 'jpeg', width: 512, height: 256});
        expect(mediaFile).toMatchObject({contentType: 'image/jpeg', byteLength: bytes.length});
    });

    test.each(['srgb', 'b-w', 'rgb16'])('a transparent %s image stays a PNG', async (colourspace) => {
        const {metadata} = await publishPortrait(createImage({background: '#33669980'}).toColourspace(colourspace));

        expect(metadata).toMatchObject({format: 'png', hasAlpha: true, width: 16});
    });

    test('the orientation of a photo is applied', async () => {
        const {metadata} = await publishPortrait(createImage({width: 40, height: 20}).jpeg().withMetadata({orientation: 6}));

        expect(metadata).toMatchObject({width: 20, height: 40});
    });

    test('metadata is removed', async () => {
        const {metadata} = await publishPortrait(
            createImage()
                .jpeg()
                .withExif({IFD0: {Artist: 'Private name'}}),
        );

        expect(metadata.exif).toBeUndefined();
    });

    test('a range includes its last byte', async () => {
        const {mediaFile, bytes} = await publishPortrait(createImage());

        expect(await readStream(mediaFile.openStream({start: 2, end: 9}))).toEqual(bytes.subarray(2, 10));
    });

    test.each(['media/art/orsk.png', './art/orsk.png', 'art\\orsk.png', 'Art/Orsk.PNG'])('the path %s finds the file', async (reference) => {
        expect((await buildContent(createFiles(IMAGE_BYTES, reference))).release.media.size).toBe(1);
    });

    test.each([
        ['art/orsk.jpg', 'uses a file that does not exist in media/, received "art/orsk.jpg". Did you mean "art/orsk.png"?'],
        ['../heroes.csv', 'must use a relative path that does not leave media/'],
        ['art\\..\\..\\heroes.csv', 'must use a relative path that does not leave media/'],
        ['/art/orsk.png', 'must use a relative path that does not leave media/'],
        ['C:\\art\\orsk.png', 'must use a relative path that does not leave media/'],
        ['https://example.com/orsk.png', 'must use a file in media/, not a remote URL'],
    ])('the path %s is an error', async (reference, expectedMessage) => {
        expect(await buildErrorReport(createFiles(IMAGE_BYTES, reference))).toContain(`heroes.csv:2: portrait ${expectedMessage}`);
    });

    test('a symbolic link that leaves media/ is an error', async () => {
        const directory = await createContentDirectory({...createFiles(IMAGE_BYTES, 'link.png'), 'private.png': IMAGE_BYTES});
        await symlink(path.join(directory, 'private.png'), path.join(directory, 'media/link.png'));

        expect((await buildRelease(directory)).errors[0].message).toContain('is a symbolic link that leaves media/');
    });

    test.each([
        ['text', 'not an image', 'is corrupt or is not an image'],
        ['an empty file', '', 'is corrupt or is not an image'],
        ['a truncated file', IMAGE_BYTES.subarray(0, IMAGE_BYTES.length / 2), 'is corrupt or is not an image'],
        ['HEIC', readFileSync(new URL('fixtures/photo.heic', import.meta.url)), 'has the unsupported format heic'],
        ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'has the unsupported format svg'],
    ])('%s is an error', async (_, bytes, expectedMessage) => {
        expect(await buildErrorReport(createFiles(bytes))).toContain(`portrait uses "media/art/orsk.png", which ${expectedMessage}`);
    });

    test('the pixel limit is enforced from the header alone', async () => {
        const bytes = await createImage().jpeg().toBuffer();
        const heightOffset = bytes.indexOf('ffc0', 0, 'hex') + 5;
        bytes.writeUInt16BE(9000, heightOffset);
        bytes.writeUInt16BE(9000, heightOffset + 2);

        expect(await buildErrorReport(createFiles(bytes))).toContain('is 9000 × 9000 pixels, over the limit of 50 megapixels');
    });
});

describe('videos', () => {
    const createFiles = (bytes) => ({
        'guides/clip.md': ['---', 'heroId: orsk', 'title: Clip', 'publishedAt: 2024-01-24', 'video: clip.mp4', '---'],
        'media/clip.mp4': bytes,
    });

    test('a video guide names the unchanged file by its hash', async () => {
        const result = await buildContent(createFiles(VIDEO_BYTES));
        const [guide] = readFeedBody(result, '/guides');

        expect(guide).toMatchObject({kind: 'video', body: null});
        expect(await readStream(result.release.media.get(`${guide.videoId}.mp4`).openStream())).toEqual(VIDEO_BYTES);
    });

    test('a range includes its last byte', async () => {
        const [mediaFile] = (await buildContent(createFiles(VIDEO_BYTES))).release.media.values();

        expect(String(await readStream(mediaFile.openStream({start: 4, end: 7})))).toBe('ftyp');
    });

    test('a video that changed after the build cannot be read under its old hash', async () => {
        const directory = await createContentDirectory(createFiles(VIDEO_BYTES));
        const [mediaFile] = (await buildRelease(directory)).release.media.values();
        await appendFile(path.join(directory, 'media/clip.mp4'), 'more');

        await expect(readStream(mediaFile.openStream())).rejects.toThrow('changed after the release was built');
    });

    test.each([
        ['another format', IMAGE_BYTES, 'is not an MP4 file'],
        ['an empty file', '', 'is not an MP4 file'],
        ['a truncated file', VIDEO_BYTES.subarray(0, -10), 'is a corrupt or incomplete MP4 file'],
        ['another codec', readFileSync(new URL('fixtures/mpeg4.mp4', import.meta.url)), 'has no H.264 video track'],
    ])('%s is an error', async (_, bytes, expectedMessage) => {
        expect(await buildErrorReport(createFiles(bytes))).toContain(`guides/clip.md:5: video uses "media/clip.mp4", which ${expectedMessage}`);
    });

    test('a video over the size limit is an error', async () => {
        const directory = await createContentDirectory(createFiles(VIDEO_BYTES));
        await truncate(path.join(directory, 'media/clip.mp4'), MAX_VIDEO_BYTES + 1);

        expect((await buildRelease(directory)).errors[0].message).toContain('over the limit of 100 MB');
    });
});
