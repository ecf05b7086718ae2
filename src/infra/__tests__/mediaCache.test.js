import {jest} from '@jest/globals';
import {createFakeFileSystem} from '#test/fakes/fileSystem.js';
import {DOWNLOAD_TIMEOUT_MS} from '../files/downloadFile.js';
import {createMediaCache, RETRY_DELAY_MS} from '../mediaCache.js';

const PORTRAIT_PATH = '/media/aaaaaaaaaaaaaaaa.jpg';
const ICON_PATH = '/media/bbbbbbbbbbbbbbbb.png';
const IMAGE_CONTENT = '0123456789';

jest.useFakeTimers();

describe.each(['ios', 'android'])('media cache on %s', (platform) => {
    let fileSystem;
    let cache;

    async function launchCache({maxBytes} = {}) {
        const resolveUrl = (path) => `https://feed.example${path}`;

        cache = createMediaCache({fileSystem, directory: '/App Data/media', resolveUrl, clock: {getTime: Date.now}, maxBytes});
        await cache.loadIndex();
    }

    function setDownloadOutcome(outcome) {
        fileSystem.setDownloadHandler(() => ({content: IMAGE_CONTENT, ...outcome}));
    }

    function listCalls(callName) {
        return fileSystem.listOperations().filter(({name}) => name === callName);
    }

    async function downloadUntilTimeout(path) {
        const result = cache.downloadImage(path);

        await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);

        return result;
    }

    beforeEach(async () => {
        jest.clearAllTimers();
        fileSystem = createFakeFileSystem({platform});
        setDownloadOutcome({});
        await launchCache();
    });

    test('downloads an image from the feed', async () => {
        expect(await cache.downloadImage(PORTRAIT_PATH)).toBe(true);
        expect(listCalls('downloadFile')).toMatchObject([{path: `https://feed.example${PORTRAIT_PATH}`}]);
    });

    test('returns an encoded file URI for a cached image after a relaunch', async () => {
        await cache.downloadImage(PORTRAIT_PATH);
        await launchCache();

        expect([PORTRAIT_PATH, ICON_PATH].map(cache.getLocalUri)).toEqual(['file:///App%20Data/media/aaaaaaaaaaaaaaaa.jpg', null]);
    });

    test('makes one request for concurrent and later callers', async () => {
        await Promise.all([cache.downloadImage(PORTRAIT_PATH), cache.downloadImage(PORTRAIT_PATH)]);
        await cache.downloadImage(PORTRAIT_PATH);

        expect(listCalls('downloadFile')).toHaveLength(1);
    });

    test('runs four downloads at a time', async () => {
        setDownloadOutcome({fault: 'stalled'});

        [...'012345'].forEach((digit) => cache.downloadImage(`/media/${digit.repeat(16)}.jpg`));
        await jest.advanceTimersByTimeAsync(0);

        expect(listCalls('downloadFile')).toHaveLength(4);
    });

    test.each(['/media/../records/matches.1.json', `https://other.example${PORTRAIT_PATH}`, null])('makes no request for the path %j', async (path) => {
        expect(await cache.downloadImage(path)).toBe(false);
        expect(listCalls('downloadFile')).toEqual([]);
    });

    test.each([{statusCode: 404}, {statusCode: 206}, {content: ''}, {fault: 'offline'}, {fault: 'interrupted'}, {fault: 'truncated'}, {fault: 'stalled'}])(
        'leaves no file after the outcome %j',
        async (outcome) => {
            setDownloadOutcome(outcome);

            expect(await downloadUntilTimeout(PORTRAIT_PATH)).toBe(false);
            expect(fileSystem.listFilePaths()).toEqual([]);
        },
    );

    test('stops a download that exceeds the timeout', async () => {
        setDownloadOutcome({fault: 'stalled'});

        await downloadUntilTimeout(PORTRAIT_PATH);

        expect(listCalls('stopDownload')).toMatchObject([{jobId: 1}]);
    });

    test('leaves no file when the disk is full', async () => {
        fileSystem.setDiskFull(true);

        expect(await cache.downloadImage(PORTRAIT_PATH)).toBe(false);
        expect(fileSystem.listFilePaths()).toEqual([]);
    });

    test('recovers from a full disk at the first launch', async () => {
        fileSystem = createFakeFileSystem({platform});
        fileSystem.setDiskFull(true);
        await launchCache();
        fileSystem.setDiskFull(false);

        expect(await cache.downloadImage(PORTRAIT_PATH)).toBe(true);
    });

    test.each([
        [RETRY_DELAY_MS - 1, 1],
        [RETRY_DELAY_MS, 2],
    ])('a second call %i ms after a failure brings the request count to %i', async (delay, expectedRequestCount) => {
        setDownloadOutcome({statusCode: 404});

        await cache.downloadImage(PORTRAIT_PATH);
        await jest.advanceTimersByTimeAsync(delay);
        await cache.downloadImage(PORTRAIT_PATH);

        expect(listCalls('downloadFile')).toHaveLength(expectedRequestCount);
    });

    test('deletes the temporary file of a process that died', async () => {
        fileSystem.killProcessAfter(1);
        await cache.downloadImage(PORTRAIT_PATH);
        fileSystem.restartProcess();
        expect(fileSystem.listFilePaths()).toHaveLength(1);

        await launchCache();

        expect(fileSystem.listFilePaths()).toEqual([]);
    });

    test('downloads nothing at maxBytes until prune frees space', async () => {
        await cache.downloadImage(PORTRAIT_PATH);
        await launchCache({maxBytes: IMAGE_CONTENT.length});

        expect(await cache.downloadImage(ICON_PATH)).toBe(false);
        await cache.pruneImages([]);
        expect(await cache.downloadImage(ICON_PATH)).toBe(true);
    });

    describe('with two cached images', () => {
        beforeEach(() => Promise.all([PORTRAIT_PATH, ICON_PATH].map(cache.downloadImage)));

        test('reports their total size', async () => {
            expect(await cache.getSize()).toBe(2 * IMAGE_CONTENT.length);
        });

        test('prunes the unreferenced one', async () => {
            await cache.pruneImages([ICON_PATH]);

            expect(cache.getLocalUri(PORTRAIT_PATH)).toBeNull();
            expect(fileSystem.listFilePaths()).toEqual([`/App Data${ICON_PATH}`]);
        });

        test.each([
            [PORTRAIT_PATH, `data:image/jpeg;base64,${btoa(IMAGE_CONTENT)}`],
            [ICON_PATH, `data:image/png;base64,${btoa(IMAGE_CONTENT)}`],
            ['/media/cccccccccccccccc.png', null],
        ])('reads %s as %s', async (path, expectedDataUrl) => {
            expect(await cache.readDataUrl(path)).toBe(expectedDataUrl);
        });

        test('reads an unreadable file as null', async () => {
            fileSystem.makeFileUnreadable(`/App Data${ICON_PATH}`);

            expect(await cache.readDataUrl(ICON_PATH)).toBeNull();
        });
    });
});
