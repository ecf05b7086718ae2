export const QUIZ_MODES = ['portrait', 'name', 'role', 'lane', 'attributes'];
export const QUIZ_LENGTHS = [10, 20];
export const OPTION_COUNT = 4;
export const QUESTION_DURATION_MS = 20_000;

/** How long each outcome is shown before the next question. */
export const FEEDBACK_DURATIONS_MS = {correct: 1200, wrong: 2200, timeout: 2200};
