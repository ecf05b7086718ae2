import Handshake from 'lucide-react-native/icons/handshake';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Swords from 'lucide-react-native/icons/swords';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Icon} from '#app/components/Icon.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {listHeroMatchups} from '#core/heroDetail/heroMatchups.js';
import {MatchupRow} from './MatchupRow.js';

const LISTS = [
    {key: 'strongAgainst', title: 'Strong against', icon: Swords, color: 'positive'},
    {key: 'weakAgainst', title: 'Weak against', icon: ShieldAlert, color: 'negative'},
    {key: 'bestWith', title: 'Best with', icon: Handshake, color: 'ally'},
];

export const MatchupLists = memo(function MatchupLists({hero, heroes, matrix, filterLabel, onOpenHero}) {
    const matchups = listHeroMatchups(matrix, heroes, hero.id);

    if (LISTS.every(({key}) => matchups[key].length === 0)) {
        return <MessageCard icon={Swords} message={`No matchups for ${hero.name} in ${filterLabel} yet.`} />;
    }

    return LISTS.map(({key, title, icon, color}) => (
        <ListCard key={key} testID={`matchups-${key}`}>
            <View style={styles.header}>
                <Icon color={color} icon={icon} size={18} />
                <Text role="heading" style={styles.title} variant="emphasis">
                    {title}
                </Text>
                {matchups[key].length === 0 && <Caption>None known</Caption>}
            </View>
            {matchups[key].map((matchup) => (
                <MatchupRow key={matchup.hero.id} matchup={matchup} onPress={onOpenHero} />
            ))}
        </ListCard>
    ));
});

const styles = StyleSheet.create({
    header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md},
    title: {flex: 1},
});
