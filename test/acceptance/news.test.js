import {screen} from '@testing-library/react-native';
import {finishPrefetch, launchApp, openFromMore, pressByRole, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {createNewsPost} from '#test/support/factories.js';
import {launchNews} from '#test/support/newsDriver.js';

function expectCachedContent(screenTestId, contentPattern) {
    expect(screen.getByTestId(screenTestId)).toHaveTextContent(contentPattern);
    expect(screen.getByTestId(screenTestId)).toHaveTextContent(/Last updated/);
}

async function relaunchOffline() {
    const device = await launchApp();

    await finishPrefetch();
    await setOffline(device, true);
    await launchApp(device);
}

test('a post under Skins lists each item with its diamond amount', async () => {
    const costs = [
        {label: 'Neon Festival Kurai', diamonds: 899},
        {label: 'Parade bundle', diamonds: 1499},
    ];

    await launchNews([createNewsPost(), createNewsPost({id: 'neon-festival', category: 'skin', costs})]);
    await pressByRole('radio', 'Skins');
    await pressByTestId('news-post-neon-festival');

    const costLines = screen.getAllByTestId('cost-line');

    expect(costLines).toHaveLength(2);
    expect(costLines[0]).toHaveTextContent('Neon Festival Kurai899');
    expect(costLines[1]).toHaveTextContent('Parade bundle1,499');
});

test('News and News Detail show cached content and the banner after an offline relaunch', async () => {
    await relaunchOffline();

    await pressByTestId('tab-news');
    expectCachedContent('news-screen', /Patch 2\.4 notes/);

    await pressByTestId('featured-post');
    expectCachedContent('news-detail-screen', /Shields are weaker/);
});

test('Fan Art and its viewer show cached content and the banner after an offline relaunch', async () => {
    await relaunchOffline();

    await openFromMore('FanArt');
    expectCachedContent('fan-art-screen', /@sample_artist/);

    await pressByTestId('fan-art-tile-art-1');
    expectCachedContent('fan-art-viewer-screen', /@sample_artist.*Aldric/);
});
