import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {selectRecordStatus, selectRecordValue} from '#app/store/records/recordsSlice.js';
import {loadRecord, saveRecordOptimistically} from '#app/store/records/recordThunks.js';
import {getSaveFailureMessage} from '#core/records/saveMessages.js';

/**
 * Loads a local record, unless `isEnabled` is false. `value` is the default value until `status` is `ready`.
 *
 * @param {import('#core/records/recordFormat.js').RecordDefinition} definition
 * @returns {{value: any, status: import('#app/store/records/recordsSlice.js').RecordStatus}}
 */
export function useRecord(definition, isEnabled = true) {
    const dispatch = useDispatch();
    const value = useSelector((state) => selectRecordValue(state, definition));
    const status = useSelector((state) => selectRecordStatus(state, definition));

    useEffect(() => {
        if (isEnabled) {
            dispatch(loadRecord(definition));
        }
    }, [definition, dispatch, isEnabled]);

    return {value, status};
}

/**
 * Returns a stable function that merges changes into an object record at once, saves it, and reports a failed save in a toast.
 * Its argument is the changed fields, or a function from the current value to the changed fields.
 */
export function useRecordUpdater(definition) {
    const dispatch = useDispatch();
    const showToast = useToast();

    return useCallback(
        async (changes) => {
            const mergeChanges = (value) => ({...value, ...(typeof changes === 'function' ? changes(value) : changes)});
            const result = await dispatch(saveRecordOptimistically(definition, mergeChanges));

            if (result !== 'saved') {
                showToast({message: getSaveFailureMessage(definition, result)});
            }
        },
        [definition, dispatch, showToast],
    );
}
