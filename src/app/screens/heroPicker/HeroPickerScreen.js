import {useCallback, useMemo, useState} from 'react';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {HeroGridSkeleton} from '#app/components/heroes/HeroGridSkeleton.js';
import {Screen} from '#app/components/layout/Screen.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {vacateAllySlot} from '#core/draft/lineup.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {useDraftData} from '../draft/useDraftData.js';
import {useLineupEditor} from '../draft/useLineupEditor.js';
import {PickerFooter} from './PickerFooter.js';
import {PickerGrid} from './PickerGrid.js';
import {PickerHeader} from './PickerHeader.js';
import {PickerSlots} from './PickerSlots.js';
import {SideSelector} from './SideSelector.js';
import {useIsKeyboardVisible} from './useIsKeyboardVisible.js';

/**
 * Fills the slots of a side, one for each tap, and closes when the side is full. With `replacedHeroId`, one tap replaces that hero.
 *
 * @param {{initialTarget: {side: import('#core/draft/lineup.js').Side, replacedHeroId?: string}}} props
 */
export function HeroPickerScreen({initialTarget, onOpenHero, onClose}) {
    const draft = useRecord(draftRecord).value;
    const {feed, heroes, teams, input} = useDraftData(draft);
    const rosterFeed = useFeed({roster: HEROES_KEY});
    const editor = useLineupEditor(heroes);
    const isKeyboardVisible = useIsKeyboardVisible();
    const [{side, replacedHeroId}, setTarget] = useState(initialTarget);
    const replacedHero = teams[side].find((hero) => hero.id === replacedHeroId);

    const replacedAlly = side === 'ally' ? replacedHero : undefined;
    const bestPickInput = useMemo(() => (input && replacedAlly ? {...input, teams: vacateAllySlot(teams, replacedAlly)} : input), [input, replacedAlly, teams]);
    const selectSide = useCallback((value) => setTarget({side: value}), []);
    const selectHero = useCallback(
        (heroId) => {
            if (replacedHero) {
                editor.replaceHero(replacedHero.id, heroId);
                onClose();

                return;
            }

            const isLastSlot = editor.addToSide(side, heroId);

            if (isLastSlot) {
                onClose();
            }
        },
        [editor, onClose, replacedHero, side],
    );

    function addBestPick(hero) {
        if (replacedAlly) {
            selectHero(hero.id);

            return;
        }

        const isLastSlot = editor.addAlly(hero);

        if (isLastSlot && side === 'ally') {
            onClose();
        }
    }

    return (
        <Screen isTab testID="hero-picker-screen">
            <PickerHeader isReplacing={replacedHero !== undefined} onClose={onClose} />
            {!isKeyboardVisible && <LastUpdatedBanner feed={feed} />}
            <SideSelector onChange={selectSide} side={side} teams={teams} />
            {!isKeyboardVisible && <PickerSlots onRemove={editor.removeHero} replacedHero={replacedHero} side={side} team={teams[side]} />}
            <FeedContent feed={rosterFeed} skeleton={<HeroGridSkeleton />}>
                {() => (
                    <PickerGrid
                        heroes={heroes}
                        initialStats={feed.bodies.stats}
                        isAlphabetical={draft.isPickerAlphabetical}
                        isKeyboardVisible={isKeyboardVisible}
                        onRefresh={feed.refreshAll}
                        onSelect={selectHero}
                        rateKey={side === 'ban' ? 'banRate' : 'pickRate'}
                    />
                )}
            </FeedContent>
            <PickerFooter
                addLabel={replacedAlly && `Replace ${replacedAlly.name}`}
                feedStatus={feed.status}
                input={bestPickInput}
                isKeyboardVisible={isKeyboardVisible}
                onAdd={addBestPick}
                onOpenHero={onOpenHero}
            />
        </Screen>
    );
}
