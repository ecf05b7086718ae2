import {screen} from '@testing-library/react-native';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {pressButton, pressByRole, pullToRefresh, setOffline} from '#test/support/appDriver.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';
import {createDeviceWithHeroes, publishHeroes} from '#test/support/gamesDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const HEROES_WITHOUT_PORTRAITS = FIXTURE_HEROES.map((hero) => ({...hero, portraitUrl: null}));

test('starts a quiz of the selected length', async () => {
    await launchAtRoute('QuizSetup');
    await pressByRole('radio', '20 questions');
    await pressButton('Start quiz');

    expect(screen.getByText('Question 1 of 20')).toBeOnTheScreen();
});

test('shows a best score only for its length', async () => {
    const device = createTestDevice();

    await device.seedRecord(quizScoresRecord, [{mode: 'lane', length: 20, best: 17, lastPlayed: '2027-01-08T12:00:00.000Z'}]);
    await launchAtRoute('QuizSetup', device);
    expect(screen.getByTestId('quiz-mode-lane')).not.toHaveTextContent(/17/);

    await pressByRole('radio', '20 questions');
    expect(screen.getByTestId('quiz-mode-lane')).toHaveTextContent(/17\/20/);
});

test.each(['Portrait', 'Name'])('disables %s mode with the reason when heroes have no portraits', async (name) => {
    await launchAtRoute('QuizSetup', createDeviceWithHeroes(HEROES_WITHOUT_PORTRAITS));

    expect(screen.getByRole('radio', {name, disabled: true})).toHaveTextContent(/Needs four different hero portraits/);
});

test('selects the first supported mode in place of an unsupported one', async () => {
    await launchAtRoute('QuizSetup', createDeviceWithHeroes(HEROES_WITHOUT_PORTRAITS));

    expect(screen.getByRole('radio', {name: 'Role'})).toBeChecked();
});

test('disables Portrait mode offline while no portraits are cached', async () => {
    const device = await launchAtRoute('QuizSetup');

    await device.services.mediaCache.pruneImages([]);
    await setOffline(device, true);

    expect(screen.getByRole('radio', {name: 'Portrait', disabled: true})).toHaveTextContent(/Connect to download the portraits/);
});

test('disables Start when the roster supports no mode', async () => {
    await launchAtRoute('QuizSetup', createDeviceWithHeroes(FIXTURE_HEROES.slice(0, 3)));

    expect(screen.getByRole('button', {name: 'Start quiz'})).toBeDisabled();
});

test('enables a mode after pull-to-refresh brings a roster that supports it', async () => {
    const device = await launchAtRoute('QuizSetup', createDeviceWithHeroes(HEROES_WITHOUT_PORTRAITS));

    publishHeroes(device, FIXTURE_HEROES);
    await pullToRefresh('quiz-setup-list');

    expect(screen.getByRole('radio', {name: 'Portrait'})).toBeEnabled();
});

test('reports unreadable scores before a quiz starts', async () => {
    const device = createTestDevice();

    device.services.recordStorage.textByKey.set(quizScoresRecord.key, '{');
    await launchAtRoute('QuizSetup', device);

    expect(screen.getByText('Your quiz scores can’t be opened')).toBeOnTheScreen();
});

test('shows an empty state for an empty roster', async () => {
    await launchAtRoute('QuizSetup', createDeviceWithHeroes([]));

    expect(screen.getByText('No heroes yet')).toBeOnTheScreen();
});

test('asks to connect when the roster is neither cached nor reachable', async () => {
    const device = createTestDevice();

    await setOffline(device, true);
    await launchAtRoute('QuizSetup', device);

    expect(screen.getByText('Connect once to load data')).toBeOnTheScreen();
});
