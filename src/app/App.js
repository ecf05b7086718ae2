import {useEffect, useState} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {settingsRecord} from '#core/settings/settingsRecord.js';
import {AppContent} from './AppContent.js';
import {ServicesContext} from './hooks/useServices.js';
import {createStore} from './store/createStore.js';
import {loadRecord} from './store/records/recordThunks.js';
import {PALETTES} from './theme/colors.js';

/** Reads what the first frame depends on: the theme, the Meta filters and the image index. Returns whether that is done. */
function useLaunchPreparation({dispatch}, mediaCache) {
    const [isPrepared, setIsPrepared] = useState(false);

    useEffect(() => {
        Promise.all([dispatch(loadRecord(settingsRecord)), dispatch(loadRecord(metaFiltersRecord)), mediaCache.loadIndex()]).then(() => setIsPrepared(true));
    }, [dispatch, mediaCache]);

    return isPrepared;
}

/**
 * The root component of every entry point. Its background continues the launch screen.
 *
 * @param {{services: import('#core/ports.js').Services}} props
 */
export function App({services}) {
    const [store] = useState(() => createStore(services));
    const isPrepared = useLaunchPreparation(store, services.mediaCache);

    return (
        <ServicesContext value={services}>
            <Provider store={store}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{backgroundColor: PALETTES.dark.background}}>
                    {isPrepared && <AppContent />}
                </SafeAreaProvider>
            </Provider>
        </ServicesContext>
    );
}
