import {StyleSheet, View} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {RadarPlaceholder} from '../heroDetail/skeletons/RadarPlaceholder.js';

export function CompareSkeleton() {
    const portrait = <SkeletonBlock height={52} radius={RADIUS.control} width={52} />;
    const name = <SkeletonBlock height={16} width="20%" />;

    return (
        <Skeleton style={styles.skeleton}>
            <View style={styles.heroes}>
                {portrait}
                {name}
                <View style={styles.spacer} />
                {name}
                {portrait}
            </View>
            <RadarPlaceholder />
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.xxl, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    heroes: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    spacer: {flex: 1},
});
