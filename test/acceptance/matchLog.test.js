import {screen, within} from '@testing-library/react-native';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {finishPrefetch, launchApp, pressButton, pressByRole, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {createMatch} from '#test/support/factories.js';
import {createDeviceWithMatches, fillNewMatch, launchAtRoute, logMatch, selectMatchDate, swipeRowOpen} from '#test/support/matchLogDriver.js';

test('logging a win with 5/2/7 lists 1 game, 100% wins and KDA 6.0', async () => {
    await launchAtRoute('MyHeroStats');
    expect(screen.getByText('Log your first match')).toBeOnTheScreen();

    await fillNewMatch({heroId: 'aldric', kills: '5', deaths: '2', assists: '7'});
    await pressByRole('radio', 'Win');
    await pressButton('Save');

    const row = within(screen.getByTestId('hero-stats-row-aldric'));
    expect(row.getByText('1 game · 5.0 / 2.0 / 7.0')).toBeOnTheScreen();
    expect(row.getByText('100%')).toBeOnTheScreen();
    expect(row.getByText('6.0')).toBeOnTheScreen();
});

test('120 kills and a future date block Save and show both errors', async () => {
    const device = await launchAtRoute('MyHeroStats');

    await fillNewMatch({kills: '120'});
    await selectMatchDate('2027-01-12');
    await pressButton('Save');

    expect(screen.getByText('Kills must be a whole number from 0 to 99')).toBeOnTheScreen();
    expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
    expect(await device.readRecord(matchLogRecord)).toBeUndefined();
});

test('swiping to delete the only match and confirming shows "Log your first match"', async () => {
    const device = await launchAtRoute('MyHeroStats', await createDeviceWithMatches([createMatch()]));

    await swipeRowOpen('hero-stats-row-aldric');
    await pressButton('Delete');
    await pressByTestId('confirm-button');

    expect(screen.getByText('Log your first match')).toBeOnTheScreen();
    expect(await device.readRecord(matchLogRecord)).toEqual([]);
});

test('after an offline relaunch, a match is logged with the cached roster', async () => {
    const device = await launchApp(await createDeviceWithMatches([createMatch()]));
    await finishPrefetch();
    await setOffline(device, true);
    await launchAtRoute('MyHeroStats', device);

    await logMatch({heroId: 'aldric'});

    expect(screen.getByTestId('hero-stats-row-aldric')).toHaveTextContent(/2 games/);
});
