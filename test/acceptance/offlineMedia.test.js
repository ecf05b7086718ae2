import {screen} from '@testing-library/react-native';
import {FAN_ART_KEY, NEWS_KEY} from '#core/feed/feedKeys.js';
import {createMediaCache} from '#infra/mediaCache.js';
import {FAKE_FEED_URL} from '#test/fakes/feedServer.js';
import {dispatchEvent, finishPrefetch, launchApp, openFromMore, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {createFanArt, createImagePath, createNewsPost} from '#test/support/factories.js';
import {createFileDevice} from '#test/support/fileDevice.js';
import {scrollPager} from '#test/support/newsDriver.js';

const [COVER_PATH, GALLERY_PATH, BODY_PATH, FAN_ART_PATH] = [500, 501, 502, 503].map(createImagePath);

let device;

/** Launches with new adapters, so that only the files remain from an earlier launch. */
async function launchProcess() {
    const {fileSystem, dataDirectory, services} = device;

    device.restartProcess();
    services.mediaCache = createMediaCache({
        fileSystem,
        directory: `${dataDirectory}/media`,
        resolveUrl: services.feedClient.resolveUrl,
        clock: services.clock,
    });
    await launchApp(device);
    await finishPrefetch();
}

async function relaunchOffline() {
    device.fileSystem.setDownloadHandler(() => ({fault: 'offline'}));
    await setOffline(device, true);
    await launchProcess();
}

/** The content of a fake download is its URL. */
async function expectLocalCopy(image, path) {
    const {uri} = image.props.source;

    expect(uri).toMatch(/^file:\/\//);
    expect(atob(await device.fileSystem.readFile(uri.replace('file://', ''), 'base64'))).toBe(FAKE_FEED_URL + path);
}

beforeEach(() => {
    device = createFileDevice();
    device.feedServer.bodies.set(NEWS_KEY, [createNewsPost({imageUrls: [COVER_PATH, GALLERY_PATH], body: `<p><img src="${BODY_PATH}" /></p>`})]);
    device.feedServer.bodies.set(FAN_ART_KEY, [createFanArt({imageUrl: FAN_ART_PATH})]);
});

describe('offline, after one launch on Wi-Fi that opened only Meta', () => {
    beforeEach(async () => {
        await launchProcess();
        await relaunchOffline();
    });

    test('News shows the cover', async () => {
        await pressByTestId('tab-news');

        await expectLocalCopy(screen.getByTestId('post-cover'), COVER_PATH);
    });

    test('News Detail shows the gallery and the images in the body', async () => {
        await pressByTestId('tab-news');
        await pressByTestId('featured-post');
        await scrollPager('gallery', 1);

        await expectLocalCopy(screen.getAllByTestId('gallery-image').at(-1), GALLERY_PATH);
        await expectLocalCopy(screen.getByTestId('rich-text-image'), BODY_PATH);
    });

    test('Fan Art shows the piece in the grid and in the viewer', async () => {
        await openFromMore('FanArt');
        await expectLocalCopy(screen.getByTestId('fan-art-thumbnail'), FAN_ART_PATH);

        await pressByTestId('fan-art-tile-art-1');
        await expectLocalCopy(screen.getByTestId('fan-art-image'), FAN_ART_PATH);
    });
});

describe('offline, after one launch on mobile data that opened News', () => {
    beforeEach(async () => {
        device.services.connectivity.setState({isMetered: true});
        await launchProcess();
        await pressByTestId('tab-news');
        await relaunchOffline();
    });

    test('News shows the cover that was on the screen', async () => {
        await pressByTestId('tab-news');

        await expectLocalCopy(screen.getByTestId('post-cover'), COVER_PATH);
    });

    test('Fan Art, which was not downloaded, shows a silhouette', async () => {
        await openFromMore('FanArt');

        await dispatchEvent(screen.getByTestId('fan-art-thumbnail'), 'error');

        expect(screen.getByTestId('image-placeholder')).toBeOnTheScreen();
    });
});

test('a missing news image does not stop the download of fan art', async () => {
    device.fileSystem.setDownloadHandler((url) => ({statusCode: url.endsWith(COVER_PATH) ? 404 : 200}));
    await launchProcess();
    await relaunchOffline();

    await openFromMore('FanArt');

    await expectLocalCopy(screen.getByTestId('fan-art-thumbnail'), FAN_ART_PATH);
});
