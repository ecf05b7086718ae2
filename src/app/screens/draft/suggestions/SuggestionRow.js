import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {ROW_PORTRAIT_SIZE, SPACING} from '#app/theme/metrics.js';
import {describePair, formatSuggestionScore} from '#core/draft/draftLabels.js';
import {SuggestionScore} from '../SuggestionScore.js';
import {CandidateRow} from './CandidateRow.js';
import {PairBreakdown} from './PairBreakdown.js';
import {LANE_TAKEN_TAG, SuggestionFrame} from './SuggestionFrame.js';

/** A breakdown that is too long to fit beside the button takes a line of its own. */
export const SuggestionRow = memo(function SuggestionRow({suggestion, relation, onAdd, onOpenHero}) {
    const {hero, score, pairs, isLaneTaken} = suggestion;
    const isCompact = useIsCompact();
    const isBreakdownInline = pairs.length <= (isCompact ? 2 : 3);
    const inlinePairDescriptions = isBreakdownInline ? pairs.map((pair) => describePair(pair, relation)) : [];

    return (
        <SuggestionFrame heroId={hero.id}>
            <CandidateRow
                description={[formatSuggestionScore(score), ...inlinePairDescriptions].join('; ')}
                figure={<SuggestionScore score={score} />}
                hero={hero}
                onAdd={onAdd}
                onOpenHero={onOpenHero}
                tags={isLaneTaken ? [LANE_TAKEN_TAG] : []}>
                {isBreakdownInline && <PairBreakdown pairs={pairs} relation={relation} />}
            </CandidateRow>
            {!isBreakdownInline && <PairBreakdown pairs={pairs} relation={relation} style={[styles.breakdown, !isCompact && styles.indented]} />}
        </SuggestionFrame>
    );
});

const styles = StyleSheet.create({
    breakdown: {marginTop: -SPACING.xs, paddingBottom: SPACING.sm},
    indented: {marginLeft: ROW_PORTRAIT_SIZE + SPACING.sm},
});
