import {screen} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {dispatchEvent, launchApp, pressAndroidBack, pressButton, pressByRole, pressByTestId} from '#test/support/appDriver.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';
import {createMatches, createMatchId, generateMatches} from '#test/support/matchFixtures.js';
import {createDeviceWithMatches, launchAtRoute, swipeRowOpen} from '#test/support/matchLogDriver.js';

const MATCHES = createMatches([
    {playedOn: '2027-01-02'},
    {result: 'loss', playedOn: '2027-01-07'},
    {heroId: 'brumm', heroName: 'Brumm', playedOn: '2027-01-05'},
]);

let device;

function listTestIds(pattern) {
    return screen.getAllByTestId(pattern).map((element) => element.props.testID);
}

function getMatchRowId(index) {
    return `match-row-${createMatchId(index)}`;
}

beforeEach(async () => {
    device = await createDeviceWithMatches(MATCHES);
});

describe('with matches', () => {
    beforeEach(() => launchAtRoute('MyHeroStats', device));

    test('summarizes all matches', () => {
        for (const label of ['Games: 3', 'Wins: 66.7%', 'KDA: 6.0', 'Last 3, newest first: Loss, Win, Win']) {
            expect(screen.getByLabelText(label)).toBeOnTheScreen();
        }
    });

    test('the Matches tab lists every match, newest first', async () => {
        await pressByRole(TAB_ROLE, 'Matches');

        expect(listTestIds(/^match-row-/)).toEqual([1, 2, 0].map(getMatchRowId));
    });

    test('tapping a hero lists only that hero’s matches', async () => {
        await pressByTestId('hero-stats-row-aldric');

        expect(listTestIds(/^match-row-/)).toEqual([1, 0].map(getMatchRowId));
    });

    test('the + button among a hero’s matches preselects that hero', async () => {
        await pressByTestId('hero-stats-row-brumm');
        await pressByTestId('add-match-button');

        expect(screen.getByTestId('match-hero-field')).toHaveTextContent('Brumm');
    });

    test.each([
        ['brumm', 'log-match-screen'],
        ['aldric', 'hero-matches-screen'],
    ])('Edit on the hero %s opens %s', async (heroId, expectedTestId) => {
        await swipeRowOpen(`hero-stats-row-${heroId}`);
        await pressButton('Edit');

        expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
    });

    test('Delete on a match row removes only that match', async () => {
        await pressByRole(TAB_ROLE, 'Matches');
        await swipeRowOpen(getMatchRowId(0));
        await pressButton('Delete');
        await pressByTestId('confirm-button');

        expect(await device.readRecord(matchLogRecord)).toEqual(MATCHES.slice(1));
    });

    test('a screen reader can start a deletion without swiping', async () => {
        await dispatchEvent(screen.getByTestId('hero-stats-row-brumm'), 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});

        expect(screen.getByText('Delete 1 match with Brumm?')).toBeOnTheScreen();
    });

    test('shows the ad once it has loaded', async () => {
        await dispatchEvent(screen.getAllByTestId('fake-ad', {includeHiddenElements: true}).at(-1), 'load');

        expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
    });

    test('Android back returns to More', async () => {
        await pressAndroidBack();

        expect(screen.getByTestId('more-MyHeroStats')).toBeOnTheScreen();
    });
});

describe('Delete in a hero’s menu', () => {
    beforeEach(async () => {
        await launchAtRoute('MyHeroStats', device);
        await pressButton('Options for Aldric');
        await pressButton('Delete');
    });

    test('names the hero and the number of matches', () => {
        expect(screen.getByText('Delete 2 matches with Aldric?')).toBeOnTheScreen();
    });

    test('removes that hero’s matches when confirmed', async () => {
        await pressByTestId('confirm-button');

        expect(await device.readRecord(matchLogRecord)).toEqual([MATCHES[2]]);
    });

    test('removes nothing when cancelled', async () => {
        await pressButton('Cancel');

        expect(await device.readRecord(matchLogRecord)).toEqual(MATCHES);
    });

    test('keeps the row and reports a failed write', async () => {
        device.services.recordStorage.isDiskFull = true;

        await pressByTestId('confirm-button');

        expect(screen.getByTestId('hero-stats-row-aldric')).toBeOnTheScreen();
        expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save your match log/);
    });
});

describe('while the log is being read', () => {
    beforeEach(() => {
        const {recordStorage} = device.services;
        const readValue = recordStorage.get;

        recordStorage.get = (key) => (key === matchLogRecord.key ? new Promise(() => {}) : readValue(key));
    });

    test('the launch completes', async () => {
        await launchApp(device);

        expect(screen.getAllByTestId(/^meta-row-/)).not.toHaveLength(0);
    });

    test('shows a skeleton, not the empty state', async () => {
        await launchAtRoute('MyHeroStats', device);

        expect(screen.getAllByTestId('skeleton')).not.toHaveLength(0);
        expect(screen.queryByText('Log your first match')).not.toBeOnTheScreen();
    });
});

test.each([
    ['{"schemaVersion": 1, "val', 'Your match log can’t be opened'],
    ['{"schemaVersion": 2, "value": {}}', 'Update Lanecall to open your match log'],
])('reports the stored text %s as "%s"', async (text, expectedTitle) => {
    device.services.recordStorage.textByKey.set(matchLogRecord.key, text);

    await launchAtRoute('MyHeroStats', device);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Retry shows a log that has become readable', async () => {
    device.services.recordStorage.textByKey.set(matchLogRecord.key, '{');
    await launchAtRoute('MyHeroStats', device);
    await device.seedRecord(matchLogRecord, MATCHES);

    await pressButton('Retry');

    expect(screen.getByLabelText('Games: 3')).toBeOnTheScreen();
});

test('renders one screen of rows for 10,000 matches', async () => {
    await launchAtRoute('MyHeroStats', await createDeviceWithMatches(generateMatches(10000, FIXTURE_HEROES)));

    await pressByRole(TAB_ROLE, 'Matches');

    expect(screen.getByLabelText('Games: 10,000')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^match-row-/)).toHaveLength(10);
});
