import {useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {useHeroesById} from '#app/hooks/useHeroesById.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {useServices} from '#app/hooks/useServices.js';
import {saveMatch} from '#app/store/matches/matchThunks.js';
import {getCalendarDate} from '#core/format/dates.js';
import {
    applyFormChanges,
    createBlankForm,
    createEditForm,
    getMatchFields,
    isFormChanged,
    omitBlankFieldErrors,
    validateMatchForm,
} from '#core/matches/matchForm.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';

/**
 * @typedef {object} MatchEditor
 * @property {boolean} isEditing
 * @property {boolean} isMatchMissing Whether the match to edit is not in the store; `logStatus` tells why.
 * @property {import('#app/store/records/recordsSlice.js').RecordStatus} logStatus
 * @property {import('#core/matches/matchForm.js').MatchForm} form
 * @property {Record<string, string>} errors The messages to show, by field.
 * @property {'idle' | 'invalid' | 'saving' | import('#app/store/records/recordThunks.js').SaveResult} saveStatus
 * @property {boolean} hasUnsavedInput
 * @property {(field: string, value: string) => void} changeField
 * @property {() => Promise<void>} submitForm
 */

/**
 * Holds the Log Match form for the match `matchId` or, without one, for a new match that starts from `heroId` and `lane`.
 *
 * @returns {MatchEditor}
 */
export function useMatchEditor({matchId, heroId, lane, selectedHeroId}) {
    const dispatch = useDispatch();
    const showToast = useToast();
    const {clock, idGenerator} = useServices();
    const heroesById = useHeroesById();
    const matchLog = useRecord(matchLogRecord);
    const [newMatchId] = useState(() => idGenerator.generateId());
    const [defaultDate] = useState(() => getCalendarDate(clock.getTime()));
    const [changes, setChanges] = useState({});
    const [saveStatus, setSaveStatus] = useState('idle');

    const isEditing = matchId !== undefined;
    const match = isEditing ? matchLog.value.find(({id}) => id === matchId) : undefined;
    const isMatchMissing = isEditing && match === undefined;
    const initialForm = match ? createEditForm(match, heroesById) : createBlankForm({hero: heroesById.get(heroId), lane, today: defaultDate});
    const form = applyFormChanges(initialForm, heroesById.get(selectedHeroId), changes);
    const validateForm = () => validateMatchForm(form, {today: getCalendarDate(clock.getTime()), savedDate: match?.playedOn});

    async function submitForm() {
        const errorMessages = Object.values(validateForm());

        Keyboard.dismiss();

        if (errorMessages.length > 0) {
            setSaveStatus('invalid');
            AccessibilityInfo.announceForAccessibility(errorMessages.join('. '));

            return;
        }

        setSaveStatus('saving');

        const saveResult = await dispatch(saveMatch(matchId ?? newMatchId, getMatchFields(form)));

        setSaveStatus(saveResult);

        if (saveResult === 'saved') {
            showToast({message: 'Match saved'});
        }
    }

    return {
        isEditing,
        isMatchMissing,
        logStatus: matchLog.status,
        form,
        errors: saveStatus === 'idle' ? omitBlankFieldErrors(validateForm(), form) : validateForm(),
        saveStatus,
        hasUnsavedInput: saveStatus !== 'saved' && !isMatchMissing && isFormChanged(initialForm, form),
        changeField: (field, value) => setChanges((currentChanges) => ({...currentChanges, [field]: value})),
        submitForm,
    };
}
