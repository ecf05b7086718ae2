import {memo} from 'react';
import {useSelector} from 'react-redux';
import {HeroTile} from '#app/components/heroes/HeroTile.js';
import {selectRecordValue} from '#app/store/records/recordsSlice.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {findSide} from '#core/draft/lineup.js';

const DISABLED_REASONS = {ally: 'on your team', enemy: 'on the enemy team', ban: 'banned'};

/** Each tile subscribes to its own hero's side, so a placement renders neither the grid nor any other tile. */
export const PickerTile = memo(function PickerTile({hero, width, onPress}) {
    const side = useSelector((state) => findSide(selectRecordValue(state, draftRecord).lineup, hero.id));

    return <HeroTile disabledReason={DISABLED_REASONS[side]} hero={hero} onPress={onPress} width={width} />;
});
