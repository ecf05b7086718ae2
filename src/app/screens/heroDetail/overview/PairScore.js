import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Text} from '#app/components/Text.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {PAIR_DECIMAL_COUNT} from '#core/draft/draftLabels.js';
import {formatScore} from '#core/format/numbers.js';

function formatScoreText(score) {
    return score === null ? 'No data' : formatScore(score, PAIR_DECIMAL_COUNT);
}

export function describePairScore({score, isLowSample}) {
    return `${formatScoreText(score)}${isLowSample ? ', low sample' : ''}`;
}

/** @param {{pairScore: import('#core/draft/pairScores.js').PairScore}} props */
export function PairScore({pairScore: {score, isLowSample}}) {
    return (
        <View style={styles.score}>
            <Text color={getScoreColor(score, PAIR_DECIMAL_COUNT)} variant={score === null ? 'detail' : 'number'}>
                {formatScoreText(score)}
            </Text>
            {isLowSample && <Badge color="accent" isTinted label="low sample" />}
        </View>
    );
}

const styles = StyleSheet.create({
    score: {alignItems: 'flex-end'},
});
