import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {FEEDBACK_DURATIONS_MS, QUESTION_DURATION_MS} from '#core/quiz/quizRules.js';
import {openFromMore} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {answerLaneQuestion, finishFeedback, freezeClock, startQuiz} from './support/gameSteps.js';

test.beforeEach(({page}) => freezeClock(page));

test('after an offline relaunch, Quiz Setup shows the banner and a quiz uses cached portraits', async ({app, page}) => {
    await app.launch();
    await app.waitForPrefetch();
    await app.goOffline();
    await app.relaunch();

    await openFromMore(page, 'QuizSetup');
    await expect(page.getByTestId('quiz-setup-screen').getByText(/^Last updated/)).toBeVisible();

    await startQuiz(page, 'Name');
    await expect(page.getByTestId('quiz-play-screen').locator('img[src^="blob:"]')).toHaveCount(4);
});

test('an unanswered 10-question Portrait quiz scores 0/10 and leaves the best score unchanged', async ({app, page}) => {
    await app.launch({records: {quizScores: {schemaVersion: 1, value: [{mode: 'portrait', length: 10, best: 6, lastPlayed: '2027-01-08T12:00:00.000Z'}]}}});
    await openFromMore(page, 'QuizSetup');
    await startQuiz(page, 'Portrait');

    await app.advanceClock(10 * (QUESTION_DURATION_MS + FEEDBACK_DURATIONS_MS.timeout));

    await expect(page.getByTestId('quiz-score')).toHaveText('0/10');
    await expect(page.getByTestId('quiz-best-score')).toContainText('6/10');
});

test('a new best score survives a relaunch', async ({app, page}) => {
    const {heroes} = await app.fetchFeedBody(HEROES_KEY);

    await app.launch();
    await openFromMore(page, 'QuizSetup');
    await startQuiz(page, 'Lane');

    for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
        await answerLaneQuestion(page, heroes, questionIndex < 8);
        await finishFeedback({app, page});
    }

    await expect(page.getByText('New best score')).toBeVisible();
    await app.relaunch();
    await openFromMore(page, 'QuizSetup');
    await expect(page.getByTestId('quiz-mode-lane')).toContainText('8/10');
});

for (const modeLabel of ['Portrait', 'Name', 'Role', 'Lane', 'Attributes']) {
    test(`the clue, the timer and all options of ${modeLabel} mode fit at 320×568`, async ({app, page}) => {
        await page.setViewportSize({width: 320, height: 568});
        await app.launch();
        await openFromMore(page, 'QuizSetup');
        await startQuiz(page, modeLabel);

        for (const testId of ['quiz-clue', 'quiz-timer', 'quiz-option-0', 'quiz-option-1', 'quiz-option-2', 'quiz-option-3']) {
            await expect(page.getByTestId(testId)).toBeInViewport({ratio: 1});
        }
    });
}
