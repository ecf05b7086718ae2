/** Returns a Jest project that runs native ES modules in Node, without Babel. */
function createNodeProject(displayName, directory) {
    return {
        displayName,
        roots: [`<rootDir>/${directory}`],
        testEnvironment: 'node',
        testMatch: ['**/*.test.js'],
        testPathIgnorePatterns: ['<rootDir>/src/infra/device/'],
        transform: {},
    };
}

module.exports = {
    projects: [
        createNodeProject('core', 'src/core'),
        createNodeProject('infra', 'src/infra'),
        createNodeProject('server', 'server'),
        createNodeProject('dev', 'dev'),
        createNodeProject('project', 'test/project'),
    ],
    testTimeout: 120000,
};
