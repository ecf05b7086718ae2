import {FEEDBACK_DURATIONS_MS, QUESTION_DURATION_MS} from './quizRules.js';

/**
 * @typedef {{outcome: 'correct' | 'wrong' | 'timeout', optionIndex: number | null}} QuizResponse
 *
 * @typedef {object} QuizRound One play of a quiz. The current question is open until it has a response, and then shows its feedback.
 * @property {string} mode
 * @property {import('./questions.js').Question[]} questions
 * @property {QuizResponse[]} responses
 * @property {number} questionIndex
 * @property {boolean} isFinished Whether the last feedback has ended.
 * @property {{remainingMs: number, measuredAt: number | null}} timer Counts down the question or its feedback. `measuredAt` is null while paused.
 */

/** @returns {QuizRound} A paused round. */
export function createRound({mode, questions}) {
    return {mode, questions, responses: [], questionIndex: 0, isFinished: false, timer: {remainingMs: QUESTION_DURATION_MS, measuredAt: null}};
}

/** @returns {QuizResponse | null} */
export function getCurrentResponse({responses, questionIndex}) {
    return responses[questionIndex] ?? null;
}

export function isFullyAnswered({questions, responses}) {
    return responses.length === questions.length;
}

export function calculateScore({responses}) {
    return responses.filter(({outcome}) => outcome === 'correct').length;
}

export function listMissedQuestions({questions, responses}) {
    return responses
        .map((response, questionIndex) => ({questionIndex, question: questions[questionIndex], response}))
        .filter(({response}) => response.outcome !== 'correct');
}

function addResponse(round, response, time) {
    return {...round, responses: [...round.responses, response], timer: {remainingMs: FEEDBACK_DURATIONS_MS[response.outcome], measuredAt: time}};
}

/** Times out an open question, or ends its feedback. */
function expireTimer(round, time) {
    if (getCurrentResponse(round) === null) {
        return addResponse(round, {outcome: 'timeout', optionIndex: null}, time);
    }

    if (isFullyAnswered(round)) {
        return {...round, isFinished: true};
    }

    return {...round, questionIndex: round.questionIndex + 1, timer: {remainingMs: QUESTION_DURATION_MS, measuredAt: time}};
}

/** Runs the timer up to `time`, resuming it if it is paused. Applies every expiry on the way, so the result does not depend on the tick rate. */
export function advanceTimer(round, time) {
    if (round.isFinished) {
        return round;
    }

    // The lower bound keeps a clock that was set back from adding time.
    const elapsedMs = Math.max(time - (round.timer.measuredAt ?? time), 0);
    const remainingMs = round.timer.remainingMs - elapsedMs;
    const expiryTime = time + remainingMs;

    return remainingMs > 0 ? {...round, timer: {remainingMs, measuredAt: time}} : advanceTimer(expireTimer(round, expiryTime), time);
}

export function pauseTimer(round) {
    return {...round, timer: {...round.timer, measuredAt: null}};
}

/** Answers the current question. Ignores `optionIndex` when the question already has a response or has timed out by `time`. */
export function answerQuestion(round, {optionIndex, time}) {
    if (getCurrentResponse(round) !== null) {
        return round;
    }

    const advancedRound = advanceTimer(round, time);
    const hasTimedOut = advancedRound.responses.length > round.responses.length;
    const outcome = optionIndex === round.questions[round.questionIndex].answerIndex ? 'correct' : 'wrong';

    return hasTimedOut ? advancedRound : addResponse(round, {outcome, optionIndex}, time);
}

/** @returns {'open' | 'correct' | 'wrong' | 'unselected'} */
export function getOptionStatus(question, response, optionIndex) {
    if (response === null) {
        return 'open';
    }

    if (optionIndex === question.answerIndex) {
        return 'correct';
    }

    return optionIndex === response.optionIndex ? 'wrong' : 'unselected';
}
