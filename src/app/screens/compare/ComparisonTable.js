import {StyleSheet, View} from 'react-native';
import {ListCard} from '#app/components/layout/ListCard.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Meter} from '#app/components/Meter.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {HERO_COLORS} from './heroColors.js';

function renderValue({text, isLower}, color, style) {
    return (
        <Text color={isLower ? 'textSecondary' : color} style={[styles.value, style]} variant="number">
            {text}
        </Text>
    );
}

/** @param {{rows: import('#core/heroDetail/comparison.js').ComparisonRow[]}} props */
export function ComparisonTable({rows, emptyIcon, emptyMessage}) {
    const [firstColor, secondColor] = HERO_COLORS;

    if (rows.length === 0) {
        return <MessageCard icon={emptyIcon} message={emptyMessage} />;
    }

    return (
        <ListCard>
            {rows.map(({label, cells: [first, second]}) => (
                <View accessible aria-label={`${label}: ${first.text} versus ${second.text}`} key={label} style={styles.row}>
                    <View style={styles.line}>
                        {renderValue(first, firstColor)}
                        <Text color="textSecondary" style={styles.label} variant="detail">
                            {label}
                        </Text>
                        {renderValue(second, secondColor, styles.secondValue)}
                    </View>
                    <View style={styles.line}>
                        <Meter color={firstColor} fraction={first.fraction} isReversed style={[styles.meter, first.isLower && styles.lowerMeter]} />
                        <Meter color={secondColor} fraction={second.fraction} style={[styles.meter, second.isLower && styles.lowerMeter]} />
                    </View>
                </View>
            ))}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    row: {gap: SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm},
    line: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
    value: {minWidth: 56},
    secondValue: {textAlign: 'right'},
    label: {flex: 1, textAlign: 'center'},
    meter: {flex: 1},
    lowerMeter: {opacity: 0.45},
});
