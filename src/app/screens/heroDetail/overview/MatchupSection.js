import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Section} from '#app/components/layout/Section.js';
import {InfoButton} from '#app/components/overlays/InfoButton.js';
import {COMPACT_ROW_PORTRAIT_SIZE, SPACING} from '#app/theme/metrics.js';
import {SectionFeedContent} from '../SectionFeedContent.js';
import {RowCardSkeleton} from '../skeletons/RowCardSkeleton.js';

const EXPLANATION =
    'A score is how many points a hero’s win rate moves against an enemy or beside an ally: +2.0 turns 50% into 52%. ' +
    'A low sample has fewer than 100 matches, so it may be luck. ' +
    'The rank comes from the Meta tab and the date range from Draft.';

/** A section of pair scores, with their filter and explanation. Renders `children(matrix)` once `feed` has loaded. */
export function MatchupSection({label, feed, filterLabel, children}) {
    const {matrix} = feed.bodies;
    const accessory = (
        <View style={styles.accessory}>
            <Caption style={styles.filterLabel}>{filterLabel}</Caption>
            <InfoButton explanation={EXPLANATION} title="How matchups work" />
        </View>
    );

    return (
        <Section accessory={accessory} label={label} testID="matchup-section">
            <SectionFeedContent feed={feed} skeleton={<RowCardSkeleton imageSize={COMPACT_ROW_PORTRAIT_SIZE} />}>
                {() => children(matrix)}
            </SectionFeedContent>
            {matrix?.heroIds.length > 0 && !matrix.hasMatchCounts && <Caption>The sample size of these scores is unknown.</Caption>}
        </Section>
    );
}

const styles = StyleSheet.create({
    accessory: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm},
    filterLabel: {flex: 1, textAlign: 'right'},
});
