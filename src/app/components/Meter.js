import {StyleSheet, View} from 'react-native';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

/** A horizontal bar that is filled to `fraction`, from the left or, with `isReversed`, from the right. */
export function Meter({fraction, color = 'accent', isReversed = false, style, ...viewProps}) {
    const {fillStyles} = useTheme();

    return (
        <View style={[styles.track, isReversed && styles.reversed, fillStyles.border, style]} {...viewProps}>
            <View style={[styles.fill, fillStyles[color], {width: `${fraction * 100}%`}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {borderRadius: RADIUS.full, flexDirection: 'row', height: 4},
    reversed: {justifyContent: 'flex-end'},
    fill: {borderRadius: RADIUS.full},
});
