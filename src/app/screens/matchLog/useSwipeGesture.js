import {useEffect, useMemo, useState} from 'react';
import {Animated, Easing, PanResponder} from 'react-native';
import {useTheme} from '#app/theme/ThemeProvider.js';

const MIN_SWIPE_DISTANCE = 10;
const MIN_HORIZONTAL_RATIO = 2;
const VELOCITY_PROJECTION_MS = 120;
const SETTLE_DURATION_MS = 180;

/** A vertical drag belongs to the list, and a rightward drag on a closed row to the iOS back gesture. */
function isRowSwipe({dx, dy}, isOpen) {
    return Math.abs(dx) > MIN_SWIPE_DISTANCE && Math.abs(dx) > Math.abs(dy) * MIN_HORIZONTAL_RATIO && (dx < 0 || isOpen);
}

/**
 * Moves a row with a horizontal drag, then settles it at 0 or, when `isOpen`, at `-openWidth`. `isDisplaced` is true until it is back at 0.
 * The callbacks must be stable during a drag. `onSwipeEnd` receives `rowId` and whether the row should be open.
 */
export function useSwipeGesture({rowId, isOpen, openWidth, onSwipeStart, onSwipeEnd}) {
    const {isMotionReduced} = useTheme();
    const [translateX] = useState(() => new Animated.Value(0));
    const [phase, setPhase] = useState('closed');
    // Restarts the settling when a drag starts and ends between two renders, which leaves `phase` unchanged.
    const [releaseCount, setReleaseCount] = useState(0);
    const settledOffset = isOpen ? -openWidth : 0;

    const {panHandlers} = useMemo(() => {
        function endSwipe(shouldOpen) {
            setPhase('released');
            setReleaseCount((count) => count + 1);
            onSwipeEnd(rowId, shouldOpen);
        }

        return PanResponder.create({
            onMoveShouldSetPanResponderCapture: (event, gesture) => isRowSwipe(gesture, isOpen),
            onPanResponderGrant() {
                setPhase('dragging');
                onSwipeStart(rowId);
            },
            onPanResponderMove: (event, {dx}) => translateX.setValue(Math.min(0, Math.max(-openWidth, settledOffset + dx))),
            onPanResponderTerminationRequest: () => false,
            onPanResponderRelease: (event, {dx, vx}) => endSwipe(settledOffset + dx + vx * VELOCITY_PROJECTION_MS < -openWidth / 2),
            // The native list cancels the touch when it starts to scroll before the grant reaches it.
            onPanResponderTerminate: () => endSwipe(false),
        });
    }, [isOpen, onSwipeEnd, onSwipeStart, openWidth, rowId, settledOffset, translateX]);

    useEffect(() => {
        if (phase !== 'released') {
            return undefined;
        }

        const duration = isMotionReduced ? 0 : SETTLE_DURATION_MS;
        const animation = Animated.timing(translateX, {toValue: settledOffset, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true});

        animation.start(({finished}) => {
            if (finished && settledOffset === 0) {
                setPhase('closed');
            }
        });

        return () => animation.stop();
    }, [isMotionReduced, phase, releaseCount, settledOffset, translateX]);

    return {panHandlers, translateX, isDisplaced: phase !== 'closed'};
}
