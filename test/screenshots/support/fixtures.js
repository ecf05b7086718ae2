import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../../dev/paths.js';
import {test as browserTest} from '../../browser/support/fixtures.js';
import {takeStableScreenshot} from './takeStableScreenshot.js';

export {expect} from '../../browser/support/fixtures.js';

/** The browser test fixtures, plus `captureScreen`. `app.launch` seeds the project's theme. */
export const test = browserTest.extend({
    safeAreaInsets: [{}, {option: true}],

    // With a phone's insets, a screenshot shows content that would lie under the status bar or the home bar.
    page: async ({page, context, safeAreaInsets}, provideFixture) => {
        const session = await context.newCDPSession(page);

        await session.send('Emulation.setSafeAreaInsetsOverride', {insets: safeAreaInsets});
        await provideFixture(page);
    },

    /** `captureScreen(name)` writes screenshots/<theme>-<width>/<name>.png. */
    captureScreen: async ({page}, provideFixture, testInfo) => {
        const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', testInfo.project.name);

        await mkdir(outputDirectory, {recursive: true});
        await provideFixture(async (name) => writeFile(path.join(outputDirectory, `${name}.png`), await takeStableScreenshot(page)));
    },
});
