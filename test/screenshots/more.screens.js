import {openFromMore} from '../browser/support/controls.js';
import {mockFeedBody, unpublishContent} from '../browser/support/heroDetail.js';
import {expect, test} from './support/fixtures.js';

function getTile(page, index) {
    return page.getByTestId(/^fan-art-tile-/).nth(index);
}

test('more, about and licences', async ({app, page, captureScreen}) => {
    await app.launch();
    await page.getByTestId('tab-more').click();
    await expect(page.getByTestId('more-About')).toBeVisible();
    await captureScreen('more');
    await page.getByTestId('more-About').click();
    await captureScreen('more-about');
    await page.getByRole('button', {name: 'Open-source licences'}).scrollIntoViewIfNeeded();
    await captureScreen('more-about-end');
    await page.getByRole('button', {name: 'Open-source licences'}).click();
    await page.getByRole('button', {name: '@babel/runtime'}).click();
    await captureScreen('more-licences');
});

test('fan art', async ({app, page, captureScreen}) => {
    await app.setAdResult('fail');
    await app.launch();
    await openFromMore(page, 'FanArt');
    await expect(getTile(page, 0)).toBeVisible();
    await captureScreen('more-fan-art');
    await app.setAdResult('load');
    await captureScreen('more-fan-art-ad');
    await getTile(page, 3).click();
    await captureScreen('more-fan-art-viewer');
});

test('fan art offline, with broken images and the longest handle', async ({app, page, captureScreen}) => {
    app.allowNetworkErrors();
    await page.route(/\/media\//, (route) => route.abort());
    await mockFeedBody(page, /\/fanart$/, (pieces) =>
        pieces.map((piece) => ({...piece, artistHandle: '@sample_artist_with_a_very_long_handle_indeed_2027', heroId: 'tibbet-and-moss'})),
    );
    await app.launch();
    await openFromMore(page, 'FanArt');
    await expect(getTile(page, 0)).toBeVisible();
    await app.goOffline();
    await captureScreen('more-fan-art-offline-broken-images');
    await getTile(page, 0).click();
    await captureScreen('more-fan-art-viewer-offline-broken-image');
});

test('fan art that no longer exists', async ({app, page, captureScreen}) => {
    await app.launch();
    await openFromMore(page, 'FanArt');
    await getTile(page, 0).click();
    await unpublishContent(app);
    await expect(page.getByText('Fan art not found')).toBeVisible();
    await captureScreen('more-fan-art-not-found');
});

test('fan art without pieces', async ({app, page, captureScreen}) => {
    await app.setFaultMode('empty');
    await app.launch();
    await openFromMore(page, 'FanArt');
    await expect(page.getByText('No fan art yet')).toBeVisible();
    await captureScreen('more-fan-art-empty');
});

test('fan art while loading and without a cache', async ({app, page, captureScreen}) => {
    await app.setFaultMode('timeout');
    await app.launch();
    await openFromMore(page, 'FanArt');
    await captureScreen('more-fan-art-loading');
    await expect(page.getByTestId('fan-art-screen').getByText('Connect once to load data')).toBeVisible();
    await captureScreen('more-fan-art-connect-once');
});
