import {openFromMore} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {openNews} from './support/newsSteps.js';

async function expectBanner(page, screenTestId) {
    await expect(page.getByTestId(screenTestId).getByTestId('ad-banner')).toBeVisible();
}

async function expectNoBanner(page, screenTestId) {
    await expect(page.getByTestId(screenTestId)).toBeVisible();
    await expect(page.getByTestId(screenTestId).getByTestId('ad-banner')).toHaveCount(0);
}

async function measureHeight(locator) {
    return (await locator.boundingBox()).height;
}

test.beforeEach(async ({app}) => {
    await app.setAdResult('load');
    await app.launch();
});

test('the five list screens show a banner', async ({page}) => {
    await expectBanner(page, 'meta-screen');
    await page.getByTestId('tab-heroes').click();
    await expectBanner(page, 'heroes-screen');
    await openNews(page);
    await expectBanner(page, 'news-screen');
    await openFromMore(page, 'FanArt');
    await expectBanner(page, 'fan-art-screen');
    await page.getByRole('button', {name: 'Back'}).click();
    await openFromMore(page, 'MyHeroStats');
    await expectBanner(page, 'my-hero-stats-screen');
});

test('Draft and the hero picker have no banner', async ({page}) => {
    await page.getByTestId('tab-draft').click();
    await expectNoBanner(page, 'draft-screen');
    await page.getByTestId('draft-slot-enemy-0').click();
    await expectNoBanner(page, 'hero-picker-screen');
});

test('a quiz has no banner', async ({page}) => {
    await openFromMore(page, 'QuizSetup');
    await expectNoBanner(page, 'quiz-setup-screen');
    await page.getByRole('button', {name: /^Start/}).click();
    await expectNoBanner(page, 'quiz-play-screen');
});

test('the list takes the space of a banner that fails', async ({app, page}) => {
    await openNews(page);
    await expectBanner(page, 'news-screen');

    const listHeight = await measureHeight(page.getByTestId('news-list'));
    const bannerHeight = await measureHeight(page.getByTestId('news-screen').getByTestId('ad-banner'));

    await app.setAdResult('fail');

    await expect.poll(() => measureHeight(page.getByTestId('news-list'))).toBe(listHeight + bannerHeight);
});
