import {createMemoryRepository} from '../../dev/feed/createMemoryRepository.js';
import {createFeedApp} from '../../server/http/createFeedApp.js';

/** Returns the feed's HTTP app over `release`, which may be `null`. `options` override those of createFeedApp. */
export function createTestFeedApp(release, options = {}) {
    const repository = createMemoryRepository();

    if (release !== null) {
        repository.activateRelease(release);
    }

    return createFeedApp({repository, rateLimitPerMinute: 1000, ...options});
}
