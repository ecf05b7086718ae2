import {screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {advanceTime, pressAndroidBack, pressButton, pressElement, setAppState} from '#test/support/appDriver.js';
import {answerQuestions, findOptions, publishHeroes, startQuiz} from '#test/support/gamesDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';

const SEVEN_HOURS_MS = 7 * 60 * 60 * 1000;

async function launchQuiz(modeLabel = 'Portrait') {
    const device = await launchAtRoute('QuizSetup');

    await startQuiz(modeLabel);

    return device;
}

test.each(['Portrait', 'Name', 'Role', 'Lane', 'Attributes'])('scores the option that matches the clue in %s mode', async (modeLabel) => {
    await launchQuiz(modeLabel);
    await answerQuestions(2, 2);

    expect(screen.getByText('Score 2')).toBeOnTheScreen();
    expect(screen.getByText('Question 3 of 10')).toBeOnTheScreen();
});

test('marks the wrong and the correct option with icons', async () => {
    await launchQuiz();
    const {correct, wrong} = findOptions();

    await pressElement(wrong.element);

    expect(within(wrong.element).getByTestId('quiz-mark-wrong')).toBeOnTheScreen();
    expect(within(correct.element).getByTestId('quiz-mark-correct')).toBeOnTheScreen();
});

test('announces a wrong answer together with the correct one', async () => {
    await launchQuiz();
    const {correct, wrong} = findOptions();

    await pressElement(wrong.element);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`Wrong. It’s ${correct.hero.name}`);
});

test('does not name the hero in the label of the portrait clue', async () => {
    await launchQuiz();

    expect(screen.getByTestId('quiz-clue')).toHaveAccessibleName('Portrait of the hero to guess');
});

test('names the portraits of Name mode only after the answer', async () => {
    await launchQuiz('Name');
    const {correct} = findOptions();

    expect(screen.getAllByRole('button', {name: /^Portrait [1-4]$/})).toHaveLength(4);

    await pressElement(correct.element);
    expect(correct.element).toHaveAccessibleName(`${correct.hero.name}, correct answer`);
});

test('ignores a second tap', async () => {
    await launchQuiz();
    const {correct, wrong} = findOptions();

    await pressElement(wrong.element);
    await pressElement(correct.element);

    expect(screen.getByText('Score 0')).toBeOnTheScreen();
});

test('ignores a tap after the timeout', async () => {
    await launchQuiz();
    const {correct} = findOptions();

    await advanceTime(20_000);
    await pressElement(correct.element);

    expect(screen.getByTestId('quiz-prompt')).toHaveTextContent('Time’s up');
});

test('announces the last five seconds', async () => {
    await launchQuiz();
    await advanceTime(15_000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('5 seconds left');
});

test('pauses the timer in the background', async () => {
    await launchQuiz();
    await advanceTime(5000);
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');
    await advanceTime(1000);

    expect(screen.getByTestId('quiz-timer')).toHaveTextContent('14');
});

test('resumes the timer where it stopped after "Keep playing"', async () => {
    await launchQuiz();
    await pressButton('Close');
    await advanceTime(60_000);
    await pressButton('Keep playing');
    await advanceTime(1000);

    expect(screen.getByTestId('quiz-timer')).toHaveTextContent('19');
});

test('asks for confirmation on Android back', async () => {
    await launchQuiz();
    await pressAndroidBack();

    expect(screen.getByText('Leave the quiz?')).toBeOnTheScreen();
});

test('saves no score when the player leaves', async () => {
    const device = await launchQuiz();

    await answerQuestions(1, 1);
    await pressButton('Close');
    await pressButton('Leave');
    await advanceTime(300_000);

    expect(screen.getByTestId('quiz-setup-screen')).toBeOnTheScreen();
    expect(await device.readRecord(quizScoresRecord)).toBeUndefined();
});

test('keeps the score when the player leaves during the last feedback', async () => {
    const device = await launchQuiz();

    await answerQuestions(9, 9);
    await pressElement(findOptions().correct.element);
    await pressButton('Close');

    expect(screen.getByTestId('quiz-setup-screen')).toBeOnTheScreen();
    expect(await device.readRecord(quizScoresRecord)).toMatchObject([{best: 10}]);
});

test('finishes a quiz whose heroes leave the roster in a refresh, and then disables Replay', async () => {
    const device = await launchQuiz();

    await setAppState('background');
    publishHeroes(device, []);
    await advanceTime(SEVEN_HOURS_MS);
    await setAppState('active');
    await answerQuestions(10);

    expect(screen.getByTestId('quiz-score')).toHaveTextContent('10/10');
    expect(screen.getByRole('button', {name: 'Replay'})).toBeDisabled();
});
