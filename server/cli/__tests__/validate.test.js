import {createContentDirectory, META_HEADER, removeContentDirectories} from '../../../test/support/contentDirectory.js';
import {runContentCommand} from '../../../test/support/serverProcesses.js';

async function validateFiles(files) {
    return runContentCommand(['validate', await createContentDirectory(files)]);
}

afterAll(removeContentDirectories);

test('valid content exits with status 0 and a summary', async () => {
    expect(await validateFiles({})).toEqual({exitCode: 0, output: expect.stringContaining('is valid: 3 heroes, 6 feed responses, 0 media files.')});
});

test('invalid content exits with status 1 and lists the errors of every file', async () => {
    const result = await validateFiles({'items.csv': ['id,name', 'boots,'], 'meta.csv': [META_HEADER, 'orsk,All,Global,0.5,high,0,,2024-01-24']});

    expect(result).toEqual({
        exitCode: 1,
        output: 'items.csv:2: name is required\nmeta.csv:2: pickRate must be a number, received "high"\n2 errors in 2 files\n',
    });
});

test('a file that a release would leave out is listed', async () => {
    const {output} = await validateFiles({'news/post.txt': 'Text'});

    expect(output).toContain('Left out:\n  news/post.txt: the name is not recognized; expected news/<id>.md');
});
