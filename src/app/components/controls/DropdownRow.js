import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {MAX_FONT_SCALE} from '#app/theme/typography.js';
import {Dropdown} from './Dropdown.js';

const GAP = 6;

/** Estimated widths in points: of a Dropdown without its label and icon, of the icon, and of an average character. The widest density is first. */
const DENSITIES = [
    {name: 'regular', frameWidth: 39, iconWidth: 21, characterWidth: 7.2},
    {name: 'compact', frameWidth: 34, iconWidth: 0, characterWidth: 6.9},
];

function estimateWidth(dropdowns, {frameWidth, iconWidth, characterWidth}, fontScale) {
    const widths = dropdowns.map(({icon, options, value}) => {
        const {label} = options.find((option) => option.value === value);

        return frameWidth + (icon ? iconWidth : 0) + label.length * characterWidth * fontScale;
    });

    return widths.reduce((totalWidth, width) => totalWidth + GAP + width);
}

/** Shows `dropdowns`, a list of Dropdown props, at the widest density that fits on one line. When none fits, the row wraps. */
export function DropdownRow({dropdowns}) {
    const {width, fontScale} = useWindowDimensions();
    const fitsRow = (density) => estimateWidth(dropdowns, density, Math.min(fontScale, MAX_FONT_SCALE)) <= width - 2 * SCREEN_MARGIN;
    const densityName = DENSITIES.find(fitsRow)?.name ?? 'condensed';

    return (
        <View style={styles.row}>
            {dropdowns.map((dropdownProps) => (
                <Dropdown density={densityName} key={dropdownProps.label} {...dropdownProps} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {columnGap: GAP, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SCREEN_MARGIN},
});
