import {createDeviceAdapters} from '#infra/device/createDeviceAdapters.js';
import {createFeedClient} from '#infra/feedClient.js';
import {systemClock, systemRandomSource} from '#infra/systemServices.js';

/**
 * @param {{feedUrl: string, AdBanner: import('#core/ports.js').Services['AdBanner']}} options
 * @returns {import('#core/ports.js').Services}
 */
export function createDeviceServices({feedUrl, AdBanner}) {
    const feedClient = createFeedClient({baseUrl: feedUrl});

    return {
        ...createDeviceAdapters({resolveUrl: feedClient.resolveUrl, clock: systemClock}),
        feedClient,
        clock: systemClock,
        randomSource: systemRandomSource,
        AdBanner,
    };
}
