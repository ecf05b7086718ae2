import {createFeedClient} from '#infra/feedClient.js';
import {systemRandomSource} from '#infra/systemServices.js';
import {createFakeAdBanner} from '../../FakeAdBanner.js';
import {cacheStore, mediaStore, recordStore} from '../objectStores.js';
import {getSettings, subscribeToSettings} from '../previewSettings.js';
import {browserConnectivity} from './browserConnectivity.js';
import {BrowserDatePicker} from './BrowserDatePicker.js';
import {browserDocumentPicker} from './browserDocumentPicker.js';
import {browserIdGenerator} from './browserIdGenerator.js';
import {createBrowserMediaCache} from './browserMediaCache.js';
import {createBrowserStorage} from './browserStorage.js';
import {BrowserWebView} from './BrowserWebView.js';
import {addOfflineSwitch} from './offlineSwitch.js';
import {offsetClock} from './offsetClock.js';

/** @returns {import('#core/ports.js').Services} */
export function createPreviewServices({feedUrl}) {
    const feedClient = addOfflineSwitch(createFeedClient({baseUrl: feedUrl}));

    return {
        recordStorage: createBrowserStorage(recordStore),
        cacheStorage: createBrowserStorage(cacheStore),
        feedClient,
        mediaCache: createBrowserMediaCache({store: mediaStore, resolveUrl: feedClient.resolveUrl}),
        connectivity: browserConnectivity,
        documentPicker: browserDocumentPicker,
        clock: offsetClock,
        randomSource: systemRandomSource,
        idGenerator: browserIdGenerator,
        WebView: BrowserWebView,
        DatePicker: BrowserDatePicker,
        AdBanner: createFakeAdBanner({getResult: () => getSettings().adResult, subscribeToChanges: subscribeToSettings}),
    };
}
