import {createQuestions, listPortraitPaths} from '#core/quiz/questions.js';
import {calculateScore, isFullyAnswered, listMissedQuestions} from '#core/quiz/quizRound.js';
import {addScore, getBestScore} from '#core/quiz/quizScores.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {saveRecord} from '../records/recordThunks.js';
import {advanceRound, recordAnswer, selectQuizResult, selectRoundProgress, startRound, updateQuizResult} from './quizSlice.js';

/**
 * Also downloads the portraits of the round, so that later questions do not spend their time on loading.
 *
 * @param {import('#core/quiz/questionPool.js').QuestionPool} pool
 */
export function startQuiz(pool, length) {
    return (dispatch, getState, {mediaCache, randomSource}) => {
        const questions = createQuestions(pool, length, randomSource);

        dispatch(startRound({mode: pool.mode, questions}));
        listPortraitPaths(questions).forEach((path) => mediaCache.downloadImage(path));
    };
}

/** Saves the score of the last result, and notes on the result whether it is a new best or why it was not saved. */
export function saveQuizScore() {
    return async (dispatch, getState, {clock}) => {
        const {mode, length, score} = selectQuizResult(getState());
        let previousBest;

        function updateScores(quizScores) {
            previousBest = getBestScore(quizScores, {mode, length});

            return addScore(quizScores, {mode, length, score, time: clock.getTime()});
        }

        const saveResult = await dispatch(saveRecord(quizScoresRecord, updateScores));

        dispatch(updateQuizResult(saveResult === 'saved' ? {isNewBest: score > previousBest, saveFailure: null} : {saveFailure: saveResult}));
    };
}

/** Dispatches `action` and, if that answers the last question, saves the score without waiting for the feedback to end. */
function updateRound(action) {
    return (dispatch, getState) => {
        const wasFullyAnswered = isFullyAnswered(selectRoundProgress(getState()));

        dispatch(action);

        const round = selectRoundProgress(getState());

        if (!wasFullyAnswered && isFullyAnswered(round)) {
            const summary = {mode: round.mode, length: round.questions.length, score: calculateScore(round), missedQuestions: listMissedQuestions(round)};

            dispatch(updateQuizResult({...summary, isNewBest: false, saveFailure: null}));
            dispatch(saveQuizScore());
        }
    };
}

export function advanceQuizTimer() {
    return (dispatch, getState, {clock}) => dispatch(updateRound(advanceRound(clock.getTime())));
}

export function submitAnswer(optionIndex) {
    return (dispatch, getState, {clock}) => dispatch(updateRound(recordAnswer({optionIndex, time: clock.getTime()})));
}
