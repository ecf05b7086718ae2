import {screen} from '@testing-library/react-native';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {enterText, launchApp, pressButton, pressByRole, pressByTestId} from '#test/support/appDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

async function openHeroes(device) {
    await launchApp(device);
    await pressByTestId('tab-heroes');
}

function listHeroIds() {
    return screen.getAllByTestId(/^hero-tile-/).map((tile) => tile.props.testID.replace('hero-tile-', ''));
}

test('search narrows the grid', async () => {
    await openHeroes();

    await enterText('hero-search-input', 'k nine');

    expect(listHeroIds()).toEqual(['k-nine']);
});

test.each(['Marksman', 'Gold'])('the chip %s narrows the grid', async (chipLabel) => {
    await openHeroes();

    await pressByRole('radio', chipLabel);

    expect(listHeroIds()).toEqual(['corvo', 'ignar', 'maro', 'raijo', 'vesper']);
});

test('My heroes narrows the grid', async () => {
    const device = createTestDevice();
    await device.seedRecord(starredHeroesRecord, ['lys']);
    await openHeroes(device);

    await pressByRole('checkbox', 'My heroes');

    expect(listHeroIds()).toEqual(['lys']);
});

test('a query without a match offers to clear the filters', async () => {
    await openHeroes();
    await enterText('hero-search-input', 'zzz');

    await pressButton('Clear filters');

    expect(screen.getByTestId('hero-search-input')).toHaveDisplayValue('');
    expect(listHeroIds()).toContain('aldric');
});

test('an empty roster has its own state', async () => {
    const device = createTestDevice();
    device.feedServer.faultMode = 'empty';

    await openHeroes(device);

    expect(screen.getByText('No heroes yet')).toBeOnTheScreen();
});
