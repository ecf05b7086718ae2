const TRANSFORMED_PACKAGES = [
    'react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    'standard-navigation',
    'lucide-react-native',
    'immer',
    'react-redux',
    'p-limit',
    'yocto-queue',
];

/** Returns a Jest project that resolves React Native's modules for `platform`. */
function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: {defaultPlatform: platform, platforms: [platform, 'native']},
        fakeTimers: {enableGlobally: true},
        modulePathIgnorePatterns: ['<rootDir>/.generated/'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.js'],
        testMatch: ['<rootDir>/src/app/**/*.test.js', '<rootDir>/src/infra/device/**/*.test.js', '<rootDir>/test/acceptance/**/*.test.js'],
        transform: {'\\.mjs$': 'babel-jest'},
        transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    };
}

module.exports = {
    projects: [createPlatformProject('ios'), createPlatformProject('android')],
    testTimeout: 120000,
};
