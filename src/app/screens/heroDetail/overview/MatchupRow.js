import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {formatScore} from '#core/format/numbers.js';
import {PAIR_DECIMAL_COUNT} from '#core/heroDetail/heroMatchups.js';
import {Caption} from '../Caption.js';

export function MatchupRow({matchup: {hero, score, isLowSample}, onPress}) {
    const scoreText = formatScore(score, PAIR_DECIMAL_COUNT);

    return (
        <Touchable aria-label={`${hero.name}, ${scoreText}${isLowSample ? ', low sample' : ''}`} onPress={() => onPress(hero.id)} style={styles.row}>
            <HeroPortrait hero={hero} size={36} />
            <View style={styles.identity}>
                <Text variant="control">{hero.name}</Text>
                <Caption>{hero.roles[0]}</Caption>
            </View>
            <View style={styles.score}>
                <Text color={getScoreColor(score, PAIR_DECIMAL_COUNT)} variant="number">
                    {scoreText}
                </Text>
                {isLowSample && <Badge color="accent" isTinted label="low sample" />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
    identity: {flex: 1},
    score: {alignItems: 'flex-end'},
});
