import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../../dev/paths.js';
import {getChromiumLaunchOptions} from './chromium.js';

// Workers load this file again and inherit the variable, so each run has one output directory of its own.
process.env.BROWSER_TEST_RUN_ID ??= String(process.pid);

/** The Playwright options that the browser tests and the screenshots share. */
export const baseConfig = {
    globalSetup: path.join(import.meta.dirname, 'globalSetup.js'),
    outputDir: path.join(PROJECT_DIRECTORY, 'test-results', process.env.BROWSER_TEST_RUN_ID),
    // A fault mode applies to the whole feed, so tests cannot share it in parallel.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120000,
    expect: {timeout: 15000},
    use: {
        actionTimeout: 20000,
        launchOptions: getChromiumLaunchOptions(),
        viewport: {width: 390, height: 844},
        hasTouch: true,
        isMobile: true,
        locale: 'en-US',
        timezoneId: 'UTC',
        screenshot: 'only-on-failure',
    },
};
