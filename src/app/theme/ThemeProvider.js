import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, Appearance, StatusBar, useColorScheme} from 'react-native';
import {PALETTES} from './colors.js';
import {COLOR_STYLES} from './colorStyles.js';

const ThemeContext = createContext(null);

/** @returns {{scheme: 'dark' | 'light', colors: typeof PALETTES.dark, isMotionReduced: boolean} & import('./colorStyles.js').ColorStyles} */
export function useTheme() {
    return useContext(ThemeContext);
}

function useIsMotionReduced() {
    // Motion stays off until the system has answered.
    const [isMotionReduced, setIsMotionReduced] = useState(true);

    useEffect(() => {
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);

        AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);

        return () => subscription.remove();
    }, []);

    return isMotionReduced;
}

/** @param {{preference: 'dark' | 'light' | 'system'}} props */
export function ThemeProvider({preference, children}) {
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const scheme = preference === 'system' ? systemScheme : preference;
    const isMotionReduced = useIsMotionReduced();
    const theme = useMemo(() => ({scheme, colors: PALETTES[scheme], ...COLOR_STYLES[scheme], isMotionReduced}), [isMotionReduced, scheme]);

    // The keyboard and the system dialogs take their colours from this setting.
    useEffect(() => {
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }, [preference]);

    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            {children}
        </ThemeContext>
    );
}
