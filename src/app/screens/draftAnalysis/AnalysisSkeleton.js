import {StyleSheet} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

export function AnalysisSkeleton() {
    return (
        <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={96} radius={RADIUS.card} />
            <SkeletonBlock height={260} radius={RADIUS.card} />
            <SkeletonBlock height={140} radius={RADIUS.card} />
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.xl, padding: SCREEN_MARGIN},
});
