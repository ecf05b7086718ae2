import {STALL_TIMEOUT_MS} from '#core/guides/videoPage.js';
import {createGuide} from '../support/factories.js';
import {expect, test} from './support/fixtures.js';
import {mockFeedBody, openGuide} from './support/heroDetail.js';
import {getWebViewLaunchOptions} from './support/webViewLaunchOptions.js';

const KORVATH = {id: 'korvath', name: 'Korvath'};

/** Every request to this host is answered by a mock. */
const MOCK_HOST = 'other-host.test';

test.use({launchOptions: getWebViewLaunchOptions()});

async function expectPlaybackToAdvance(page) {
    const video = page.getByTestId('video-web-view').contentFrame().locator('video');
    const getPlaybackTime = () => video.evaluate((element) => element.currentTime);

    await expect.poll(getPlaybackTime).toBeGreaterThan(0.5);
    await expect(page.getByLabel('Loading video')).toBeHidden();
}

test('a sample video’s playback time advances', async ({app, page}) => {
    await app.launch();

    await openGuide(page, KORVATH, 'korvath-tutorial');

    await expectPlaybackToAdvance(page);
});

for (const [faultName, response] of [
    ['a 404', {status: 404}],
    ['a file that is not a video', {contentType: 'video/mp4', body: '<html>Sign in to this network</html>'}],
]) {
    test(`${faultName} shows "Video unavailable", and Retry plays the video`, async ({app, page}) => {
        const videoPattern = /\.mp4$/;
        app.allowNetworkErrors();
        await page.route(videoPattern, (route) => route.fulfill(response));
        await app.launch();
        await openGuide(page, KORVATH, 'korvath-tutorial');
        await expect(page.getByText('Video unavailable')).toBeVisible();

        await page.unroute(videoPattern);
        await page.getByRole('button', {name: 'Retry'}).click();

        await expectPlaybackToAdvance(page);
    });
}

/** Answers the request for the start of a video with its first half, and never answers a request for the rest. */
async function serveFirstHalf(route) {
    if (route.request().headers().range === 'bytes=0-') {
        const video = await (await route.fetch()).body();
        const body = video.subarray(0, Math.floor(video.length / 2));
        const headers = {'Accept-Ranges': 'bytes', 'Content-Range': `bytes 0-${body.length - 1}/${video.length}`};

        await route.fulfill({status: 206, contentType: 'video/mp4', headers, body});
    }
}

test('a connection that hangs during playback shows "Video unavailable"', async ({app, page}) => {
    const video = page.getByTestId('video-web-view').contentFrame().locator('video');
    await page.route(/\.mp4$/, serveFirstHalf);
    await page.clock.install();
    await app.launch();
    await openGuide(page, KORVATH, 'korvath-tutorial');
    // Chromium does not autoplay a video that it expects to run out of data.
    await expect(page.getByLabel('Loading video')).toBeHidden();
    await video.evaluate((element) => element.play());
    await expectPlaybackToAdvance(page);
    await expect.poll(() => video.evaluate((element) => element.readyState < element.HAVE_FUTURE_DATA)).toBe(true);

    await page.clock.fastForward(STALL_TIMEOUT_MS);

    await expect(page.getByText('Video unavailable')).toBeVisible({timeout: 2 * STALL_TIMEOUT_MS});
});

test.describe('in an unsanitized article', () => {
    /** Opens an article with `body`, and records the requests to MOCK_HOST and the URLs that the app asks the browser to open. */
    async function openArticle({app, page}, body) {
        const requestedUrls = [];
        const frame = page.getByTestId('article-web-view').contentFrame();

        await page.route(new RegExp(MOCK_HOST), (route) => {
            requestedUrls.push(route.request().url());

            return route.fulfill({contentType: 'text/html', body: 'Another page'});
        });
        await page.addInitScript(() => {
            window.openedUrls = [];
            window.open = (url) => window.openedUrls.push(url);
        });
        await mockFeedBody(page, /\/guides$/, () => [createGuide({id: 'unsanitized', heroId: KORVATH.id, body: `${body}<p>Last line</p>`})]);
        await app.launch();
        await openGuide(page, KORVATH, 'unsanitized');
        await expect.poll(() => frame.getByText('Last line').evaluate(() => document.readyState)).toBe('complete');

        return {frame, requestedUrls, listOpenedUrls: () => page.evaluate(() => window.openedUrls)};
    }

    test('scripts and event handlers do not run', async ({app, page}) => {
        const script = "document.body.dataset.hasRun = 'true'";
        const body = `<script>${script}</script><img src="missing" onerror="${script}"><svg onload="${script}"></svg><p onclick="${script}">Press here</p>`;
        const {frame} = await openArticle({app, page}, body);

        await frame.getByText('Press here').click();

        await expect(frame.locator('body')).not.toHaveAttribute('data-has-run');
    });

    test('nothing loads from another host', async ({app, page}) => {
        const url = `https://${MOCK_HOST}/resource`;
        const body = `<img src="${url}"><link rel="stylesheet" href="${url}"><iframe src="${url}"></iframe><p style="background: url(${url})">Styled</p>`;

        const {requestedUrls} = await openArticle({app, page}, body);

        expect(requestedUrls).toEqual([]);
    });

    test('a meta refresh does not navigate', async ({app, page}) => {
        const {frame, requestedUrls, listOpenedUrls} = await openArticle({app, page}, `<meta http-equiv="refresh" content="0; url=https://${MOCK_HOST}/">`);

        await frame.getByText('Last line').click();

        await expect(frame.locator('meta[http-equiv="refresh"]')).toHaveCount(0);
        expect([...requestedUrls, ...(await listOpenedUrls())]).toEqual([]);
    });

    test('only an https link opens, and it opens outside the article', async ({app, page}) => {
        const schemes = ['http', 'intent', 'javascript', 'https'];
        const body = schemes.map((scheme) => `<p><a href="${scheme}://${MOCK_HOST}/">${scheme} link</a></p>`).join('');
        const {frame, requestedUrls, listOpenedUrls} = await openArticle({app, page}, body);

        for (const scheme of schemes) {
            await frame.getByText(`${scheme} link`).click();
        }

        await expect.poll(listOpenedUrls).toEqual([`https://${MOCK_HOST}/`]);
        await expect(frame.getByText('Last line')).toBeVisible();
        expect(requestedUrls).toEqual([]);
    });
});
