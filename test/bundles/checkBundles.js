// Builds each platform's release bytecode with the scripts and options of its native build, then checks its sources, licence notices and size.
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {listPackagesWithoutNotice} from '../../dev/licences/readLicences.js';
import {PROJECT_DIRECTORY} from '../../dev/paths.js';

const MAX_BYTECODE_SIZE = 3_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|server|benchmarks)\/|^src\/.*\/__tests__\//;
const BUNDLE_SCRIPTS = {android: 'node_modules/react-native/cli.js', ios: 'node_modules/react-native/scripts/bundle.js'};
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};
const HERMESC_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc');

function runCommand(executable, commandArguments) {
    return promisify(execFile)(executable, commandArguments, {cwd: PROJECT_DIRECTORY});
}

function formatSize(byteCount) {
    return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

async function buildBytecode(platform, outputDirectory) {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
    const bundleOptions = {platform, 'entry-file': 'index.js', dev: false, minify: false, 'bundle-output': bundlePath, 'sourcemap-output': sourceMapPath};

    await runCommand(process.execPath, [BUNDLE_SCRIPTS[platform], 'bundle', ...Object.entries(bundleOptions).map(([name, value]) => `--${name}=${value}`)]);
    await runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);

    const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    const {size} = await stat(bytecodePath);

    return {size, sourcePaths: sources.map((source) => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'))};
}

function listViolations({size, sourcePaths}) {
    const violations = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath)).map((sourcePath) => `the bundle contains ${sourcePath}`);

    if (!sourcePaths.includes('index.js')) {
        violations.push('the source map does not list index.js, so its paths cannot be checked');
    }

    for (const name of listPackagesWithoutNotice(sourcePaths)) {
        violations.push(`${name} is missing from the licence list; run npm run licences`);
    }

    if (size > MAX_BYTECODE_SIZE) {
        violations.push(`the bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_SIZE}`);
    }

    return violations;
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'lanecall-bundles-'));

try {
    for (const platform of Object.keys(BUNDLE_SCRIPTS)) {
        const bytecode = await buildBytecode(platform, temporaryDirectory);

        console.log(`${platform}: ${formatSize(bytecode.size)} of bytecode (limit ${formatSize(MAX_BYTECODE_SIZE)}), ${bytecode.sourcePaths.length} modules`);

        for (const violation of listViolations(bytecode)) {
            console.error(`${platform}: ${violation}`);
            process.exitCode = 1;
        }
    }
} finally {
    await rm(temporaryDirectory, {recursive: true});
}
