import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Text} from '#app/components/Text.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {SIDE_LABELS} from '#core/draft/draftLabels.js';
import {TEAM_SIZE} from '#core/feed/enums.js';
import {calculateSlotSize, HeroSlot} from './HeroSlot.js';

const ROW_PADDING = SPACING.sm;

export function useTeamSlotSize() {
    return calculateSlotSize((useWindowDimensions().width - 2 * (SCREEN_MARGIN + ROW_PADDING)) / TEAM_SIZE);
}

/** The five slots of `side`. `onPressSlot` receives the side and the slot's hero, which is undefined for an empty slot. */
export function TeamRow({side, team, caption, onPressSlot}) {
    const slotSize = useTeamSlotSize();

    return (
        <View style={styles.row}>
            <View style={styles.header}>
                <Text color={side} role="heading" variant="sectionLabel">
                    {SIDE_LABELS[side]}
                </Text>
                <Caption>{caption}</Caption>
            </View>
            <View style={styles.slots}>
                {Array.from({length: TEAM_SIZE}, (_, slotIndex) => (
                    <Touchable
                        aria-label={`${SIDE_LABELS[side]}, slot ${slotIndex + 1}: ${team[slotIndex]?.name ?? 'empty'}`}
                        key={slotIndex}
                        onPress={() => onPressSlot(side, team[slotIndex])}
                        style={styles.slot}
                        testID={`draft-slot-${side}-${slotIndex}`}>
                        <HeroSlot hero={team[slotIndex]} side={side} size={slotSize} />
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {gap: SPACING.xs, paddingHorizontal: ROW_PADDING, paddingTop: SPACING.sm},
    header: {flexDirection: 'row', gap: SPACING.sm, justifyContent: 'space-between', paddingHorizontal: SPACING.xs},
    slots: {flexDirection: 'row'},
    slot: {alignItems: 'center', flex: 1},
});
