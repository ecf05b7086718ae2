import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

/** A full-width row of controls that scrolls sideways when they do not fit. */
export function ScrollRow(scrollViewProps) {
    return (
        <ScrollView
            alwaysBounceHorizontal={false}
            contentContainerStyle={styles.content}
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.row}
            {...scrollViewProps}
        />
    );
}

const styles = StyleSheet.create({
    row: {flexGrow: 0, flexShrink: 0},
    content: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN},
});
