import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {createContentDirectory, removeContentDirectories} from '../../../test/support/contentDirectory.js';
import {runContentCommand} from '../../../test/support/serverProcesses.js';
import {buildRelease} from '../../content/buildRelease.js';

afterAll(removeContentDirectories);

test('writes valid content into a new directory', async () => {
    const directory = path.join(await createContentDirectory(), 'new', 'content');
    await runContentCommand(['init', directory]);

    expect(await buildRelease(directory)).toMatchObject({errors: [], omissions: []});
});

test('accepts a directory that holds only hidden files', async () => {
    const directory = await createContentDirectory({'heroes.csv': null, '.gitignore': ''});

    expect((await runContentCommand(['init', directory])).exitCode).toBe(0);
});

test('writes nothing into a directory with content', async () => {
    const directory = await createContentDirectory();

    expect(await runContentCommand(['init', directory])).toEqual({exitCode: 1, output: expect.stringContaining('is not empty')});
    expect(await readdir(directory)).toEqual(['heroes.csv']);
});
