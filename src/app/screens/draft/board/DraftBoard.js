import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {SPACING} from '#app/theme/metrics.js';
import {inferLane, listOpenLanes} from '#core/draft/lanes.js';
import {LANES} from '#core/feed/enums.js';
import {BanRow} from './BanRow.js';
import {SlotSheet} from './SlotSheet.js';
import {TeamRow} from './TeamRow.js';

function formatOpenLanes(openLanes) {
    if (openLanes.length === 0) {
        return 'All lanes covered';
    }

    return openLanes.length === LANES.length ? 'All lanes open' : `Open: ${openLanes.join(', ')}`;
}

export const DraftBoard = memo(function DraftBoard({teams, myLane, onOpenPicker, onRemove, onOpenHero, onLogMatch}) {
    const [selection, setSelection] = useState(null);

    function selectSlot(side, hero) {
        if (hero === undefined) {
            onOpenPicker(side);
        } else {
            setSelection({side, hero});
        }
    }

    return (
        <Card isPadded={false} style={styles.card}>
            <TeamRow caption={formatOpenLanes(listOpenLanes(teams.ally))} onPressSlot={selectSlot} side="ally" team={teams.ally} />
            <TeamRow onPressSlot={selectSlot} side="enemy" team={teams.enemy} />
            <Divider style={styles.divider} />
            <BanRow bans={teams.ban} onPress={() => onOpenPicker('ban')} />
            {selection && (
                <SlotSheet
                    hero={selection.hero}
                    isAlly={selection.side === 'ally'}
                    onClose={() => setSelection(null)}
                    onLogMatch={() => onLogMatch(selection.hero.id, inferLane(teams.ally, selection.hero, myLane))}
                    onOpenHero={onOpenHero}
                    onRemove={onRemove}
                    onReplace={() => onOpenPicker(selection.side, selection.hero.id)}
                />
            )}
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {paddingTop: SPACING.xxs},
    divider: {marginHorizontal: SPACING.md, marginTop: SPACING.sm},
});
