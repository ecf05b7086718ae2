import {StyleSheet, View} from 'react-native';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {describePair, formatPairScore, PAIR_DECIMAL_COUNT} from '#core/draft/draftLabels.js';

const PORTRAIT_SIZE = 20;

/** A hero's score against each enemy or with each ally. */
export function PairBreakdown({pairs, relation, style}) {
    return (
        <View accessible aria-label={pairs.map((pair) => describePair(pair, relation)).join('; ')} role="img" style={[styles.pairs, style]}>
            {pairs.map((pair) => (
                <View key={pair.otherHero.id} style={styles.pair}>
                    <HeroPortrait hero={pair.otherHero} isRound size={PORTRAIT_SIZE} />
                    <Text color={getScoreColor(pair.score, PAIR_DECIMAL_COUNT)} style={styles.score} variant="numberSmall">
                        {formatPairScore(pair)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pairs: {columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xxs},
    pair: {alignItems: 'center', flexDirection: 'row', gap: 3, minWidth: 52},
    score: {fontSize: 14},
});
