import {StyleSheet, View} from 'react-native';
import {Meter} from '#app/components/Meter.js';
import {Text} from '#app/components/Text.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';
import {formatRate} from '#core/format/numbers.js';

const MIN_METER_FRACTION = 0.1;

export function getRateColumnWidth(isCompact) {
    return isCompact ? 45 : 54;
}

/** One rate of a Meta row. With a `meterFraction`, a bar below it shows its position among the other heroes. */
export function RateCell({rate, color, meterFraction, isCompact}) {
    return (
        <View style={isCompact ? styles.compactCell : styles.cell}>
            <Text color={color} maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} variant={isCompact ? 'numberSmall' : 'number'}>
                {formatRate(rate)}
            </Text>
            {meterFraction !== null && (
                <Meter color={color} fraction={Math.max(meterFraction, MIN_METER_FRACTION)} style={[styles.meter, isCompact && styles.compactMeter]} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: {alignItems: 'flex-end', minWidth: getRateColumnWidth(false)},
    compactCell: {alignItems: 'flex-end', minWidth: getRateColumnWidth(true)},
    meter: {marginBottom: -4, width: 42},
    compactMeter: {width: 34},
});
