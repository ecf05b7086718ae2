import {expect} from '@playwright/test';
import {FEEDBACK_DURATIONS_MS, QUESTION_DURATION_MS} from '#core/quiz/quizRules.js';

/** Stops `Date` and leaves timers running, so that a quiz moves on only through `app.advanceClock`, however slow the machine is. */
export async function freezeClock(page) {
    await page.clock.setFixedTime(Date.now());

    // In the browser, Animated reads `Date`, so an animation would stay on its first frame.
    await page.emulateMedia({reducedMotion: 'reduce'});
}

export async function startQuiz(page, modeLabel) {
    await page.getByRole('radio', {name: modeLabel, exact: true}).click();
    await page.getByRole('button', {name: 'Start quiz'}).click();
    await expect(page.getByTestId('quiz-timer')).toHaveText('20');
}

export async function expireQuestion({app, page}) {
    await app.advanceClock(QUESTION_DURATION_MS);
    await expect(page.getByTestId('quiz-prompt')).toHaveText('Time’s up');
}

export async function finishFeedback({app, page}) {
    await expect(page.getByTestId('quiz-mark-correct')).toBeVisible();
    await app.advanceClock(FEEDBACK_DURATIONS_MS.wrong);
    await expect(page.getByTestId('quiz-mark-correct')).toBeHidden();
}

/** Answers a Lane question correctly or not, by looking the options up in `heroes`. */
export async function answerLaneQuestion(page, heroes, isCorrect) {
    const lane = await page.getByTestId('quiz-clue').textContent();
    const names = await page.getByTestId(/^quiz-option-/).evaluateAll((options) => options.map((option) => option.ariaLabel));
    const optionIndex = names.findIndex((name) => heroes.find((hero) => hero.name === name).lanes.includes(lane) === isCorrect);

    await page.getByTestId(`quiz-option-${optionIndex}`).click();
}

export async function generateTeams(page) {
    await page.getByRole('button', {name: 'Generate'}).click();
}

export async function toggleLock(page, teamIndex, slotIndex) {
    await page.getByTestId(`random-slot-${teamIndex}-${slotIndex}`).getByRole('checkbox').click();
}

export function listTeamNames(page, teamIndex) {
    return page.getByTestId(`random-team-${teamIndex}`).getByTestId('random-hero-name').allTextContents();
}
