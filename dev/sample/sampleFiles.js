import {readFileSync} from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {PROJECT_DIRECTORY} from '../paths.js';

export const SAMPLE_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'sample');
export const SAMPLE_CONTENT_DIRECTORY = path.join(SAMPLE_SOURCE_DIRECTORY, 'content');

/** Returns the rows of a CSV file in dev/sample as objects of strings. */
export function readSampleCsv(relativePath) {
    return Papa.parse(readFileSync(path.join(SAMPLE_SOURCE_DIRECTORY, relativePath), 'utf8'), {header: true, skipEmptyLines: true}).data;
}
