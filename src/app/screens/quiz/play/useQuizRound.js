import {shallowEqual, useSelector} from 'react-redux';
import {selectRoundProgress} from '#app/store/quiz/quizSlice.js';

/** Returns the current QuizRound without its timer, so a tick does not render the caller. */
export function useQuizRound() {
    return useSelector(selectRoundProgress, shallowEqual);
}
