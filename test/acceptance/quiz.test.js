import {screen} from '@testing-library/react-native';
import {FEEDBACK_DURATIONS_MS} from '#core/quiz/quizRules.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {advanceTime, finishPrefetch, launchApp, setOffline} from '#test/support/appDriver.js';
import {startQuiz} from '#test/support/gamesDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

test('after an offline relaunch, Quiz Setup shows the banner and a quiz uses cached portraits', async () => {
    const device = await launchApp();

    await finishPrefetch();
    await setOffline(device, true);
    await launchAtRoute('QuizSetup', device);
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();

    await startQuiz('Portrait');
    expect(screen.getByTestId('quiz-portrait').props.source.uri).toMatch(/^file:/);
});

test('an unanswered 10-question Portrait quiz scores 0/10 and leaves the best score unchanged', async () => {
    const device = createTestDevice();

    await device.seedRecord(quizScoresRecord, [{mode: 'portrait', length: 10, best: 6, lastPlayed: '2027-01-08T12:00:00.000Z'}]);
    await launchAtRoute('QuizSetup', device);
    await startQuiz('Portrait');
    await advanceTime(10 * (20_000 + FEEDBACK_DURATIONS_MS.timeout));

    expect(screen.getByTestId('quiz-score')).toHaveTextContent('0/10');
    expect(screen.getByLabelText('Best score: 6/10')).toBeOnTheScreen();
    expect(await device.readRecord(quizScoresRecord)).toMatchObject([{mode: 'portrait', length: 10, best: 6}]);
});
