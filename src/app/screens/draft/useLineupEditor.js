import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {useRecordUpdater} from '#app/hooks/useRecord.js';
import {selectRecordValue} from '#app/store/records/recordsSlice.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {addHero, EMPTY_LINEUP, isLineupEmpty, isSideFull, removeHero, removeUnknownHeroes, replaceHero} from '#core/draft/lineup.js';

const FULL_SIDE_MESSAGES = {
    ally: 'Your team is full. Remove an ally first.',
    enemy: 'The enemy team is full. Remove an enemy first.',
    ban: 'All bans are used. Remove a ban first.',
};

/** Returns the operations on the stored lineup. They read the store when called, so an edit does not change their identity. */
export function useLineupEditor(heroes) {
    const store = useStore();
    const updateDraft = useRecordUpdater(draftRecord);
    const showToast = useToast();

    return useMemo(() => {
        const getLineup = () => selectRecordValue(store.getState(), draftRecord).lineup;
        const setLineup = (lineup) => updateDraft({lineup});

        /** Shows `confirmation`, if given, after adding the hero. Returns whether the hero took the last empty slot of `side`. */
        function addToSide(side, heroId, confirmation) {
            // Ids that the roster lacks stay stored until now, so a roster that is briefly empty loses nothing.
            const lineup = removeUnknownHeroes(getLineup(), heroes);

            if (isSideFull(lineup, side)) {
                showToast({message: FULL_SIDE_MESSAGES[side]});

                return false;
            }

            const nextLineup = addHero(lineup, side, heroId);

            setLineup(nextLineup);
            showToast(confirmation ? {message: confirmation} : null);

            return isSideFull(nextLineup, side);
        }

        return {
            addToSide,
            addAlly: (hero) => addToSide('ally', hero.id, `${hero.name} joined your team`),
            addBan: (hero) => addToSide('ban', hero.id, `${hero.name} is banned`),
            replaceHero: (replacedHeroId, heroId) => setLineup(replaceHero(getLineup(), replacedHeroId, heroId)),
            removeHero: (heroId) => setLineup(removeHero(getLineup(), heroId)),
            resetLineup() {
                const previousLineup = getLineup();

                // A second tap can arrive before the button is disabled, and its Undo would restore an empty lineup.
                if (isLineupEmpty(previousLineup)) {
                    return;
                }

                setLineup(EMPTY_LINEUP);
                showToast({message: 'Draft cleared', actionLabel: 'Undo', onAction: () => setLineup(previousLineup)});
            },
        };
    }, [heroes, showToast, store, updateDraft]);
}
