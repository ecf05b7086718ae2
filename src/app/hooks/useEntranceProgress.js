import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useTheme} from '#app/theme/ThemeProvider.js';

const DURATION_MS = 200;

/** Returns a value that animates from 0 to 1 on the native driver after mounting. It starts at 1 with Reduce Motion or when `isEnabled` is false. */
export function useEntranceProgress({delayMs = 0, isEnabled = true} = {}) {
    const {isMotionReduced} = useTheme();
    const [{progress, animation}] = useState(() => {
        if (isMotionReduced || !isEnabled) {
            return {progress: new Animated.Value(1), animation: null};
        }

        const value = new Animated.Value(0);
        const config = {toValue: 1, duration: DURATION_MS, delay: delayMs, easing: Easing.out(Easing.cubic), useNativeDriver: true};

        return {progress: value, animation: Animated.timing(value, config)};
    });

    useEffect(() => {
        animation?.start();

        return () => animation?.stop();
    }, [animation]);

    return progress;
}
