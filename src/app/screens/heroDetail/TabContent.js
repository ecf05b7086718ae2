import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

/** The margins and gaps of a sub-tab's sections. */
export function TabContent({children}) {
    return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
    content: {gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm},
});
