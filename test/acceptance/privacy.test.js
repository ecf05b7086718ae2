import {screen} from '@testing-library/react-native';
import {Image, Linking} from 'react-native';
import {listVariantKeys, REGIONS_KEY, STATIC_KEYS} from '#core/feed/feedKeys.js';
import {IMAGE_PATH_PATTERN} from '#core/feed/mediaPaths.js';
import {FEEDBACK_DURATIONS_MS, QUIZ_LENGTHS} from '#core/quiz/quizRules.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {FAKE_FEED_URL} from '#test/fakes/feedServer.js';
import {advanceTime, enterText, finishPrefetch, pressButton, pressByRole, pressByTestId, setAppState} from '#test/support/appDriver.js';
import {createMatch} from '#test/support/factories.js';
import {createDeviceWithMatches, importBackupText, launchAtRoute, logMatch, swipeRowOpen} from '#test/support/matchLogDriver.js';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const STALE_AGE_MS = 7 * 60 * 60 * 1000;

async function exerciseMatchLog(device) {
    await launchAtRoute('MyHeroStats', device);
    await logMatch({heroId: 'brumm'});
    await swipeRowOpen('hero-stats-row-brumm');
    await pressButton('Edit');
    await enterText('kills-input', '42');
    await pressButton('Save');
    await swipeRowOpen('hero-stats-row-aldric');
    await pressButton('Delete');
    await pressByTestId('confirm-button');
}

async function exerciseSettings(device) {
    await launchAtRoute('Settings', device);
    await pressByRole('radio', 'Light');
    await pressByTestId('export-backup-button');
    await importBackupText(device, device.services.documentPicker.exportedFiles[0].text);
    await pressByTestId('clear-cache-button');
    await pressByTestId('confirm-button');
    await pressByTestId('download-everything-button');
}

async function exerciseQuiz(device) {
    await launchAtRoute('QuizSetup', device);
    await pressButton('Start quiz');

    for (let questionIndex = 0; questionIndex < QUIZ_LENGTHS[0]; questionIndex++) {
        await pressByTestId('quiz-option-0');
        await advanceTime(FEEDBACK_DURATIONS_MS.wrong);
    }

    expect(await device.readRecord(quizScoresRecord)).toHaveLength(1);
}

async function exerciseRandomTeam(device) {
    await launchAtRoute('RandomTeam', device);
    await pressButton('Generate');
}

/** Makes the app revalidate the whole feed while it holds the player's data. */
async function resumeWithStaleCache() {
    await finishPrefetch();
    await setAppState('background');
    jest.setSystemTime(Date.now() + STALE_AGE_MS);
    await setAppState('active');
    await finishPrefetch();
}

describe.each([
    ['the match log', exerciseMatchLog],
    ['Settings and backups', exerciseSettings],
    ['a quiz', exerciseQuiz],
    ['Random Team', exerciseRandomTeam],
])('while the player uses %s', (_, exerciseFeature) => {
    let device;

    beforeEach(async () => {
        device = await createDeviceWithMatches([createMatch()]);
        jest.spyOn(device.services.mediaCache, 'downloadImage');

        for (const name of NETWORK_GLOBALS) {
            globalThis[name] = jest.fn();
        }

        await exerciseFeature(device);
        await resumeWithStaleCache();
    });

    test('each request is a GET of a public feed URL, with no body, no credentials and no header but the feed’s ETag', () => {
        const {requests, bodies} = device.feedServer;
        const expectedUrls = [...STATIC_KEYS, ...listVariantKeys(bodies.get(REGIONS_KEY))].map((feedKey) => FAKE_FEED_URL + feedKey);

        expect(new Set(requests.map((request) => request.url))).toEqual(new Set(expectedUrls));

        for (const {url, feedKey, signal, headers, ...otherOptions} of requests) {
            expect(otherOptions).toEqual({credentials: 'omit'});
            expect([{}, {'If-None-Match': expect.stringMatching(/^"[0-9a-f]{16}"$/)}]).toContainEqual(headers);
        }
    });

    test('each image comes from the feed, by its content hash alone', () => {
        const downloadedPaths = device.services.mediaCache.downloadImage.mock.calls.flat();
        const shownPaths = screen.UNSAFE_queryAllByType(Image).map(({props}) => props.source.uri.replace(FAKE_FEED_URL, '').replace('file://', ''));

        expect(downloadedPaths).not.toHaveLength(0);
        expect([...downloadedPaths, ...shownPaths].filter((path) => !IMAGE_PATH_PATTERN.test(path))).toEqual([]);
    });

    test('no other network API is called', () => {
        for (const networkApi of [...NETWORK_GLOBALS.map((name) => globalThis[name]), Linking.openURL]) {
            expect(networkApi).not.toHaveBeenCalled();
        }
    });
});
