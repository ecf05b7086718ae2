import {useRef} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ScrollRow} from '#app/components/layout/ScrollRow.js';
import {SPACING} from '#app/theme/metrics.js';
import {SIDE_CAPACITIES} from '#core/draft/lineup.js';
import {TEAM_SIZE} from '#core/feed/enums.js';
import {useDoubleTapGuard} from '../draft/useDoubleTapGuard.js';
import {PickerSlot} from './PickerSlot.js';

const ROW_PADDING = SPACING.md;

/** A partly visible slot shows that the row scrolls. */
const VISIBLE_BAN_COUNT = 5.4;

/** The slots of `side`. Bans after the fourth extend the row, which scrolls to the next empty slot. */
export function PickerSlots({side, team, replacedHero, onRemove}) {
    const rowRef = useRef(null);
    const removeHero = useDoubleTapGuard(onRemove);
    const slotWidth = (useWindowDimensions().width - 2 * ROW_PADDING) / (side === 'ban' ? VISIBLE_BAN_COUNT : TEAM_SIZE);
    const slotCount = Math.min(Math.max(team.length + 1, TEAM_SIZE), SIDE_CAPACITIES[side]);
    const targetIndex = replacedHero ? team.indexOf(replacedHero) : team.length;

    return (
        <ScrollRow contentContainerStyle={styles.content} onContentSizeChange={() => rowRef.current?.scrollToEnd({animated: false})} ref={rowRef}>
            {Array.from({length: slotCount}, (_, slotIndex) => (
                <PickerSlot hero={team[slotIndex]} isTarget={slotIndex === targetIndex} key={slotIndex} onRemove={removeHero} side={side} width={slotWidth} />
            ))}
        </ScrollRow>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: ROW_PADDING, paddingTop: SPACING.sm},
});
