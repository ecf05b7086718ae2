import {screen} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {MetaScreen} from '#app/screens/meta/MetaScreen.js';
import {getMetaKey, HEROES_KEY} from '#core/feed/feedKeys.js';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {
    advanceTime,
    dispatchEvent,
    launchApp,
    pressAndroidBack,
    pressButton,
    pressByRole,
    pressByTestId,
    pullToRefresh,
    setOffline,
} from '#test/support/appDriver.js';
import {createHero, createMetaStat, createRoster} from '#test/support/factories.js';
import {createDeviceWithBodies, getQueriesWithin, launchHeroDetail} from '#test/support/heroDetailDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const META_KEY = getMetaKey('All', 'Global');

function getStar() {
    return screen.getByRole('checkbox', {name: 'Star Aldric'});
}

test('a Meta row opens the rates and tier of the Meta tab’s rank and region, and names both', async () => {
    const device = createDeviceWithBodies({[getMetaKey('MythicHonor', 'Europe')]: [createMetaStat({winRate: 0.564, pickRate: 0.028, banRate: 0.412})]});
    await device.seedRecord(metaFiltersRecord, {...metaFiltersRecord.defaultValue, rank: 'MythicHonor', region: 'Europe'});
    await launchApp(device);

    await pressByTestId('meta-row-aldric');

    expect(screen.getByTestId('hero-header')).toHaveTextContent(/56\.4%Win rate2\.8%Pick rate41\.2%Ban rateMythic Honor · Europe$/);
    expect(getQueriesWithin('hero-header').getByLabelText('Tier S')).toBeOnTheScreen();
});

test('a low sample is tagged and has no tier', async () => {
    await launchHeroDetail('Lore', createDeviceWithBodies({[META_KEY]: [createMetaStat({matches: 99})]}));

    expect(screen.getByText('low sample')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Tier/)).not.toBeOnTheScreen();
});

test('a hero without statistics or a release date shows dashes and the reason', async () => {
    await launchHeroDetail('Lore', createDeviceWithBodies({[HEROES_KEY]: createRoster({heroes: [createHero()]}), [META_KEY]: []}));

    expect(screen.getByTestId('hero-header')).toHaveTextContent(/Roam–Win rate–Pick rate–Ban rateNo data for All ranks · Global yet$/);
});

test('the rates are a skeleton while they load', async () => {
    const device = createTestDevice();
    const {fetchResource} = device.services.feedClient;
    device.services.feedClient.fetchResource = (feedKey, etag) => (feedKey === META_KEY ? new Promise(() => {}) : fetchResource(feedKey, etag));

    await launchHeroDetail('Lore', device);

    expect(getQueriesWithin('hero-header').getByTestId('skeleton')).toBeOnTheScreen();
    expect(screen.getByTestId('hero-header')).not.toHaveTextContent(/–/);
});

test('a hero that a refresh removes is reported as not found', async () => {
    const {feedServer} = await launchHeroDetail();
    feedServer.bodies.set(HEROES_KEY, createRoster());

    await pullToRefresh('hero-detail-scroll-view');

    expect(screen.getByText('Hero not found')).toBeOnTheScreen();
});

test('the banner appears when only the statistics fail to refresh', async () => {
    const {feedServer} = await launchHeroDetail();
    feedServer.bodies.set(META_KEY, 'invalid body');

    await pullToRefresh('hero-detail-scroll-view');

    expect(screen.getByTestId('last-updated-banner')).toBeOnTheScreen();
});

test('offline, the banner shows the age of the oldest resource on the screen', async () => {
    const device = await launchHeroDetail('Builds');
    jest.setSystemTime(Date.now() + 7 * 60 * 60 * 1000);
    await launchHeroDetail('Overview', device);
    await setOffline(device, true);

    await pressByRole(TAB_ROLE, 'Builds');

    expect(getQueriesWithin('hero-detail-screen').getByText(/^Last updated/)).toHaveTextContent(/7 h/);
});

describe('without a roster', () => {
    /** Opens Aldric while the first request for the roster is pending. */
    async function launchWithoutRoster() {
        const device = createTestDevice();
        device.feedServer.faultMode = 'timeout';
        await launchApp(device);
        await dispatchEvent(screen.UNSAFE_getByType(MetaScreen), 'openHero', 'aldric');

        return device;
    }

    test('shows a skeleton while it loads', async () => {
        await launchWithoutRoster();

        expect(getQueriesWithin('hero-detail-screen').getByTestId('skeleton')).toBeOnTheScreen();
    });

    test('Retry after the timeout shows the hero', async () => {
        const {feedServer} = await launchWithoutRoster();
        await advanceTime(10000);
        expect(getQueriesWithin('hero-detail-screen').getByText('Connect once to load data')).toBeOnTheScreen();
        feedServer.faultMode = 'none';

        await pressButton('Retry');

        expect(screen.getByTestId('hero-header')).toHaveTextContent(/Aldric/);
    });
});

test('Android back leaves the hero from any sub-tab', async () => {
    await launchHeroDetail('Builds');

    await pressAndroidBack();

    expect(screen.getByTestId('heroes-screen')).toBeOnTheScreen();
});

describe('the star', () => {
    test('survives a relaunch', async () => {
        const device = await launchHeroDetail();

        await pressByRole('checkbox', 'Star Aldric');
        await launchHeroDetail('Overview', device);

        expect(getStar()).toBeChecked();
    });

    test('removes only its own hero from the record', async () => {
        const device = createTestDevice();
        await device.seedRecord(starredHeroesRecord, ['aldric', 'ankhet']);
        await launchHeroDetail('Overview', device);

        await pressByRole('checkbox', 'Star Aldric');

        expect(await device.readRecord(starredHeroesRecord)).toEqual(['ankhet']);
    });

    test('stays empty and reports a failed save', async () => {
        const {services} = await launchHeroDetail();
        services.recordStorage.isDiskFull = true;

        await pressByRole('checkbox', 'Star Aldric');

        expect(getStar()).not.toBeChecked();
        expect(screen.getByText(/^Couldn’t save your starred heroes/)).toBeOnTheScreen();
    });
});
