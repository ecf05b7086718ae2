import {test as baseTest, expect} from '@playwright/test';
import {createAppDriver} from './appDriver.js';
import {startErrorMonitor} from './errorMonitor.js';

const {BROWSER_TEST_FEED_URL, BROWSER_TEST_PREVIEW_URL} = process.env;

export {expect};

/** Each test starts as a fresh install and opens the app with `app.launch()`. appDriver.js lists the operations of `app`. */
export const test = baseTest.extend({
    baseURL: BROWSER_TEST_PREVIEW_URL,
    feedUrl: BROWSER_TEST_FEED_URL,

    /** The records that `app.launch` seeds in every test. */
    defaultRecords: [{}, {option: true}],

    /** Fails the test after a console error, a page error or a request to another host, unless `errorMonitor.allowErrors(pattern)` matches it. */
    errorMonitor: [
        async ({context, baseURL, feedUrl}, provideFixture) => {
            const errorMonitor = await startErrorMonitor(context, [baseURL, new URL(feedUrl).origin]);

            await provideFixture(errorMonitor);
            expect(errorMonitor.listUnexpectedErrors()).toEqual([]);
        },
        {auto: true},
    ],

    app: async ({page, feedUrl, errorMonitor, defaultRecords}, provideFixture) => {
        const app = createAppDriver({page, feedUrl, errorMonitor, defaultRecords});

        await provideFixture(app);
        await app.resetFaultMode();
    },
});
