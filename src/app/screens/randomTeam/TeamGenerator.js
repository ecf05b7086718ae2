import Dices from 'lucide-react-native/icons/dices';
import {useCallback, useDeferredValue, useLayoutEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '#app/components/controls/Button.js';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {ActionFooter} from '#app/components/layout/ActionFooter.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {Notice} from '#app/components/Notice.js';
import {selectRandomTeam, toggleLock} from '#app/store/randomTeam/randomTeamSlice.js';
import {changeTeamOptions, fillOpenSlots, rerollTeams} from '#app/store/randomTeam/randomTeamThunks.js';
import {SPACING} from '#app/theme/metrics.js';
import {resolveVisibleTeams} from '#core/randomTeam/teams.js';
import {TeamColumn} from './TeamColumn.js';
import {TEAM_HEADINGS} from './teamHeadings.js';
import {TeamOptionsForm} from './TeamOptionsForm.js';
import {useSlotLayout} from './useSlotLayout.js';

function describeTeam(team, teamIndex) {
    return `${TEAM_HEADINGS[teamIndex].label}: ${team.map(({hero}) => hero.name).join(', ')}`;
}

export function TeamGenerator({heroes, onOpenHero, onRefresh}) {
    const dispatch = useDispatch();
    const {options, storedTeams, failureMessage} = useSelector(selectRandomTeam);
    const toggleSlotLock = useCallback((teamIndex, slotIndex) => dispatch(toggleLock({teamIndex, slotIndex})), [dispatch]);

    // A new team count resizes every slot, so the slots follow in the background and the control responds first.
    const displayedTeamCount = useDeferredValue(options.teamCount);
    const displayedTeams = resolveVisibleTeams({options: {teamCount: displayedTeamCount}, storedTeams}, heroes);
    const slotLayout = useSlotLayout(displayedTeamCount, heroes);

    // A layout effect, so that the first frame already has a team.
    useLayoutEffect(() => {
        dispatch(fillOpenSlots(heroes));
    }, [dispatch, heroes]);

    function rerollAndAnnounce() {
        const teams = resolveVisibleTeams({options, storedTeams}, heroes);
        const newTeams = dispatch(rerollTeams({teams, heroes, options}));

        if (newTeams !== null) {
            AccessibilityInfo.announceForAccessibility(newTeams.map(describeTeam).join('. '));
        }
    }

    return (
        <>
            <ScrollContent contentContainerStyle={styles.content} refreshControl={<FeedRefreshControl onRefresh={onRefresh} />} testID="random-team-list">
                <TeamOptionsForm onChange={(changes) => dispatch(changeTeamOptions(changes, heroes))} options={options} />
                <View style={styles.teams}>
                    {displayedTeams.map((team, teamIndex) => (
                        <TeamColumn
                            key={teamIndex}
                            layout={slotLayout}
                            onOpenHero={onOpenHero}
                            onToggleLock={toggleSlotLock}
                            options={options}
                            teamIndex={teamIndex}
                            teams={displayedTeams}
                        />
                    ))}
                </View>
            </ScrollContent>
            <ActionFooter>
                {failureMessage !== null && <Notice isError message={failureMessage} testID="random-team-failure" title="No lineup fits" />}
                <Button icon={Dices} label="Generate" onPress={rerollAndAnnounce} />
            </ActionFooter>
        </>
    );
}

const styles = StyleSheet.create({
    content: {gap: SPACING.sm, paddingBottom: 0},
    teams: {flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs},
});
