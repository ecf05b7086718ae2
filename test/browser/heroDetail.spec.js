import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {ABILITY_LABELS} from '#core/format/labels.js';
import {expect, test} from './support/fixtures.js';
import {openHero, selectSecondHero, selectSubTab} from './support/heroDetail.js';

const KORVATH = {id: 'korvath', name: 'Korvath'};
const SYLWEN = {id: 'sylwen', name: 'Sylwen'};

test('Overview shows a 4-axis chart, and Skills lists the combos as numbered steps', async ({app, page}) => {
    const {heroes, combos} = await app.fetchFeedBody(HEROES_KEY);
    const {scores} = heroes.find(({id}) => id === KORVATH.id);
    const expectedSteps = combos.filter(({heroId}) => heroId === KORVATH.id).flatMap(({steps}) => steps.map((step, index) => `${index + 1}${step}`));
    await app.launch();

    await openHero(page, KORVATH);
    await expect(page.getByTestId('radar-vertex')).toHaveCount(4);

    for (const [abilityKey, label] of Object.entries(ABILITY_LABELS)) {
        await expect(page.getByTestId(`radar-axis-${abilityKey}`)).toHaveText(`${label}${scores[abilityKey]}`);
    }

    await selectSubTab(page, 'Skills');
    await expect(page.getByTestId('combo-step')).toHaveText(expectedSteps);
});

test('Hero Detail, an article and Compare show cached content and the banner after an offline relaunch', async ({app, page}) => {
    const expectBanner = (testId) => expect(page.getByTestId(testId).getByText(/^Last updated/)).toBeVisible();
    await app.launch();
    await app.waitForPrefetch();
    await app.goOffline();
    await app.relaunch();

    await openHero(page, KORVATH);
    await expect(page.getByTestId('rate-chart')).toBeVisible();
    await expect(page.getByTestId('matchups-strongAgainst').getByRole('button')).toHaveCount(5);
    await selectSubTab(page, 'Builds');
    await expect(page.getByTestId('build-item')).toHaveCount(12);
    await expect(page.getByTestId('image-placeholder')).toHaveCount(0);
    await expectBanner('hero-detail-screen');

    await selectSubTab(page, 'Guides');
    await page.getByTestId('guide-row-korvath').click();
    const articleImage = page.getByTestId('article-web-view').contentFrame().locator('img[src^="data:"]');
    await expect.poll(() => articleImage.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await expectBanner('guide-viewer-screen');

    await page.getByRole('button', {name: 'Back'}).click();
    await page.getByRole('button', {name: 'Compare'}).click();
    await selectSecondHero(page, SYLWEN);
    await expect(page.getByLabel(/^Win rate: [\d.]+% versus [\d.]+%$/)).toBeVisible();
    await expectBanner('compare-screen');
});

test.describe('on a 320×568 phone', () => {
    test.use({viewport: {width: 320, height: 568}});

    test.beforeEach(async ({app, page}) => {
        await app.launch();
        await openHero(page, KORVATH);
        await page.getByTestId('matchups-bestWith').scrollIntoViewIfNeeded();
    });

    test('the sub-tabs stay on screen after the header has scrolled away', async ({page}) => {
        await expect(page.getByTestId('hero-header')).not.toBeInViewport();
        await expect(page.getByRole('tab', {name: 'Overview'})).toBeInViewport({ratio: 1});
    });

    test('another sub-tab opens at its top', async ({page}) => {
        await selectSubTab(page, 'Skills');

        const tabBox = await page.getByRole('tab', {name: 'Skills'}).boundingBox();
        const headingBox = await page.getByRole('heading', {name: 'Skills'}).boundingBox();

        expect(headingBox.y).toBeGreaterThan(tabBox.y + tabBox.height);
    });

    test('selecting a sub-tab near the edge reveals the last one', async ({page}) => {
        await selectSubTab(page, 'Lore');

        await expect(page.getByRole('tab', {name: 'My Stats'})).toBeInViewport({ratio: 1});
    });
});
