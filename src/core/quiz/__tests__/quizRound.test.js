import {advanceTimer, answerQuestion, calculateScore, createRound, listMissedQuestions, pauseTimer} from '../quizRound.js';
import {FEEDBACK_DURATIONS_MS} from '../quizRules.js';

const QUESTIONS = [{answerIndex: 1}, {answerIndex: 2}];
const STARTED_ROUND = advanceTimer(createRound({mode: 'role', questions: QUESTIONS}), 0);
const ANSWERED_ROUND = answerQuestion(STARTED_ROUND, {optionIndex: 1, time: 0});
const SECOND_QUESTION_ROUND = advanceTimer(ANSWERED_ROUND, FEEDBACK_DURATIONS_MS.correct);

test('accepts an answer in the last millisecond', () => {
    expect(calculateScore(answerQuestion(STARTED_ROUND, {optionIndex: 1, time: 19_999}))).toBe(1);
});

test('times out after 20 seconds', () => {
    expect(advanceTimer(STARTED_ROUND, 20_000).responses).toEqual([{outcome: 'timeout', optionIndex: null}]);
});

test('treats an answer after the deadline as a timeout, even before the next tick', () => {
    expect(answerQuestion(STARTED_ROUND, {optionIndex: 1, time: 20_000}).responses).toEqual([{outcome: 'timeout', optionIndex: null}]);
});

test('ignores a second answer', () => {
    expect(answerQuestion(ANSWERED_ROUND, {optionIndex: 0, time: 10})).toBe(ANSWERED_ROUND);
});

test('does not count paused time', () => {
    const pausedRound = pauseTimer(advanceTimer(STARTED_ROUND, 5000));

    expect(advanceTimer(pausedRound, 600_000).timer.remainingMs).toBe(15_000);
});

test('keeps counting down after the clock is set back', () => {
    expect(advanceTimer(advanceTimer(STARTED_ROUND, -60_000), -59_000).timer.remainingMs).toBe(19_000);
});

test('applies every expiry between two ticks', () => {
    const round = advanceTimer(STARTED_ROUND, 20_000 + FEEDBACK_DURATIONS_MS.timeout + 5000);

    expect(round).toMatchObject({questionIndex: 1, responses: [{outcome: 'timeout'}], timer: {remainingMs: 15_000}});
});

test('finishes in one tick that follows the last deadline', () => {
    expect(advanceTimer(STARTED_ROUND, 3_600_000)).toMatchObject({isFinished: true, responses: [{outcome: 'timeout'}, {outcome: 'timeout'}]});
});

test('does not apply a late answer to the next question', () => {
    expect(answerQuestion(STARTED_ROUND, {optionIndex: 2, time: 30_000}).responses).toEqual([{outcome: 'timeout', optionIndex: null}]);
});

test('gives the next question its full time after the feedback', () => {
    expect(SECOND_QUESTION_ROUND).toMatchObject({questionIndex: 1, timer: {remainingMs: 20_000}});
});

test('finishes only after the feedback of the last question', () => {
    const round = answerQuestion(SECOND_QUESTION_ROUND, {optionIndex: 0, time: 5000});

    expect(round.isFinished).toBe(false);
    expect(advanceTimer(round, 5000 + FEEDBACK_DURATIONS_MS.wrong).isFinished).toBe(true);
});

test('lists only the missed questions', () => {
    const round = answerQuestion(SECOND_QUESTION_ROUND, {optionIndex: 0, time: 5000});

    expect(listMissedQuestions(round)).toEqual([{questionIndex: 1, question: QUESTIONS[1], response: {outcome: 'wrong', optionIndex: 0}}]);
});
