import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/** A short label on the raised surface or, with `isTinted`, on a tint of its own colour. */
export function Badge({label, icon, color = 'textPrimary', isTinted = false, style, ...viewProps}) {
    const {fillStyles, tintStyles} = useTheme();

    return (
        <View style={[styles.badge, isTinted ? tintStyles[color] : fillStyles.surfaceRaised, style]} {...viewProps}>
            {icon && <Icon color={color} icon={icon} size={13} />}
            <Text color={color} style={styles.label} variant="captionEmphasis">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignItems: 'center',
        borderRadius: RADIUS.badge,
        flexDirection: 'row',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xxs,
    },
    label: {flexShrink: 1},
});
