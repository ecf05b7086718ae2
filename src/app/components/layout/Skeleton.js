import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useTheme} from '#app/theme/ThemeProvider.js';

const PULSE_DURATION_MS = 1400;

/** The pulsing container of a loading placeholder. Its children are SkeletonBlocks in the shape of the content. */
export function Skeleton({children, style}) {
    const {isMotionReduced} = useTheme();
    const [phase] = useState(() => new Animated.Value(0));
    const [opacity] = useState(() => phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1]}));

    useEffect(() => {
        if (isMotionReduced) {
            return undefined;
        }

        const animation = Animated.loop(Animated.timing(phase, {toValue: 1, duration: PULSE_DURATION_MS, isInteraction: false, useNativeDriver: true}));

        animation.start();

        return () => animation.stop();
    }, [isMotionReduced, phase]);

    return (
        <Animated.View accessible aria-label="Loading" role="progressbar" style={[styles.skeleton, style, {opacity}]} testID="skeleton">
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    skeleton: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
});
