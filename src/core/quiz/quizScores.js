/** @typedef {import('./quizScoresRecord.js').QuizScore} QuizScore */

function isSameQuiz(quizScore, {mode, length}) {
    return quizScore.mode === mode && quizScore.length === length;
}

/**
 * Returns 0 for a quiz that was never played.
 *
 * @param {QuizScore[]} quizScores
 * @param {{mode: string, length: number}} quiz
 */
export function getBestScore(quizScores, quiz) {
    return quizScores.find((quizScore) => isSameQuiz(quizScore, quiz))?.best ?? 0;
}

/** @returns {QuizScore[]} `quizScores` after a quiz that ended at `time`. */
export function addScore(quizScores, {mode, length, score, time}) {
    const otherScores = quizScores.filter((quizScore) => !isSameQuiz(quizScore, {mode, length}));
    const best = Math.max(getBestScore(quizScores, {mode, length}), score);

    return [...otherScores, {mode, length, best, lastPlayed: new Date(time).toISOString()}];
}
