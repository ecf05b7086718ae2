export const QUIZ_MODES = ['portrait', 'name', 'role', 'lane', 'attributes'];
export const QUIZ_LENGTHS = [10, 20];
export const OPTION_COUNT = 4;
export const QUESTION_DURATION_MS = 20_000;
