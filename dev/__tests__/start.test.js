import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../paths.js';

const READY_PATTERN = /Preview +(?<previewUrl>\S+)\s+Feed +(?<feedUrl>\S+)\n/;
const HEROES_CSV = 'id,name,roles,lanes,durability,offense,abilityEffects,difficulty\nsylwen,Sylwen,Marksman,Gold,35,92,55,68\n';

let contentDirectory;
let childProcess;

/** Runs dev/start.js. Resolves with both URLs once it is ready, or with its exit code and output once it exits. */
function startDevCommand(variables = {}) {
    const env = {PATH: process.env.PATH, FEED_PORT: '0', PREVIEW_PORT: '0', CONTENT_DIRECTORY: contentDirectory, ...variables};
    let output = '';

    childProcess = spawn(process.execPath, ['dev/start.js'], {cwd: PROJECT_DIRECTORY, env});

    return new Promise((resolve) => {
        function appendOutput(chunk) {
            output += chunk;

            if (READY_PATTERN.test(output)) {
                resolve(READY_PATTERN.exec(output).groups);
            }
        }

        childProcess.stdout.on('data', appendOutput);
        childProcess.stderr.on('data', appendOutput);
        childProcess.on('close', (exitCode) => resolve({exitCode, output}));
    });
}

beforeAll(async () => {
    contentDirectory = await mkdtemp(path.join(tmpdir(), 'lanecall-content-'));
    await writeFile(path.join(contentDirectory, 'heroes.csv'), HEROES_CSV);
});

afterEach(() => {
    childProcess.kill();
});

afterAll(() => rm(contentDirectory, {recursive: true}));

test('serves the preview at the printed URL', async () => {
    const {previewUrl} = await startDevCommand();
    const response = await fetch(previewUrl);

    expect(await response.text()).toContain('<title>Lanecall</title>');
});

test('serves CONTENT_DIRECTORY at the printed feed URL', async () => {
    const {feedUrl} = await startDevCommand();
    const response = await fetch(`${feedUrl}/heroes`);

    expect(await response.json()).toMatchObject({heroes: [{name: 'Sylwen'}]});
});

test('uses FEED_URL in place of the stand-in feed', async () => {
    expect(await startDevCommand({FEED_URL: 'https://feed.example/'})).toMatchObject({feedUrl: 'https://feed.example'});
});

test.each([
    [{FEED_PORT: 'abc'}, 'FEED_PORT must be an integer from 0 to 65535, received "abc"\n'],
    [{PREVIEW_PORT: '70000'}, 'PREVIEW_PORT must be an integer from 0 to 65535, received "70000"\n'],
    [{FEED_URL: 'localhost:4000'}, 'FEED_URL must be an http or https URL, received "localhost:4000"\n'],
])('refuses %j', async (variables, expectedOutput) => {
    expect(await startDevCommand(variables)).toEqual({exitCode: 1, output: expectedOutput});
});

test.each(['FEED_PORT', 'PREVIEW_PORT'])('names the remedy when %s is in use', async (variableName) => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');

    const result = await startDevCommand({[variableName]: String(server.address().port)});
    server.close();

    expect(result).toEqual({exitCode: 1, output: expect.stringContaining('Set FEED_PORT or PREVIEW_PORT to a free port.')});
});
