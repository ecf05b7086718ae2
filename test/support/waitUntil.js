import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves with the first truthy result of `condition`, which may be asynchronous. Rejects after `timeoutMs`. */
export async function waitUntil(condition, timeoutMs = 60000) {
    const deadline = performance.now() + timeoutMs;

    do {
        const result = await condition();

        if (result) {
            return result;
        }

        await sleep(POLL_INTERVAL_MS);
    } while (performance.now() < deadline);

    throw new Error(`The condition was still false after ${timeoutMs} ms: ${condition}`);
}
