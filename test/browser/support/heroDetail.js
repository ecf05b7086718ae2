import {expect} from '@playwright/test';

export async function openHero(page, {id, name}) {
    await page.getByTestId('tab-heroes').click();
    await page.getByTestId('hero-search-input').fill(name);
    await page.getByTestId(`hero-tile-${id}`).click();
    await expect(page.getByTestId('hero-header')).toBeVisible();
}

export async function selectSubTab(page, name) {
    await page.getByTestId('hero-detail-screen').getByRole('tab', {name}).click();
}

export async function openGuide(page, hero, guideId) {
    await openHero(page, hero);
    await selectSubTab(page, 'Guides');
    await page.getByTestId(`guide-row-${guideId}`).click();
}

export async function selectSecondHero(page, {id, name}) {
    const heroSelect = page.getByTestId('hero-select-screen');

    await heroSelect.getByTestId('hero-search-input').fill(name);
    await heroSelect.getByTestId(`hero-tile-${id}`).click();
}

/** Serves `transformBody(body)` in place of the feed's body at each URL that matches `urlPattern`. */
export async function mockFeedBody(page, urlPattern, transformBody) {
    await page.route(urlPattern, async (route) => {
        const response = await fetch(route.request().url());

        await route.fulfill({json: transformBody(await response.json())});
    });
}

/** Makes the feed empty, and makes the app refetch it by reconnecting with a stale cache. */
export async function unpublishContent(app) {
    await app.goOffline();
    await app.setFaultMode('empty');
    await app.advanceClock(7 * 60 * 60 * 1000);
    await app.goOnline();
}
