import {screen} from '@testing-library/react-native';
import {LANES} from '#core/feed/enums.js';
import {finishPrefetch, launchApp, pressButton, pressByRole, pressElement, setOffline} from '#test/support/appDriver.js';
import {getLockCheckbox, listTeamHeroes} from '#test/support/gamesDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';

test('after an offline relaunch, Random Team shows the banner and draws from the cached roster', async () => {
    const device = await launchApp();

    await finishPrefetch();
    await setOffline(device, true);
    await launchAtRoute('RandomTeam', device);
    await pressButton('Generate');

    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(listTeamHeroes()).toHaveLength(5);
});

test('with one per lane, the locked hero stays and the other four change and cover the remaining lanes', async () => {
    await launchAtRoute('RandomTeam');
    await pressByRole('switch', 'One per lane');
    const previousHeroes = listTeamHeroes();

    await pressElement(getLockCheckbox(previousHeroes[2]));
    await pressButton('Generate');

    expect(listTeamHeroes().map((hero) => previousHeroes.indexOf(hero))).toEqual([-1, -1, 2, -1, -1]);
    expect(listTeamHeroes().flatMap((hero) => hero.lanes)).toEqual(LANES);
});
