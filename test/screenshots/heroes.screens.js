import {expect, test} from './support/fixtures.js';

test('heroes', async ({app, page, captureScreen}) => {
    await app.launch();
    await page.getByTestId('tab-heroes').click();
    await expect(page.getByTestId(/^hero-tile-/).first()).toBeVisible();
    await captureScreen('heroes');
    await page.getByTestId('hero-search-input').fill('an');
    await captureScreen('heroes-search');
    await page.getByTestId('hero-search-input').fill('zzz');
    await captureScreen('heroes-no-match');
});

test('heroes while loading', async ({app, page, captureScreen}) => {
    await app.setFaultMode('timeout');
    await app.launch();
    await page.getByTestId('tab-heroes').click();
    await expect(page.getByTestId('heroes-screen').getByTestId('skeleton')).toBeVisible();
    await captureScreen('heroes-loading');
});
