import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Hammer from 'lucide-react-native/icons/hammer';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import {MenuRow} from '#app/components/controls/MenuRow.js';
import {Sheet} from '#app/components/overlays/Sheet.js';

/** The actions of a filled slot. Each of them also closes the sheet. */
export function SlotSheet({hero, isAlly, onReplace, onRemove, onOpenHero, onLogMatch, onClose}) {
    function runAction(action, ...actionArguments) {
        onClose();
        action(...actionArguments);
    }

    return (
        <Sheet onClose={onClose} title={hero.name}>
            <MenuRow icon={ArrowLeftRight} label="Replace" onPress={() => runAction(onReplace)} />
            <MenuRow icon={UserRound} label="Hero details" onPress={() => runAction(onOpenHero, hero.id)} />
            {isAlly && <MenuRow icon={Hammer} label="Builds" onPress={() => runAction(onOpenHero, hero.id, 'builds')} />}
            {isAlly && <MenuRow icon={NotebookPen} label="Log match" onPress={() => runAction(onLogMatch)} />}
            <MenuRow color="negative" icon={UserRoundMinus} label="Remove" onPress={() => runAction(onRemove, hero.id)} />
        </Sheet>
    );
}
