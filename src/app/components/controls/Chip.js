import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from '../Icon.js';
import {Text} from '../Text.js';
import {Touchable} from './Touchable.js';

/** One option of a group or, with the role `checkbox`, an independent filter. */
export function Chip({label, icon, isSelected, role = 'radio', ...touchableProps}) {
    const {colors} = useTheme();
    const labelColor = isSelected ? 'onAccent' : 'textSecondary';
    const fillStyle = isSelected ? {backgroundColor: colors.accent, borderColor: colors.accent} : {backgroundColor: colors.surface, borderColor: colors.border};

    return (
        <Touchable aria-checked={isSelected} aria-label={label} role={role} style={styles.target} {...touchableProps}>
            <View style={[styles.chip, fillStyle]}>
                {icon && <Icon color={labelColor} icon={icon} isFilled={isSelected} size={14} />}
                <Text color={labelColor} variant="detailEmphasis">
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {justifyContent: 'center', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
    chip: {
        alignItems: 'center',
        borderRadius: RADIUS.full,
        borderWidth: 1,
        flexDirection: 'row',
        gap: SPACING.xs,
        justifyContent: 'center',
        minHeight: 34,
        paddingHorizontal: 13,
    },
});
