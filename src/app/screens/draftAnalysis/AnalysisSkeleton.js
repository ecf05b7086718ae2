import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {SkeletonBlocks} from '#app/components/layout/SkeletonBlocks.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

const GRID_CELL_COUNT = 24;
const PROFILE_ROW_COUNT = 4;

/** The team averages, the matchup grid and the team profile. */
export function AnalysisSkeleton() {
    const isCompact = useIsCompact();
    const averageCard = (
        <Card style={[styles.row, styles.averageCard, !isCompact && styles.tallAverageCard]}>
            <SkeletonBlocks count={2} height={36} width="32%" />
        </Card>
    );
    const label = (
        <View style={styles.label}>
            <SkeletonBlock height={10} width={96} />
        </View>
    );

    return (
        <Skeleton style={styles.skeleton}>
            {label}
            <View style={[styles.averages, !isCompact && styles.row]}>
                {averageCard}
                {averageCard}
            </View>
            {label}
            <Card style={styles.grid}>
                <SkeletonBlocks count={GRID_CELL_COUNT} height={36} width="15.5%" />
            </Card>
            {label}
            <Card style={styles.profile}>
                <SkeletonBlocks count={PROFILE_ROW_COUNT} height={8} />
            </Card>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
    label: {marginTop: SPACING.sm},
    averages: {gap: SPACING.sm},
    row: {flexDirection: 'row'},
    averageCard: {justifyContent: 'space-around'},
    tallAverageCard: {flex: 1, paddingVertical: SPACING.xl},
    grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs},
    profile: {gap: SPACING.lg, paddingVertical: SPACING.lg},
});
