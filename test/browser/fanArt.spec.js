import {FAN_ART_KEY} from '#core/feed/feedKeys.js';
import {sortFanArt} from '#core/news/newsLists.js';
import {openFromMore} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {expectDecodedImages} from './support/newsSteps.js';

let pieces;

async function openPiece(page, piece) {
    await openFromMore(page, 'FanArt');
    await page.getByTestId(`fan-art-tile-${piece.id}`).click();
    await expectVisiblePiece(page, piece);
}

async function expectVisiblePiece(page, piece) {
    await expect(page.getByTestId(`fan-art-page-${piece.id}`)).toBeInViewport({ratio: 0.99});
    await expect(page.getByTestId('fan-art-credit')).toContainText(piece.artistHandle);
}

test.beforeEach(async ({app}) => {
    pieces = sortFanArt(await app.fetchFeedBody(FAN_ART_KEY));
    await app.launch();
});

test('the grid has two columns', async ({page}) => {
    await openFromMore(page, 'FanArt');

    const [first, second, third] = await Promise.all(pieces.slice(0, 3).map(({id}) => page.getByTestId(`fan-art-tile-${id}`).boundingBox()));

    expect(second.y).toBe(first.y);
    expect(third.x).toBe(first.x);
});

test('swipes in the viewer move to the next and the previous piece', async ({app, page}) => {
    await openPiece(page, pieces[5]);
    await expectDecodedImages(page.getByTestId('fan-art-pager'), 5);

    await app.swipeElement(page.getByTestId('fan-art-pager'), {deltaX: -260});
    await expectVisiblePiece(page, pieces[6]);

    await app.swipeElement(page.getByTestId('fan-art-pager'), {deltaX: 260});
    await expectVisiblePiece(page, pieces[5]);
});

test('Next reaches every piece without a swipe', async ({page}) => {
    await openPiece(page, pieces[0]);

    for (const piece of pieces.slice(1)) {
        await page.getByRole('button', {name: 'Next'}).click();
        await expectVisiblePiece(page, piece);
    }
});

test('the viewer is on the same piece after a visit to its hero', async ({page}) => {
    const piece = pieces.slice(3).find(({heroId}) => heroId !== null);

    await openPiece(page, piece);
    await page.getByTestId(`hero-link-${piece.heroId}`).click();
    await page.getByTestId('hero-detail-screen').getByRole('button', {name: 'Back'}).click();

    await expectVisiblePiece(page, piece);
});

test('Fan Art and its viewer show cached images and the banner after an offline relaunch', async ({app, page}) => {
    await app.waitForPrefetch();
    await app.goOffline();
    await page.route(/\/media\//, (route) => route.abort());
    await app.relaunch();

    await openFromMore(page, 'FanArt');
    await expect(page.getByTestId('fan-art-screen').getByText(/^Last updated/)).toBeVisible();
    await expectDecodedImages(page.getByTestId('fan-art-grid'), 6);

    await page.getByTestId(`fan-art-tile-${pieces[0].id}`).click();
    await expect(page.getByTestId('fan-art-viewer-screen').getByText(/^Last updated/)).toBeVisible();
    await expectDecodedImages(page.getByTestId('fan-art-pager'), 1);
});
