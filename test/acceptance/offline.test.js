import {act, screen} from '@testing-library/react-native';
import {getMetaKey, getTrendsKey, HEROES_KEY, REGIONS_KEY} from '#core/feed/feedKeys.js';
import {
    advanceTime,
    finishPrefetch,
    launchApp,
    pressButton,
    pressByTestId,
    pullToRefresh,
    selectDropdownOption,
    setAppState,
    setOffline,
} from '#test/support/appDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const HOUR_MS = 60 * 60 * 1000;
const META_KEY = getMetaKey('All', 'Global');

function expectMetaRows() {
    expect(screen.getAllByTestId(/^meta-row-/)).toHaveLength(10);
}

async function launchWithFault(faultMode) {
    const device = createTestDevice();
    device.feedServer.faultMode = faultMode;

    return launchApp(device);
}

describe('after one launch online, a relaunch offline', () => {
    beforeEach(async () => {
        const device = await launchApp();
        await finishPrefetch();
        await setOffline(device, true);
        jest.setSystemTime(Date.now() + 3 * HOUR_MS);
        await launchApp(device);
    });

    test('Meta shows cached rows and the "Last updated" banner', () => {
        expectMetaRows();
        expect(screen.getByText('Last updated 3 hours ago')).toBeOnTheScreen();
    });

    test('Heroes shows the cached roster and the "Last updated" banner', async () => {
        await pressByTestId('tab-heroes');

        expect(screen.getByTestId('hero-tile-aldric')).toBeOnTheScreen();
        expect(screen.getByText('Last updated 3 hours ago')).toBeOnTheScreen();
    });

    test('shows a rank and region that was never opened', async () => {
        await selectDropdownOption('Rank', 'Mythic');
        await selectDropdownOption('Region', 'Europe');

        expectMetaRows();
    });
});

describe('with no cache', () => {
    test.each(['networkError', 'serverError', 'notFound', 'loginPage'])('%s shows "Connect once to load data"', async (faultMode) => {
        await launchWithFault(faultMode);

        expect(screen.getByText('Connect once to load data')).toBeOnTheScreen();
    });

    test('the skeleton is replaced by "Connect once to load data" after 10 s', async () => {
        await launchWithFault('timeout');
        expect(screen.getByTestId('skeleton')).toBeOnTheScreen();

        await advanceTime(10000);

        expect(screen.getByText('Connect once to load data')).toBeOnTheScreen();
    });

    test('Retry loads the data', async () => {
        const {feedServer} = await launchWithFault('serverError');
        feedServer.faultMode = 'none';

        await pressButton('Retry');

        expectMetaRows();
    });

    test('a successful Retry resumes the prefetch', async () => {
        const {feedServer} = await launchWithFault('serverError');
        await finishPrefetch();
        feedServer.faultMode = 'none';

        await pressButton('Retry');
        await finishPrefetch();

        expect(feedServer.listRequests(getMetaKey('MythicGlory', 'Europe'))).toHaveLength(1);
    });

    test('reconnection loads the data', async () => {
        const device = await launchWithFault('networkError');
        await setOffline(device, true);

        await setOffline(device, false);

        expectMetaRows();
    });

    test('a full disk does not cause repeated requests', async () => {
        const device = createTestDevice();
        device.services.cacheStorage.isDiskFull = true;
        await launchApp(device);
        await finishPrefetch();
        device.feedServer.requests = [];

        await finishPrefetch();

        expect(device.feedServer.requests).toHaveLength(0);
    });

    test('loads the data although the device reports being offline', async () => {
        const device = createTestDevice();
        device.services.connectivity.setState({isOffline: true});

        await launchApp(device);

        expectMetaRows();
    });
});

describe('with a cache', () => {
    test.each(['serverError', 'notFound', 'loginPage', 'truncated', 'malformed'])(
        '%s on pull-to-refresh keeps the rows and shows the banner',
        async (faultMode) => {
            const {feedServer} = await launchApp();
            feedServer.faultMode = faultMode;

            await pullToRefresh('meta-list');

            expectMetaRows();
            expect(screen.getByTestId('last-updated-banner')).toBeOnTheScreen();
        },
    );

    test('a successful Retry hides the banner', async () => {
        const {feedServer} = await launchApp();
        feedServer.faultMode = 'serverError';
        await pullToRefresh('meta-list');
        feedServer.faultMode = 'none';

        await pressButton('Retry');

        expect(screen.queryByTestId('last-updated-banner')).not.toBeOnTheScreen();
    });

    test('a change from a Wi-Fi login page to mobile data hides the banner', async () => {
        const {feedServer, services} = await launchApp();
        feedServer.faultMode = 'loginPage';
        await pullToRefresh('meta-list');
        feedServer.faultMode = 'none';

        await act(async () => services.connectivity.setState({isMetered: true}));
        await advanceTime(0);

        expect(screen.queryByTestId('last-updated-banner')).not.toBeOnTheScreen();
    });

    test('a request that times out just after a return to the foreground is repeated', async () => {
        const device = await launchApp();
        device.feedServer.faultMode = 'timeout';
        jest.setSystemTime(Date.now() + 7 * HOUR_MS);
        await launchApp(device);
        await setAppState('background');
        device.feedServer.faultMode = 'none';

        await setAppState('active');
        await advanceTime(10000);

        expect(screen.queryByTestId('last-updated-banner')).not.toBeOnTheScreen();
    });

    test.each([
        [5, 0],
        [7, 1],
    ])('a return to the foreground after %i hours makes %i requests for Meta', async (hourCount, expectedRequestCount) => {
        const {feedServer} = await launchApp();
        await setAppState('background');
        jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
        feedServer.requests = [];

        await setAppState('active');

        expect(feedServer.listRequests(META_KEY)).toHaveLength(expectedRequestCount);
    });

    test('a stale launch shows rows without waiting for the request', async () => {
        const device = await launchApp();
        device.feedServer.faultMode = 'timeout';
        jest.setSystemTime(Date.now() + 7 * HOUR_MS);

        await launchApp(device);

        expectMetaRows();
        expect(device.feedServer.listRequests(META_KEY)).toHaveLength(2);
    });

    test('a launch reads only what Meta needs, once', async () => {
        const device = await launchApp();
        await finishPrefetch();
        const readCache = jest.spyOn(device.services.cacheStorage, 'get');
        const readRecord = jest.spyOn(device.services.recordStorage, 'get');
        const expectedFeedKeys = [HEROES_KEY, META_KEY, REGIONS_KEY, getTrendsKey('All', 'Global')];

        await launchApp(device);

        expect(readCache.mock.calls.flat()).toEqual(expectedFeedKeys.flatMap((feedKey) => [`body:${feedKey}`, `meta:${feedKey}`]));
        expect(readRecord.mock.calls.flat()).toEqual(['settings', 'metaFilters']);
    });
});
