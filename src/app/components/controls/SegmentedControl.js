import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Text} from '../Text.js';
import {Touchable} from './Touchable.js';

/** `options` is a list of `{value, label}`. */
export function SegmentedControl({label, options, value, onChange, style}) {
    const {colors} = useTheme();

    return (
        <View aria-label={label} role="radiogroup" style={[styles.track, {backgroundColor: colors.surface, borderColor: colors.border}, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;

                return (
                    <Touchable
                        aria-checked={isSelected}
                        aria-label={option.label}
                        key={option.value}
                        onPress={() => onChange(option.value)}
                        role="radio"
                        style={styles.target}>
                        <View style={[styles.segment, {backgroundColor: isSelected ? colors.accent : colors.surface}]}>
                            <Text color={isSelected ? 'onAccent' : 'textSecondary'} numberOfLines={1} variant="control">
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {borderRadius: RADIUS.full, borderWidth: 1, flexDirection: 'row', paddingHorizontal: 3},
    // The negative margin extends each touch target over the track's border.
    target: {flexGrow: 1, height: TOUCH_TARGET, marginVertical: -2, paddingVertical: 5},
    segment: {alignItems: 'center', borderRadius: RADIUS.full, flex: 1, justifyContent: 'center', minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.xs},
});
