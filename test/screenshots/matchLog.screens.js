import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {createMatch} from '#test/support/factories.js';
import {generateMatches} from '#test/support/matchFixtures.js';
import {openFromMore} from '../browser/support/controls.js';
import {createMatchRecords, fillNewMatch, selectMatchDate} from '../browser/support/matchLogSteps.js';
import {expect, test} from './support/fixtures.js';

const HERO_IDS = ['sylwen', 'ankhet', 'nefra', 'oswin', 'korvath'];

async function openMyHeroStats(app, page, records) {
    await app.launch({records});
    await openFromMore(page, 'MyHeroStats');
}

async function generateSampleMatches(app, matchCount, heroIds = HERO_IDS) {
    const {heroes} = await app.fetchFeedBody(HEROES_KEY);
    const playedHeroes = heroIds.map((heroId) => heroes.find((hero) => hero.id === heroId));

    return generateMatches(matchCount, playedHeroes);
}

test('match log', async ({app, page, captureScreen}) => {
    await app.setAdResult('fail');
    await openMyHeroStats(app, page, createMatchRecords(await generateSampleMatches(app, 48)));
    await app.swipeElement(page.getByTestId('hero-stats-row-oswin'), {deltaX: -180});
    await captureScreen('matchLog-heroes-swiped');
    await page.getByRole('button', {name: 'Delete'}).click();
    await captureScreen('matchLog-delete-dialog');
    await page.getByRole('button', {name: 'Cancel'}).click();
    await page.getByRole('tab', {name: 'Matches'}).click();
    await captureScreen('matchLog-matches');
    await page
        .getByRole('button', {name: /^Options for/})
        .first()
        .click();
    await captureScreen('matchLog-row-menu');
    await page.getByRole('button', {name: 'Edit'}).click();
    await captureScreen('matchLog-form-edit');
    await page.getByRole('button', {name: 'Close'}).click();
    await page.getByRole('tab', {name: 'Heroes'}).click();
    await page.getByTestId('hero-stats-row-sylwen').click();
    await captureScreen('matchLog-hero-matches');
    await page.getByRole('button', {name: 'View hero'}).click();
    await page.getByRole('tab', {name: 'My Stats'}).click();
    await captureScreen('matchLog-hero-panel');
});

test('match log with the longest text, broken images and an ad', async ({app, page, captureScreen}) => {
    const matches = await generateSampleMatches(app, 10000, ['tibbet-and-moss', ...HERO_IDS]);
    const longestMatch = createMatch({heroId: 'granny-sedge', kills: 99, deaths: 0, assists: 99, playedOn: '2027-01-09', lane: 'Jungle'});
    Object.assign(matches.at(-1), {heroId: 'tibbet-and-moss', kills: 88, deaths: 88, assists: 88, lane: 'Jungle'});
    app.allowNetworkErrors();
    await page.route(/\/media\/[0-7]/, (route) => route.abort());
    await app.setAdResult('load');
    await openMyHeroStats(app, page, createMatchRecords([...matches, longestMatch]));
    await expect(page.getByTestId('my-hero-stats-screen').getByTestId('ad-banner')).toBeVisible();
    await expect(page.getByTestId('match-summary')).toBeVisible();
    await captureScreen('matchLog-longest-heroes-ad');
    await page.getByRole('tab', {name: 'Matches'}).click();
    await captureScreen('matchLog-longest-matches-ad');
});

test('log match form', async ({app, page, captureScreen}) => {
    await openMyHeroStats(app, page);
    await expect(page.getByText('Log your first match')).toBeVisible();
    await captureScreen('matchLog-empty');
    await page.getByTestId('add-match-button').click();
    await captureScreen('matchLog-form-blank');
    await page.getByRole('button', {name: 'Save'}).click();
    await captureScreen('matchLog-form-required');
    await page.getByRole('button', {name: 'Close'}).click();
    await fillNewMatch(page, {kills: '120'});
    await selectMatchDate(page, `${new Date().getFullYear() + 1}-01-12`);
    await captureScreen('matchLog-form-errors');
    await page.getByRole('button', {name: 'Close'}).click();
    await captureScreen('matchLog-form-discard-dialog');
});

test('match log with a toast', async ({app, page, captureScreen}) => {
    await openMyHeroStats(app, page);
    await fillNewMatch(page);
    await page.getByRole('button', {name: 'Save'}).click();
    await expect(page.getByTestId('toast')).toBeVisible();
    await captureScreen('matchLog-saved-toast');
});

test('log match form on a full disk', async ({app, page, captureScreen}) => {
    await openMyHeroStats(app, page);
    await fillNewMatch(page);
    await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('The disk is full', 'QuotaExceededError');
        };
    });
    await page.getByRole('button', {name: 'Save'}).click();
    await expect(page.getByTestId('save-failure')).toBeVisible();
    await captureScreen('matchLog-form-save-failure');
});

test('editing a match whose deletion is being written', async ({app, page, captureScreen}) => {
    const match = createMatch();
    await openMyHeroStats(app, page, createMatchRecords([match]));
    await page.getByRole('tab', {name: 'Matches'}).click();
    // Writes report their completion only on the `complete-writes` event.
    await page.evaluate(() => {
        Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {set: (listener) => window.addEventListener('complete-writes', listener)});
    });
    await page.getByRole('button', {name: /^Options for/}).click();
    await page.getByRole('button', {name: 'Delete'}).click();
    await page.getByTestId('confirm-button').click();
    await page.getByTestId(`match-row-${match.id}`).click();
    await page.evaluate(() => window.dispatchEvent(new Event('complete-writes')));
    await expect(page.getByText('Match not found')).toBeVisible();
    await captureScreen('matchLog-form-not-found');
});

test('match log while loading', async ({app, page, captureScreen}) => {
    await app.launch();
    await page.getByTestId('tab-more').click();
    // A read request that never reports a result.
    await page.evaluate(() => {
        IDBObjectStore.prototype.get = () => ({});
    });
    await page.getByTestId('more-MyHeroStats').click();
    await captureScreen('matchLog-loading');
});

test('match log without a cache', async ({app, page, captureScreen}) => {
    await app.goOffline();
    await openMyHeroStats(app, page, createMatchRecords(await generateSampleMatches(app, 4)));
    await expect(page.getByTestId('match-summary')).toBeVisible();
    await captureScreen('matchLog-no-cache');
});

test('unreadable match log', async ({app, page, captureScreen}) => {
    await openMyHeroStats(app, page, createMatchRecords(null));
    await expect(page.getByTestId('match-log-problem')).toBeVisible();
    await captureScreen('matchLog-unreadable');
});
