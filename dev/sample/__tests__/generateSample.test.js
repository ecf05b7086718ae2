import {mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {generateSample} from '../generateSample.js';

let parentDirectory;
let outputDirectory;

beforeEach(async () => {
    parentDirectory = await mkdtemp(path.join(tmpdir(), 'lanecall-sample-'));
    outputDirectory = path.join(parentDirectory, 'sample');
});

afterEach(() => rm(parentDirectory, {recursive: true}));

test('leaves the sample untouched when the inputs are unchanged', async () => {
    await generateSample({outputDirectory});
    const {mtimeMs} = await stat(outputDirectory);

    await generateSample({outputDirectory});

    expect((await stat(outputDirectory)).mtimeMs).toBe(mtimeMs);
});

test('replaces a sample that was built from other inputs', async () => {
    await mkdir(outputDirectory);
    await writeFile(path.join(outputDirectory, '.input-hash'), 'outdated');
    await writeFile(path.join(outputDirectory, 'meta.csv'), 'outdated');

    await generateSample({outputDirectory});

    expect(await readFile(path.join(outputDirectory, 'meta.csv'), 'utf8')).toMatch(/^heroId,rank,region,/);
});

test('leaves one complete sample after concurrent calls', async () => {
    await Promise.all([generateSample({outputDirectory}), generateSample({outputDirectory})]);

    expect(await readdir(parentDirectory)).toEqual(['sample']);
    expect(await readdir(outputDirectory)).toEqual(expect.arrayContaining(['heroes.csv', 'meta.csv', 'matchups.csv', 'media']));
});
