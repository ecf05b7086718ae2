import {screen, within} from '@testing-library/react-native';
import {BlankAdBanner} from '#app/components/BlankAdBanner.js';
import {advanceTime, dispatchEvent, launchApp, openFromMore, pressButton, pressByTestId} from '#test/support/appDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const INCLUDE_HIDDEN = {includeHiddenElements: true};

/** Each entry is the test id of a screen and the test ids to press to reach it. */
const SCREENS_WITH_BANNER = [
    ['meta-screen', []],
    ['heroes-screen', ['tab-heroes']],
    ['news-screen', ['tab-news']],
    ['fan-art-screen', ['tab-more', 'more-FanArt']],
    ['my-hero-stats-screen', ['tab-more', 'more-MyHeroStats']],
];
const SCREENS_WITHOUT_BANNER = [
    ['draft-screen', ['tab-draft']],
    ['hero-picker-screen', ['tab-draft', 'draft-slot-enemy-0']],
    ['hero-detail-screen', ['tab-heroes', 'hero-tile-aldric']],
    ['news-detail-screen', ['tab-news', 'featured-post']],
    ['more-screen', ['tab-more']],
    ['fan-art-viewer-screen', ['tab-more', 'more-FanArt', 'fan-art-tile-art-1']],
    ['quiz-setup-screen', ['tab-more', 'more-QuizSetup']],
    ['random-team-screen', ['tab-more', 'more-RandomTeam']],
    ['log-match-screen', ['tab-more', 'more-MyHeroStats', 'add-match-button']],
    ['hero-select-screen', ['tab-more', 'more-MyHeroStats', 'add-match-button', 'match-hero-field']],
    ['settings-screen', ['tab-more', 'more-Settings']],
    ['about-screen', ['tab-more', 'more-About']],
];

async function launchAndPress(testIds) {
    await launchApp();

    for (const testId of testIds) {
        await pressByTestId(testId);
    }
}

function countMountedBanners(screenTestId) {
    return within(screen.getByTestId(screenTestId)).queryAllByTestId('fake-ad', INCLUDE_HIDDEN).length;
}

async function dispatchBannerEvent(eventName) {
    await dispatchEvent(screen.getByTestId('fake-ad', INCLUDE_HIDDEN), eventName);
}

function getSlot() {
    return screen.getByTestId('ad-banner', INCLUDE_HIDDEN);
}

test.each(SCREENS_WITH_BANNER)('%s mounts one banner', async (screenTestId, testIds) => {
    await launchAndPress(testIds);

    expect(countMountedBanners(screenTestId)).toBe(1);
});

test.each(SCREENS_WITHOUT_BANNER)('%s mounts no banner', async (screenTestId, testIds) => {
    await launchAndPress(testIds);

    expect(countMountedBanners(screenTestId)).toBe(0);
});

test('a quiz mounts no banner from its first question to its result', async () => {
    await launchApp();
    await openFromMore('QuizSetup');
    await pressButton(/^Start/);

    do {
        expect(countMountedBanners('quiz-play-screen')).toBe(0);
        await advanceTime(20000);
    } while (screen.queryByTestId('quiz-result-screen') === null);

    expect(countMountedBanners('quiz-result-screen')).toBe(0);
});

test('the slot has no height until the banner loads', async () => {
    await launchApp();
    expect(getSlot()).toHaveStyle({height: 0});

    await dispatchBannerEvent('load');

    expect(getSlot()).not.toHaveStyle({height: 0});
});

test('the slot collapses when a loaded banner fails', async () => {
    await launchApp();
    await dispatchBannerEvent('load');

    await dispatchBannerEvent('error');

    expect(getSlot()).toHaveStyle({height: 0});
});

test('the slot of the blank banner is empty and collapsed', async () => {
    await launchApp(createTestDevice({AdBanner: BlankAdBanner}));

    expect(getSlot()).toBeEmptyElement();
    expect(getSlot()).toHaveStyle({height: 0});
});
