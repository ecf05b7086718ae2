import {defineConfig} from '@playwright/test';
import {baseConfig} from '../browser/support/baseConfig.js';

const THEMES = ['dark', 'light'];
const PHONES = [
    {viewport: {width: 320, height: 568}, safeAreaInsets: {top: 20, bottom: 0}},
    {viewport: {width: 390, height: 844}, safeAreaInsets: {top: 47, bottom: 34}},
];

function createProject(theme, phone) {
    return {
        name: `${theme}-${phone.viewport.width}`,
        use: {...phone, colorScheme: theme, deviceScaleFactor: 2, defaultRecords: {settings: {schemaVersion: 1, value: {theme}}}},
    };
}

export default defineConfig(baseConfig, {
    testDir: '.',
    testMatch: '*.screens.js',
    projects: THEMES.flatMap((theme) => PHONES.map((phone) => createProject(theme, phone))),
});
