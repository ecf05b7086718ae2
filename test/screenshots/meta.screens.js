import {selectDropdownOption} from '../browser/support/controls.js';
import {expect, test} from './support/fixtures.js';

async function waitForRows(page) {
    await expect(page.getByTestId(/^meta-row-/).first()).toBeVisible();
}

test('meta', async ({app, page, captureScreen}) => {
    await app.setAdResult('fail');
    await app.launch();
    await waitForRows(page);
    await page.getByRole('button', {name: /^Rank:/}).click();
    await captureScreen('meta-rank-sheet');
    await page.getByRole('radio', {name: 'Mythic', exact: true}).click();
    await waitForRows(page);
    await captureScreen('meta');
    await page.getByRole('button', {name: 'How tiers work'}).click();
    await captureScreen('meta-info-sheet');
});

test('meta with the longest filters, an ad and low-sample rows', async ({app, page, captureScreen}) => {
    await app.setAdResult('load');
    await app.launch();
    await selectDropdownOption(page, 'Rank', 'Mythic Honor');
    await selectDropdownOption(page, 'Region', 'Southeast Asia');
    await selectDropdownOption(page, 'Lane', 'Gold');
    await page.getByRole('radio', {name: 'Ban'}).click();
    await waitForRows(page);
    await captureScreen('meta-longest-filters-ad');
    await selectDropdownOption(page, 'Rank', 'Warrior');
    await selectDropdownOption(page, 'Region', 'Europe');
    await selectDropdownOption(page, 'Lane', 'All lanes');
    await expect(async () => {
        await page
            .getByTestId(/^meta-row-/)
            .last()
            .scrollIntoViewIfNeeded();
        await expect(page.getByText('low sample').last()).toBeInViewport({timeout: 200});
    }).toPass({intervals: [100]});
    await captureScreen('meta-low-sample');
});

test('meta without rows', async ({app, page, captureScreen}) => {
    await app.launch();
    await page.getByRole('checkbox', {name: 'My heroes'}).click();
    await captureScreen('meta-no-own-heroes');
    await selectDropdownOption(page, 'Rank', 'Warrior');
    await selectDropdownOption(page, 'Region', 'Latin America');
    await expect(page.getByText('No data for this rank and region yet')).toBeVisible();
    await captureScreen('meta-empty');
});

test('meta while loading', async ({app, page, captureScreen}) => {
    await app.setFaultMode('timeout');
    await app.launch();
    await expect(page.getByTestId('skeleton')).toBeVisible();
    await captureScreen('meta-loading');
});

test('meta without a cache', async ({app, page, captureScreen}) => {
    await app.goOffline();
    await app.launch();
    await expect(page.getByText('Connect once to load data')).toBeVisible();
    await captureScreen('meta-connect-once');
});

test('meta offline, with broken images and an uncached filter', async ({app, page, captureScreen}) => {
    app.allowNetworkErrors();
    await page.route(/\/media\/[0-7]|rank=Epic/, (route) => route.abort());
    await app.launch();
    await waitForRows(page);
    await app.goOffline();
    await expect(page.getByTestId('last-updated-banner')).toBeVisible();
    await captureScreen('meta-offline-broken-images');
    await selectDropdownOption(page, 'Rank', 'Epic');
    await expect(page.getByText('Not downloaded yet')).toBeVisible();
    await captureScreen('meta-uncached-filter');
});
