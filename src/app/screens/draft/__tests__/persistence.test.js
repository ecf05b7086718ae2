import {act, fireEvent, screen} from '@testing-library/react-native';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {advanceTime, pressButton, pressByRole, pressByTestId, selectDropdownOption, setOffline} from '#test/support/appDriver.js';
import {createDraftDevice, launchDraft, launchStoredDraft, listVisibleHeroIds, pressTiles, readStoredLineup} from '#test/support/draftDriver.js';

const LINEUP = {ally: ['aldric'], enemy: ['kurai'], ban: ['nyx']};

function listControlLabels() {
    return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

test('an offline relaunch restores the picks, bans, filters and suggestions', async () => {
    const device = await launchDraft();
    await selectDropdownOption('Rank', 'Mythic');
    await selectDropdownOption('My lane', 'Jungle');
    await pressByTestId('draft-slot-enemy-0');
    await pressTiles(['kurai']);
    await pressByRole('radio', 'Bans 0');
    await pressTiles(['nyx']);
    await pressButton('Done');
    const expectedLabels = listControlLabels();

    await setOffline(device, true);
    await launchDraft(device);

    expect(expectedLabels).toEqual(expect.arrayContaining(['Rank: Mythic', 'My lane: Jungle', 'Enemies, slot 1: Kurai', 'Bans: Nyx']));
    expect(listControlLabels().filter((label) => label !== 'Retry')).toEqual(expectedLabels);
});

test('a failed save is reported, and the pick stays on screen', async () => {
    const device = await launchStoredDraft({stats: [{heroId: 'elka'}]});
    device.services.recordStorage.isDiskFull = true;

    await pressButton('Add to allies: Elka');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save your draft/);
    expect(screen.getByTestId('draft-slot-ally-0')).toHaveTextContent('Elka');
});

describe('Reset', () => {
    test('clears every slot and ban, and keeps the filters', async () => {
        const device = await launchStoredDraft({...LINEUP, lane: 'Gold'});

        await pressButton('Reset');

        expect(await readStoredLineup(device)).toEqual({ally: [], enemy: [], ban: []});
        expect(screen.getByLabelText('My lane: Gold')).toBeOnTheScreen();
    });

    test('can be undone', async () => {
        const device = await launchStoredDraft(LINEUP);
        await pressButton('Reset');

        await pressButton('Undo');

        expect(await readStoredLineup(device)).toEqual(LINEUP);
    });

    test('can be undone after two taps that arrive before a render', async () => {
        const device = await launchStoredDraft(LINEUP);
        const resetButton = screen.getByRole('button', {name: 'Reset'});
        await act(async () => {
            fireEvent.press(resetButton);
            fireEvent.press(resetButton);
        });

        await pressButton('Undo');

        expect(await readStoredLineup(device)).toEqual(LINEUP);
    });

    test('stops offering Undo once a suggestion is added', async () => {
        await launchStoredDraft({...LINEUP, stats: [{heroId: 'elka'}]});
        await pressButton('Reset');

        await pressButton('Add to allies: Elka');

        expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
    });

    test('stops offering Undo once the picker opens', async () => {
        await launchStoredDraft(LINEUP);
        await pressButton('Reset');

        await pressByTestId('draft-slot-enemy-0');

        expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
    });
});

describe('a stored draft that names a removed hero', () => {
    const enemy = ['removed', 'kurai', 'sable', 'oswin', 'lys'];

    test('opens without that hero', async () => {
        await launchStoredDraft({enemy});

        expect(screen.getByText('Against 4 enemies')).toBeOnTheScreen();
    });

    test('gives its slot to the next pick', async () => {
        const device = await launchStoredDraft({enemy});

        await pressByTestId('draft-slot-enemy-4');
        await pressTiles(['dorn']);

        expect((await readStoredLineup(device)).enemy).toEqual(['kurai', 'sable', 'oswin', 'lys', 'dorn']);
    });
});

test('the draft survives a roster that is briefly empty', async () => {
    const device = await createDraftDevice(LINEUP);
    const {bodies} = device.feedServer;
    const roster = bodies.get(HEROES_KEY);
    bodies.delete(HEROES_KEY);
    await launchDraft(device);
    bodies.set(HEROES_KEY, roster);

    await pressButton('Refresh');

    expect(screen.getByTestId('draft-slot-enemy-0')).toHaveTextContent('Kurai');
});

describe('without a cache', () => {
    let device;

    beforeEach(async () => {
        device = await createDraftDevice(LINEUP);
        device.feedServer.faultMode = 'timeout';
        await launchDraft(device);
    });

    test('"Connect once to load data" replaces the skeleton after the timeout', async () => {
        expect(screen.getByTestId('skeleton')).toBeOnTheScreen();

        await advanceTime(10000);

        expect(screen.getByText('Connect once to load data')).toBeOnTheScreen();
    });

    test('Retry shows the stored draft', async () => {
        await advanceTime(10000);
        device.feedServer.faultMode = 'none';

        await pressButton('Retry');

        expect(screen.getByTestId('draft-slot-enemy-0')).toHaveTextContent('Kurai');
        expect(listVisibleHeroIds('suggestion-')).toHaveLength(10);
    });
});
