import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

/** Keeps a screen's main action in view below its scrolling content. */
export function ActionFooter({children}) {
    return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
    footer: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm},
});
