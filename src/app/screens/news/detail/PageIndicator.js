import {StyleSheet, View} from 'react-native';
import {tintColor} from '#app/theme/colors.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

const DOT_SIZE = 6;

export function PageIndicator({index, pageCount}) {
    const {colors} = useTheme();
    const currentDotStyle = [styles.dot, styles.currentDot, {backgroundColor: colors.accent}];
    const otherDotStyle = [styles.dot, {backgroundColor: tintColor(colors.textSecondary, 0.7)}];

    return (
        <View accessible aria-label={`Page ${index + 1} of ${pageCount}`} role="img" style={styles.dots} testID="page-indicator">
            {Array.from({length: pageCount}, (_, pageIndex) => (
                <View key={pageIndex} style={pageIndex === index ? currentDotStyle : otherDotStyle} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    dots: {flexDirection: 'row', flexWrap: 'wrap', gap: DOT_SIZE, justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN},
    dot: {borderRadius: RADIUS.full, height: DOT_SIZE, width: DOT_SIZE},
    currentDot: {width: SPACING.lg},
});
