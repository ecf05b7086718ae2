import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {createContentDirectory, META_HEADER, readFeedBody, removeContentDirectories} from '../../../test/support/contentDirectory.js';
import {runContentCommand} from '../../../test/support/serverProcesses.js';
import {buildRelease} from '../../content/buildRelease.js';

const FILTER_OPTIONS = ['--rank', 'mythic', '--region', 'Global', '--date', '2024-01-24'];
const OUTPUT_FILE = 'meta-2024-01-24-mythic-global.csv';
const FRACTION_LINES = ['Hero,Win Rate,Pick Rate,Ban Rate', 'Orsk,0.48,0.0025,0.0004'];
const BARE_PERCENTAGE_LINES = ['hero_name;win_rate;pick_rate;ban_rate', 'Orsk;48.0;0.25;0.04'];
const EXPECTED_OUTPUT = `${META_HEADER}\norsk,Mythic,Global,0.48,0.0025,0.0004,,2024-01-24\n`;

async function importTable(inputLines, options = FILTER_OPTIONS, contentFiles = {}) {
    const directory = await createContentDirectory({'input.csv': inputLines, ...contentFiles});
    const result = await runContentCommand(['import-meta', path.join(directory, 'input.csv'), '--into', directory, ...options]);

    return {...result, directory, readOutputFile: () => readFile(path.join(directory, OUTPUT_FILE), 'utf8')};
}

afterAll(removeContentDirectories);

test('the output of a spreadsheet export is published as its rank and region', async () => {
    const lines = ['\ufeffWeek 4;;;;', 'Hero;Win Rate;Pick Rate;Ban Rate;Matches', 'Vael’is;51,2%;0,95%;3,1%;1.200', ';;;;', 'TEY_RUN;-;0%;0,4%;0'];
    const {directory} = await importTable(lines, ['--rank', 'Mythic Glory', '--region', 'Türkiye', '--date', '24 Jan 2024']);

    expect(readFeedBody(await buildRelease(directory), '/meta?rank=MythicGlory&region=T%C3%BCrkiye')).toMatchObject([
        {heroId: 'tey-run', winRate: null, pickRate: 0, banRate: 0.004, matches: 0, dataDate: '2024-01-24'},
        {heroId: 'vael-is', winRate: 0.512, pickRate: 0.0095, banRate: 0.031, matches: 1200, dataDate: '2024-01-24'},
    ]);
});

test('--rank overrides a Rank column of row numbers', async () => {
    const {readOutputFile} = await importTable(['Rank,Hero,Win Rate (%),Pick Rate (%),Ban Rate (%)', '1,Orsk,48,0.25,0.04']);

    expect(await readOutputFile()).toBe(EXPECTED_OUTPUT);
});

test('a column is read when its option is absent', async () => {
    const {readOutputFile} = await importTable([`Rank,${FRACTION_LINES[0]}`, `Mythic,${FRACTION_LINES[1]}`], FILTER_OPTIONS.slice(2));

    expect(await readOutputFile()).toBe(EXPECTED_OUTPUT);
});

test('--percent reads every rate as a percentage', async () => {
    const {readOutputFile} = await importTable(BARE_PERCENTAGE_LINES, [...FILTER_OPTIONS, '--percent']);

    expect(await readOutputFile()).toBe(EXPECTED_OUTPUT);
});

test.each([
    ['percentages without a unit', BARE_PERCENTAGE_LINES, FILTER_OPTIONS, /input.csv:2: winRate .* add % .* or pass --percent/],
    ['a missing rank', FRACTION_LINES, FILTER_OPTIONS.slice(2), 'rank column is missing from the header. Pass --rank'],
    ['an ambiguous date', FRACTION_LINES, FILTER_OPTIONS.with(5, '03/04/2024'), '--date is ambiguous'],
    ['a formula as the region', FRACTION_LINES, FILTER_OPTIONS.with(3, '=1+1'), '--region must be a name'],
    ['a table without rows', FRACTION_LINES.slice(0, 1), FILTER_OPTIONS, 'has no rows below its header'],
])('writes nothing for %s', async (_, lines, options, expectedMessage) => {
    const {exitCode, output, directory} = await importTable(lines, options);

    expect(exitCode).toBe(1);
    expect(output).toMatch(expectedMessage);
    expect(await readdir(directory)).toEqual(['heroes.csv', 'input.csv']);
});

test('refuses rows that another meta file already has', async () => {
    const {output} = await importTable(FRACTION_LINES, [...FILTER_OPTIONS, '--overwrite'], {'meta.csv': EXPECTED_OUTPUT});

    expect(output).toMatch(/is already in meta.csv:2.*Nothing was written/s);
});

test('keeps an existing output file', async () => {
    const {output, readOutputFile} = await importTable(FRACTION_LINES, FILTER_OPTIONS, {[OUTPUT_FILE]: 'edited'});

    expect(output).toContain('Pass --overwrite to replace it');
    expect(await readOutputFile()).toBe('edited');
});

test('--overwrite replaces an existing output file', async () => {
    const {readOutputFile} = await importTable(FRACTION_LINES, [...FILTER_OPTIONS, '--overwrite'], {[OUTPUT_FILE]: EXPECTED_OUTPUT.replace('0.48', '0.84')});

    expect(await readOutputFile()).toBe(EXPECTED_OUTPUT);
});
