import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Button} from '#app/components/controls/Button.js';
import {Card} from '#app/components/layout/Card.js';
import {Section} from '#app/components/layout/Section.js';
import {Sheet} from '#app/components/overlays/Sheet.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {formatSuggestionScore, getSampleCaption} from '#core/draft/draftLabels.js';
import {listPairScores} from '#core/draft/pairScores.js';
import {SIDE_BY_RELATION} from '#core/draft/suggestions.js';
import {RELATIONS} from '#core/feed/enums.js';
import {ScoreStatistic} from '../ScoreStatistic.js';
import {PairBreakdown} from '../suggestions/PairBreakdown.js';
import {BEST_PICK_EXPLANATION, BEST_PICK_TERMS} from './bestPickText.js';

const BREAKDOWN_LABELS = {counter: 'Against enemies', synergy: 'With allies'};

/** The reasons for one BestPick, and its actions. */
export function BestPickSheet({bestPick, input, addLabel = 'Add to allies', onAdd, onOpenHero, onClose}) {
    const {hero, score} = bestPick;
    const {matrix, teams} = input;
    const breakdowns = RELATIONS.map((relation) => ({relation, pairs: listPairScores(matrix, relation, hero, teams[SIDE_BY_RELATION[relation]])}));

    function runAction(action, actionArgument) {
        onClose();
        action(actionArgument);
    }

    return (
        <Sheet onClose={onClose} title={`${hero.name} · ${formatSuggestionScore(score)}`}>
            <View style={styles.content}>
                <Card style={styles.terms}>
                    {BEST_PICK_TERMS.map(({key, label}) => (
                        <ScoreStatistic key={key} label={label} score={bestPick[key]} />
                    ))}
                </Card>
                {breakdowns
                    .filter(({pairs}) => pairs.length > 0)
                    .map((breakdown) => (
                        <Section
                            accessory={<Caption>{getSampleCaption(matrix, [breakdown])}</Caption>}
                            key={breakdown.relation}
                            label={BREAKDOWN_LABELS[breakdown.relation]}>
                            <PairBreakdown pairs={breakdown.pairs} relation={breakdown.relation} />
                        </Section>
                    ))}
                <View style={styles.actions}>
                    <Button label="Hero details" onPress={() => runAction(onOpenHero, hero.id)} style={styles.action} variant="secondary" />
                    <Button label={addLabel} onPress={() => runAction(onAdd, hero)} style={styles.action} />
                </View>
                <Text color="textSecondary" variant="caption">
                    {BEST_PICK_EXPLANATION}
                </Text>
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    content: {gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
    terms: {flexDirection: 'row'},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    action: {flexGrow: 1},
});
