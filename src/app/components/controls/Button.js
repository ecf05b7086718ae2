import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from '../Icon.js';
import {Text} from '../Text.js';
import {Touchable} from './Touchable.js';

const VARIANT_COLORS = {
    primary: {fillColor: 'accent', labelColor: 'onAccent'},
    secondary: {fillColor: 'surfaceRaised', labelColor: 'textPrimary'},
    danger: {fillColor: 'negative', labelColor: 'onAccent'},
    text: {fillColor: null, labelColor: 'accent'},
};

/** `isCompact` suits a header. `isBusy` shows a spinner and ignores presses. */
export function Button({label, icon, variant = 'primary', isCompact = false, isBusy = false, onPress, style, ...touchableProps}) {
    const {colors} = useTheme();
    const {fillColor, labelColor} = VARIANT_COLORS[variant];
    const fillStyle = fillColor && [isCompact ? styles.compactFill : styles.regularFill, {backgroundColor: colors[fillColor]}];

    return (
        <Touchable aria-busy={isBusy} aria-label={label} onPress={isBusy ? null : onPress} style={[styles.target, style]} {...touchableProps}>
            <View style={[styles.content, fillStyle]}>
                {isBusy && <ActivityIndicator color={colors[labelColor]} />}
                {!isBusy && icon && <Icon color={labelColor} icon={icon} size={isCompact ? 16 : 18} />}
                <Text color={labelColor} style={styles.label} variant={isCompact ? 'control' : 'emphasis'}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {justifyContent: 'center', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
    content: {alignItems: 'center', borderRadius: RADIUS.card, flexDirection: 'row', gap: 6, justifyContent: 'center'},
    regularFill: {minHeight: 50, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
    compactFill: {minHeight: 34, paddingHorizontal: SPACING.lg},
    label: {flexShrink: 1, textAlign: 'center'},
});
