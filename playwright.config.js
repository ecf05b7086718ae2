import {defineConfig} from '@playwright/test';
import {baseConfig} from './test/browser/support/baseConfig.js';

export default defineConfig(baseConfig, {
    testDir: 'test/browser',
    testMatch: '*.spec.js',
});
