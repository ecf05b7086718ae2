import Users from 'lucide-react-native/icons/users';
import {ListCard} from '#app/components/layout/ListCard.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Section} from '#app/components/layout/Section.js';
import {InfoButton} from '#app/components/overlays/InfoButton.js';
import {useDoubleTapGuard} from '../draft/useDoubleTapGuard.js';
import {PickRow} from './PickRow.js';

/** A ranked list of BestPick objects that can be added to `side`, or `emptyMessage` when that is not null. */
export function PickSection({label, infoTitle, explanation, picks, emptyMessage, side, onAdd, onOpenHero}) {
    const addHero = useDoubleTapGuard(onAdd);

    return (
        <Section accessory={<InfoButton explanation={explanation} title={infoTitle} />} label={label}>
            {emptyMessage === null ? (
                <ListCard>
                    {picks.map((pick) => (
                        <PickRow key={pick.hero.id} onAdd={addHero} onOpenHero={onOpenHero} pick={pick} side={side} />
                    ))}
                </ListCard>
            ) : (
                <MessageCard icon={Users} message={emptyMessage} />
            )}
        </Section>
    );
}
