import {STACK_ROUTES, TAB_ROUTES} from '#app/navigation/routeTable.js';
import {enterText, launchApp, pressAndroidBack, pressButton, pressByTestId} from '#test/support/appDriver.js';
import {listTexts, readScreenState, sendAndroidBack} from '#test/support/hostTree.js';
import {OVERLAY_ENTRIES, ROUTE_ENTRIES} from '#test/support/routeTour.js';
import {launchTourEntry} from '#test/support/tourDriver.js';

/** The route under each stack route at the end of its tour entry. QuizPlay asks first, and has its own tests. */
const PREVIOUS_ROUTE_NAMES = {
    HeroPicker: 'Draft',
    DraftAnalysis: 'Draft',
    HeroDetail: 'Draft',
    HeroSelect: 'Compare',
    Compare: 'HeroDetail',
    GuideViewer: 'HeroDetail',
    NewsDetail: 'News',
    FanArt: 'More',
    FanArtViewer: 'FanArt',
    QuizSetup: 'More',
    QuizResult: 'QuizSetup',
    RandomTeam: 'More',
    MyHeroStats: 'More',
    HeroMatches: 'MyHeroStats',
    LogMatch: 'MyHeroStats',
    Settings: 'More',
    About: 'More',
    Licences: 'About',
};

function listRouteNames(routes, excludedName) {
    return routes.map((route) => route.name).filter((routeName) => routeName !== excludedName);
}

async function launchRoute(routeName) {
    await launchTourEntry(ROUTE_ENTRIES.find((entry) => entry.routeName === routeName));
}

test.each(listRouteNames(STACK_ROUTES, 'QuizPlay'))('back leaves %s for the route under it', async (routeName) => {
    await launchRoute(routeName);
    await sendAndroidBack();

    expect(readScreenState().routeName).toBe(PREVIOUS_ROUTE_NAMES[routeName]);
});

test('back leaves QuizPlay after a confirmation', async () => {
    await launchRoute('QuizPlay');
    await sendAndroidBack();
    await pressButton('Leave');

    expect(readScreenState().routeName).toBe('QuizSetup');
});

test('back asks before it discards the input of LogMatch', async () => {
    await launchRoute('LogMatch');
    await enterText('kills-input', '5');
    await sendAndroidBack();

    expect(listTexts(readScreenState().reachableNodes)).toContain('Discard this match?');
});

test.each(OVERLAY_ENTRIES)('back closes only the overlay of $title', async (entry) => {
    expect((await launchTourEntry(entry)).overlay).toBeDefined();

    await sendAndroidBack();

    const {routeName, overlay} = readScreenState();

    expect(overlay).toBeUndefined();
    expect(routeName).toBe(entry.routeName);
});

test.each(listRouteNames(TAB_ROUTES, 'Meta'))('back returns from the %s tab to Meta', async (routeName) => {
    await launchRoute(routeName);
    await sendAndroidBack();

    expect(readScreenState().routeName).toBe('Meta');
});

test('back skips the tabs that were visited after Meta', async () => {
    await launchRoute('News');
    await pressByTestId('tab-more');
    await sendAndroidBack();

    expect(readScreenState().routeName).toBe('Meta');
});

test('back on Meta leaves the app', async () => {
    await launchApp();

    expect(await pressAndroidBack()).toBe(false);
});
