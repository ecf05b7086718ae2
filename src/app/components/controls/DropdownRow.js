import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {MAX_FONT_SCALE} from '#app/theme/typography.js';
import {Dropdown} from './Dropdown.js';
import {selectDensity} from './dropdownDensities.js';

const GAP = 6;

/** Shows `dropdowns`, a list of Dropdown props, at the widest density that fits on one line. When none fits, the row wraps. */
export function DropdownRow({dropdowns}) {
    const {width, fontScale} = useWindowDimensions();
    const availableWidth = width - 2 * SCREEN_MARGIN - (dropdowns.length - 1) * GAP;
    const density = selectDensity(dropdowns, availableWidth, Math.min(fontScale, MAX_FONT_SCALE));

    return (
        <View style={styles.row}>
            {dropdowns.map((dropdownProps) => (
                <Dropdown density={density} key={dropdownProps.label} {...dropdownProps} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {columnGap: GAP, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SCREEN_MARGIN},
});
