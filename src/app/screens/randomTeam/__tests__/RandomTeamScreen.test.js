import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {LANES} from '#core/feed/enums.js';
import {pressAndroidBack, pressButton, pressByRole, pressByTestId, pressElement, pullToRefresh, setOffline} from '#test/support/appDriver.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';
import {createDeviceWithHeroes, getLockCheckbox, listTeamHeroes, publishHeroes} from '#test/support/gamesDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

async function launchWithTeam(heroes = FIXTURE_HEROES) {
    const device = await launchAtRoute('RandomTeam', createDeviceWithHeroes(heroes));

    await pressButton('Generate');

    return device;
}

test('starts with both toggles off', async () => {
    await launchAtRoute('RandomTeam');

    expect(screen.getAllByRole('switch', {checked: false})).toHaveLength(2);
});

test('choosing "Two teams" rolls the second team and keeps the first', async () => {
    await launchAtRoute('RandomTeam');
    const previousHeroes = listTeamHeroes(0);

    await pressByRole('radio', 'Two teams');

    expect(listTeamHeroes(0)).toEqual(previousHeroes);
    expect(listTeamHeroes(1)).toHaveLength(5);
});

test('disables the duplicates toggle for one team', async () => {
    await launchAtRoute('RandomTeam');

    expect(screen.getByRole('switch', {name: 'Allow duplicates across teams'})).toBeDisabled();
});

test('announces the generated team', async () => {
    await launchWithTeam();
    const names = listTeamHeroes().map((hero) => hero.name);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`Your team: ${names.join(', ')}`);
});

test('fills two teams with ten different heroes', async () => {
    await launchWithTeam(FIXTURE_HEROES.slice(0, 10));
    await pressByRole('radio', 'Two teams');
    await pressButton('Generate');

    expect(new Set([...listTeamHeroes(0), ...listTeamHeroes(1)]).size).toBe(10);
});

test('fills two teams from five heroes once duplicates are allowed', async () => {
    await launchWithTeam(FIXTURE_HEROES.slice(0, 5));
    await pressByRole('radio', 'Two teams');
    await pressByRole('switch', 'Allow duplicates across teams');
    await pressButton('Generate');

    expect(new Set(listTeamHeroes(1))).toEqual(new Set(FIXTURE_HEROES.slice(0, 5)));
});

test('keeps a lock of the second team through a re-roll of one team', async () => {
    await launchAtRoute('RandomTeam');
    await pressByRole('radio', 'Two teams');
    await pressButton('Generate');
    const [lockedHero] = listTeamHeroes(1);

    await pressElement(getLockCheckbox(lockedHero));
    await pressByRole('radio', 'One team');
    await pressButton('Generate');
    await pressByRole('radio', 'Two teams');
    await pressButton('Generate');

    expect(listTeamHeroes(1)[0]).toBe(lockedHero);
});

test('moves a locked hero to its own lane when "One per lane" is switched on', async () => {
    await launchWithTeam();
    const lockedHero = listTeamHeroes().find((hero, slotIndex) => !hero.lanes.includes(LANES[slotIndex]));

    await pressElement(getLockCheckbox(lockedHero));
    await pressByRole('switch', 'One per lane');

    expect(listTeamHeroes()[LANES.indexOf(lockedHero.lanes[0])]).toBe(lockedHero);
    expect(getLockCheckbox(lockedHero)).toBeChecked();
});

test('replaces a hero that was unlocked again', async () => {
    await launchWithTeam();
    const [hero] = listTeamHeroes();

    await pressElement(getLockCheckbox(hero));
    await pressElement(getLockCheckbox(hero));
    await pressButton('Generate');

    expect(listTeamHeroes()).not.toContain(hero);
});

describe('with impossible constraints', () => {
    beforeEach(async () => {
        await launchWithTeam(FIXTURE_HEROES.filter((hero) => !hero.lanes.includes('Gold')));
        await pressByRole('switch', 'One per lane');
    });

    test('gives the reason and leaves the team unchanged', async () => {
        const previousHeroes = listTeamHeroes();

        await pressButton('Generate');

        expect(screen.getByTestId('random-team-failure')).toHaveTextContent(/No hero plays Gold/);
        expect(listTeamHeroes()).toEqual(previousHeroes);
    });

    test('removes the message when an option changes', async () => {
        await pressButton('Generate');
        await pressByRole('switch', 'One per lane');

        expect(screen.queryByTestId('random-team-failure')).toBeNull();
    });
});

test('refills the slot of a locked hero that left the roster', async () => {
    const device = await launchWithTeam();
    const [removedHero] = listTeamHeroes();
    const remainingHeroes = FIXTURE_HEROES.filter((hero) => hero !== removedHero);

    await pressElement(getLockCheckbox(removedHero));
    publishHeroes(device, remainingHeroes);
    await pullToRefresh('random-team-list');
    await pressButton('Generate');

    expect(listTeamHeroes().filter((hero) => remainingHeroes.includes(hero))).toHaveLength(5);
});

test('still shows the team after Android back and reopening', async () => {
    await launchWithTeam();
    const previousHeroes = listTeamHeroes();

    await pressAndroidBack();
    await pressByTestId('more-RandomTeam');

    expect(listTeamHeroes()).toEqual(previousHeroes);
});

test('opens a hero from its portrait', async () => {
    await launchWithTeam();
    await pressButton(`View ${listTeamHeroes()[0].name}`);

    expect(screen.getByTestId('hero-detail-screen')).toBeOnTheScreen();
});

test('shows an empty state for an empty roster', async () => {
    await launchAtRoute('RandomTeam', createDeviceWithHeroes([]));

    expect(screen.getByText('No heroes yet')).toBeOnTheScreen();
});

test('asks to connect when the roster is neither cached nor reachable', async () => {
    const device = createTestDevice();

    await setOffline(device, true);
    await launchAtRoute('RandomTeam', device);

    expect(screen.getByText('Connect once to load data')).toBeOnTheScreen();
});
