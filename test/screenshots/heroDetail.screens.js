import {openFromMore} from '../browser/support/controls.js';
import {mockFeedBody, openGuide, openHero, selectSecondHero, selectSubTab, unpublishContent} from '../browser/support/heroDetail.js';
import {getWebViewLaunchOptions} from '../browser/support/webViewLaunchOptions.js';
import {createHero, createSkill} from '../support/factories.js';
import {expect, test} from './support/fixtures.js';

const SYLWEN = {id: 'sylwen', name: 'Sylwen'};
const KORVATH = {id: 'korvath', name: 'Korvath'};
const LONGEST_NAME_HERO = {id: 'tibbet-and-moss', name: 'Tibbet and Moss'};
const EMPTY_HERO = createHero({name: 'Quillamander', roles: ['Marksman', 'Assassin'], lanes: ['Jungle', 'Gold']});

test.use({launchOptions: getWebViewLaunchOptions()});

async function scrollToTop(locator) {
    await locator.evaluate((element) => {
        element.style.scrollMarginTop = '60px';
        element.scrollIntoView();
    });
}

test('hero detail', async ({app, page, captureScreen}) => {
    await app.launch();
    await openHero(page, SYLWEN);
    await page.getByRole('checkbox', {name: 'Star Sylwen'}).click();
    await captureScreen('heroDetail-overview');
    await page.getByRole('button', {name: 'How rates work'}).click();
    await captureScreen('heroDetail-info-sheet');
    await page.getByRole('button', {name: 'Close How rates work'}).click();

    for (const tabName of ['Skills', 'Builds', 'Guides', 'Lore', 'My Stats']) {
        await selectSubTab(page, tabName);
        await captureScreen(`heroDetail-${tabName.toLowerCase().replace(' ', '-')}`);
    }

    await selectSubTab(page, 'Overview');
    await scrollToTop(page.getByTestId('trend-section'));
    await captureScreen('heroDetail-trend');
    await scrollToTop(page.getByTestId('matchups-weakAgainst'));
    await captureScreen('heroDetail-matchups');
    await selectSubTab(page, 'Builds');
    await captureScreen('heroDetail-builds-scrolled');
    await selectSubTab(page, 'Skills');
    await scrollToTop(page.getByRole('heading', {name: 'Combos'}));
    await captureScreen('heroDetail-combos');
});

test('hero detail without content', async ({app, page, captureScreen}) => {
    await mockFeedBody(page, /\/heroes$/, (roster) => ({...roster, heroes: [...roster.heroes, EMPTY_HERO]}));
    await app.launch();
    await openHero(page, EMPTY_HERO);

    for (const tabName of ['Skills', 'Builds', 'Guides', 'Lore', 'Overview']) {
        await selectSubTab(page, tabName);
        await captureScreen(`heroDetail-empty-${tabName.toLowerCase()}`);
    }

    await scrollToTop(page.getByTestId('trend-section'));
    await captureScreen('heroDetail-empty-sections');
    await page.getByRole('button', {name: 'Compare'}).click();
    await selectSecondHero(page, LONGEST_NAME_HERO);
    await scrollToTop(page.getByTestId('compare-screen').getByTestId('matchup-section'));
    await captureScreen('heroDetail-compare-missing-data');
});

test('hero detail offline, with the longest text, broken images and gaps in the trend', async ({app, page, captureScreen}) => {
    const name = 'Overgrown Stampede of the Ninth Orchard';
    const skills = [null, 0, 0.5, 120].map((cooldownSec, order) => createSkill({id: `skill-${order}`, heroId: LONGEST_NAME_HERO.id, order, name, cooldownSec}));
    const selectDates = (table, dateIndexes) => table.map((row) => row.map((cell, dateIndex) => (dateIndexes.includes(dateIndex) ? cell : null)));

    app.allowNetworkErrors();
    await page.route(/\/media\//, (route) => route.abort());
    await page.route(/\/(builds|matchups)/, (route) => route.abort());
    await mockFeedBody(page, /\/heroes$/, (roster) => ({...roster, skills}));
    await mockFeedBody(page, /\/trends/, (trends) => ({
        ...trends,
        winRate: selectDates(trends.winRate, [0, 1, 2, 3, 6, 9, 10, 11, 12, 13]),
        pickRate: selectDates(trends.pickRate, [13]),
    }));
    await app.launch();
    await openHero(page, LONGEST_NAME_HERO);
    await selectSubTab(page, 'Guides');
    await page.getByTestId(`guide-row-${LONGEST_NAME_HERO.id}`).click();
    await expect(page.getByTestId('article-web-view').contentFrame().locator('h1')).toBeVisible();
    await captureScreen('heroDetail-article-broken-image');
    await page.getByRole('button', {name: 'Back'}).click();
    await app.goOffline();
    await selectSubTab(page, 'Skills');
    await captureScreen('heroDetail-offline-longest-text');
    await selectSubTab(page, 'Builds');
    await captureScreen('heroDetail-builds-connect-once');
    await selectSubTab(page, 'Overview');
    await scrollToTop(page.getByTestId('trend-section'));
    await captureScreen('heroDetail-trend-gaps');
    await page.getByRole('radio', {name: 'Pick'}).click();
    await captureScreen('heroDetail-trend-one-date');
});

test('hero detail while loading', async ({app, page, captureScreen}) => {
    await page.route(/\/(builds|guides|meta|trends|matchups)/, () => {});
    await app.launch();
    await openHero(page, KORVATH);
    await selectSubTab(page, 'Builds');
    await captureScreen('heroDetail-loading');
    await selectSubTab(page, 'Guides');
    await captureScreen('heroDetail-loading-guides');
    await selectSubTab(page, 'Overview');
    await scrollToTop(page.getByTestId('trend-section'));
    await captureScreen('heroDetail-loading-sections');
});

/** Starts "Clear cache" and opens `hero`. The roster stays in memory until `finishClearingCache`. */
async function openHeroWhileClearingCache({app, page}, hero) {
    await app.launch();
    await app.waitForPrefetch();
    await openFromMore(page, 'Settings');
    // Writes report their completion only on the `complete-writes` event.
    await page.evaluate(() => {
        Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {set: (listener) => window.addEventListener('complete-writes', listener)});
    });
    await page.getByTestId('clear-cache-button').click();
    await page.getByTestId('confirm-button').click();
    await page.getByRole('button', {name: 'Back', exact: true}).click();
    await openHero(page, hero);
}

/** Removes the roster from memory, and leaves its next request unanswered. */
async function finishClearingCache({app, page}) {
    await app.setFaultMode('timeout');
    await page.evaluate(() => window.dispatchEvent(new Event('complete-writes')));
}

test('hero detail without a roster', async ({app, page, captureScreen}) => {
    await openHeroWhileClearingCache({app, page}, KORVATH);
    await finishClearingCache({app, page});
    await expect(page.getByTestId('hero-header')).toBeHidden();
    await expect(page.getByTestId('toast')).toBeHidden();
    await captureScreen('heroDetail-no-roster-loading');
    await expect(page.getByTestId('hero-detail-screen').getByText('Connect once to load data')).toBeVisible();
    await captureScreen('heroDetail-no-roster-connect-once');
});

test('compare without a roster', async ({app, page, captureScreen}) => {
    await openHeroWhileClearingCache({app, page}, KORVATH);
    await page.getByRole('button', {name: 'Compare'}).click();
    await selectSecondHero(page, SYLWEN);
    await finishClearingCache({app, page});
    await expect(page.getByTestId('compare-first-hero')).toBeHidden();
    await expect(page.getByTestId('toast')).toBeHidden();
    await captureScreen('heroDetail-compare-loading');
});

test('a hero and a guide that no longer exist', async ({app, page, captureScreen}) => {
    await app.launch();
    await openGuide(page, KORVATH, 'korvath');
    await app.goOffline();
    await captureScreen('heroDetail-article-offline');
    await unpublishContent(app);
    await expect(page.getByText('Guide not found')).toBeVisible();
    await captureScreen('heroDetail-guide-not-found');
    await page.getByRole('button', {name: 'Go back'}).click();
    await expect(page.getByText('Hero not found')).toBeVisible();
    await captureScreen('heroDetail-not-found');
});

test('compare', async ({app, page, captureScreen}) => {
    await app.launch();
    await openHero(page, SYLWEN);
    await page.getByRole('button', {name: 'Compare'}).click();
    await expect(page.getByTestId('hero-select-screen').getByTestId('hero-tile-aldric')).toBeVisible();
    await captureScreen('heroDetail-choose-hero');
    await page.getByRole('button', {name: 'Close'}).click();
    await captureScreen('heroDetail-compare-empty');
    await page.getByRole('button', {name: 'Choose a hero'}).click();
    await selectSecondHero(page, KORVATH);
    await captureScreen('heroDetail-compare');
    await scrollToTop(page.getByRole('heading', {name: 'Rates'}));
    await captureScreen('heroDetail-compare-attributes');
});

test('article', async ({app, page, captureScreen}) => {
    await app.launch();
    await openGuide(page, KORVATH, 'korvath');
    await expect(page.getByTestId('article-web-view').contentFrame().getByRole('table')).toBeVisible();
    await captureScreen('heroDetail-article');
});

test('video', async ({app, page, captureScreen}) => {
    let pendingRoute = null;

    app.allowNetworkErrors();
    await page.route(/\.mp4$/, (route) => (pendingRoute = route), {times: 1});
    await app.launch();
    await openGuide(page, KORVATH, 'korvath-tutorial');
    await expect.poll(() => pendingRoute !== null).toBe(true);
    await captureScreen('heroDetail-video-loading');
    await pendingRoute.abort();
    await expect(page.getByText('Video unavailable')).toBeVisible();
    await captureScreen('heroDetail-video-unavailable');
    await page.getByRole('button', {name: 'Retry'}).click();
    await expect(page.getByLabel('Loading video')).toBeHidden();
    await expect(page.getByTestId('video-player')).toBeVisible();
    await captureScreen('heroDetail-video');
});
