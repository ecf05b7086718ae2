import {useMemo} from 'react';
import {Animated} from 'react-native';
import {useEntranceProgress} from '#app/hooks/useEntranceProgress.js';

/** Fades and scales its children in when it mounts. Change its `key` to play the animation again. */
export function EntranceView({initialScale = 0.85, delayMs, isEnabled, style, ...viewProps}) {
    const progress = useEntranceProgress({delayMs, isEnabled});
    const animatedStyle = useMemo(
        () => ({
            opacity: progress.interpolate({inputRange: [0, 1], outputRange: [0.3, 1]}),
            transform: [{scale: progress.interpolate({inputRange: [0, 1], outputRange: [initialScale, 1]})}],
        }),
        [initialScale, progress],
    );

    return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
