import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING} from '#app/theme/metrics.js';
import {LANES} from '#core/feed/enums.js';
import {EmptySlot} from './EmptySlot.js';
import {HeroSlot} from './HeroSlot.js';
import {getSlotLayout} from './slotLayout.js';
import {TEAM_HEADINGS} from './teamHeadings.js';

export function TeamColumn({team, teamIndex, options, getConflict, onToggleLock, onOpenHero}) {
    const layout = getSlotLayout(useWindowDimensions(), useIsCompact(), options.teamCount);
    const {label, color} = TEAM_HEADINGS[teamIndex];

    return (
        <View style={[styles.column, {gap: layout.gap}]} testID={`random-team-${teamIndex}`}>
            <Text color={options.teamCount === 1 ? 'textSecondary' : color} role="heading" style={styles.heading} variant="sectionLabel">
                {label}
            </Text>
            {team.map((slot, slotIndex) => {
                const slotProps = {layout, lane: options.isOnePerLane ? LANES[slotIndex] : null, testID: `random-slot-${teamIndex}-${slotIndex}`};

                return slot.hero === null ? (
                    <EmptySlot key={slotIndex} {...slotProps} />
                ) : (
                    <HeroSlot
                        conflict={getConflict(slotIndex)}
                        key={slotIndex}
                        onOpenHero={onOpenHero}
                        onToggleLock={() => onToggleLock(slotIndex)}
                        slot={slot}
                        slotIndex={slotIndex}
                        {...slotProps}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    column: {flex: 1},
    heading: {paddingLeft: SPACING.xxs},
});
