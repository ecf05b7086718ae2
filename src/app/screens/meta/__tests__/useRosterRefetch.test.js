import {screen} from '@testing-library/react-native';
import {getMetaKey, HEROES_KEY} from '#core/feed/feedKeys.js';
import {advanceTime, finishPrefetch, launchApp, selectDropdownOption, setAppState} from '#test/support/appDriver.js';
import {createHero, createMetaStat} from '#test/support/factories.js';
import {createTestDevice} from '#test/support/testDevice.js';

const ONE_HOUR_MS = 60 * 60 * 1000;

describe('after a failed refetch for a new hero', () => {
    let feedServer;

    beforeEach(async () => {
        const device = createTestDevice();
        ({feedServer} = device);
        feedServer.bodies.set(getMetaKey('Mythic', 'Global'), [createMetaStat({rank: 'Mythic'}), createMetaStat({heroId: 'newcomer', rank: 'Mythic'})]);
        await launchApp(device);
        await finishPrefetch();

        const roster = feedServer.bodies.get(HEROES_KEY);
        feedServer.bodies.set(HEROES_KEY, {...roster, heroes: [...roster.heroes, createHero({id: 'newcomer', name: 'Newcomer'})]});
        feedServer.requests = [];
        feedServer.faultMode = 'serverError';
        await selectDropdownOption('Rank', 'Mythic');
    });

    test('shows the hero when the rank is opened again', async () => {
        feedServer.faultMode = 'none';

        await selectDropdownOption('Rank', 'All ranks');
        await selectDropdownOption('Rank', 'Mythic');

        expect(screen.getByTestId('meta-row-newcomer')).toBeOnTheScreen();
    });

    test('shows the hero on return to the foreground', async () => {
        feedServer.faultMode = 'none';

        await setAppState('background');
        await setAppState('active');

        expect(screen.getByTestId('meta-row-newcomer')).toBeOnTheScreen();
    });

    test('sends no further request while the player is idle', async () => {
        await advanceTime(ONE_HOUR_MS);

        expect(feedServer.listRequests(HEROES_KEY)).toHaveLength(1);
    });
});
