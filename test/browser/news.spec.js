import {NEWS_KEY} from '#core/feed/feedKeys.js';
import {createNewsPost} from '#test/support/factories.js';
import {expect, test} from './support/fixtures.js';
import {mockFeedBody} from './support/heroDetail.js';
import {expectDecodedImages, openNewestPost, openNews, selectCategory} from './support/newsSteps.js';

test('a post under Skins lists each item with its diamond amount', async ({app, page}) => {
    const post = (await app.fetchFeedBody(NEWS_KEY)).find(({category, costs}) => category === 'skin' && costs.length > 1);

    await app.launch();
    await openNews(page);
    await selectCategory(page, 'Skins');
    await page.getByTestId(`news-post-${post.id}`).click();

    await expect(page.getByTestId('cost-line')).toHaveText(post.costs.map(({label, diamonds}) => label + diamonds.toLocaleString('en-US')));
});

test('News and News Detail show cached posts, their images and the banner after an offline relaunch', async ({app, page}) => {
    await app.launch();
    await app.waitForPrefetch();
    await app.goOffline();
    await page.route(/\/media\//, (route) => route.abort());
    await app.relaunch();

    await openNews(page);
    await expect(page.getByTestId('news-screen').getByText(/^Last updated/)).toBeVisible();
    await expectDecodedImages(page.getByTestId('news-list'), 5);

    await openNewestPost(page, 'Skins');
    await expect(page.getByTestId('news-detail-screen').getByText(/^Last updated/)).toBeVisible();
    await expectDecodedImages(page.getByTestId('gallery'), 2);
});

test('a swipe shows the next image of the gallery', async ({app, page}) => {
    await app.launch();
    await openNewestPost(page, 'Skins');
    await expectDecodedImages(page.getByTestId('gallery'), 2);

    await app.swipeElement(page.getByTestId('gallery'), {deltaX: -260});

    await expect(page.getByRole('img', {name: /^Image 2 of/})).toBeInViewport({ratio: 0.99});
    await expect(page.getByTestId('page-indicator')).toHaveAccessibleName(/^Page 2 of/);
});

test('a swipe reveals the last column of a wide table', async ({app, page}) => {
    const cells = Array.from({length: 7}, (_, columnIndex) => `<td>Column${columnIndex + 1}</td>`);

    await mockFeedBody(page, /\/news$/, () => [createNewsPost({body: `<table><tr>${cells.join('')}</tr></table>`})]);
    await app.launch();
    await openNewestPost(page, 'All');
    await expect(page.getByText('Column7')).not.toBeInViewport();

    await app.swipeElement(page.getByTestId('rich-text-table'), {deltaX: -300});

    await expect(page.getByText('Column7')).toBeInViewport();
});

test('scripts, remote images and non-https links in a body do nothing', async ({app, page}) => {
    const body = '<script>console.error("ran")</script><p><img src="https://example.com/pixel.png"><a href="http://example.com">Notes</a></p>';

    await mockFeedBody(page, /\/news$/, () => [createNewsPost({body})]);
    await app.launch();
    await openNewestPost(page, 'All');

    await expect(page.getByTestId('rich-text')).toHaveText('Notes');
    await expect(page.getByTestId('rich-text').locator('img, script, a, [role="link"]')).toHaveCount(0);
});

test('a list of 5,000 posts unmounts the cards that are far from the screen', async ({app, page}) => {
    await mockFeedBody(page, /\/news$/, () => Array.from({length: 5000}, (_, index) => createNewsPost({id: String(index)})));
    await app.launch();
    await openNews(page);

    await expect(async () => {
        await page.getByTestId('news-list').evaluate((list) => (list.scrollTop += 1500));
        await expect(page.getByTestId(/^news-post-\d{3,}$/).first()).toBeAttached({timeout: 100});
    }).toPass({intervals: [50]});

    await expect.poll(() => page.getByTestId(/^news-post-/).count()).toBeLessThan(70);
});

test('the font draws a handle without replacing its characters by symbols', async ({app, page}) => {
    await mockFeedBody(page, /\/news$/, () => [createNewsPost({category: 'fairPlay', body: '<ul><li>aim-&gt;3x9</li></ul>'})]);
    await app.launch();
    await openNewestPost(page, 'Fair Play');

    const handle = page.getByText('aim->3x9');
    const defaultRendering = await handle.screenshot();
    const literalRendering = await handle.screenshot({style: '* {font-variant-ligatures: none !important}'});

    expect(defaultRendering.equals(literalRendering)).toBe(true);
});
