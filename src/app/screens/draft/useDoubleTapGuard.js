import {useCallback, useEffect, useRef} from 'react';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Wraps an `onPress` that moves another hero's control to the tapped position. The returned function ignores calls for
 * DOUBLE_TAP_TIMEOUT_MS after each call that was made while `isEnabled` was true.
 */
export function useDoubleTapGuard(onPress, isEnabled = true) {
    const timerRef = useRef(null);
    const clearTimer = useCallback(() => {
        clearTimeout(timerRef.current);
        timerRef.current = null;
    }, []);

    useEffect(() => clearTimer, [clearTimer]);

    return useCallback(
        (...pressArguments) => {
            if (timerRef.current !== null) {
                return;
            }

            if (isEnabled) {
                timerRef.current = setTimeout(clearTimer, DOUBLE_TAP_TIMEOUT_MS);
            }

            onPress(...pressArguments);
        },
        [clearTimer, isEnabled, onPress],
    );
}
