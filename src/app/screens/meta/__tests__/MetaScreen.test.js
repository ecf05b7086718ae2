import {screen} from '@testing-library/react-native';
import {buildTrends} from '#core/feed/buildTrends.js';
import {getMetaKey, getTrendsKey, HEROES_KEY} from '#core/feed/feedKeys.js';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {assignTiers} from '#core/meta/tiers.js';
import {advanceTime, launchApp, pressButton, pressByRole, pullToRefresh, selectDropdownOption, setOffline} from '#test/support/appDriver.js';
import {createMatch, createMetaStat} from '#test/support/factories.js';
import {createTestDevice} from '#test/support/testDevice.js';

const META_KEY = getMetaKey('All', 'Global');

function launchWithStats(stats, earlierStats = []) {
    const device = createTestDevice();
    device.feedServer.bodies.set(META_KEY, stats);
    device.feedServer.bodies.set(getTrendsKey('All', 'Global'), buildTrends([...earlierStats, ...stats]));

    return launchApp(device);
}

function listHeroIds() {
    return screen.getAllByTestId(/^meta-row-/).map((row) => row.props.testID.replace('meta-row-', ''));
}

test('restores the filters after a relaunch', async () => {
    const device = await launchApp();
    await selectDropdownOption('Rank', 'Mythic Glory');
    await selectDropdownOption('Region', 'Europe');

    await launchApp(device);

    expect(screen.getByRole('button', {name: 'Rank: Mythic Glory'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Region: Europe'})).toBeOnTheScreen();
});

test('opens with a stored region that the feed no longer lists', async () => {
    const device = createTestDevice();
    await device.seedRecord(metaFiltersRecord, {...metaFiltersRecord.defaultValue, region: 'Oceania'});

    await launchApp(device);

    expect(screen.getByRole('button', {name: 'Region: Oceania'})).toBeOnTheScreen();
});

test('reports a filter change that could not be saved', async () => {
    const {services} = await launchApp();
    services.recordStorage.isDiskFull = true;

    await pressByRole('radio', 'Ban');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save your Meta filters/);
});

test('keeps the data date after a 304 on a later day', async () => {
    await launchApp();
    jest.setSystemTime(new Date(2027, 0, 12));

    await pullToRefresh('meta-list');

    expect(screen.getByText('Data from 8 Jan 2027')).toBeOnTheScreen();
});

test('pull-to-refresh shows newly published rows', async () => {
    const {feedServer} = await launchApp();
    feedServer.bodies.set(META_KEY, [createMetaStat({heroId: 'lys'})]);

    await pullToRefresh('meta-list');

    expect(listHeroIds()).toEqual(['lys']);
});

test('tags a row with fewer than 100 matches', async () => {
    await launchWithStats([createMetaStat({matches: 99})]);

    expect(screen.getByTestId('meta-row-aldric')).toHaveTextContent(/low sample/);
});

test('shows a dash for a missing rate', async () => {
    await launchWithStats([createMetaStat({winRate: null})]);

    expect(screen.getByTestId('meta-row-aldric')).toHaveTextContent(/–1\.0%5\.0%$/);
});

test('shows the win-rate change since the previous data date', async () => {
    await launchWithStats([createMetaStat({winRate: 0.5})], [createMetaStat({winRate: 0.512, dataDate: '2027-01-01'})]);

    expect(screen.getByText('↓1.2')).toBeOnTheScreen();
});

test('shows the empty state for a rank without data', async () => {
    await launchApp();

    await selectDropdownOption('Rank', 'Warrior');

    expect(screen.getByText('No data for this rank and region yet')).toBeOnTheScreen();
});

test('keeps the filters usable when only the chosen one is not cached', async () => {
    await setOffline(await launchApp(), true);

    await selectDropdownOption('Rank', 'Mythic');
    expect(screen.getByText(/Connect to load Mythic · Global/)).toBeOnTheScreen();

    await selectDropdownOption('Rank', 'All ranks');
    expect(listHeroIds()).toHaveLength(10);
});

test('a late response for another filter does not replace the rows', async () => {
    const {feedServer} = await launchApp();
    const expectedHeroIds = listHeroIds();
    feedServer.faultMode = 'delay';

    await selectDropdownOption('Rank', 'Mythic');
    await selectDropdownOption('Rank', 'All ranks');
    await advanceTime(3000);

    expect(listHeroIds()).toEqual(expectedHeroIds);
});

test('skips a row of an unknown hero and refetches the roster once', async () => {
    const {feedServer} = await launchWithStats([createMetaStat(), createMetaStat({heroId: 'newcomer'})]);

    await selectDropdownOption('Rank', 'Mythic');
    await selectDropdownOption('Rank', 'All ranks');

    expect(listHeroIds()).toEqual(['aldric']);
    expect(feedServer.listRequests(HEROES_KEY)).toHaveLength(2);
});

test('the lane filter lists only the heroes of that lane', async () => {
    await launchApp();

    await selectDropdownOption('Lane', 'Gold');

    expect(listHeroIds().sort()).toEqual(['corvo', 'ignar', 'maro', 'raijo', 'vesper']);
});

test('the lane filter does not change tiers', async () => {
    const {feedServer} = await launchApp();
    const tierByHeroId = assignTiers(feedServer.bodies.get(META_KEY));

    await selectDropdownOption('Lane', 'Gold');

    for (const heroId of listHeroIds()) {
        expect(screen.getByTestId(`meta-row-${heroId}`)).toHaveAccessibleName(new RegExp(`tier ${tierByHeroId.get(heroId)}`));
    }
});

test('My heroes lists the starred and the logged heroes', async () => {
    const device = createTestDevice();
    await device.seedRecord(starredHeroesRecord, ['lys']);
    await device.seedRecord(matchLogRecord, [createMatch()]);
    await launchApp(device);

    await pressByRole('checkbox', 'My heroes');

    expect(listHeroIds().sort()).toEqual(['aldric', 'lys']);
});

test('My heroes without any hero offers the full list again', async () => {
    await launchApp();
    await pressByRole('checkbox', 'My heroes');

    await pressButton('Show all heroes');

    expect(listHeroIds()).toHaveLength(10);
});

test('an info sheet explains the tiers', async () => {
    await launchApp();

    await pressButton('How tiers work');

    expect(screen.getByTestId('sheet')).toHaveTextContent(/from S, the strongest tenth, down to D/);
});
