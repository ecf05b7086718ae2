import {execFileSync} from 'node:child_process';

const CASES = [
    ['src/core/example.js', "import 'react';", 'no-restricted-imports'],
    ['src/core/example.js', "import '@reduxjs/toolkit';", 'no-restricted-imports'],
    ['src/core/example.js', "import 'node:fs';", 'no-restricted-imports'],
    ['src/core/example.js', "import '#infra/feedClient.js';", 'import/no-restricted-paths'],
    ['src/infra/example.js', "import '#app/App.js';", 'import/no-restricted-paths'],
    ['src/app/example.js', "import '#infra/feedClient.js';", 'import/no-restricted-paths'],
    ['src/app/screens/example.js', "import '#infra/feedClient.js';", 'import/no-restricted-paths'],
    ['src/app/screens/example.js', "import '@react-navigation/native';", 'no-restricted-imports'],
    ['src/app/screens/example.js', "import 'react-native-fs';", 'no-restricted-imports'],
    ['src/app/example.js', "import 'lucide-react-native';", 'no-restricted-imports'],
    ['src/app/example.js', "import '../../dev/FakeAdBanner.js';", 'import/no-restricted-paths'],
    ['src/app/example.js', "import '#test/fakes/feedServer.js';", 'import/no-restricted-paths'],
    ['server/example.js', "import '../src/infra/feedClient.js';", 'import/no-restricted-paths'],
    ['src/app/example.js', "export {MISSING} from '#core/feed/enums.js';", 'import/named'],
    ['src/app/example.js', "import '#core/missing.js';", 'import/no-unresolved'],
    ['src/core/example.js', '[].toSorted();', 'no-restricted-properties'],
    ['src/core/example.js', 'structuredClone({});', 'no-restricted-globals'],
    ['src/core/example.js', "export const url = new URL('/');", 'no-restricted-globals'],
    ['src/core/example.js', 'new Map().keys().map(String);', 'no-restricted-syntax'],
    ['src/core/example.js', 'export const pattern = /a/v;', 'no-restricted-syntax'],
];

// ESLint runs in its own process, because its plugins load modules in ways that Jest's module system does not support.
const LINT_SCRIPT = `
    import {ESLint} from 'eslint';

    const eslint = new ESLint();
    const results = await Promise.all(JSON.parse(process.argv[1]).map(([filePath, code]) => eslint.lintText(code, {filePath})));

    console.log(JSON.stringify(results.map(([result]) => result.messages.map((message) => message.ruleId))));
`;

let ruleIdsByCase;

beforeAll(() => {
    ruleIdsByCase = JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', LINT_SCRIPT, JSON.stringify(CASES)]));
});

test.each(CASES.map((lintCase, caseIndex) => [...lintCase, caseIndex]))('in %s, `%s` violates %s', (filePath, code, expectedRuleId, caseIndex) => {
    expect(ruleIdsByCase[caseIndex]).toContain(expectedRuleId);
});
