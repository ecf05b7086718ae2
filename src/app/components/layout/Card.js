import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

export function Card({isPadded = true, style, ...viewProps}) {
    const {colors} = useTheme();

    return <View style={[styles.card, isPadded && styles.padded, {backgroundColor: colors.surface, borderColor: colors.border}, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: {borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden'},
    padded: {padding: SPACING.md},
});
