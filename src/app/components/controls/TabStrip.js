import {Platform, StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Text} from '../Text.js';
import {Touchable} from './Touchable.js';

/** iOS has no trait for the role `tab`, so VoiceOver would not announce it as a control. */
export const TAB_ROLE = Platform.select({ios: 'button', default: 'tab'});

/** Underlined tabs that share the available width. `options` is a list of `{value, label}`. */
export function TabStrip({options, value, onChange, style}) {
    const {colors} = useTheme();

    return (
        <View role="tablist" style={[styles.strip, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;

                return (
                    <Touchable
                        aria-label={option.label}
                        aria-selected={isSelected}
                        key={option.value}
                        onPress={() => onChange(option.value)}
                        role={TAB_ROLE}
                        style={styles.tab}>
                        <Text color={isSelected ? 'textPrimary' : 'textSecondary'} numberOfLines={1} variant="control">
                            {option.label}
                        </Text>
                        {isSelected && <View style={[styles.indicator, {backgroundColor: colors.accent}]} />}
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {flexDirection: 'row', paddingHorizontal: SPACING.sm},
    tab: {alignItems: 'center', flexGrow: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 7},
    indicator: {bottom: 0, height: 2, left: 0, position: 'absolute', right: 0},
});
