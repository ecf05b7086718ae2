import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {PALETTES} from '#app/theme/colors.js';
import {GUIDES_KEY} from '#core/feed/feedKeys.js';
import {settingsRecord} from '#core/settings/settingsRecord.js';
import {dispatchEvent, pressAndroidBack, pressButton, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {createGuide, createImagePath} from '#test/support/factories.js';
import {createDeviceWithBodies, launchHeroDetail} from '#test/support/heroDetailDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const HTTPS_URL = 'https://example.test/notes';

async function launchArticle(device = createTestDevice()) {
    await launchHeroDetail('Guides', device);
    await pressByTestId('guide-row-aldric-guide');

    return device;
}

function getWebView() {
    return screen.getByTestId('web-view');
}

function requestNavigation(url) {
    return getWebView().props.onShouldStartLoadWithRequest({url});
}

test('turns JavaScript off and receives the navigation requests of every origin', async () => {
    await launchArticle();

    expect(getWebView().props).toMatchObject({javaScriptEnabled: false, originWhitelist: ['*']});
});

test('uses the colours of the selected theme', async () => {
    const device = createTestDevice();
    await device.seedRecord(settingsRecord, {...settingsRecord.defaultValue, theme: 'light'});

    await launchArticle(device);

    expect(getWebView().props.source.html).toContain(`color-scheme: light; background: ${PALETTES.light.background}`);
});

test('caches an image that it had to load from the feed', async () => {
    const imagePath = createImagePath(500);

    const {services} = await launchArticle(createDeviceWithBodies({[GUIDES_KEY]: [createGuide({body: `<img src="${imagePath}">`})]}));

    expect(services.mediaCache.cachedPaths).toContain(imagePath);
});

test('allows the load of its own page', async () => {
    await launchArticle();

    expect(requestNavigation('about:blank')).toBe(true);
});

test('sends a navigation to an https URL to the system browser', async () => {
    await launchArticle();

    expect(requestNavigation(HTTPS_URL)).toBe(false);
    expect(Linking.openURL.mock.calls).toEqual([[HTTPS_URL]]);
});

test('sends a new-window request to the system browser', async () => {
    await launchArticle();

    await dispatchEvent(getWebView(), 'openWindow', {nativeEvent: {targetUrl: HTTPS_URL}});

    expect(Linking.openURL.mock.calls).toEqual([[HTTPS_URL]]);
});

test('neither loads nor opens a URL of another scheme', async () => {
    await launchArticle();

    for (const url of ['http://example.test', 'tel:5550100', 'intent://open', 'file:///notes.html', 'data:text/html,x']) {
        await dispatchEvent(getWebView(), 'openWindow', {nativeEvent: {targetUrl: url}});
        expect(requestNavigation(url)).toBe(false);
    }

    expect(Linking.openURL).not.toHaveBeenCalled();
});

test('reports a link that the system cannot open', async () => {
    await launchArticle();
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles this URL'));

    await dispatchEvent(getWebView(), 'openWindow', {nativeEvent: {targetUrl: HTTPS_URL}});

    expect(screen.getByText(/^Couldn’t open the link/)).toBeOnTheScreen();
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts the web view after %s', async (eventName) => {
    await launchArticle();
    const firstWebView = getWebView();

    await dispatchEvent(firstWebView, eventName);

    expect(firstWebView).not.toBeOnTheScreen();
    expect(getWebView()).toBeOnTheScreen();
});

test('recovers from a page error on Retry', async () => {
    await launchArticle();
    await dispatchEvent(getWebView(), 'error');
    expect(screen.getByText('Article unavailable')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getWebView()).toBeOnTheScreen();
});

test('reports a guide that a refresh removes', async () => {
    const device = await launchArticle();
    await setOffline(device, true);
    device.feedServer.bodies.set(GUIDES_KEY, []);
    device.feedServer.faultMode = 'none';

    await pressButton('Retry');

    expect(screen.getByText('Guide not found')).toBeOnTheScreen();
});

test('Android back returns to the Guides sub-tab', async () => {
    await launchArticle();

    await pressAndroidBack();

    expect(screen.getByRole(TAB_ROLE, {name: 'Guides'})).toBeSelected();
});
