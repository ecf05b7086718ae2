import {StyleSheet, View} from 'react-native';
import {Text} from '#app/components/Text.js';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {describePairScore, PairScore} from '../heroDetail/overview/PairScore.js';

export function PairScoreRow({label, pairScore}) {
    return (
        <View accessible aria-label={`${label}, ${describePairScore(pairScore)}`} style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            <PairScore pairScore={pairScore} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
    label: {flex: 1},
});
