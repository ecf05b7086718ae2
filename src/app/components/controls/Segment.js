import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';
import {Text} from '../Text.js';
import {Touchable} from './Touchable.js';

/** One option of a SegmentedControl. */
export const Segment = memo(function Segment({value, label, isSelected, onSelect}) {
    const {fillStyles} = useTheme();

    return (
        <Touchable aria-checked={isSelected} aria-label={label} onPress={() => onSelect(value)} role="radio" style={styles.target}>
            <View style={[styles.segment, isSelected ? fillStyles.accent : fillStyles.surface]}>
                <Text color={isSelected ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} numberOfLines={1} variant="control">
                    {label}
                </Text>
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    // The negative margin extends the touch target over the track's border.
    target: {flexGrow: 1, height: TOUCH_TARGET, marginVertical: -2, paddingVertical: 5},
    segment: {alignItems: 'center', borderRadius: RADIUS.full, flex: 1, justifyContent: 'center', minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.xs},
});
