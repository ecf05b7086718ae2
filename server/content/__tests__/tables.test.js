import {truncate} from 'node:fs/promises';
import path from 'node:path';
import {
    buildContent,
    buildErrorReport,
    buildFeedBody,
    createContentDirectory,
    HERO_HEADER,
    META_HEADER,
    removeContentDirectories,
} from '../../../test/support/contentDirectory.js';
import {buildRelease} from '../buildRelease.js';
import {MAX_TABLE_BYTES} from '../limits.js';

const META_KEY = '/meta?rank=MythicHonor&region=Global';
const ROW = 'vael-is,MythicHonor,Global,0.512,0.0095,0.031,1200,2027-01-24';
const STAT = {
    heroId: 'vael-is',
    rank: 'MythicHonor',
    region: 'Global',
    winRate: 0.512,
    pickRate: 0.0095,
    banRate: 0.031,
    matches: 1200,
    dataDate: '2027-01-24',
};

function replaceDelimiter(delimiter) {
    return [META_HEADER, ROW].map((line) => line.replaceAll(',', delimiter));
}

afterAll(removeContentDirectories);

test.each([
    ['commas', [META_HEADER, ROW]],
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['stray and non-breaking spaces', replaceDelimiter('\u00a0, ')],
    ['a BOM and CRLF', `\ufeff${META_HEADER}\r\n${ROW}\r\n`],
    ['CR line endings', `${META_HEADER}\r${ROW}`],
    ['a title above the header', ['sep=,', 'Win rate; by hero; week 4', 'Rank,Mythic,Region,Global,Source,Ranked,Week,4', META_HEADER, ROW]],
    ['empty rows', ['', META_HEADER, ',,,,,,,', '  ', ROW, '']],
    ['a repeated header', [META_HEADER, ROW, META_HEADER]],
    ['extra columns', [`No,${META_HEADER},Notes`, `1,${ROW},"strong, for now"`]],
    ['reordered columns', [META_HEADER, ROW].map((line) => line.split(',').reverse().join())],
    ['both an id and a name column', [`Hero,${META_HEADER}`, `Old name,${ROW}`]],
    [
        'the spellings of a spreadsheet',
        ['HERO;Rank;Region;Win Rate;pick_rate;Ban-Rate;Games;Date', 'Vael’is;mythic honor;GLOBAL;51,2%;0,95 %;3,1%;1.200;24.01.2027'],
    ],
    [
        'percent signs in the header',
        ['heroId,rank,region,Win Rate (%),Pick %,ban_rate_pct,matches,dataDate', 'vael-is,MythicHonor,Global,51.2,0.95,3.1,"1,200",2027-01-24'],
    ],
])('reads a table with %s', async (_, contents) => {
    expect(await buildFeedBody({'meta.csv': contents}, META_KEY)).toEqual([STAT]);
});

test.each([
    ['Windows-1252 text', Buffer.from(`${META_HEADER}\nVaél`, 'latin1'), 'meta.csv: the file is not UTF-8 text'],
    ['UTF-16 text', Buffer.from(META_HEADER, 'utf16le'), 'meta.csv: the file is not UTF-8 text'],
    ['an empty file', '', 'meta.csv:1: the file has no header'],
    ['a missing column', [META_HEADER.replace('banRate,', '')], 'meta.csv:1: banRate column is missing from the header'],
    ['a misspelled optional column', [META_HEADER.replace('matches', 'macthes'), ROW], 'the header "macthes" looks like a misspelling'],
    ['a duplicate column', [`${META_HEADER},Win Rate`], 'meta.csv:1: winRate has duplicate columns, numbers 4 and 9'],
    ['an unquoted decimal comma', [META_HEADER, ROW.replace('0.512', '0,512')], 'meta.csv:2: the row has 9 cells, but the header has 8'],
    ['an unclosed quote', [META_HEADER, `"${ROW}`, ROW], 'meta.csv:2: a cell starts with a quote'],
    ['data above the header', [ROW, META_HEADER], 'meta.csv:1: the row looks like data, but it is above the header'],
    ['data with a typing error above the header', [ROW.replace('vael-is', 'veal-is'), META_HEADER], 'meta.csv:1: the row looks like data'],
    [
        'a table with fewer columns above the header',
        [META_HEADER.replace('matches,', ''), ROW.replace('1200,', ''), META_HEADER],
        'meta.csv:2: the row looks like data',
    ],
    ['a formula error', [META_HEADER, ROW.replace('0.512', '#DIV/0!')], 'meta.csv:2: winRate holds the spreadsheet formula error #DIV/0!'],
    ['a truncated row', [META_HEADER, 'orsk,All,Global,0.5'], 'meta.csv:2: dataDate is required'],
    ['an oversized cell', [META_HEADER, ROW.replace('Global', 'x'.repeat(1001))], 'meta.csv:2: region must be at most 1000 characters'],
])('refuses %s', async (_, contents, expectedMessage) => {
    expect(await buildErrorReport({'meta.csv': contents})).toContain(expectedMessage);
});

test('counts titles, empty rows and line breaks inside cells in line numbers', async () => {
    const {errors} = await buildContent({'meta.csv': ['Week 4', `${META_HEADER},Notes`, `${ROW},"two\nlines"`, '', 'orsk,All,Global,5.2,0,0,0,2027-01-24']});

    expect(errors).toEqual([{file: 'meta.csv', line: 6, field: 'winRate', message: expect.stringContaining('winRate must be between 0 and 1, received 5.2')}]);
});

test('lists the columns that it ignores', async () => {
    const {omissions} = await buildContent({'meta.csv': [`${META_HEADER},Notes,`, `${ROW},a,b`]});

    expect(omissions.map((omission) => omission.reason)).toEqual(['ignored column "Notes"', 'ignored cells without a header, from line 2 on']);
});

test('lists a row above the header that is more than a title', async () => {
    const {omissions} = await buildContent({'meta.csv': ['Week 4', 'Source,Ranked,Season 9', META_HEADER, ROW]});

    expect(omissions).toEqual([{file: 'meta.csv', reason: 'ignored line 2, which is above the header'}]);
});

test('refuses an unquoted 2,480 that spills into a column without a header', async () => {
    const report = await buildErrorReport({'heroes.csv': [`${HERO_HEADER},attributes.HP,`, 'orsk,Orsk,Tank,Roam,1,2,3,4,2,480']});

    expect(report).toContain('heroes.csv:2: the row has 10 cells, but the header has 9');
});

test('removes the quotes of a cell that follows a space', async () => {
    const {items} = await buildFeedBody({'items.csv': ['id, name', 'boots, "Swift Boots"']}, '/heroes');

    expect(items[0].name).toBe('Swift Boots');
});

describe('an attribute written as 2.480 in a table with tabs', () => {
    const createHeroFiles = (regen) => ({
        'heroes.csv': [`${HERO_HEADER},attributes.A,attributes.B`.replaceAll(',', '\t'), `orsk\tOrsk\tTank\tRoam\t1\t2\t3\t4\t2.480\t${regen}`],
    });

    test('is a decimal beside other decimal points', async () => {
        expect((await buildFeedBody(createHeroFiles('8.4'), '/heroes')).heroes[0].attributes[0].value).toBe(2.48);
    });

    test.each(['8,4', '8'])('is ambiguous beside %s', async (regen) => {
        expect(await buildErrorReport(createHeroFiles(regen))).toContain('attributes.A is ambiguous');
    });
});

test('stops reading a table after 1000 errors', async () => {
    const {errors} = await buildContent({'meta.csv': [META_HEADER, ...new Array(3000).fill(ROW.replace('0.512', '51.2'))]});

    expect(errors).toHaveLength(1001);
    expect(errors[0].message).toContain('the rows from line 1002 on were not checked');
});

test('refuses a table over the size limit', async () => {
    const directory = await createContentDirectory({'meta.csv': ''});
    await truncate(path.join(directory, 'meta.csv'), MAX_TABLE_BYTES + 1);

    expect((await buildRelease(directory)).errors[0].message).toBe('the file is 100.1 MB, over the limit of 100 MB');
});
