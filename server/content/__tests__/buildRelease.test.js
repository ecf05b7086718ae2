import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {writeLargeContent} from '../../../benchmarks/support/largeContent.js';
import {getResourceType, STATIC_KEYS} from '../../../src/core/feed/feedKeys.js';
import {isValidFeedBody} from '../../../src/core/feed/schemas.js';
import {
    buildContent,
    buildFeedBody,
    createContentDirectory,
    createImage,
    HERO_HEADER,
    MATCHUP_HEADER,
    META_HEADER,
    readFeedBody,
    removeContentDirectories,
    TEST_NOW,
    writeContentFiles,
} from '../../../test/support/contentDirectory.js';
import {buildRelease} from '../buildRelease.js';
import {writeTemplate} from '../writeTemplate.js';

const META_LINES = [META_HEADER, 'orsk,All,Global,0.5,0,0,,2027-01-24'];

function writeGeneratedContent(directory) {
    return writeLargeContent(directory, {heroCount: 8, matchupTableCount: 3, newsPostCount: 6, seed: 1});
}

function getHashes({release}) {
    return Object.fromEntries([...release.resources].map(([feedKey, {hash}]) => [feedKey, hash]));
}

afterAll(removeContentDirectories);

test.each([
    ['the template', writeTemplate],
    ['generated content', writeGeneratedContent],
])('every body built from %s has the format that the app accepts', async (_, writeContent) => {
    const directory = await createContentDirectory({'heroes.csv': null});
    await writeContent(directory);
    const result = await buildRelease(directory, {now: TEST_NOW});
    const feedKeys = [...result.release.resources.keys()];

    expect(new Set(feedKeys.map(getResourceType)).size).toBe(10);
    expect(feedKeys.filter((feedKey) => !isValidFeedBody(feedKey, readFeedBody(result, feedKey)))).toEqual([]);
});

test('heroes.csv alone gives the static resources', async () => {
    const {release} = await buildContent({});

    expect([...release.resources.keys()]).toEqual(STATIC_KEYS.toSorted());
    expect(release.resources.get('/heroes').recordCount).toBe(3);
});

test('the order of rows changes no hash', async () => {
    const directory = await createContentDirectory();
    await writeGeneratedContent(directory);
    const expectedHashes = getHashes(await buildRelease(directory, {now: TEST_NOW}));

    for (const file of (await readdir(directory)).filter((name) => name.endsWith('.csv'))) {
        const [header, ...lines] = (await readFile(path.join(directory, file), 'utf8')).split(/\r?\n/);
        await writeFile(path.join(directory, file), [header, ...lines.reverse()].join('\n'));
    }

    expect(getHashes(await buildRelease(directory, {now: TEST_NOW}))).toEqual(expectedHashes);
});

test('an edit changes only the hashes of its own resources', async () => {
    const oldHashes = getHashes(await buildContent({'meta.csv': META_LINES}));
    const newHashes = getHashes(await buildContent({'meta.csv': [META_HEADER, 'orsk,All,Global,0.6,0,0,,2027-01-24']}));

    expect(Object.keys(newHashes).filter((feedKey) => newHashes[feedKey] !== oldHashes[feedKey])).toEqual([
        '/meta?rank=All&region=Global',
        '/trends?rank=All&region=Global',
    ]);
});

test('a missing directory is one error', async () => {
    const directory = path.join(await createContentDirectory(), 'missing');

    expect(await buildRelease(directory)).toEqual({
        errors: [{file: directory, line: null, field: null, message: 'the directory does not exist'}],
        omissions: [],
        release: null,
    });
});

test('fan art is sorted newest first, with handles as typed', async () => {
    const files = {
        'fanart.csv': ['id,image,artistHandle,heroId,addedAt', 'a,art.png,@ink_fox,Orsk,2027-01-02', 'b,art.png,N/A,,2027-01-03'],
        'media/art.png': await createImage().toBuffer(),
    };

    expect(await buildFeedBody(files, '/fanart')).toMatchObject([
        {id: 'b', artistHandle: 'N/A', heroId: null},
        {id: 'a', artistHandle: '@ink_fox', heroId: 'orsk'},
    ]);
});

describe('file names', () => {
    test.each(['Meta.CSV', 'meta week 4.tsv'])('%s is a meta table', async (file) => {
        expect(await buildFeedBody({[file]: META_LINES}, '/meta?rank=All&region=Global')).toHaveLength(1);
    });

    test.each(['heroes/orsk.yml', 'Heroes/Orsk.YAML'])('%s holds the details of a hero', async (file) => {
        expect((await buildFeedBody({[file]: 'lore: Text'}, '/heroes')).heroes[0].lore).toBe('Text');
    });

    test.each(['.DS_Store', '._meta.csv', '~$meta.csv', '.~lock.meta.csv#', 'news/post.md~', 'media/Thumbs.db', 'README.md'])('%s is ignored', async (file) => {
        expect(await buildContent({[file]: 'x'})).toMatchObject({errors: [], omissions: []});
    });

    test.each([
        ['meta.xlsx', 'meta.xlsx'],
        ['news/post.txt', 'news/post.txt'],
        ['news/2027/post.md', 'news/2027/'],
        ['guide/basics.md', 'guide/'],
        ['media/unused.png', 'media/unused.png'],
    ])('%s is listed as left out', async (file, expectedFile) => {
        expect((await buildContent({[file]: 'x'})).omissions).toMatchObject([{file: expectedFile}]);
    });
});

describe('scheduled content', () => {
    let directory;
    let result;

    beforeAll(async () => {
        directory = await createContentDirectory();
        await writeContentFiles(directory, {
            'heroes.csv': [`${HERO_HEADER},releaseDate,portrait`, 'orsk,Orsk,Tank,Roam,1,1,1,1,2027-03-20,', 'secret,Secret,Mage,Mid,1,1,1,1,2027-03-21,a.png'],
            'heroes/secret.yaml': ['skills:', '  - {name: A, description: B}'],
            'meta.csv': [...META_LINES, 'secret,All,Global,0.5,0,0,,2027-01-25'],
            'matchups.csv': [MATCHUP_HEADER, 'orsk,secret,counter,All,7,0.1,'],
            'fanart.csv': ['id,image,artistHandle,heroId,addedAt', 'a,a.png,ink,secret,2027-01-02'],
            'guides/early.md': ['---', 'heroId: secret', 'title: A', 'publishedAt: 2027-01-02', '---', 'Text'],
            'news/teaser.md': ['---', 'category: event', 'title: A', 'publishedAt: 2027-01-02', 'heroIds: [orsk, secret]', '---'],
            'news/secret.md': ['---', 'category: event', 'title: A', `publishedAt: ${new Date(TEST_NOW + 1).toISOString()}`, '---', '![a](a.png)'],
            'media/a.png': await createImage().toBuffer(),
        });
        result = await buildRelease(directory, {now: TEST_NOW});
    });

    test('appears in no body', () => {
        const bodies = [...result.release.resources.keys()].map((feedKey) => readFeedBody(result, feedKey));

        expect(JSON.stringify(bodies)).not.toMatch(/secret/i);
    });

    test('publishes none of its media', () => {
        expect(result.release.media.size).toBe(0);
    });

    test('is listed as left out', () => {
        expect(result.omissions.map((omission) => omission.file)).toEqual(['fanart.csv', 'guides/early.md', 'heroes.csv', 'news/secret.md']);
    });

    test('does not hide the current statistics behind its newer date', () => {
        expect(readFeedBody(result, '/meta?rank=All&region=Global')).toMatchObject([{heroId: 'orsk'}]);
    });

    test('is in a release that is built after its date', async () => {
        const laterResult = await buildRelease(directory, {now: new Date(2027, 2, 21).getTime()});

        expect(laterResult.omissions).toEqual([]);
        expect(readFeedBody(laterResult, '/heroes').heroes).toHaveLength(2);
    });
});
