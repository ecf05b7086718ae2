import {expect} from '@playwright/test';
import {getFaultMode, setFaultMode} from '../../../dev/preview/faultModeClient.js';
import {fetchFeedBody, listPrefetchedResources} from './feedResources.js';
import {swipeElement} from './swipeElement.js';

const NETWORK_ERROR_PATTERN = /^Console error: Failed to load resource/;
const PREFETCH_TIMEOUT_MS = 90000;

/** Returns the operations of the `app` fixture. Settings and storage can be changed before the launch, and they survive a relaunch. */
export function createAppDriver({page, feedUrl, errorMonitor, defaultRecords}) {
    let initialFaultMode = null;

    /** Calls a function of dev/preview/previewControls.js. Before the launch, the panel page provides it. */
    async function callControl(functionName, argument) {
        if (page.url() === 'about:blank') {
            await page.goto('/?panel');
        }

        return page.evaluate((call) => window.previewControls[call.functionName](call.argument), {functionName, argument});
    }

    async function listMissingResources(expectedResources) {
        const cachedResources = new Set([...(await callControl('listCachedFeedKeys')), ...(await callControl('listCachedImagePaths'))]);

        return expectedResources.filter((resource) => !cachedResources.has(resource));
    }

    return {
        /** Opens the app. `records` is `{key: jsonValue}` for recordStorage. */
        async launch({records} = {}) {
            const initialRecords = {...defaultRecords, ...records};

            if (Object.keys(initialRecords).length > 0) {
                await callControl('seedRecords', initialRecords);
            }

            await page.goto('/');
        },

        relaunch: () => page.goto('/'),

        /** Writes `{key: jsonValue}` to recordStorage. The app reads it at the next launch. */
        seedRecords: (records) => callControl('seedRecords', records),

        goOffline: () => callControl('setOffline', true),
        goOnline: () => callControl('setOffline', false),

        /** @param {'load' | 'fail'} result */
        setAdResult: (result) => callControl('setAdResult', result),

        /** Moves the app's clock. Timers are unaffected: `page.clock` controls those. */
        advanceClock: (durationMs) => callControl('advanceClock', durationMs),

        /** Sets one of FAULT_MODES until the test ends, and allows the network errors that it causes. */
        async setFaultMode(mode) {
            initialFaultMode ??= await getFaultMode(feedUrl);
            errorMonitor.allowErrors(NETWORK_ERROR_PATTERN);
            await setFaultMode(feedUrl, mode);
        },

        async resetFaultMode() {
            if (initialFaultMode !== null) {
                await setFaultMode(feedUrl, initialFaultMode);
            }
        },

        /** Allows the console errors of requests that the test makes fail, for example with `page.route`. */
        allowNetworkErrors: () => errorMonitor.allowErrors(NETWORK_ERROR_PATTERN),

        /** Waits until every JSON resource and image of the feed is in storage. */
        async waitForPrefetch() {
            const expectedResources = await listPrefetchedResources(feedUrl);

            await expect.poll(() => listMissingResources(expectedResources), {intervals: [250], timeout: PREFETCH_TIMEOUT_MS}).toEqual([]);
        },

        /** Returns the feed's body at `feedKey`, as a source of expected values. */
        fetchFeedBody: (feedKey) => fetchFeedBody(feedUrl, feedKey),

        swipeElement,
    };
}
