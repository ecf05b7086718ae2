import {GLOBAL_REGION} from '#core/feed/enums.js';
import {getMetaKey} from '#core/feed/feedKeys.js';
import {expect, test} from './support/fixtures.js';

const HOUR_MS = 60 * 60 * 1000;
const DEFAULT_META_KEY = getMetaKey('All', GLOBAL_REGION);

function getFirstMetaRow(pageOrFrame) {
    return pageOrFrame.getByTestId(/^meta-row-/).first();
}

function getAppFrame(page) {
    return page.getByTitle('Lanecall').contentFrame();
}

test.describe('in a phone-sized window', () => {
    test('shows only the app, in the top-level document', async ({app, page}) => {
        await app.launch();

        await expect(getFirstMetaRow(page)).toBeVisible();
        await expect(page.getByText('Sample data')).toBeHidden();
    });

    test('loads the bundled fonts', async ({app, page}) => {
        const listLoadedFonts = () => page.evaluate(() => [...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family));

        await app.launch();

        await expect.poll(listLoadedFonts).toEqual(expect.arrayContaining(['BarlowCondensed-Bold', 'Inter-Regular']));
    });

    test('shows cached portraits offline after a relaunch', async ({app, page}) => {
        await app.launch();
        await app.waitForPrefetch();

        await app.goOffline();
        await app.relaunch();

        const portrait = getFirstMetaRow(page).locator('img');
        await expect.poll(() => portrait.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    });

    test('sends nothing to the feed while the offline switch is on', async ({app, page, feedUrl}) => {
        const requestUrls = [];
        await app.launch();
        await expect(getFirstMetaRow(page)).toBeVisible();
        await app.goOffline();
        await app.advanceClock(7 * HOUR_MS);
        page.once('framenavigated', () => page.on('request', (request) => requestUrls.push(request.url())));

        await app.relaunch();

        await expect(page.getByText('Last updated 7 hours ago')).toBeVisible();
        expect(requestUrls.filter((url) => url.startsWith(feedUrl))).toEqual([]);
    });

    test('loads the data when the offline switch turns off', async ({app, page}) => {
        await app.goOffline();
        await app.launch();
        await expect(page.getByText('Connect once to load data')).toBeVisible();

        await app.goOnline();

        await expect(getFirstMetaRow(page)).toBeVisible();
    });

    test("follows the browser's own offline state", async ({app, page, context}) => {
        app.allowNetworkErrors();
        await app.launch();
        await expect(getFirstMetaRow(page)).toBeVisible();

        await context.setOffline(true);

        await expect(page.getByText(/^Last updated/)).toBeVisible();
    });

    test('scrolls a list with a touch swipe', async ({app, page}) => {
        await app.launch();

        await app.swipeElement(page.getByTestId(/^meta-row-/).nth(4), {deltaY: -300});

        await expect(getFirstMetaRow(page)).not.toBeInViewport();
    });
});

test.describe('in a wide window', () => {
    test.use({viewport: {width: 1280, height: 720}, isMobile: false, hasTouch: false});

    test.beforeEach(async ({app, page}) => {
        await app.launch();
        await getFirstMetaRow(getAppFrame(page)).waitFor();
    });

    test('shows the app in a 390 × 844 frame beside the panel', async ({page}) => {
        const appRoot = getAppFrame(page).locator('#root');

        expect(await appRoot.evaluate((element) => [element.offsetWidth, element.offsetHeight])).toEqual([390, 844]);
        await expect(page.getByRole('complementary', {name: 'Sample data'})).toBeVisible();
    });

    test('Offline reaches the running app', async ({page}) => {
        await page.getByRole('radio', {name: 'Offline'}).check();

        await expect(getAppFrame(page).getByText(/^Last updated/)).toBeVisible();
    });

    test('a failing ad disappears from the running app', async ({page}) => {
        await expect(getAppFrame(page).getByText('Sample ad')).toBeVisible();

        await page.getByRole('radio', {name: 'Fails'}).check();

        await expect(getAppFrame(page).getByText('Sample ad')).toBeHidden();
    });

    test('Refresh revalidates fresh content', async ({page, feedUrl}) => {
        const pendingRequest = page.waitForRequest(feedUrl + DEFAULT_META_KEY);

        await page.getByRole('button', {name: 'Refresh'}).click();

        expect((await pendingRequest).headers()).toHaveProperty('if-none-match');
    });

    test('a fault mode applies to the next refresh', async ({app, page}) => {
        // The fixture restores the mode only after a call to setFaultMode.
        await app.setFaultMode('none');
        await page.getByRole('radio', {name: 'Error 500'}).click();
        await expect(page.getByRole('radio', {name: 'Error 500'})).toBeChecked();

        await page.getByRole('button', {name: 'Refresh'}).click();

        await expect(getAppFrame(page).getByText(/^Last updated/)).toBeVisible();
    });

    test('Advance 7 hours ages the cached content', async ({page}) => {
        await page.getByRole('radio', {name: 'Offline'}).check();

        await page.getByRole('button', {name: 'Advance 7 hours'}).click();

        await expect(getAppFrame(page).getByText('Last updated 7 hours ago')).toBeVisible();
    });

    test('Clear storage gives a fresh install', async ({page}) => {
        await page.getByRole('radio', {name: 'Offline'}).check();

        await page.getByRole('button', {name: 'Clear storage'}).click();

        await expect(getAppFrame(page).getByText('Connect once to load data')).toBeVisible();
    });

    test('the panel keeps its state after a reload', async ({page}) => {
        await page.getByRole('radio', {name: 'Offline'}).check();
        await page.getByRole('radio', {name: 'Fails'}).check();
        await page.getByRole('button', {name: 'Advance 7 hours'}).click();

        await page.reload();

        await expect(page.getByRole('radio', {name: 'Offline'})).toBeChecked();
        await expect(page.getByRole('radio', {name: 'Fails'})).toBeChecked();
        await expect(page.getByText('7 hours ahead')).toBeVisible();
    });
});

test.describe('the error monitor', () => {
    const ERROR_CASES = [
        {name: 'a console error', script: 'console.error("provoked")', expectedError: /^Console error: provoked/},
        {name: 'an uncaught exception', script: 'setTimeout(() => { throw new Error("provoked"); })', expectedError: /^Page error: .*provoked/},
        {
            name: 'a request to another host',
            script: 'new Image().src = `http://localhost:${location.port}/provoked`',
            expectedError: /^Request to another host: .*provoked/,
        },
    ];

    for (const {name, script, expectedError} of ERROR_CASES) {
        test(`reports ${name}`, async ({app, page, errorMonitor}) => {
            await app.launch();

            await page.evaluate(script);

            await expect.poll(errorMonitor.listUnexpectedErrors).toEqual([expect.stringMatching(expectedError)]);
            errorMonitor.allowErrors(expectedError);
        });
    }
});
