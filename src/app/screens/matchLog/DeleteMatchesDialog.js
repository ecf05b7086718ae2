import {useDispatch} from 'react-redux';
import {ConfirmDialog} from '#app/components/overlays/ConfirmDialog.js';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {deleteMatches} from '#app/store/matches/matchThunks.js';
import {describeDeletion, formatMatchCount} from '#core/matches/matchLabels.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {getSaveFailureMessage} from '#core/records/saveMessages.js';

/** @param {{row: import('./rowModels.js').RowModel, onClose: () => void}} props */
export function DeleteMatchesDialog({row: {hero, matches}, onClose}) {
    const dispatch = useDispatch();
    const showToast = useToast();

    async function confirmDeletion() {
        onClose();

        const saveResult = await dispatch(deleteMatches(matches.map((match) => match.id)));

        showToast({message: saveResult === 'saved' ? `${formatMatchCount(matches.length)} deleted` : getSaveFailureMessage(matchLogRecord, saveResult)});
    }

    return <ConfirmDialog confirmLabel="Delete" onCancel={onClose} onConfirm={confirmDeletion} {...describeDeletion(hero.name, matches)} />;
}
