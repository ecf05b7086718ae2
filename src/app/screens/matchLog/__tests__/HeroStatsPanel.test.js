import {screen} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {enterText, launchApp, pressButton, pressByRole, pressByTestId} from '#test/support/appDriver.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {createDeviceWithMatches} from '#test/support/matchLogDriver.js';

async function openMyStats(matches) {
    await launchApp(await createDeviceWithMatches(matches));
    await pressByTestId('tab-heroes');
    await pressByTestId('hero-tile-aldric');
    await pressByRole(TAB_ROLE, 'My Stats');
}

test('summarizes only the matches of the hero', async () => {
    await openMyStats(createMatches([{}, {result: 'loss'}, {heroId: 'brumm'}]));

    expect(screen.getByLabelText('Games: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wins: 50.0%')).toBeOnTheScreen();
});

test('labels a single game in the singular', async () => {
    await openMyStats(createMatches([{}]));

    expect(screen.getByLabelText('Game: 1')).toBeOnTheScreen();
});

test('shows a match that is logged from its empty state', async () => {
    await openMyStats([]);

    await pressButton('Log a match');
    await enterText('kills-input', '5');
    await enterText('deaths-input', '2');
    await enterText('assists-input', '7');
    await pressButton('Save');

    expect(screen.getByLabelText('KDA: 6.0')).toBeOnTheScreen();
});

test('leads to all matches of the hero', async () => {
    await openMyStats(createMatches([{}, {}, {}, {}]));

    await pressButton('See all matches');

    expect(screen.getAllByTestId(/^match-row-/)).toHaveLength(4);
});
