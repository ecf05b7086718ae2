import Star from 'lucide-react-native/icons/star';
import {memo} from 'react';
import {useDispatch} from 'react-redux';
import {IconButton} from '#app/components/controls/IconButton.js';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {saveRecord} from '#app/store/records/recordThunks.js';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {getSaveFailureMessage} from '#core/records/saveMessages.js';

function toggleHeroId(heroIds, heroId) {
    return heroIds.includes(heroId) ? heroIds.filter((starredHeroId) => starredHeroId !== heroId) : [...heroIds, heroId];
}

/** The star changes only after the write succeeds, so it always shows what is stored. */
export const StarButton = memo(function StarButton({hero}) {
    const dispatch = useDispatch();
    const showToast = useToast();
    const isStarred = useRecord(starredHeroesRecord).value.includes(hero.id);

    async function toggleStar() {
        const result = await dispatch(saveRecord(starredHeroesRecord, (heroIds) => toggleHeroId(heroIds, hero.id)));

        if (result !== 'saved') {
            showToast({message: getSaveFailureMessage(starredHeroesRecord, result)});
        }
    }

    return (
        <IconButton
            aria-checked={isStarred}
            color={isStarred ? 'accent' : 'textPrimary'}
            icon={Star}
            isFilled={isStarred}
            label={`Star ${hero.name}`}
            onPress={toggleStar}
            role="checkbox"
        />
    );
});
