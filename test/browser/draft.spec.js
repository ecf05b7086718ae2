import {selectDropdownOption} from './support/controls.js';
import {expect, test} from './support/fixtures.js';

const getSuggestions = (page) => page.getByTestId(/^suggestion-/);

/** Taps the first `heroCount` enabled tiles of the picker and returns their hero ids. */
async function pickHeroes(page, heroCount) {
    const heroIds = [];

    while (heroIds.length < heroCount) {
        const enabledTiles = page.getByTestId(/^hero-tile-/).and(page.getByRole('button', {disabled: false}));
        const testId = await enabledTiles.first().getAttribute('data-testid');

        await page.getByTestId(testId).tap();
        heroIds.push(testId.replace('hero-tile-', ''));
    }

    return heroIds;
}

async function closePicker(page) {
    await page.getByRole('button', {name: 'Done'}).tap();
}

test.beforeEach(async ({app, page}) => {
    await app.launch();
    await page.getByTestId('tab-draft').tap();
    await expect(page.getByText('General picks')).toBeVisible();
});

test('with two enemies, Draft suggests ten other heroes in descending score order', async ({page}) => {
    await page.getByTestId('draft-slot-enemy-0').tap();
    const enemyIds = await pickHeroes(page, 2);
    await closePicker(page);

    await expect(getSuggestions(page).getByTestId('score')).toHaveText(new Array(10).fill(/^[+−]?\d+\.\d\d$/));
    await expect(page.getByTestId(new RegExp(`^suggestion-(${enemyIds.join('|')})$`))).toHaveCount(0);

    const scoreTexts = await getSuggestions(page).getByTestId('score').allTextContents();
    const scores = scoreTexts.map((text) => Number(text.replace('−', '-')));
    expect(scores).toEqual([...scores].sort((first, second) => second - first));
});

test('"Add to allies" with five allies says that the team is full and adds nothing', async ({page}) => {
    await page.getByTestId('draft-slot-ally-0').tap();
    await pickHeroes(page, 5);
    await page.getByRole('tab', {name: 'Synergy'}).tap();
    await expect(page.getByText('With 5 allies')).toBeVisible();
    const expectedNames = await page.getByTestId(/^draft-slot-/).allTextContents();

    await page.getByRole('button', {name: 'Add to allies'}).first().tap();

    await expect(page.getByTestId('toast')).toContainText('team is full');
    await expect(page.getByTestId(/^draft-slot-/)).toHaveText(expectedNames);
});

test('an offline relaunch restores the draft, with the banner on Draft, Analysis and the picker', async ({app, page}) => {
    await app.waitForPrefetch();
    await selectDropdownOption(page, 'Rank', 'Mythic');
    await page.getByTestId('draft-bans').tap();
    await pickHeroes(page, 2);
    await page.getByRole('radio', {name: /^Enemies/}).tap();
    await pickHeroes(page, 2);
    await closePicker(page);
    await expect(page.getByText('Against 2 enemies')).toBeVisible();
    await expect(getSuggestions(page)).toHaveCount(10);
    const expectedRows = await getSuggestions(page).allTextContents();

    await app.goOffline();
    await app.relaunch();
    await page.getByTestId('tab-draft').tap();

    await expect(getSuggestions(page)).toHaveText(expectedRows);
    await expect(page.getByTestId('draft-screen').getByText(/^Last updated/)).toBeVisible();

    await page.getByRole('button', {name: 'Analysis'}).tap();
    await expect(page.getByTestId(/^analysis-ally-/)).toHaveCount(10);
    await expect(page.getByTestId('draft-analysis-screen').getByText(/^Last updated/)).toBeVisible();

    await page.getByRole('button', {name: 'Back'}).tap();
    await page.getByTestId('draft-bans').tap();
    await expect(page.getByRole('radio', {name: 'Bans 2'})).toBeChecked();
    await expect(page.getByTestId('hero-picker-screen').getByText(/^Last updated/)).toBeVisible();
});

test('entering five enemies and reading a counter takes six taps', async ({page}) => {
    await page.evaluate(() => {
        window.tapCount = 0;
        document.addEventListener('pointerdown', () => window.tapCount++, {capture: true});
    });

    await page.getByTestId('draft-slot-enemy-0').tap();
    await pickHeroes(page, 5);

    await expect(page.getByText('Against 5 enemies')).toBeVisible();
    await expect(getSuggestions(page).first()).toBeInViewport({ratio: 1});
    expect(await page.evaluate(() => window.tapCount)).toBe(6);
});

test('the picker shows the current best pick after every tap', async ({page}) => {
    const footer = page.getByTestId('picker-footer');
    await page.getByTestId('draft-slot-enemy-0').tap();

    for (let enemyCount = 1; enemyCount < 5; enemyCount++) {
        const previousText = await footer.textContent();

        await pickHeroes(page, 1);

        await expect(footer).not.toHaveText(previousText);
        await expect(footer.getByTestId(/^best-pick-hero-/).first()).toBeInViewport({ratio: 1});
    }
});

test('a pick with a two-line name does not move the grid', async ({page}) => {
    await page.getByTestId('draft-slot-enemy-0').tap();
    await page.getByTestId('hero-search-input').fill('tibbet');
    const expectedTop = (await page.getByTestId('picker-grid').boundingBox()).y;

    await pickHeroes(page, 1);

    await expect(page.getByRole('button', {name: 'Remove Tibbet and Moss'})).toBeVisible();
    expect((await page.getByTestId('picker-grid').boundingBox()).y).toBe(expectedTop);
});
