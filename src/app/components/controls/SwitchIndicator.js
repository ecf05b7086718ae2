import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {PALETTES, tintColor} from '#app/theme/colors.js';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

const TRACK_WIDTH = 44;
const THUMB_SIZE = 20;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const SLIDE_DURATION_MS = 140;

/** The track and thumb of a SwitchRow, the same on every platform. */
export function SwitchIndicator({isOn}) {
    const {colors, isMotionReduced} = useTheme();
    const thumbOffset = isOn ? THUMB_TRAVEL : 0;
    const [translateX] = useState(() => new Animated.Value(thumbOffset));

    useEffect(() => {
        const duration = isMotionReduced ? 0 : SLIDE_DURATION_MS;
        const animation = Animated.timing(translateX, {toValue: thumbOffset, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true});

        animation.start();

        return () => animation.stop();
    }, [isMotionReduced, thumbOffset, translateX]);

    return (
        <View style={[styles.track, {backgroundColor: isOn ? colors.accent : tintColor(colors.textSecondary, 0.2)}]}>
            <Animated.View style={[styles.thumb, {backgroundColor: isOn ? PALETTES.light.surface : colors.textSecondary, transform: [{translateX}]}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {borderRadius: RADIUS.full, padding: TRACK_PADDING, width: TRACK_WIDTH},
    thumb: {borderRadius: RADIUS.full, height: THUMB_SIZE, width: THUMB_SIZE},
});
