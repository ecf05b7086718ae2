import {LANES} from '#core/feed/enums.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {openFromMore} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {generateTeams, listTeamNames, toggleLock} from './support/gameSteps.js';

test('after an offline relaunch, Random Team shows the banner and draws from the cached roster', async ({app, page}) => {
    await app.launch();
    await app.waitForPrefetch();
    await app.goOffline();
    await app.relaunch();

    await openFromMore(page, 'RandomTeam');
    await page.getByRole('radio', {name: 'Two teams'}).click();
    await generateTeams(page);

    await expect(page.getByTestId('random-team-screen').getByText(/^Last updated/)).toBeVisible();
    await expect(page.getByTestId('random-team-screen').locator('img[src^="blob:"]')).toHaveCount(10);
});

test('with one per lane, the locked hero stays and the other four change and cover the remaining lanes', async ({app, page}) => {
    const {heroes} = await app.fetchFeedBody(HEROES_KEY);

    await app.launch();
    await openFromMore(page, 'RandomTeam');
    await page.getByRole('switch', {name: 'One per lane'}).click();
    await toggleLock(page, 0, 2);
    const previousNames = await listTeamNames(page, 0);

    await generateTeams(page);
    await expect(page.getByTestId('random-hero-name').first()).not.toHaveText(previousNames[0]);
    const names = await listTeamNames(page, 0);

    expect(names.map((name) => previousNames.indexOf(name))).toEqual([-1, -1, 2, -1, -1]);
    expect(names.map((name) => heroes.find((hero) => hero.name === name).lanes)).toEqual(LANES.map((lane) => expect.arrayContaining([lane])));
});
