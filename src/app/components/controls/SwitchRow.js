import {StyleSheet, Switch, View} from 'react-native';
import {PALETTES, tintColor} from '#app/theme/colors.js';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Text} from '../Text.js';
import {Touchable} from './Touchable.js';

/** A labelled switch. The whole row is the control, and the platform's switch only shows its state. */
export function SwitchRow({label, value, onChange, ...touchableProps}) {
    const {colors} = useTheme();
    const trackColor = {false: tintColor(colors.textSecondary, 0.45), true: colors.accent};

    return (
        <Touchable aria-checked={value} aria-label={label} onPress={() => onChange(!value)} role="switch" style={styles.row} {...touchableProps}>
            <Text style={styles.label}>{label}</Text>
            <View aria-hidden style={styles.indicator}>
                <Switch ios_backgroundColor={trackColor.false} thumbColor={PALETTES.light.surface} trackColor={trackColor} value={value} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
    label: {flex: 1},
    indicator: {pointerEvents: 'none'},
});
