import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {describePairScore, PairScore} from './PairScore.js';

export function MatchupRow({matchup, onPress}) {
    const {hero} = matchup;

    return (
        <Touchable aria-label={`${hero.name}, ${describePairScore(matchup)}`} onPress={() => onPress(hero.id)} style={styles.row}>
            <HeroPortrait hero={hero} size={36} />
            <View style={styles.identity}>
                <Text variant="control">{hero.name}</Text>
                <Caption>{hero.roles[0]}</Caption>
            </View>
            <PairScore pairScore={matchup} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
    identity: {flex: 1},
});
