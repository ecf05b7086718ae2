import {StyleSheet, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {ABILITY_LABELS} from '#core/format/labels.js';
import {Text} from '../Text.js';

export function RadarAxisLabel({abilityKey, series}) {
    return (
        <View style={styles.label} testID={`radar-axis-${abilityKey}`}>
            <Text color="textSecondary" variant="caption">
                {ABILITY_LABELS[abilityKey]}
            </Text>
            <View style={styles.scores}>
                {series.map(({scores, color}, seriesIndex) => (
                    <Text color={series.length > 1 ? color : 'textPrimary'} key={seriesIndex} variant="number">
                        {scores[abilityKey]}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    label: {alignItems: 'center'},
    scores: {flexDirection: 'row', gap: SPACING.sm},
});
