import {createSlice, original} from '@reduxjs/toolkit';
import {advanceTimer, answerQuestion, createRound, pauseTimer} from '#core/quiz/quizRound.js';
import {QUIZ_LENGTHS, QUIZ_MODES} from '#core/quiz/quizRules.js';

/**
 * The last fully answered round. It outlives the start of the next round, because its screen is still sliding out then.
 *
 * @typedef {object} QuizResult
 * @property {string} mode
 * @property {number} length
 * @property {number} score
 * @property {object[]} missedQuestions
 * @property {boolean} isNewBest
 * @property {'writeFailed' | 'unreadable' | 'newer' | null} saveFailure
 */

export const quizSlice = createSlice({
    name: 'quiz',
    initialState: {setup: {mode: QUIZ_MODES[0], length: QUIZ_LENGTHS[0]}, round: null, result: null},
    reducers: {
        updateQuizSetup(state, {payload: changes}) {
            Object.assign(state.setup, changes);
        },
        startRound(state, {payload}) {
            state.round = createRound(payload);
        },
        advanceRound(state, {payload: time}) {
            state.round = advanceTimer(original(state.round), time);
        },
        pauseRound(state) {
            state.round = pauseTimer(original(state.round));
        },
        recordAnswer(state, {payload}) {
            state.round = answerQuestion(original(state.round), payload);
        },
        updateQuizResult(state, {payload: changes}) {
            state.result = {...state.result, ...changes};
        },
    },
    selectors: {
        selectQuizSetup: (state) => state.setup,
        selectQuizResult: (state) => state.result,
        selectRemainingSeconds: (state) => Math.ceil(state.round.timer.remainingMs / 1000),

        /** Omits the timer, so that the value is shallowly equal between ticks. */
        selectRoundProgress: ({round: {mode, questions, responses, questionIndex, isFinished}}) => ({mode, questions, responses, questionIndex, isFinished}),
    },
});

export const {updateQuizSetup, startRound, advanceRound, pauseRound, recordAnswer, updateQuizResult} = quizSlice.actions;
export const {selectQuizSetup, selectQuizResult, selectRemainingSeconds, selectRoundProgress} = quizSlice.selectors;
