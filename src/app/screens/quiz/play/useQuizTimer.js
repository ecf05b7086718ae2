import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useIsForeground} from '#app/hooks/useIsForeground.js';
import {pauseRound} from '#app/store/quiz/quizSlice.js';
import {advanceQuizTimer} from '#app/store/quiz/quizThunks.js';

const TICK_INTERVAL_MS = 100;

/** Runs the timer of the current round while `isEnabled` is true and the app is in the foreground. */
export function useQuizTimer(isEnabled) {
    const dispatch = useDispatch();
    const isRunning = useIsForeground() && isEnabled;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }

        dispatch(advanceQuizTimer());

        const timer = setInterval(() => dispatch(advanceQuizTimer()), TICK_INTERVAL_MS);

        return () => {
            clearInterval(timer);
            dispatch(pauseRound());
        };
    }, [dispatch, isRunning]);
}
