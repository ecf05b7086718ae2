import {StyleSheet, View} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {GRID_GAP, useThumbnailSize} from './gridLayout.js';

const TILE_COUNT = 8;

export function FanArtSkeleton() {
    const thumbnailSize = useThumbnailSize();

    return (
        <Skeleton style={styles.grid}>
            {Array.from({length: TILE_COUNT}, (_, tileIndex) => (
                <View key={tileIndex} style={styles.tile}>
                    <SkeletonBlock radius={RADIUS.card} {...thumbnailSize} />
                    <SkeletonBlock height={12} width={104} />
                    <SkeletonBlock height={10} width={56} />
                </View>
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    tile: {gap: SPACING.sm},
});
