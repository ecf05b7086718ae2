import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

/** The scrolling body of a screen: the screen margin around its children and a regular gap between them. */
export function ScrollContent({contentContainerStyle, ...scrollViewProps}) {
    return <ScrollView contentContainerStyle={[styles.content, contentContainerStyle]} keyboardShouldPersistTaps="handled" {...scrollViewProps} />;
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
});
