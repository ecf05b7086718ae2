import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {getMetaKey} from '#core/feed/feedKeys.js';
import {
    enterText,
    pressAndroidBack,
    pressButton,
    pressByRole,
    pressByTestId,
    pullToRefresh,
    selectDropdownOption,
    setOffline,
} from '#test/support/appDriver.js';
import {doubleTapElement, launchDraft, launchStoredDraft, listVisibleHeroIds, pressTiles, readStoredLineup} from '#test/support/draftDriver.js';
import {createMetaStat} from '#test/support/factories.js';

const FULL_TEAM = ['kurai', 'sable', 'oswin', 'lys', 'dorn'];
const STATS = [
    {heroId: 'vesper', pickRate: 0.3, banRate: 0.1},
    {heroId: 'skiv', pickRate: 0.2, banRate: 0.6},
];

const listTileIds = () => listVisibleHeroIds('hero-tile-');

async function openEnemyPicker(fields) {
    const device = await launchStoredDraft(fields);

    await pressByTestId('draft-slot-enemy-4');

    return device;
}

test('stays open and stores each pick in the next slot', async () => {
    const device = await openEnemyPicker();

    await pressTiles(['kurai', 'sable']);

    expect(screen.getByRole('radio', {name: 'Enemies 2/5'})).toBeChecked();
    expect((await readStoredLineup(device)).enemy).toEqual(['kurai', 'sable']);
});

test('closes when the side is full', async () => {
    await openEnemyPicker();

    await pressTiles(FULL_TEAM);

    expect(screen.getByText('Against 5 enemies')).toBeOnTheScreen();
});

test('Android back closes it and keeps the picks', async () => {
    await openEnemyPicker();
    await pressTiles(['kurai']);

    await pressAndroidBack();

    expect(screen.getByTestId('draft-slot-enemy-0')).toHaveTextContent('Kurai');
});

test('disables allies, enemies and bans, and says why', async () => {
    await openEnemyPicker({ally: ['aldric'], enemy: ['kurai'], ban: ['nyx']});

    for (const label of ['Aldric, on your team', 'Kurai, on the enemy team', 'Nyx, banned']) {
        expect(screen.getByLabelText(label)).toBeDisabled();
    }
});

test('adds to the side that is selected', async () => {
    const device = await openEnemyPicker();

    await pressByRole('radio', 'Allies 0/5');
    await pressTiles(['aldric']);

    expect(await readStoredLineup(device)).toEqual({ally: ['aldric'], enemy: [], ban: []});
});

test('says that the selected side is full', async () => {
    await openEnemyPicker({ally: FULL_TEAM});
    await pressByRole('radio', 'Allies 5/5');

    await pressTiles(['aldric']);

    expect(screen.getByTestId('toast')).toHaveTextContent(/team is full/);
    expect(screen.getByTestId('hero-tile-aldric')).toBeEnabled();
});

test('a tap on a filled slot removes its hero', async () => {
    await openEnemyPicker({enemy: ['kurai']});

    await pressButton('Remove Kurai');

    expect(screen.getByTestId('hero-tile-kurai')).toBeEnabled();
});

test('a double tap on a filled slot removes one hero', async () => {
    const device = await openEnemyPicker({enemy: ['kurai', 'sable']});

    await doubleTapElement(() => screen.getAllByLabelText(/^Remove /)[0]);

    expect((await readStoredLineup(device)).enemy).toEqual(['sable']);
});

test('closes when a best pick fills the last slot of the selected side', async () => {
    await launchStoredDraft({ally: FULL_TEAM.slice(1), lane: 'Jungle', matchups: [], stats: [{heroId: 'elka', winRate: 0.55}]});
    await pressByTestId('draft-slot-ally-4');
    await pressByTestId('best-pick-hero-elka');

    await pressButton('Add to allies');

    expect(screen.getByTestId('draft-slot-ally-4')).toHaveTextContent('Elka');
});

test('updates the best pick after a tap', async () => {
    await openEnemyPicker({matchups: [{heroId: 'elka', otherHeroId: 'kurai', score: 0.6566}], stats: STATS});

    await pressTiles(['kurai']);

    expect(screen.getByLabelText('Best pick: Elka, +65.66')).toBeOnTheScreen();
});

describe('while an ally of a full team is replaced', () => {
    beforeEach(async () => {
        await launchStoredDraft({
            ally: FULL_TEAM,
            lane: 'Mid',
            matchups: [{heroId: 'aurel', otherHeroId: 'kurai', relation: 'synergy', score: 0.2}],
            stats: [
                {heroId: 'aurel', winRate: 0.55},
                {heroId: 'kurai', winRate: 0.9},
            ],
        });
        await pressByTestId('draft-slot-ally-0');
        await pressButton('Replace');
    });

    test('the best pick ignores the synergy with that ally', () => {
        expect(screen.getByLabelText('Best pick: Aurel, +5.00')).toBeOnTheScreen();
    });

    test('that ally is not a best pick', () => {
        expect(screen.queryByTestId('best-pick-hero-kurai')).toBeNull();
    });

    test('a best pick takes the slot of that ally', async () => {
        await pressByTestId('best-pick-hero-aurel');

        await pressButton('Replace Kurai');

        expect(screen.getByTestId('draft-slot-ally-0')).toHaveTextContent('Aurel');
    });
});

test('works offline with a rank that is not cached', async () => {
    await setOffline(await launchDraft(), true);
    await selectDropdownOption('Rank', 'Mythic');
    await pressByTestId('draft-slot-enemy-0');

    await pressTiles(['kurai']);

    expect(screen.getByTestId('hero-tile-kurai')).toBeDisabled();
});

describe('order', () => {
    test('is by pick rate', async () => {
        await openEnemyPicker({stats: STATS});

        expect(listTileIds().slice(0, 3)).toEqual(['vesper', 'skiv', 'aldric']);
    });

    test('is by ban rate for Bans', async () => {
        await launchStoredDraft({stats: STATS});

        await pressByTestId('draft-bans');

        expect(listTileIds().slice(0, 2)).toEqual(['skiv', 'vesper']);
    });

    test('is by name with A–Z', async () => {
        await openEnemyPicker({stats: STATS});

        await pressByRole('checkbox', 'A–Z');

        expect(listTileIds().slice(0, 2)).toEqual(['aldric', 'ankhet']);
    });

    test('changes neither with a pick nor with new statistics', async () => {
        const {feedServer} = await openEnemyPicker({stats: STATS});
        const expectedIds = listTileIds();
        feedServer.bodies.set(getMetaKey('All', 'Global'), [createMetaStat({heroId: 'lys', pickRate: 0.9})]);

        await pressTiles(['vesper']);
        await pullToRefresh('picker-grid');

        expect(listTileIds()).toEqual(expectedIds);
    });
});

describe('filters', () => {
    beforeEach(() => openEnemyPicker());

    test.each(['Assassin', 'Jungle'])('the %s chip narrows the grid', async (chipLabel) => {
        await pressByRole('radio', chipLabel);

        expect(listTileIds().sort()).toEqual(['ankhet', 'elka', 'korvath', 'nyx', 'skiv']);
    });

    test('search ignores punctuation', async () => {
        await enterText('hero-search-input', 'rael');

        expect(listTileIds()).toEqual(['ra-el']);
    });

    test('a pick clears the query', async () => {
        await enterText('hero-search-input', 'rael');

        await pressTiles(['ra-el']);

        expect(screen.getByTestId('hero-search-input')).toHaveDisplayValue('');
    });

    test('a double tap on a search result picks one hero', async () => {
        await enterText('hero-search-input', 'rael');

        await doubleTapElement(() => screen.getAllByTestId(/^hero-tile-/)[0]);

        expect(screen.getByRole('radio', {name: 'Enemies 1/5'})).toBeOnTheScreen();
    });

    test('the chips are hidden while the keyboard is open', () => {
        act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {screenY: 500, height: 344}}));

        expect(screen.queryByText('All roles')).not.toBeOnTheScreen();
    });
});
