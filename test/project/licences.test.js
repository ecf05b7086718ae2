import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
    LICENCES_PATH,
    listPackagesWithoutNotice,
    readFontLicences,
    readNativeLicences,
    readPackageLicence,
    readProjectFile,
} from '../../dev/licences/readLicences.js';
import {PROJECT_DIRECTORY} from '../../dev/paths.js';

const manifest = JSON.parse(readProjectFile('package.json'));

test('About has the version in package.json, which `npm version` copies', () => {
    expect(JSON.parse(readProjectFile('src/app/screens/about/version.json'))).toBe(manifest.version);
});

test('the bundle check names each package without a notice once', () => {
    const sourcePaths = ['index.js', 'node_modules/react/index.js', 'node_modules/@playwright/test/index.js', 'node_modules/@playwright/test/cli.js'];

    expect(listPackagesWithoutNotice(sourcePaths)).toEqual(['@playwright/test']);
});

describe('the list that `npm run licences` writes', () => {
    const {fonts, packages, nativeLibraries} = JSON.parse(readProjectFile(LICENCES_PATH));
    const installedDirectories = Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages);

    test('has every dependency in package.json', () => {
        const listedNames = packages.map((entry) => entry.name);

        expect(Object.keys(manifest.dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
    });

    test('has the installed licence text of each package', () => {
        for (const entry of packages) {
            const directories = installedDirectories.filter((directory) => directory.endsWith(`node_modules/${entry.name}`));

            expect(directories.map(readPackageLicence)).toContainEqual(entry);
        }
    });

    test('has only packages whose licence requires no more than a notice', () => {
        const permissiveLicences = ['MIT', 'ISC', 'BSD-2-Clause', 'BSD-3-Clause'];

        expect(packages.filter((entry) => !permissiveLicences.includes(entry.licence))).toEqual([]);
    });

    test('has the family of every font file', () => {
        const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts')).filter((fileName) => fileName.endsWith('.ttf'));

        expect(new Set(fonts.map((entry) => entry.name.replaceAll(' ', '')))).toEqual(new Set(fileNames.map((fileName) => fileName.split('-')[0])));
    });

    test('has the current licence text of each font', () => {
        expect(fonts).toEqual(readFontLicences());
    });

    test('has the current notices of the native libraries', () => {
        expect(nativeLibraries).toEqual(readNativeLicences());
    });
});
