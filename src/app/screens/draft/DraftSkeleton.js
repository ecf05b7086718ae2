import {StyleSheet} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {RADIUS, ROW_HEIGHT, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

const ROW_COUNT = 4;

export function DraftSkeleton() {
    return (
        <>
            <TabHeader title="Draft" />
            <Skeleton style={styles.skeleton}>
                <SkeletonBlock height={36} radius={RADIUS.control} width="85%" />
                <SkeletonBlock height={240} radius={RADIUS.card} />
                <SkeletonBlock height={88} radius={RADIUS.card} />
                {Array.from({length: ROW_COUNT}, (_, rowIndex) => (
                    <SkeletonBlock height={ROW_HEIGHT} key={rowIndex} radius={RADIUS.control} />
                ))}
            </Skeleton>
        </>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
});
