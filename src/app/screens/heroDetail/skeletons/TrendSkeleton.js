import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';

/** The loading placeholder for a RateHistoryCard: its selector, its figure and the grid lines of its chart. */
export function TrendSkeleton() {
    return (
        <Skeleton>
            <Card style={styles.card}>
                <SkeletonBlock height={40} radius={RADIUS.full} />
                <View style={styles.row}>
                    <SkeletonBlock height={24} width={60} />
                    <SkeletonBlock height={12} width="45%" />
                </View>
                <View style={styles.chart}>
                    <Divider />
                    <Divider />
                    <Divider />
                </View>
                <View style={[styles.row, styles.dates]}>
                    <SkeletonBlock height={10} width={44} />
                    <SkeletonBlock height={10} width={44} />
                </View>
            </Card>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    card: {gap: SPACING.md},
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    chart: {height: 124, justifyContent: 'space-between'},
    dates: {justifyContent: 'space-between'},
});
