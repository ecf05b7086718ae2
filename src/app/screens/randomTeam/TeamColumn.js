import {StyleSheet, View} from 'react-native';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {LANES} from '#core/feed/enums.js';
import {describeSlotConflict} from '#core/randomTeam/teamMessages.js';
import {EmptySlot} from './EmptySlot.js';
import {RolledSlot} from './RolledSlot.js';
import {TEAM_HEADINGS} from './teamHeadings.js';

/** Shows the team at `teamIndex` of `teams`. `layout` comes from useSlotLayout. */
export function TeamColumn({teams, teamIndex, layout, options, onToggleLock, onOpenHero}) {
    const {label, color} = TEAM_HEADINGS[teamIndex];

    return (
        <View style={[styles.column, {gap: layout.gap}]} testID={`random-team-${teamIndex}`}>
            <Text color={teams.length === 1 ? 'textSecondary' : color} role="heading" style={styles.heading} variant="sectionLabel">
                {label}
            </Text>
            {teams[teamIndex].map(({hero, isLocked}, slotIndex) => {
                const slotProps = {layout, lane: options.isOnePerLane ? LANES[slotIndex] : null, testID: `random-slot-${teamIndex}-${slotIndex}`};

                return hero === null ? (
                    <EmptySlot key={slotIndex} {...slotProps} />
                ) : (
                    <RolledSlot
                        conflict={describeSlotConflict({teams, options}, teamIndex, slotIndex)}
                        hero={hero}
                        isLocked={isLocked}
                        key={slotIndex}
                        onOpenHero={onOpenHero}
                        onToggleLock={onToggleLock}
                        slotIndex={slotIndex}
                        teamIndex={teamIndex}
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
