import {StyleSheet, View} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {THUMBNAIL_SIZE} from './newsMetrics.js';

const ROW_COUNT = 5;

export function NewsSkeleton() {
    return (
        <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={264} radius={RADIUS.card} />
            {Array.from({length: ROW_COUNT}, (_, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    <SkeletonBlock radius={RADIUS.control} {...THUMBNAIL_SIZE} />
                    <View style={styles.text}>
                        <SkeletonBlock height={10} width="30%" />
                        <SkeletonBlock height={14} width="90%" />
                        <SkeletonBlock height={10} width="40%" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md},
    text: {flex: 1, gap: SPACING.sm},
});
