// Regenerates the licence list of the About screen from the modules in the release bundles. Run it after a change of dependencies.
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {format, resolveConfig} from 'prettier';
import {compareStrings} from '#core/collections.js';
import {PROJECT_DIRECTORY} from '../paths.js';
import {LICENCES_PATH, listPackageDirectories, readFontLicences, readNativeLicences, readPackageLicence} from './readLicences.js';

/** Metro prepends these polyfills to a bundle, so they are not dependencies of the entry point. */
const POLYFILL_DIRECTORIES = ['node_modules/metro-runtime', 'node_modules/@react-native/js-polyfills'];

function listBundledDirectories(platform) {
    const metroArguments = ['node_modules/metro/src/cli.js', 'get-dependencies', 'index.js', `--platform=${platform}`, '--no-dev'];
    const modulePaths = execFileSync(process.execPath, metroArguments, {cwd: PROJECT_DIRECTORY, encoding: 'utf8'}).split('\n');

    return listPackageDirectories(modulePaths.map((modulePath) => path.relative(PROJECT_DIRECTORY, modulePath).replaceAll(path.sep, '/')));
}

function readPackageLicences() {
    const directories = new Set([...POLYFILL_DIRECTORIES, ...['android', 'ios'].flatMap(listBundledDirectories)]);
    const entries = [...directories].map(readPackageLicence).sort((first, second) => compareStrings(first.name, second.name));

    // Two versions of one package usually have the same text.
    return [...new Map(entries.map((entry) => [JSON.stringify(entry), entry])).values()];
}

const outputPath = path.join(PROJECT_DIRECTORY, LICENCES_PATH);
const licences = {fonts: readFontLicences(), packages: readPackageLicences(), nativeLibraries: readNativeLicences()};

writeFileSync(outputPath, await format(JSON.stringify(licences), {...(await resolveConfig(outputPath)), filepath: outputPath}));
console.log(`Wrote the licences of ${licences.packages.length} packages to ${LICENCES_PATH}`);
