import {useCallback, useState} from 'react';

/** A page that keeps ending the web view's process is reported as failed, so it cannot reload forever. */
export const MAX_AUTOMATIC_RESTART_COUNT = 2;

/** Tracks the attempts to load a web view. Each attempt has a new `key`, which remounts the view. */
export function useLoadAttempt() {
    const [{retryCount, restartCount, hasError}, setAttempt] = useState({retryCount: 0, restartCount: 0, hasError: false});

    return {
        key: `${retryCount}-${restartCount}`,
        hasFailed: hasError || restartCount > MAX_AUTOMATIC_RESTART_COUNT,
        reportError: useCallback(() => setAttempt((attempt) => ({...attempt, hasError: true})), []),
        reportProcessExit: () => setAttempt((attempt) => ({...attempt, restartCount: attempt.restartCount + 1})),
        retryLoad: () => setAttempt({retryCount: retryCount + 1, restartCount: 0, hasError: false}),
    };
}
