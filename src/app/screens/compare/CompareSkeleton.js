import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {SkeletonBlocks} from '#app/components/layout/SkeletonBlocks.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {RadarPlaceholder} from '../heroDetail/skeletons/RadarPlaceholder.js';
import {getPortraitSize} from './ComparedHeroes.js';

const TABLE_NAMES = ['matchup', 'rates'];
const ROW_COUNT = 3;

export function CompareSkeleton() {
    const portraitSize = getPortraitSize(useIsCompact());
    const portrait = <SkeletonBlock height={portraitSize} radius={RADIUS.control} width={portraitSize} />;
    const name = <SkeletonBlock height={16} width="20%" />;

    return (
        <Skeleton>
            <View style={styles.heroes}>
                {portrait}
                {name}
                <View style={styles.spacer} />
                {name}
                {portrait}
            </View>
            <Divider />
            <View style={styles.sections}>
                <RadarPlaceholder />
                {TABLE_NAMES.map((tableName) => (
                    <View key={tableName} style={styles.table}>
                        <SkeletonBlock height={10} width={72} />
                        <Card style={styles.rows}>
                            <SkeletonBlocks count={ROW_COUNT} height={14} />
                        </Card>
                    </View>
                ))}
            </View>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    heroes: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    spacer: {flex: 1},
    sections: {gap: SPACING.lg, padding: SCREEN_MARGIN},
    table: {gap: SPACING.md},
    rows: {gap: SPACING.xl, padding: SPACING.lg},
});
