import {screen} from '@testing-library/react-native';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {advanceTime, pressAndroidBack, pressButton, pressByTestId} from '#test/support/appDriver.js';
import {answerQuestions, findOptions, startQuiz} from '#test/support/gamesDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

let device;

beforeEach(async () => {
    device = createTestDevice();
    await device.seedRecord(quizScoresRecord, [{mode: 'lane', length: 10, best: 6, lastPlayed: '2027-01-08T12:00:00.000Z'}]);
    await launchAtRoute('QuizSetup', device);
    await startQuiz('Lane');
});

test('keeps a new best score across a relaunch', async () => {
    await answerQuestions(7);
    expect(screen.getByText('New best score')).toBeOnTheScreen();

    await launchAtRoute('QuizSetup', device);
    expect(screen.getByTestId('quiz-mode-lane')).toHaveTextContent(/7\/10/);
});

test('does not call an equal score a new best', async () => {
    await answerQuestions(6);

    expect(screen.getByLabelText('Best score: 6/10')).toBeOnTheScreen();
    expect(screen.queryByText('New best score')).toBeNull();
});

test('lists a missed question with its clue, its answer and the chosen hero', async () => {
    await answerQuestions(9, 9);
    const {correct, wrong} = findOptions();

    await answerQuestions(0, 1);

    expect(screen.getByTestId('missed-question')).toHaveAccessibleName(
        `Question 10 · ${correct.hero.lanes[0]}: ${correct.hero.name}. You picked ${wrong.hero.name}`,
    );
});

test('opens the hero of a missed question', async () => {
    await answerQuestions(9);
    await pressByTestId('missed-question');

    expect(screen.getByTestId('hero-detail-screen')).toBeOnTheScreen();
});

test('Replay starts the same quiz with a running timer', async () => {
    await answerQuestions(3);
    await pressButton('Replay');
    await advanceTime(1000);

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
    expect(screen.getByText('Who plays this lane?')).toBeOnTheScreen();
    expect(screen.getByTestId('quiz-timer')).toHaveTextContent('19');
});

test('Android back returns to Quiz Setup', async () => {
    await answerQuestions(3);
    await pressAndroidBack();

    expect(screen.getByTestId('quiz-setup-screen')).toBeOnTheScreen();
});

describe('with a full disk', () => {
    beforeEach(async () => {
        device.services.recordStorage.isDiskFull = true;
        await answerQuestions(8);
    });

    test('says that the score is not saved and shows the stored best score', () => {
        expect(screen.getByText('Best score not updated')).toBeOnTheScreen();
        expect(screen.getByLabelText('Best score: 6/10')).toBeOnTheScreen();
    });

    test('saves the score on a second attempt', async () => {
        device.services.recordStorage.isDiskFull = false;
        await pressButton('Save again');

        expect(screen.queryByText('Best score not updated')).toBeNull();
        expect(await device.readRecord(quizScoresRecord)).toMatchObject([{best: 8}]);
    });
});
