import {screen, within} from '@testing-library/react-native';
import {pressAndroidBack, pressButton, selectDropdownOption, setOffline} from '#test/support/appDriver.js';
import {doubleTapElement, launchDraft, launchStoredDraft, listVisibleHeroIds, readStoredLineup} from '#test/support/draftDriver.js';

const MATCHUPS = [
    {heroId: 'aldric', otherHeroId: 'kurai', score: 0.03},
    {heroId: 'ankhet', otherHeroId: 'kurai', score: -0.01, matches: 40},
    {heroId: 'aldric', otherHeroId: 'ankhet', relation: 'synergy', score: 0.025},
    {heroId: 'brumm', otherHeroId: 'kurai', score: 0.04},
    {heroId: 'brumm', otherHeroId: 'aldric', relation: 'synergy', score: -0.005},
    {heroId: 'sable', otherHeroId: 'aldric', score: 0.09},
];

async function openAnalysis(fields) {
    const device = await launchStoredDraft({
        ally: ['aldric', 'ankhet'],
        enemy: ['kurai'],
        matchups: MATCHUPS,
        stats: [{heroId: 'brumm', winRate: 0.52}],
        ...fields,
    });

    await pressButton('Analysis');

    return device;
}

test('shows the score of each ally against each enemy', async () => {
    await openAnalysis();

    expect(screen.getByLabelText('Aldric: +3.0 against Kurai')).toHaveTextContent('+3.0');
    expect(screen.getByLabelText('Ankhet: −1.0 against Kurai, low sample')).toHaveTextContent('−1.0*');
});

test('explains both the sign and the low-sample mark of the grid', async () => {
    await openAnalysis();

    expect(screen.getByText('+ favours your ally')).toBeOnTheScreen();
    expect(screen.getByText('* low sample')).toBeOnTheScreen();
});

test.each([
    ['ally', 'Counter: +1.00', 'Synergy: +2.50'],
    ['enemy', 'Counter: −1.00', 'Synergy: –'],
])('shows the means of the %s team', async (side, expectedCounter, expectedSynergy) => {
    await openAnalysis();

    const card = within(screen.getByTestId(`team-averages-${side}`));
    expect(card.getByLabelText(expectedCounter)).toBeOnTheScreen();
    expect(card.getByLabelText(expectedSynergy)).toBeOnTheScreen();
});

test('compares the ability scores of the teams', async () => {
    await openAnalysis();

    expect(screen.getByLabelText('Durability: allies 89, enemies 54')).toBeOnTheScreen();
});

test('shows the three terms of a best pick', async () => {
    await openAnalysis();

    expect(screen.getByTestId('analysis-ally-brumm')).toHaveTextContent(/\+5\.50.*Win rate \+2\.00Counter \+4\.00Synergy −0\.50/);
});

test('suggests the best pick of the enemy as the first ban', async () => {
    await openAnalysis();

    expect(listVisibleHeroIds('analysis-ban-')[0]).toBe('sable');
});

test('bans a suggested hero', async () => {
    const device = await openAnalysis();

    await pressButton('Ban: Sable');

    expect((await readStoredLineup(device)).ban).toEqual(['sable']);
});

test('a double tap on "Ban" bans one hero', async () => {
    const device = await openAnalysis();

    await doubleTapElement(() => screen.getAllByText('Ban')[0]);

    expect((await readStoredLineup(device)).ban).toEqual(['sable']);
});

test('suggests no ban against a complete enemy team', async () => {
    await openAnalysis({enemy: ['kurai', 'sable', 'oswin', 'lys', 'dorn']});

    expect(screen.getByText('The enemy team is complete.')).toBeOnTheScreen();
});

test('asks for picks when a team is empty', async () => {
    await openAnalysis({enemy: []});

    expect(screen.getByText(/Add at least one ally and one enemy/)).toBeOnTheScreen();
});

test('names a rank and period without matchups', async () => {
    await openAnalysis({periodDays: 14});

    expect(screen.getByText(/No matchups are published for All ranks · 14 days/)).toBeOnTheScreen();
});

test('shows "Connect once to load data" offline for a rank that is not cached', async () => {
    await setOffline(await launchDraft(), true);
    await selectDropdownOption('Rank', 'Mythic');

    await pressButton('Analysis');

    expect(screen.getByText('Connect once to load data')).toBeOnTheScreen();
});

test('Android back returns to Draft, which shows an ally added here', async () => {
    await openAnalysis();
    await pressButton('Add to allies: Brumm');

    await pressAndroidBack();

    expect(screen.getByTestId('draft-slot-ally-2')).toHaveTextContent('Brumm');
});
