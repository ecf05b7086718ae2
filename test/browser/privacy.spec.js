import {QUESTION_DURATION_MS} from '#core/quiz/quizRules.js';
import {createMatch} from '#test/support/factories.js';
import {openFromMore} from './support/controls.js';
import {listPrefetchedResources} from './support/feedResources.js';
import {expect, test} from './support/fixtures.js';
import {createMatchRecords, exportBackupFile, fillNewMatch, importBackupFile} from './support/matchLogSteps.js';

const STALE_AGE_MS = 7 * 60 * 60 * 1000;
const BROWSER_HEADER_PATTERN = /^(accept|accept-language|origin|referer|user-agent|sec-.*)$/;

/** The preview's own page, script and fonts stand for files that are part of the installed app. */
function isAppAsset(request, baseURL) {
    return request.url().startsWith(baseURL) && ['document', 'script', 'stylesheet', 'font'].includes(request.resourceType());
}

function recordTraffic(page, baseURL) {
    const requests = [];

    page.on('websocket', (socket) => requests.push({method: 'WebSocket', url: socket.url()}));
    page.on('request', (request) => {
        if (request.url().startsWith('http') && !isAppAsset(request, baseURL)) {
            const headerNames = Object.keys(request.headers()).filter((name) => name !== 'if-none-match' && !BROWSER_HEADER_PATTERN.test(name));

            requests.push({method: request.method(), url: request.url(), body: request.postData(), headerNames});
        }
    });

    return requests;
}

async function exerciseMatchLog(page) {
    await openFromMore(page, 'MyHeroStats');
    await fillNewMatch(page, {heroId: 'brumm'});
    await page.getByRole('button', {name: 'Save'}).click();
    await page.getByRole('button', {name: 'Options for Aldric'}).click();
    await page.getByRole('button', {name: 'Delete'}).click();
    await page.getByTestId('confirm-button').click();
    await expect(page.getByText('1 match deleted')).toBeVisible();
}

async function exerciseSettings(page) {
    await openFromMore(page, 'Settings');
    await page.getByRole('radio', {name: 'Light'}).click();
    await importBackupFile(page, await exportBackupFile(page));
    await expect(page.getByText('Already up to date')).toBeVisible();
}

async function exerciseQuiz(page) {
    await openFromMore(page, 'QuizSetup');
    await page.getByRole('button', {name: 'Start quiz'}).click();
    await page.getByTestId('quiz-option-0').click();

    // The remaining questions time out.
    while (!(await page.getByTestId('quiz-result-screen').isVisible())) {
        await page.clock.fastForward(QUESTION_DURATION_MS);
    }
}

async function exerciseRandomTeam(page) {
    await openFromMore(page, 'RandomTeam');
    await page.getByRole('button', {name: 'Generate'}).click();
    await expect(page.getByTestId('random-hero-name')).toHaveCount(5);
}

const FEATURES = [
    ['the match log', exerciseMatchLog],
    ['Settings and backups', exerciseSettings],
    ['a quiz', exerciseQuiz],
    ['Random Team', exerciseRandomTeam],
];

for (const [featureName, exerciseFeature] of FEATURES) {
    test(`using ${featureName} sends only GETs of public feed URLs, with no body or extra header`, async ({app, page, baseURL, feedUrl}) => {
        const publicUrls = new Set((await listPrefetchedResources(feedUrl)).map((resource) => feedUrl + resource));
        await app.seedRecords(createMatchRecords([createMatch()]));
        await page.goto('about:blank');
        const requests = recordTraffic(page, baseURL);
        await page.clock.install();
        await app.launch();

        await exerciseFeature(page);
        await app.advanceClock(STALE_AGE_MS);
        await Promise.all([page.waitForResponse(/\/fanart$/), app.relaunch()]);

        expect(requests).not.toHaveLength(0);
        expect(
            requests.filter(({method, url, body, headerNames}) => method !== 'GET' || !publicUrls.has(url) || body !== null || headerNames.length > 0),
        ).toEqual([]);
    });
}
