import {screen, within} from '@testing-library/react-native';
import {getMetaKey} from '#core/feed/feedKeys.js';
import {launchApp, pressByRole, selectDropdownOption} from '#test/support/appDriver.js';

function listRowIds() {
    return screen.getAllByTestId(/^meta-row-/).map((row) => row.props.testID);
}

function listTopRowIds(stats, rateKey) {
    const topStats = [...stats].sort((first, second) => second[rateKey] - first[rateKey]).slice(0, 10);

    return topStats.map((stat) => `meta-row-${stat.heroId}`);
}

test('choosing a rank and region lists heroes by win rate, each with three percentages', async () => {
    const {feedServer} = await launchApp();

    await selectDropdownOption('Rank', 'Mythic');
    await selectDropdownOption('Region', 'Europe');

    expect(listRowIds()).toEqual(listTopRowIds(feedServer.bodies.get(getMetaKey('Mythic', 'Europe')), 'winRate'));

    for (const row of screen.getAllByTestId(/^meta-row-/)) {
        expect(within(row).getAllByText(/^\d+\.\d%$/)).toHaveLength(3);
    }
});

test('tapping Ban reorders the Meta rows by descending ban rate', async () => {
    const {feedServer} = await launchApp();

    await pressByRole('radio', 'Ban');

    expect(listRowIds()).toEqual(listTopRowIds(feedServer.bodies.get(getMetaKey('All', 'Global')), 'banRate'));
});
