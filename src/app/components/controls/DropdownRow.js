import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';

/** A full-width row of Dropdowns. It wraps, so that every selected value stays visible. */
export function DropdownRow({children}) {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: {columnGap: 6, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SCREEN_MARGIN},
});
