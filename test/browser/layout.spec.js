import {TOUR_ENTRIES} from '#test/support/routeTour.js';
import {openFromMore} from './support/controls.js';
import {findLayoutProblems} from './support/findLayoutProblems.js';
import {expect, test} from './support/fixtures.js';
import {mockFeedBody, openHero, selectSubTab} from './support/heroDetail.js';
import {launchTourEntry} from './support/tourDriver.js';

const VIEWPORTS = [
    {width: 320, height: 568},
    {width: 360, height: 800},
    {width: 430, height: 932},
    // A 390×844 phone with everything enlarged to 130%. It stands in for the font scale, which react-native-web fixes at 100%.
    {width: 300, height: 649},
];

/** With two letters appended, these are as long as the sample's longest name and its widest single word. */
const NAME_PREFIXES = ['Tibbet and Mo', 'Mordeca'];
const SUFFIX_LETTERS = [...'acenst'];

/** All different, because a quiz needs heroes with distinct names. */
const LONGEST_NAMES = SUFFIX_LETTERS.flatMap((first) => SUFFIX_LETTERS.flatMap((second) => NAME_PREFIXES.map((prefix) => prefix + first + second)));

/** A news row and a fan art tile open a screen that shows their whole text. */
const LAYOUT_RULES = {minTargetSize: 44, truncatableSelector: '[data-testid^=news-post-], [data-testid^=fan-art-tile-]'};

const RELAYOUT_TIMEOUT_MS = 3000;

function assignLongestNames(roster) {
    return {...roster, heroes: roster.heroes.map((hero, index) => ({...hero, name: LONGEST_NAMES[index % LONGEST_NAMES.length]}))};
}

async function resizeWindow(page, viewport) {
    await page.setViewportSize(viewport);

    // The resize event fires before the first frame, and the render that it causes is complete by the second.
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

test.use({viewport: VIEWPORTS[0]});

for (const entry of TOUR_ENTRIES) {
    test(`${entry.title} has 44-point controls and whole text on each phone size`, async ({app, page}) => {
        await mockFeedBody(page, '**/heroes', assignLongestNames);
        await launchTourEntry({app, page}, entry);

        for (const viewport of VIEWPORTS) {
            const pollOptions = {message: `Layout at ${viewport.width}×${viewport.height}`, timeout: RELAYOUT_TIMEOUT_MS};

            await resizeWindow(page, viewport);
            await expect
                .configure({soft: true})
                .poll(() => page.evaluate(findLayoutProblems, LAYOUT_RULES), pollOptions)
                .toEqual([]);
        }
    });
}

test('the slots of two random teams stay aligned when only some names wrap', async ({app, page}) => {
    const assignMixedNames = (roster) => ({
        ...roster,
        heroes: roster.heroes.slice(0, 10).map((hero, index) => (index < 3 ? {...hero, name: `${hero.name} and Bramble`} : hero)),
    });
    await mockFeedBody(page, '**/heroes', assignMixedNames);
    await app.launch();
    await openFromMore(page, 'RandomTeam');

    await page.getByRole('radio', {name: 'Two teams'}).click();

    await expect(page.getByTestId('random-hero-name')).toHaveCount(10);
    const slotHeights = await page.getByTestId(/^random-slot-/).evaluateAll((slots) => slots.map((slot) => slot.offsetHeight));
    expect(new Set(slotHeights).size).toBe(1);
});

async function openTwoTeams({app, page}, name) {
    await mockFeedBody(page, '**/heroes', (roster) => ({...roster, heroes: roster.heroes.map((hero) => ({...hero, name}))}));
    await app.launch();
    await openFromMore(page, 'RandomTeam');
    await page.getByRole('radio', {name: 'Two teams'}).click();
    await expect(page.getByTestId('random-hero-name')).toHaveCount(10);
}

test('two random teams with one-line names fit without scrolling', async ({app, page}) => {
    await openTwoTeams({app, page}, 'Tibbet and Moss');

    await expect(page.getByTestId('random-slot-1-4')).toBeInViewport({ratio: 1});
});

test('a two-line name keeps a margin from the border of its random team slot', async ({app, page}) => {
    await openTwoTeams({app, page}, 'Tallowick and Bramble');

    const slot = page.getByTestId('random-slot-0-0');
    const slotBox = await slot.boundingBox();
    const nameBox = await slot.getByTestId('random-hero-name').boundingBox();

    expect(slotBox.y + slotBox.height - (nameBox.y + nameBox.height)).toBeGreaterThanOrEqual(4);
});

test('Builds shows its Retry button without scrolling, offline and below a two-line hero name', async ({app, page}) => {
    app.allowNetworkErrors();
    await page.route('**/builds', (route) => route.abort());
    await app.launch();
    await openHero(page, {id: 'tibbet-and-moss', name: 'Tibbet and Moss'});
    await app.goOffline();

    await selectSubTab(page, 'Builds');

    await expect(page.getByText('Connect once to load data')).toBeVisible();
    await expect(page.getByTestId('hero-detail-screen').getByRole('button', {name: 'Retry'}).last()).toBeInViewport({ratio: 1});
});

test('the picker shows the button of its empty state without scrolling', async ({app, page}) => {
    await launchTourEntry(
        {app, page},
        TOUR_ENTRIES.find(({title}) => title === 'HeroPicker'),
    );

    await page.getByTestId('hero-search-input').fill('zzz');

    await expect(page.getByRole('button', {name: 'Clear filters'})).toBeInViewport({ratio: 1});
});

for (const [html, expectedProblem] of [
    ['<button style="width: 44px; height: 43px">Go</button>', 'The control "Go" measures 44×43'],
    ['<div style="width: 20px; overflow: hidden; text-overflow: ellipsis">Mordecant</div>', '"Mordecant" is truncated'],
    ['<div style="height: 8px; overflow: hidden">Mordecant</div>', '"Mordecant" is clipped or outside the window'],
    ['<div style="position: fixed; right: -20px">Mordecant</div>', '"Mordecant" is clipped or outside the window'],
    ['<div style="width: 40px; overflow-wrap: break-word">Mordecant</div>', '"Mordecant" breaks inside a word'],
    ['<div style="height: 2px">Mordecant</div><div>Tank</div>', '"Mordecant" overlaps "Tank"'],
]) {
    test(`findLayoutProblems reports ${html}`, async ({page}) => {
        await page.setContent(`<!doctype html>${html}`);

        expect(await page.evaluate(findLayoutProblems, LAYOUT_RULES)).toEqual([expectedProblem]);
    });
}
