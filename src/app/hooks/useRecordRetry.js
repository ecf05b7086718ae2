import {useDispatch} from 'react-redux';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {loadRecord} from '#app/store/records/recordThunks.js';

/** Returns a function that reads an unreadable record again, and reports in a toast when it still cannot be opened. */
export function useRecordRetry(definition) {
    const dispatch = useDispatch();
    const showToast = useToast();

    return async () => {
        if ((await dispatch(loadRecord(definition))) !== 'ready') {
            showToast({message: `Your ${definition.label} still can’t be opened`});
        }
    };
}
