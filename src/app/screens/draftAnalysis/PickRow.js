import {StyleSheet, View} from 'react-native';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {formatSuggestionScore, SUGGESTION_DECIMAL_COUNT} from '#core/draft/draftLabels.js';
import {formatScore} from '#core/format/numbers.js';
import {BEST_PICK_TERMS} from '../draft/bestPick/bestPickText.js';
import {CandidateRow} from '../draft/suggestions/CandidateRow.js';
import {SuggestionScore} from '../draft/SuggestionScore.js';

/** A BestPick with its three terms. */
export function PickRow({pick, side, onAdd, onOpenHero}) {
    const {hero, score} = pick;

    return (
        <View style={styles.row} testID={`analysis-${side}-${hero.id}`}>
            <CandidateRow
                description={formatSuggestionScore(score)}
                figure={
                    <View style={styles.score}>
                        <SuggestionScore score={score} />
                    </View>
                }
                hero={hero}
                onAdd={onAdd}
                onOpenHero={onOpenHero}
                side={side}
            />
            <View style={styles.terms}>
                {BEST_PICK_TERMS.map(({key, label}) => (
                    <Text color="textSecondary" key={key} variant="caption">
                        {label}{' '}
                        <Text color={getScoreColor(pick[key], SUGGESTION_DECIMAL_COUNT)} style={styles.term} variant="numberSmall">
                            {formatScore(pick[key], SUGGESTION_DECIMAL_COUNT)}
                        </Text>
                    </Text>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md},
    score: {marginLeft: SPACING.xs},
    terms: {columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.xs},
    term: {fontSize: 14, lineHeight: 16},
});
