import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {memo, useCallback} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '#app/components/controls/Button.js';
import {ConnectOnce} from '#app/components/feed/ConnectOnce.js';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {EmptyRoster} from '#app/components/heroes/EmptyRoster.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {useRecordUpdater} from '#app/hooks/useRecord.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {isLineupEmpty} from '#core/draft/lineup.js';
import {BestPickCard} from './bestPick/BestPickCard.js';
import {DraftBoard} from './board/DraftBoard.js';
import {DraftFilters} from './DraftFilters.js';
import {DraftSkeleton} from './DraftSkeleton.js';
import {SuggestionResults} from './suggestions/SuggestionResults.js';
import {SuggestionTabs} from './suggestions/SuggestionTabs.js';
import {useDoubleTapGuard} from './useDoubleTapGuard.js';
import {useDraftData} from './useDraftData.js';
import {useLineupEditor} from './useLineupEditor.js';

export const DraftContent = memo(function DraftContent({draft, onOpenPicker, onOpenAnalysis, onOpenHero, onLogMatch}) {
    const {feed, region, filterName, heroes, teams, input} = useDraftData(draft);
    const editor = useLineupEditor(heroes);
    const addSuggestion = useDoubleTapGuard(editor.addAlly);
    const updateDraft = useRecordUpdater(draftRecord);
    const showToast = useToast();

    const openPicker = useCallback(
        (side, replacedHeroId) => {
            // A pending Undo would cover tiles, and would overwrite the new picks.
            showToast(null);
            onOpenPicker(side, replacedHeroId);
        },
        [onOpenPicker, showToast],
    );

    if (feed.isReadingCache || (feed.bodies.roster === null && feed.status === 'loading')) {
        return <DraftSkeleton />;
    }

    if (feed.bodies.roster === null) {
        return <ConnectOnce feed={feed} />;
    }

    if (heroes.length === 0) {
        return (
            <>
                <TabHeader title="Draft" />
                <EmptyRoster onRefresh={feed.refreshAll} />
            </>
        );
    }

    return (
        <ScrollView contentContainerStyle={styles.content} refreshControl={<FeedRefreshControl onRefresh={feed.refreshAll} />} testID="draft-list">
            <TabHeader title="Draft">
                <Button disabled={isLineupEmpty(draft.lineup)} icon={RotateCcw} isCompact label="Reset" onPress={editor.resetLineup} variant="text" />
            </TabHeader>
            <LastUpdatedBanner feed={feed} />
            <DraftFilters lane={draft.lane} onChange={updateDraft} periodDays={draft.periodDays} rank={draft.rank} />
            <View style={styles.cards}>
                <DraftBoard
                    myLane={draft.lane}
                    onLogMatch={onLogMatch}
                    onOpenHero={onOpenHero}
                    onOpenPicker={openPicker}
                    onRemove={editor.removeHero}
                    teams={teams}
                />
                <BestPickCard feedStatus={feed.status} input={input} onAdd={editor.addAlly} onOpenAnalysis={onOpenAnalysis} onOpenHero={onOpenHero} />
            </View>
            <SuggestionTabs isMyHeroesOnly={draft.isMyHeroesOnly} onChange={updateDraft} relation={draft.relation} />
            {/* The key remounts the list for a new matrix, which renders its visible rows first. */}
            <SuggestionResults
                feed={feed}
                filterName={filterName}
                input={input}
                key={filterName}
                onAdd={addSuggestion}
                onClearFilters={() => updateDraft({lane: null, isMyHeroesOnly: false})}
                onOpenHero={onOpenHero}
                region={region}
                selectedRelation={draft.relation}
            />
        </ScrollView>
    );
});

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingBottom: SPACING.sm},
    cards: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
});
