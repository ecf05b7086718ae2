import Swords from 'lucide-react-native/icons/swords';
import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Card} from '#app/components/layout/Card.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Section} from '#app/components/layout/Section.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING} from '#app/theme/metrics.js';
import {buildMatchupRows} from '#core/draft/analysis.js';
import {getSampleCaption} from '#core/draft/draftLabels.js';
import {isMatrixEmpty} from '#core/draft/pairScores.js';
import {MatchupCell} from './MatchupCell.js';

/** The counter score of each ally (a row) against each enemy (a column). */
export function MatchupGridSection({matrix, teams, filterName}) {
    const portraitSize = useIsCompact() ? 32 : 40;

    if (isMatrixEmpty(matrix) || teams.ally.length === 0 || teams.enemy.length === 0) {
        const message = isMatrixEmpty(matrix)
            ? `No matchups are published for ${filterName}. Try another rank or date range on Draft.`
            : 'Add at least one ally and one enemy to see who beats whom.';

        return (
            <Section label="Matchups">
                <MessageCard icon={Swords} message={message} />
            </Section>
        );
    }

    const rows = buildMatchupRows(matrix, teams);
    const sampleCaption = getSampleCaption(matrix, rows);

    return (
        <Section accessory={<Caption>+ favours your ally</Caption>} label="Matchups">
            <Card style={styles.grid} testID="matchup-grid">
                <View style={styles.row}>
                    <View style={{width: portraitSize}} />
                    {teams.enemy.map((hero) => (
                        <View key={hero.id} style={styles.columnHeader}>
                            <HeroPortrait borderColor="enemy" hero={hero} size={portraitSize} />
                        </View>
                    ))}
                </View>
                {rows.map(({hero, pairs}) => (
                    <View key={hero.id} style={styles.row}>
                        <HeroPortrait borderColor="ally" hero={hero} size={portraitSize} />
                        {pairs.map((pair) => (
                            <MatchupCell hero={hero} key={pair.otherHero.id} pair={pair} />
                        ))}
                    </View>
                ))}
                {sampleCaption !== null && <Caption style={styles.sampleCaption}>{sampleCaption}</Caption>}
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    grid: {gap: SPACING.xs},
    row: {flexDirection: 'row', gap: SPACING.xs},
    columnHeader: {alignItems: 'center', flex: 1},
    sampleCaption: {textAlign: 'right'},
});
