import {encodeRecord} from '#core/records/recordFormat.js';
import {createFeedClient} from '#infra/feedClient.js';
import {systemClock} from '#infra/systemServices.js';
import {createFakeConnectivity} from '../fakes/connectivity.js';
import {createFakeDocumentPicker} from '../fakes/documentPicker.js';
import {createFakeFeedServer, FAKE_FEED_URL} from '../fakes/feedServer.js';
import {createMemoryMediaCache} from '../fakes/memoryMediaCache.js';
import {createMemoryStorage} from '../fakes/memoryStorage.js';
import {FakeAdBanner, FakeDatePicker, FakeWebView} from '../fakes/nativeComponents.js';
import {createSeededRandomSource} from '../fakes/seededRandomSource.js';
import {createFeedBodies} from './feedFixture.js';

function createSequentialIdGenerator() {
    let idCount = 0;

    return {generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`};
}

/** Returns a fresh phone and the feed that it talks to. Its storage outlives a relaunch, and its clock follows Jest's fake timers. */
export function createTestDevice(serviceOverrides) {
    const feedServer = createFakeFeedServer(createFeedBodies());
    const services = {
        recordStorage: createMemoryStorage(),
        cacheStorage: createMemoryStorage(),
        feedClient: createFeedClient({baseUrl: FAKE_FEED_URL, sendRequest: feedServer.sendRequest}),
        mediaCache: createMemoryMediaCache(feedServer),
        connectivity: createFakeConnectivity(),
        documentPicker: createFakeDocumentPicker(),
        clock: systemClock,
        randomSource: createSeededRandomSource(1),
        idGenerator: createSequentialIdGenerator(),
        WebView: FakeWebView,
        DatePicker: FakeDatePicker,
        AdBanner: FakeAdBanner,
        ...serviceOverrides,
    };

    return {
        feedServer,
        services,
        seedRecord: (definition, value) => services.recordStorage.set(definition.key, encodeRecord(definition, value)),
        readRecord: async (definition) => (await services.recordStorage.get(definition.key))?.value,
    };
}
