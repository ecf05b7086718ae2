import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {useServices} from '#app/hooks/useServices.js';
import {clearCache} from '#app/store/feed/feedThunks.js';
import {prefetchContent} from '#app/store/feed/prefetchContent.js';
import {calculateSum} from '#core/collections.js';

const MEASURE_INTERVAL_MS = 3000;

/** Returns the bytes of the cached feed and images, or null while unknown. Measures when `runningTask` changes, and periodically for the background prefetch. */
function useCacheSize(runningTask) {
    const {cacheStorage, mediaCache} = useServices();
    const [cacheSize, setCacheSize] = useState(null);

    useEffect(() => {
        async function measureCache() {
            setCacheSize(await Promise.all([cacheStorage.getSize(), mediaCache.getSize()]).then(calculateSum, () => null));
        }

        const timer = setInterval(measureCache, MEASURE_INTERVAL_MS);

        measureCache();

        return () => clearInterval(timer);
    }, [cacheStorage, mediaCache, runningTask]);

    return cacheSize;
}

/** Returns the size of the offline copy and the two tasks that change it. `runningTask` is `download`, `clear` or null. */
export function useOfflineContent() {
    const dispatch = useDispatch();
    const showToast = useToast();
    const [runningTask, setRunningTask] = useState(null);
    const [downloadPercent, setDownloadPercent] = useState(0);
    const cacheSize = useCacheSize(runningTask);

    async function downloadContent() {
        const onProgress = ({completedCount, totalCount}) => setDownloadPercent(Math.floor((completedCount * 100) / totalCount));

        setDownloadPercent(0);
        setRunningTask('download');

        const isComplete = await dispatch(prefetchContent({includesEverything: true, onProgress}));

        setRunningTask(null);
        showToast({message: isComplete ? 'Everything is ready for offline use' : 'The download didn’t finish. Check your connection and free storage.'});
    }

    async function clearContent() {
        setRunningTask('clear');

        try {
            await dispatch(clearCache());
            showToast({message: 'Cache cleared'});
        } catch {
            showToast({message: 'Some of the cache couldn’t be cleared. Try again.'});
        }

        setRunningTask(null);
    }

    return {cacheSize, runningTask, downloadPercent, downloadContent, clearContent};
}
