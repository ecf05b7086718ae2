import {decodeRecord, encodeRecord} from '#core/records/recordFormat.js';
import {selectRecordStatus, selectRecordValue, updateRecordState} from './recordsSlice.js';

/** @typedef {'saved' | 'writeFailed' | 'unreadable' | 'newer'} SaveResult */

/** Reads the record unless it is already in the store. Resolves with its status. */
function readRecord(definition) {
    return async (dispatch, getState, {recordStorage}) => {
        if (selectRecordStatus(getState(), definition) === 'ready') {
            return 'ready';
        }

        const decodedRecord = await recordStorage
            .get(definition.key)
            .then((storedRecord) => decodeRecord(definition, storedRecord))
            .catch(() => ({status: 'unreadable'}));

        dispatch(updateRecordState({key: definition.key, ...decodedRecord}));

        return decodedRecord.status;
    };
}

/** @returns {Promise<SaveResult>} */
async function writeRecord(recordStorage, definition, value) {
    try {
        await recordStorage.set(definition.key, encodeRecord(definition, value));

        return 'saved';
    } catch {
        return 'writeFailed';
    }
}

/** Loads the record into the store and resolves with its status. A record that could not be opened is read again. */
export function loadRecord(definition) {
    return (dispatch, getState, {enqueueTask}) => enqueueTask(definition.key, () => dispatch(readRecord(definition)));
}

/**
 * Writes `updateValue(currentValue)` to disk, and only then to the store. Saves of one record run in order, each on the result
 * of the previous one. A record that could not be opened is never written. Resolves with a SaveResult.
 */
export function saveRecord(definition, updateValue) {
    return (dispatch, getState, {enqueueTask, recordStorage}) =>
        enqueueTask(definition.key, async () => {
            const status = await dispatch(readRecord(definition));

            if (status !== 'ready') {
                return status;
            }

            const value = updateValue(selectRecordValue(getState(), definition));
            const result = await writeRecord(recordStorage, definition, value);

            if (result === 'saved') {
                dispatch(updateRecordState({key: definition.key, value}));
            }

            return result;
        });
}

/** Like `saveRecord`, but updates the store first, for state that must respond to a tap at once. The new value stays in the store when the write fails. */
export function saveRecordOptimistically(definition, updateValue) {
    return async (dispatch, getState, {recordStorage}) => {
        if (selectRecordStatus(getState(), definition) === 'loading') {
            await dispatch(loadRecord(definition));
        }

        const status = selectRecordStatus(getState(), definition);
        const value = updateValue(selectRecordValue(getState(), definition));

        dispatch(updateRecordState({key: definition.key, value}));

        return status === 'ready' ? writeRecord(recordStorage, definition, value) : status;
    };
}

/** Deletes the stored record at the player's request and restores its default value. Rejects when it cannot be deleted. */
export function deleteRecord(definition) {
    return (dispatch, getState, {enqueueTask, recordStorage}) =>
        enqueueTask(definition.key, async () => {
            await recordStorage.remove(definition.key);
            dispatch(updateRecordState({key: definition.key, status: 'ready', value: definition.defaultValue}));
        });
}
