import {StyleSheet, View} from 'react-native';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Segment} from './Segment.js';

/** `options` is a list of `{value, label}`. */
export function SegmentedControl({label, options, value, onChange, style}) {
    const {colors} = useTheme();

    return (
        <View aria-label={label} role="radiogroup" style={[styles.track, {backgroundColor: colors.surface, borderColor: colors.border}, style]}>
            {options.map((option) => (
                <Segment isSelected={option.value === value} key={option.value} label={option.label} onSelect={onChange} value={option.value} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {borderRadius: RADIUS.full, borderWidth: 1, flexDirection: 'row', paddingHorizontal: 3},
});
