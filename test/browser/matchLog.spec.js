import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {createMatch} from '#test/support/factories.js';
import {generateMatches} from '#test/support/matchFixtures.js';
import {openFromMore} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {createMatchRecords, fillNewMatch, selectMatchDate} from './support/matchLogSteps.js';

async function openMyHeroStats(app, page, matches) {
    await app.launch({records: matches && createMatchRecords(matches)});
    await openFromMore(page, 'MyHeroStats');
}

async function openLongList(app, page) {
    const {heroes} = await app.fetchFeedBody(HEROES_KEY);

    await openMyHeroStats(app, page, generateMatches(400, heroes.slice(0, 14)));
}

async function getVerticalEdges(locator) {
    const {y, height} = await locator.boundingBox();

    return {top: y, bottom: y + height};
}

test('logging a win with 5/2/7 lists 1 game, 100% wins and KDA 6.0', async ({app, page}) => {
    await openMyHeroStats(app, page);
    await expect(page.getByText('Log your first match')).toBeVisible();

    await fillNewMatch(page, {heroId: 'aldric', kills: '5', deaths: '2', assists: '7'});
    await page.getByTestId('log-match-screen').getByRole('radio', {name: 'Win'}).click();
    await page.getByRole('button', {name: 'Save'}).click();

    for (const text of ['1 game · 5.0 / 2.0 / 7.0', '100%', '6.0']) {
        await expect(page.getByTestId('hero-stats-row-aldric').getByText(text, {exact: true})).toBeVisible();
    }
});

test('120 kills and a future date block Save and show both errors', async ({app, page}) => {
    await openMyHeroStats(app, page);

    await fillNewMatch(page, {kills: '120'});
    await selectMatchDate(page, `${new Date().getFullYear() + 2}-01-01`);
    await page.getByRole('button', {name: 'Save'}).click();

    await expect(page.getByText('Kills must be a whole number from 0 to 99')).toBeVisible();
    await expect(page.getByText('The date can’t be in the future')).toBeVisible();
    await page.getByRole('button', {name: 'Close'}).click();
    await page.getByRole('button', {name: 'Discard'}).click();
    await expect(page.getByText('Log your first match')).toBeVisible();
});

test('a touch swipe, Delete and a confirmation bring back "Log your first match"', async ({app, page}) => {
    await openMyHeroStats(app, page, [createMatch()]);

    await app.swipeElement(page.getByTestId('hero-stats-row-aldric'), {deltaX: -180});
    await page.getByRole('button', {name: 'Delete'}).tap();
    await expect(page.getByText('Delete 1 match with Aldric?')).toBeVisible();
    await page.getByTestId('confirm-button').tap();

    await expect(page.getByText('Log your first match')).toBeVisible();
});

test('a mostly vertical touch drag on a row scrolls the list and opens no row', async ({app, page}) => {
    await openLongList(app, page);

    await app.swipeElement(page.getByTestId(/^hero-stats-row-/).nth(3), {deltaX: -60, deltaY: -200});

    await expect.poll(() => page.getByTestId('match-log-list').evaluate((list) => list.scrollTop)).toBeGreaterThan(100);
    await expect(page.getByRole('button', {name: 'Delete'})).toHaveCount(0);
});

test('at the end of the list, the + button lies between the last row and the ad', async ({app, page}) => {
    await app.setAdResult('load');
    await openLongList(app, page);
    const adBanner = page.getByTestId('my-hero-stats-screen').getByTestId('ad-banner');
    const rows = page.getByTestId(/^hero-stats-row-/);
    await expect(adBanner).toBeVisible();
    await expect(rows).toHaveCount(14);

    await page.getByTestId('match-log-list').evaluate((list) => {
        list.scrollTop = list.scrollHeight;
    });

    const button = await getVerticalEdges(page.getByTestId('add-match-button'));
    expect((await getVerticalEdges(rows.last())).bottom).toBeLessThan(button.top);
    expect(button.bottom).toBeLessThan((await getVerticalEdges(adBanner)).top);
});

test.describe('in Manila', () => {
    test.use({timezoneId: 'Asia/Manila'});

    test('a match logged at 00:30 has the local date after a relaunch', async ({app, page}) => {
        await page.clock.setSystemTime('2027-01-09T00:30:00+08:00');
        await openMyHeroStats(app, page);
        await fillNewMatch(page);
        await page.getByRole('button', {name: 'Save'}).click();
        await expect(page.getByText('Match saved')).toBeVisible();

        await app.relaunch();
        await openFromMore(page, 'MyHeroStats');
        await page.getByRole('tab', {name: 'Matches'}).click();

        await expect(page.getByTestId(/^match-row-/)).toContainText('9 Jan 2027');
    });
});

test.describe('in São Paulo', () => {
    test.use({timezoneId: 'America/Sao_Paulo'});

    test('a match logged at 00:30 in Manila keeps its date', async ({app, page}) => {
        await openMyHeroStats(app, page, [createMatch({playedOn: '2027-01-09', createdAt: '2027-01-08T16:30:00.000Z'})]);

        await page.getByRole('tab', {name: 'Matches'}).click();

        await expect(page.getByTestId(/^match-row-/)).toContainText('9 Jan 2027');
    });
});

test('after an offline relaunch, a match is logged with the cached roster', async ({app, page}) => {
    await app.launch({records: createMatchRecords([createMatch()])});
    await expect(page.getByTestId(/^meta-row-/).first()).toBeVisible();
    await app.goOffline();
    await app.relaunch();
    await openFromMore(page, 'MyHeroStats');

    await fillNewMatch(page);
    await page.getByRole('button', {name: 'Save'}).click();

    await expect(page.getByTestId('hero-stats-row-aldric')).toContainText('2 games');
});
