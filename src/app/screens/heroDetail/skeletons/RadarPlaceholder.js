import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {SPACING} from '#app/theme/metrics.js';

const PLOT_SIZE = 96;

/** The section label and card of a radar chart, for use inside a Skeleton. */
export function RadarPlaceholder() {
    const axisLabel = <SkeletonBlock height={12} width={48} />;

    return (
        <View style={styles.section}>
            <SkeletonBlock height={10} width={104} />
            <Card style={styles.card}>
                {axisLabel}
                <View style={styles.row}>
                    {axisLabel}
                    <View style={styles.plot}>
                        <SkeletonBlock height={PLOT_SIZE} width={PLOT_SIZE} />
                    </View>
                    {axisLabel}
                </View>
                {axisLabel}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: SPACING.md},
    card: {alignItems: 'center', gap: SPACING.xxl, paddingVertical: SPACING.xl},
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xxl},
    plot: {transform: [{rotate: '45deg'}]},
});
