import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsMetered, selectIsOffline, setConnection} from '#app/store/connectionSlice.js';
import {selectLatestStaticFetchTime} from '#app/store/feed/feedSlice.js';
import {resumeFeeds} from '#app/store/feed/feedThunks.js';
import {prefetchContent} from '#app/store/feed/prefetchContent.js';
import {useIsForeground} from './useIsForeground.js';
import {useServices} from './useServices.js';

/** Leaves the disk and the network to the visible screen first. */
export const PREFETCH_DELAY_MS = 1500;

/** Tracks the connection, revalidates when it changes and on return to the foreground, and keeps the offline copy complete. */
export function useFeedSynchronization() {
    const dispatch = useDispatch();
    const {connectivity} = useServices();
    const isForeground = useIsForeground();
    const isOffline = useSelector(selectIsOffline);
    const isMetered = useSelector(selectIsMetered);
    const fetchTime = useSelector(selectLatestStaticFetchTime);
    const completedPrefetchRef = useRef(null);

    useEffect(() => connectivity.subscribeToChanges((connection) => dispatch(setConnection(connection))), [connectivity, dispatch]);

    // `isOffline` can be wrong, so it triggers requests but never prevents them. `isMetered` changes between Wi-Fi and mobile data.
    useEffect(() => {
        if (isForeground) {
            dispatch(resumeFeeds());
        }
    }, [dispatch, isForeground, isMetered, isOffline]);

    useEffect(() => {
        const completedPrefetch = completedPrefetchRef.current;

        if (!isForeground || (completedPrefetch?.fetchTime === fetchTime && completedPrefetch.isMetered === isMetered)) {
            return undefined;
        }

        const timer = setTimeout(async () => {
            if (await dispatch(prefetchContent({includesEverything: !isMetered}))) {
                completedPrefetchRef.current = {fetchTime, isMetered};
            }
        }, PREFETCH_DELAY_MS);

        return () => clearTimeout(timer);
    }, [dispatch, fetchTime, isForeground, isMetered, isOffline]);
}
