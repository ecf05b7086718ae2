import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {tintColor} from '#app/theme/colors.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/** Shows and announces the outcome of an action. Unlike a toast, it stays on the screen. */
export function Notice({isError, title, message, style, testID}) {
    const {colors} = useTheme();
    const color = isError ? 'negative' : 'positive';

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    }, [message, title]);

    return (
        <View accessible style={[styles.notice, {backgroundColor: tintColor(colors[color])}, style]} testID={testID}>
            <Icon color={color} icon={isError ? CircleAlert : CircleCheck} size={18} />
            <View style={styles.text}>
                <Text color={color} variant="control">
                    {title}
                </Text>
                <Text variant="detail">{message}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {borderRadius: RADIUS.control, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md},
    text: {flex: 1, gap: SPACING.xxs},
});
