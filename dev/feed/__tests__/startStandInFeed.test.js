import {createContentDirectory, HERO_HEADER, removeContentDirectories, writeContentFiles} from '#test/support/contentDirectory.js';
import {waitUntil} from '#test/support/waitUntil.js';
import {startStandInFeed} from '../startStandInFeed.js';

const INVALID_FILES = {'heroes.csv': [HERO_HEADER, 'orsk,Orsk,Tank,Roam,900,30,60,20']};
const ERROR_PREFIX = 'heroes.csv:2: durability';
let feed;

function createRosterFiles(heroName) {
    return {'heroes.csv': [HERO_HEADER, `orsk,${heroName},Tank,Roam,90,30,60,20`]};
}

async function startFeed(files, {isWatching}) {
    const contentDirectory = await createContentDirectory(files);
    const logMessages = [];
    feed = await startStandInFeed({contentDirectory, isWatching, log: (message) => logMessages.push(message)});

    return {contentDirectory, logMessages};
}

async function fetchHeroName() {
    const response = await fetch(`${feed.url}/heroes`);

    return (await response.json()).heroes?.[0].name;
}

async function expectHeroNameToBecome(expectedName) {
    await expect(waitUntil(async () => (await fetchHeroName()) === expectedName)).resolves.toBe(true);
}

afterEach(async () => {
    await feed?.close();
    feed = undefined;
});

afterAll(removeContentDirectories);

test('serves a content directory without a database', async () => {
    await startFeed(createRosterFiles('Orsk'), {isWatching: false});

    expect(await fetchHeroName()).toBe('Orsk');
});

test('rejects invalid content with its errors', async () => {
    await expect(startFeed(INVALID_FILES, {isWatching: false})).rejects.toThrow(ERROR_PREFIX);
});

describe('with isWatching', () => {
    test('serves a saved change', async () => {
        const {contentDirectory} = await startFeed(createRosterFiles('Orsk'), {isWatching: true});
        await writeContentFiles(contentDirectory, createRosterFiles('Orsk the Elder'));

        await expectHeroNameToBecome('Orsk the Elder');
    });

    test('keeps the last valid content after it has logged an error', async () => {
        const {contentDirectory, logMessages} = await startFeed(createRosterFiles('Orsk'), {isWatching: true});
        await writeContentFiles(contentDirectory, INVALID_FILES);
        await waitUntil(() => logMessages.some((message) => message.includes(ERROR_PREFIX)));

        expect(await fetchHeroName()).toBe('Orsk');
    });

    test('serves content that was invalid at startup once it is corrected', async () => {
        const {contentDirectory} = await startFeed(INVALID_FILES, {isWatching: true});
        await writeContentFiles(contentDirectory, createRosterFiles('Orsk'));

        await expectHeroNameToBecome('Orsk');
    });
});
