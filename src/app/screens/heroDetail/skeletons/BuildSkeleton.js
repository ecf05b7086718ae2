import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {SkeletonBlocks} from '#app/components/layout/SkeletonBlocks.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {BUILD_ITEM_COUNT} from '#core/feed/enums.js';

const CARD_COUNT = 2;
const ITEM_SIZE = 48;

export function BuildSkeleton() {
    const itemRowCount = useIsCompact() ? 2 : 1;

    return (
        <Skeleton style={styles.cards}>
            {Array.from({length: CARD_COUNT}, (_, cardIndex) => (
                <Card key={cardIndex} style={styles.cards}>
                    <View style={styles.row}>
                        <SkeletonBlock height={16} width="50%" />
                        <SkeletonBlock height={20} width={68} />
                    </View>
                    {Array.from({length: itemRowCount}, (__, rowIndex) => (
                        <View key={rowIndex} style={styles.items}>
                            <SkeletonBlocks count={BUILD_ITEM_COUNT / itemRowCount} height={ITEM_SIZE} radius={RADIUS.control} width={ITEM_SIZE} />
                        </View>
                    ))}
                    <Divider />
                    <View style={styles.footer}>
                        <SkeletonBlock height={16} width="28%" />
                        <SkeletonBlock height={16} width="20%" />
                    </View>
                </Card>
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    cards: {gap: SPACING.lg},
    row: {alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between'},
    items: {flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -SPACING.xs, paddingBottom: SPACING.sm},
    footer: {flexDirection: 'row', justifyContent: 'space-between', paddingBottom: SPACING.xs, paddingRight: '28%'},
});
