import {StyleSheet, View} from 'react-native';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {Card} from '#app/components/layout/Card.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {SkeletonBlocks} from '#app/components/layout/SkeletonBlocks.js';
import {SkeletonRowContent} from '#app/components/layout/SkeletonRowContent.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {RADIUS, ROW_PORTRAIT_SIZE, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {TEAM_SIZE} from '#core/feed/enums.js';
import {useTeamSlotSize} from './board/TeamRow.js';

const SUGGESTION_COUNT = 3;

/** The filters, the board, the best picks and the first suggestions. */
export function DraftSkeleton() {
    const slotSize = useTeamSlotSize();
    const label = <SkeletonBlock height={10} width={56} />;
    const team = (
        <View style={styles.spreadRow}>
            <SkeletonBlocks count={TEAM_SIZE} height={slotSize} radius={RADIUS.control} width={slotSize} />
        </View>
    );

    return (
        <>
            <TabHeader title="Draft" />
            <DeferredContent placeholder={null}>
                <Skeleton style={styles.skeleton}>
                    <View style={styles.spreadRow}>
                        <SkeletonBlocks count={3} height={36} radius={RADIUS.control} width="32%" />
                    </View>
                    <Card style={styles.card}>
                        {label}
                        {team}
                        {label}
                        {team}
                        <View style={styles.bans}>
                            {label}
                            <SkeletonBlock height={20} radius={RADIUS.full} width={20} />
                        </View>
                    </Card>
                    <Card style={styles.card}>
                        <SkeletonBlock height={10} width={104} />
                        <View style={styles.spreadRow}>
                            <SkeletonBlocks count={3} height={36} radius={RADIUS.control} width="30%" />
                        </View>
                    </Card>
                    <View style={styles.tabs}>
                        <SkeletonBlocks count={2} height={14} radius={RADIUS.control} width={72} />
                    </View>
                    {Array.from({length: SUGGESTION_COUNT}, (_, rowIndex) => (
                        <View key={rowIndex} style={styles.suggestion}>
                            <SkeletonRowContent captionWidth="70%" imageSize={ROW_PORTRAIT_SIZE} titleWidth="45%" />
                            <SkeletonBlock height={ROW_PORTRAIT_SIZE} radius={RADIUS.control} width={56} />
                        </View>
                    ))}
                </Skeleton>
            </DeferredContent>
        </>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    spreadRow: {flexDirection: 'row', justifyContent: 'space-between'},
    card: {gap: SPACING.md},
    bans: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    tabs: {flexDirection: 'row', gap: SPACING.xl, paddingVertical: SPACING.md},
    suggestion: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs},
});
