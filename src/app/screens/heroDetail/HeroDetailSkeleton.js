import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {SkeletonBlocks} from '#app/components/layout/SkeletonBlocks.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {getHeaderPortraitSize} from './header/HeroHeader.js';
import {RadarPlaceholder} from './skeletons/RadarPlaceholder.js';
import {RatesPlaceholder} from './skeletons/RatesPlaceholder.js';

const ATTRIBUTE_COUNT = 5;
const TAB_WIDTHS = ['17%', '11%', '12%', '13%', '9%', '16%'];

export function HeroDetailSkeleton() {
    const portraitSize = getHeaderPortraitSize(useIsCompact());

    return (
        <Skeleton style={styles.skeleton}>
            <View style={styles.identity}>
                <SkeletonBlock height={portraitSize} radius={RADIUS.sheet} width={portraitSize} />
                <View style={styles.text}>
                    <SkeletonBlock height={30} width="60%" />
                    <SkeletonBlock height={18} width="80%" />
                    <SkeletonBlock height={12} width="50%" />
                </View>
            </View>
            <RatesPlaceholder />
            <View style={styles.tabs}>
                {TAB_WIDTHS.map((width) => (
                    <SkeletonBlock height={14} key={width} width={width} />
                ))}
            </View>
            <Divider style={styles.divider} />
            <RadarPlaceholder />
            <Card style={styles.attributes}>
                <SkeletonBlocks count={ATTRIBUTE_COUNT} height={14} />
            </Card>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN},
    identity: {alignItems: 'center', flexDirection: 'row', gap: SPACING.lg},
    text: {flex: 1, gap: SPACING.sm},
    tabs: {flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xl},
    attributes: {gap: SPACING.xl, padding: SPACING.lg},
    divider: {marginHorizontal: -SCREEN_MARGIN},
});
