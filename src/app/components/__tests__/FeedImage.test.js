import {screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import {FAKE_FEED_URL} from '#test/fakes/feedServer.js';
import {dispatchEvent, finishPrefetch, launchApp, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';

const [{id: HERO_ID, portraitUrl: PORTRAIT_PATH}] = FIXTURE_HEROES;

function getTile() {
    return within(screen.getByTestId(`hero-tile-${HERO_ID}`));
}

function getPortrait() {
    return getTile().UNSAFE_getByType(Image);
}

describe('a cached image', () => {
    beforeEach(async () => {
        await launchApp();
        await finishPrefetch();
        await pressByTestId('tab-heroes');
    });

    test('is shown from its file', () => {
        expect(getPortrait().props.source.uri).toBe(`file://${PORTRAIT_PATH}`);
    });

    test('falls back to the feed when its file is broken', async () => {
        await dispatchEvent(getPortrait(), 'error');

        expect(getPortrait().props.source.uri).toBe(`${FAKE_FEED_URL}${PORTRAIT_PATH}`);
    });
});

describe('an uncached image that fails offline', () => {
    let device;

    beforeEach(async () => {
        device = await launchApp();
        await setOffline(device, true);
        await device.services.mediaCache.pruneImages([]);
        await pressByTestId('tab-heroes');
        await dispatchEvent(getPortrait(), 'error');
    });

    test('shows the silhouette', () => {
        expect(getTile().getByTestId('image-placeholder')).toBeOnTheScreen();
    });

    test('is requested again on reconnection', async () => {
        await setOffline(device, false);

        expect(getPortrait().props.source.uri).toBe(`${FAKE_FEED_URL}${PORTRAIT_PATH}`);
    });
});
