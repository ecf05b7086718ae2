import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, renameSync} from 'node:fs';
import {cp, mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import {GENERATED_SAMPLE_DIRECTORY} from '../paths.js';
import {listArtworks} from './art/listArtworks.js';
import {writeArtworks} from './art/writeArtworks.js';
import {readSampleCsv, SAMPLE_CONTENT_DIRECTORY, SAMPLE_SOURCE_DIRECTORY} from './sampleFiles.js';
import {generateMatchupStats} from './statistics/generateMatchupStats.js';
import {generateMetaStats} from './statistics/generateMetaStats.js';
import {listDataDates} from './statistics/listDataDates.js';

const INPUT_HASH_FILE_NAME = '.input-hash';

/** Hashes everything that the sample depends on: its content, the generator's source and the data dates. */
function hashInputs(dataDates) {
    const entries = readdirSync(SAMPLE_SOURCE_DIRECTORY, {recursive: true, withFileTypes: true});
    const filePaths = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
    const hash = createHash('sha256').update(dataDates.join());

    filePaths.sort().forEach((filePath) => hash.update(filePath).update(readFileSync(filePath)));

    return hash.digest('hex');
}

function isUpToDate(directory, inputHash) {
    const hashPath = path.join(directory, INPUT_HASH_FILE_NAME);

    return existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash;
}

async function writeSample(directory, {dataDates, inputHash}) {
    const heroes = readSampleCsv('content/heroes.csv');

    await cp(SAMPLE_CONTENT_DIRECTORY, directory, {recursive: true});
    await writeArtworks(listArtworks(), path.join(directory, 'media'));
    await writeFile(path.join(directory, 'meta.csv'), Papa.unparse(generateMetaStats(heroes, dataDates)));
    await writeFile(path.join(directory, 'matchups.csv'), Papa.unparse(generateMatchupStats(heroes)));
    await writeFile(path.join(directory, INPUT_HASH_FILE_NAME), inputHash);
}

/** Does nothing when `source` is absent or `destination` is occupied, which is how a concurrent generator leaves them. */
function tryRenameDirectory(source, destination) {
    try {
        renameSync(source, destination);
    } catch (error) {
        if (!['ENOENT', 'ENOTEMPTY', 'EEXIST'].includes(error.code)) {
            throw error;
        }
    }
}

/**
 * Assembles an editor's content directory from the committed sample content, rendered art and seeded statistics.
 * Does nothing when the inputs are unchanged. Several processes can call it at once.
 *
 * @returns {Promise<string>} `outputDirectory`
 */
export async function generateSample({outputDirectory = GENERATED_SAMPLE_DIRECTORY, log = () => {}} = {}) {
    const dataDates = listDataDates(Date.now());
    const inputHash = hashInputs(dataDates);

    if (isUpToDate(outputDirectory, inputHash)) {
        return outputDirectory;
    }

    log('Generating the sample art and statistics');
    await mkdir(path.dirname(outputDirectory), {recursive: true});
    const temporaryDirectory = await mkdtemp(`${outputDirectory}-`);
    const buildDirectory = path.join(temporaryDirectory, 'next');

    try {
        await writeSample(buildDirectory, {dataDates, inputHash});

        // Another process may have finished first, and may already be reading its result.
        if (!isUpToDate(outputDirectory, inputHash)) {
            tryRenameDirectory(outputDirectory, path.join(temporaryDirectory, 'previous'));
            tryRenameDirectory(buildDirectory, outputDirectory);
        }
    } finally {
        await rm(temporaryDirectory, {recursive: true, force: true});
    }

    return outputDirectory;
}
