import {getMetaKey} from '#core/feed/feedKeys.js';
import {selectDropdownOption} from './support/controls.js';
import {expect, test} from './support/fixtures.js';

async function expectTopRows(page, stats, rateKey) {
    const sortedStats = stats.filter((stat) => stat.matches >= 100).sort((first, second) => second[rateKey] - first[rateKey]);

    for (const [rowIndex, stat] of sortedStats.slice(0, 8).entries()) {
        const row = page.getByTestId(/^meta-row-/).nth(rowIndex);

        await expect(row).toHaveAttribute('data-testid', `meta-row-${stat.heroId}`);
        await expect(row.getByText(/^\d+\.\d%$/)).toHaveCount(3);
    }
}

test('choosing a rank and region lists heroes by win rate, each with three percentages', async ({app, page}) => {
    await app.launch();

    await selectDropdownOption(page, 'Rank', 'Mythic');
    await selectDropdownOption(page, 'Region', 'Southeast Asia');

    await expectTopRows(page, await app.fetchFeedBody(getMetaKey('Mythic', 'Southeast Asia')), 'winRate');
});

test('tapping Ban reorders the Meta rows by descending ban rate', async ({app, page}) => {
    await app.launch();

    await page.getByRole('radio', {name: 'Ban'}).click();

    await expectTopRows(page, await app.fetchFeedBody(getMetaKey('All', 'Global')), 'banRate');
});

test('Meta and Heroes show cached content and the banner after an offline relaunch', async ({app, page}) => {
    await app.launch();
    await app.waitForPrefetch();
    await app.goOffline();
    await app.relaunch();

    await selectDropdownOption(page, 'Rank', 'Legend');
    await expectTopRows(page, await app.fetchFeedBody(getMetaKey('Legend', 'Global')), 'winRate');
    await expect(page.getByTestId('meta-screen').getByText(/^Last updated/)).toBeVisible();

    await page.getByTestId('tab-heroes').click();
    await expect(page.getByTestId(/^hero-tile-/).first()).toBeVisible();
    await expect(page.getByTestId('heroes-screen').getByText(/^Last updated/)).toBeVisible();
    await expect(page.getByTestId('image-placeholder')).toHaveCount(0);
});

test('Retry recovers from a Wi-Fi login page on the first launch', async ({app, page}) => {
    await app.setFaultMode('loginPage');
    await app.launch();
    await page.waitForResponse(/\/fanart$/);
    await expect(page.getByText('Connect once to load data')).toBeVisible();

    await app.setFaultMode('none');
    await page.getByRole('button', {name: 'Retry'}).click();

    await expect(page.getByTestId(/^meta-row-/).first()).toBeVisible();
});

test('the longest filter values stay on one line', async ({app, page}) => {
    await app.launch();

    await selectDropdownOption(page, 'Rank', 'Mythic Honor');
    await selectDropdownOption(page, 'Region', 'Southeast Asia');

    const rankBox = await page.getByRole('button', {name: 'Rank: Mythic Honor'}).boundingBox();
    const laneBox = await page.getByRole('button', {name: 'Lane: All lanes'}).boundingBox();

    expect(laneBox.y).toBe(rankBox.y);
});

test('a partly visible role chip scrolls into view when it is tapped', async ({app, page}) => {
    const chip = page.getByRole('radio', {name: 'Mage'});

    await page.setViewportSize({width: 360, height: 800});
    await app.launch();
    await page.getByTestId('tab-heroes').click();
    await expect(chip).not.toBeInViewport({ratio: 1});
    const {x, y, height} = await chip.boundingBox();

    await page.touchscreen.tap(x + 4, y + height / 2);

    await expect(chip).toBeInViewport({ratio: 1});
});

test('"Clear filters" scrolls the role chips back to "All roles"', async ({app, page}) => {
    await app.launch();
    await page.getByTestId('tab-heroes').click();
    await page.getByRole('radio', {name: 'Support'}).click();
    await page.getByTestId('hero-search-input').fill('zzz');

    await page.getByRole('button', {name: 'Clear filters'}).click();

    await expect(page.getByRole('radio', {name: 'All roles'})).toBeInViewport({ratio: 1});
});
