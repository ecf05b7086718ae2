import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../paths.js';

export const LICENCES_PATH = 'src/app/screens/about/licences.json';

/** Packages by Meta under React Native's licence that are published without a licence file. */
const UNDOCUMENTED_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const FONT_NAMES = ['Barlow Condensed', 'Inter'];

/**
 * The libraries that the podspecs and Gradle files of React Native and the native modules declare, without their own dependencies.
 * Boost is omitted, because its licence requires no notice in a binary.
 */
const NATIVE_LIBRARIES = [
    {name: 'Hermes, Yoga and Fresco', licence: 'MIT', copyright: 'Meta Platforms, Inc. and affiliates.'},
    {name: 'Infer annotations', licence: 'MIT', copyright: 'Facebook, Inc. and its affiliates.'},
    {name: 'fmt', licence: 'MIT', copyright: '2012 - present, Victor Zverovich and {fmt} contributors'},
    {name: 'fast_float', licence: 'MIT', copyright: '2021 The fast_float authors'},
    {name: 'glog', licence: 'BSD-3-Clause', copyright: '2008, Google Inc.'},
    {name: 'double-conversion', licence: 'BSD-3-Clause', copyright: '2006-2008, 2010-2012 The V8 project authors'},
    {name: 'SocketRocket', licence: 'BSD-3-Clause', copyright: '2016-present, Facebook, Inc.'},
    {name: 'JSR 305 annotations', licence: 'BSD-3-Clause', copyright: '2007-2009, JSR305 expert group'},
    {name: 'Folly and fbjni', licence: 'Apache-2.0', copyright: 'Facebook, Inc. and its affiliates.'},
    {name: 'SoLoader', licence: 'Apache-2.0', copyright: 'Meta Platforms, Inc. and affiliates.'},
    {name: 'AndroidX and Material Components', licence: 'Apache-2.0', copyright: 'The Android Open Source Project'},
    {name: 'Kotlin and kotlinx.coroutines', licence: 'Apache-2.0', copyright: 'JetBrains s.r.o. and Kotlin Programming Language contributors.'},
    {name: 'OkHttp and Okio', licence: 'Apache-2.0', copyright: 'Square, Inc.'},
    {name: 'javax.inject', licence: 'Apache-2.0', copyright: '2009 The JSR-330 Expert Group'},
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

/** Returns the directory of each package that has a file in `sourcePaths`, which are relative to the project and use forward slashes. */
export function listPackageDirectories(sourcePaths) {
    return [...new Set(sourcePaths.flatMap((sourcePath) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []))];
}

/** Returns the name of each package that has a file in `sourcePaths` and no entry in the file at LICENCES_PATH. */
export function listPackagesWithoutNotice(sourcePaths) {
    const listedNames = JSON.parse(readProjectFile(LICENCES_PATH)).packages.map((entry) => entry.name);

    return listPackageDirectories(sourcePaths)
        .map((directory) => JSON.parse(readProjectFile(`${directory}/package.json`)).name)
        .filter((name) => !listedNames.includes(name));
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
    return NATIVE_LIBRARIES.map(({name, licence, copyright}) => ({
        name,
        licence,
        paragraphs: [`Copyright (c) ${copyright}`, ...readParagraphs(`dev/licences/terms/${licence}.txt`)],
    }));
}
