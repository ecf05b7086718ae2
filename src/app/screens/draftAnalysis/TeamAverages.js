import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Card} from '#app/components/layout/Card.js';
import {Section} from '#app/components/layout/Section.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING} from '#app/theme/metrics.js';
import {SIDE_LABELS} from '#core/draft/draftLabels.js';
import {ScoreStatistic} from '../draft/ScoreStatistic.js';

/** `summaries` holds the result of `summarizeTeam` by side. */
export function TeamAverages({summaries, filterName}) {
    const isCompact = useIsCompact();

    return (
        <Section accessory={<Caption>{filterName}</Caption>} label="Team averages">
            <View style={[styles.cards, !isCompact && styles.row]}>
                {Object.entries(summaries).map(([side, {counter, synergy}]) => (
                    <Card key={side} style={isCompact ? styles.compactCard : styles.card} testID={`team-averages-${side}`}>
                        <Text color={side} style={isCompact ? styles.compactLabel : styles.label} variant="sectionLabel">
                            {SIDE_LABELS[side]}
                        </Text>
                        <View style={[styles.row, isCompact && styles.compactScores]}>
                            <ScoreStatistic label="Counter" score={counter} />
                            <ScoreStatistic label="Synergy" score={synergy} />
                        </View>
                    </Card>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    cards: {gap: SPACING.sm},
    row: {flexDirection: 'row'},
    card: {flex: 1, gap: SPACING.xxs, paddingHorizontal: SPACING.xs},
    label: {textAlign: 'center'},
    compactCard: {alignItems: 'center', flexDirection: 'row', paddingVertical: SPACING.sm},
    compactLabel: {flex: 2},
    compactScores: {flex: 5},
});
