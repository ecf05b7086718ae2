import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../../dev/paths.js';

export const LICENCES_PATH = 'src/app/screens/about/licences.json';

/** Packages by Meta under React Native's licence that are published without a licence file. */
const UNDOCUMENTED_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

const FONT_NAMES = ['Barlow Condensed', 'Inter'];

/** What React Native and the native modules link through CocoaPods and Gradle. Boost's licence requires no notice in a binary. */
const NATIVE_LIBRARIES = [
    {name: 'Hermes, Yoga and Fresco', licence: 'MIT', holders: ['Meta Platforms, Inc. and affiliates']},
    {name: 'fmt and fast_float', licence: 'MIT', holders: ['Victor Zverovich and {fmt} contributors', 'The fast_float authors']},
    {name: 'glog, double-conversion and SocketRocket', licence: 'BSD-3-Clause', holders: ['Google Inc.', 'The V8 project authors', 'Facebook, Inc.']},
    {
        name: 'AndroidX, Material Components, Kotlin, OkHttp, Okio, Folly, fbjni and SoLoader',
        licence: 'Apache-2.0',
        holders: ['The Android Open Source Project', 'JetBrains s.r.o.', 'Square, Inc.', 'Meta Platforms, Inc. and affiliates'],
    },
];

export function readProjectFile(relativePath) {
    return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Removes the hard line wraps. Hermes also stores equal paragraphs once, so repeated terms add almost nothing to the bytecode. */
function readParagraphs(relativePath) {
    return readProjectFile(relativePath)
        .split(/\n[\s=-]*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .filter(Boolean);
}

/** `directory` is relative to the project, such as `node_modules/react`. */
export function readPackageLicence(directory) {
    const {name, license, licenses} = JSON.parse(readProjectFile(`${directory}/package.json`));
    const licenceDirectory = UNDOCUMENTED_PACKAGE_PATTERN.test(name) ? 'node_modules/react-native' : directory;
    const fileName = readdirSync(path.join(PROJECT_DIRECTORY, licenceDirectory)).find((entryName) => /^licen[cs]e/i.test(entryName));

    if (fileName === undefined) {
        throw new Error(`${directory} has no licence file`);
    }

    return {name, licence: license ?? licenses[0].type, paragraphs: readParagraphs(`${licenceDirectory}/${fileName}`)};
}

export function readFontLicences() {
    return FONT_NAMES.map((name) => ({name, licence: 'OFL-1.1', paragraphs: readParagraphs(`assets/fonts/${name.replaceAll(' ', '')}-LICENSE.txt`)}));
}

export function readNativeLicences() {
    return NATIVE_LIBRARIES.map(({name, licence, holders}) => ({
        name,
        licence,
        paragraphs: [...holders.map((holder) => `Copyright (c) ${holder}`), ...readParagraphs(`test/support/licences/terms/${licence}.txt`)],
    }));
}
