const {builtinModules} = require('node:module');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const NODE_MODULES = {regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'Node modules do not exist on the phone.'};
const ICON_BARREL = {regex: '^lucide-react-native(/icons)?$', message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB to the bundle.'};
const UI_LIBRARIES = {regex: '^(react|@react-|@reduxjs/|lucide-)', message: 'src/core imports no React, Redux or native module.'};
const NAVIGATION = {regex: '^@react-navigation/', message: 'Only src/app/navigation imports React Navigation.'};
const NATIVE_MODULES = {
    regex: '^(react-native-(fs|webview|uuid)|@react-native-community/|@react-native-documents/)',
    message: 'Only src/infra imports this native module.',
};

/** Returns a config that forbids the import `patterns` in `files`, in addition to those forbidden in all of src/. */
function restrictImports(files, patterns) {
    return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns: [NODE_MODULES, ICON_BARREL, ...patterns]}]}};
}

const layerBoundaries = {
    files: ['index.js', 'src/**', 'server/**'],
    ignores: TEST_FILES,
    rules: {
        'import/no-restricted-paths': [
            'error',
            {
                basePath: __dirname,
                zones: [
                    {target: ['./src', './index.js'], from: ['./server', './dev', './test', './benchmarks']},
                    {target: './src/core', from: ['./src/infra', './src/app']},
                    {target: './src/infra', from: './src/app'},
                    {target: ['./src/app/*.js', './src/app/!(composition)/**'], from: './src/infra'},
                    {target: './server', from: ['./src/infra', './src/app', './dev', './test', './benchmarks']},
                ],
            },
        ],
    },
};

const phoneRuntimeLimits = {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
        'no-restricted-globals': [
            'error',
            ...['structuredClone', 'TextDecoder', 'Buffer', 'crypto', 'Iterator'].map((name) => ({name, message: HERMES_MESSAGE})),
            ...['URL', 'URLSearchParams'].map((name) => ({name, message: "React Native's implementation parses some URLs incorrectly."})),
            ...['window', 'document', 'localStorage', 'process'].map((name) => ({name, message: 'This global belongs to the browser or to Node.'})),
        ],
        'no-restricted-properties': [
            'error',
            {property: 'toSorted', message: HERMES_MESSAGE},
            {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
            {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
            {object: 'AbortSignal', property: 'timeout', message: 'React Native does not implement it. Use AbortController and a timer.'},
            ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
                object: 'Intl',
                property,
                message: HERMES_MESSAGE,
            })),
        ],
        'no-restricted-syntax': [
            'error',
            {selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the regular expression flag v.'},
            {
                selector:
                    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
                    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
                message: 'Hermes does not implement iterator helpers. Spread the iterator into an array first.',
            },
            {selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: 'Hermes on iOS does not implement this Intl.NumberFormat option.'},
            {selector: 'Property[key.name="fontWeight"]', message: 'fontWeight selects the system font on Android. Set fontFamily.'},
            {selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]', message: 'src/ has no browser branch.'},
        ],
    },
};

module.exports = [
    {ignores: ['.generated/', 'android/', 'ios/', 'screenshots/', 'test-results/', 'coverage/']},
    ...reactNativeConfig,
    {
        files: ['**/*.js', '**/*.cjs'],
        languageOptions: {ecmaVersion: 'latest', globals: {...globals.es2025, ...globals.node}},
        plugins: {import: importPlugin},
        settings: {
            'import/ignore': ['node_modules'],
            'import/resolver': {oxc: {conditionNames: ['node', 'import', 'require']}},
        },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'import/named': 'error',
            'import/no-duplicates': 'error',
            'import/no-unresolved': 'error',
            'jest/expect-expect': ['error', {assertFunctionNames: ['expect', 'expect*']}],
            'no-undef': 'error',
            'no-unused-vars': ['error', {ignoreRestSiblings: true}],
            'no-var': 'error',
            'prefer-const': 'error',
            'react/react-in-jsx-scope': 'off',
        },
    },
    {files: ['dev/preview/**', 'test/browser/**', 'test/screenshots/**', 'benchmarks/**'], languageOptions: {globals: globals.browser}},
    {files: ['test/support/**'], languageOptions: {globals: globals.jest}},
    layerBoundaries,
    phoneRuntimeLimits,
    restrictImports(['src/core/**'], [UI_LIBRARIES]),
    restrictImports(['src/infra/**'], [NAVIGATION]),
    restrictImports(['src/app/**'], [NAVIGATION, NATIVE_MODULES]),
    restrictImports(['src/app/navigation/**'], [NATIVE_MODULES]),
];
