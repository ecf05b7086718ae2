import {act, fireEvent, screen} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {advanceTime, dispatchEvent, enterText, launchApp, pressAndroidBack, pressButton, pressByRole, pressByTestId} from '#test/support/appDriver.js';
import {createMatch} from '#test/support/factories.js';
import {createDeviceWithMatches, fillNewMatch, launchAtRoute, logMatch, selectMatchDate} from '#test/support/matchLogDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

let device;

describe('a new match', () => {
    beforeEach(async () => {
        device = await launchAtRoute('MyHeroStats');
    });

    test('is stored with every field', async () => {
        await fillNewMatch({heroId: 'brumm', kills: '0', deaths: '99', assists: '3'});
        await pressByRole('radio', 'Loss');
        await pressByRole('radio', 'Mid');
        await selectMatchDate('2026-12-31');
        await pressButton('Save');

        const now = new Date().toISOString();
        const expectedFields = {heroId: 'brumm', heroName: 'Brumm', result: 'loss', kills: 0, deaths: 99, assists: 3, lane: 'Mid', playedOn: '2026-12-31'};
        expect(await device.readRecord(matchLogRecord)).toEqual([{id: expect.any(String), ...expectedFields, createdAt: now, updatedAt: now}]);
    });

    test('defaults to today and the hero’s first lane', async () => {
        await logMatch({heroId: 'ankhet'});

        expect(await device.readRecord(matchLogRecord)).toMatchObject([{lane: 'Jungle', playedOn: '2027-01-09'}]);
    });

    test('shows the errors of blank fields only after Save', async () => {
        await pressByTestId('add-match-button');
        expect(screen.queryAllByTestId('field-error')).toHaveLength(0);

        await pressButton('Save');

        expect(screen.getAllByTestId('field-error')).toHaveLength(4);
    });

    test('updates a count’s error while it is typed', async () => {
        await fillNewMatch({kills: '120'});
        expect(screen.getByTestId('field-error')).toHaveTextContent(/^Kills/);

        await enterText('kills-input', '12');

        expect(screen.queryByTestId('field-error')).not.toBeOnTheScreen();
    });

    test('keeps the date when the picker is dismissed', async () => {
        await pressByTestId('add-match-button');
        await pressByTestId('match-date-field');

        await dispatchEvent(screen.getByTestId('date-picker'), 'dismiss');

        expect(screen.queryByTestId('date-picker')).not.toBeOnTheScreen();
        expect(screen.getByTestId('match-date-field')).toHaveTextContent('Sat, 9 Jan 2027');
    });

    test('a double tap on Save stores one match and goes back one screen', async () => {
        await fillNewMatch();
        const saveButton = screen.getByRole('button', {name: 'Save'});

        // One `act` delivers both taps before the button renders as busy.
        act(() => {
            fireEvent.press(saveButton);
            fireEvent.press(saveButton);
        });
        await advanceTime(0);

        expect(await device.readRecord(matchLogRecord)).toHaveLength(1);
        expect(screen.getByTestId('my-hero-stats-screen')).toBeOnTheScreen();
    });

    test('stays open until the write has completed', async () => {
        await fillNewMatch();
        device.services.recordStorage.set = () => new Promise((resolve) => setTimeout(resolve, 1000));

        await pressButton('Save');
        expect(screen.getByRole('button', {name: 'Save'})).toBeBusy();

        await advanceTime(1000);
        expect(screen.queryByTestId('log-match-screen')).not.toBeOnTheScreen();
    });

    test('closes without a question when nothing was entered', async () => {
        await pressByTestId('add-match-button');

        await pressButton('Close');

        expect(screen.getByTestId('my-hero-stats-screen')).toBeOnTheScreen();
    });

    test('"Keep editing" after Android back keeps the input', async () => {
        await fillNewMatch();

        await pressAndroidBack();
        await pressButton('Keep editing');

        expect(screen.getByTestId('kills-input')).toHaveDisplayValue('5');
    });

    test('"Discard" after Close leaves without saving', async () => {
        await fillNewMatch();

        await pressButton('Close');
        await pressButton('Discard');

        expect(screen.getByText('Log your first match')).toBeOnTheScreen();
    });
});

test.each([
    ['online', 'none'],
    ['with no roster cached', 'networkError'],
])('an existing match can be edited %s', async (_, faultMode) => {
    const match = createMatch({lane: 'Gold'});
    device = await createDeviceWithMatches([match]);
    device.feedServer.faultMode = faultMode;
    await launchAtRoute('MyHeroStats', device);
    await pressByRole(TAB_ROLE, 'Matches');
    await pressByTestId(`match-row-${match.id}`);

    await enterText('kills-input', '9');
    await pressButton('Save');

    expect(screen.getByText('9 / 2 / 7')).toBeOnTheScreen();
    expect(await device.readRecord(matchLogRecord)).toEqual([{...match, kills: 9, updatedAt: new Date().toISOString()}]);
});

describe('a match whose deletion completes during its edit', () => {
    beforeEach(async () => {
        const match = createMatch();
        device = await launchAtRoute('MyHeroStats', await createDeviceWithMatches([match]));
        device.services.recordStorage.set = () => new Promise((resolve) => setTimeout(resolve, 1000));
        await pressByRole(TAB_ROLE, 'Matches');
        await pressButton(/^Options for/);
        await pressButton('Delete');
        await pressByTestId('confirm-button');
        await pressByTestId(`match-row-${match.id}`);
        await enterText('kills-input', '9');
        await advanceTime(1000);
    });

    test('is reported as not found and cannot be saved', () => {
        expect(screen.getByText('Match not found')).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Save'})).not.toBeOnTheScreen();
    });

    test('"Go back" leaves without a question', async () => {
        await pressButton('Go back');

        expect(screen.getByText('Log your first match')).toBeOnTheScreen();
    });
});

describe('opened from the draft while the log is unreadable', () => {
    beforeEach(async () => {
        device = createTestDevice();
        device.services.recordStorage.textByKey.set(matchLogRecord.key, '{');
        await device.seedRecord(draftRecord, {...draftRecord.defaultValue, lineup: {ally: ['aldric'], enemy: [], ban: []}});
        await launchApp(device);
        await pressByTestId('tab-draft');
        await pressByTestId('draft-slot-ally-0');
        await pressButton(/^Log .*match/i);
    });

    test('reports the problem before anything is typed', () => {
        expect(screen.getByText('Your match log can’t be opened')).toBeOnTheScreen();
    });

    test('Save keeps the input and says that it was not saved', async () => {
        await enterText('kills-input', '5');
        await enterText('deaths-input', '2');
        await enterText('assists-input', '7');

        await pressButton('Save');

        expect(screen.getByTestId('save-failure')).toHaveTextContent(/isn’t saved yet/);
        expect(screen.getByTestId('kills-input')).toHaveDisplayValue('5');
    });
});
