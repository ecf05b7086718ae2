import {StyleSheet, View} from 'react-native';
import {RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {Skeleton} from '../layout/Skeleton.js';
import {SkeletonBlock} from '../layout/SkeletonBlock.js';

const TILE_COUNT = 20;

export function HeroGridSkeleton() {
    return (
        <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={TOUCH_TARGET} radius={RADIUS.control} />
            <SkeletonBlock height={32} radius={RADIUS.full} />
            <SkeletonBlock height={32} radius={RADIUS.full} />
            <View style={styles.grid}>
                {Array.from({length: TILE_COUNT}, (_, tileIndex) => (
                    <View key={tileIndex} style={styles.tile}>
                        <SkeletonBlock height={76} radius={RADIUS.card} width="100%" />
                        <SkeletonBlock height={12} width="65%" />
                    </View>
                ))}
            </View>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xl},
    tile: {alignItems: 'center', gap: SPACING.sm, width: '23%'},
});
