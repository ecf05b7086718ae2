import {
    buildContent,
    buildErrorReport,
    buildFeedBody,
    MATCHUP_HEADER,
    META_HEADER,
    readFeedBody,
    removeContentDirectories,
} from '../../../test/support/contentDirectory.js';

const META_KEY = '/meta?rank=All&region=Global';
const MATCHUPS_KEY = '/matchups?rank=All&periodDays=7';

afterAll(removeContentDirectories);

describe('meta tables', () => {
    const createRow = ({heroId = 'orsk', region = 'Global', rates = '0.5,0.01,0.02', dataDate = '2027-01-24'} = {}) =>
        `${heroId},All,${region},${rates},,${dataDate}`;
    const createFiles = (...rows) => ({'meta.csv': [META_HEADER, ...rows.map(createRow)]});

    test('/meta holds only the newest date of all files', async () => {
        const files = {...createFiles({}), 'meta-old.csv': [META_HEADER, createRow({heroId: 'tey-run', dataDate: '2027-01-17'})]};

        expect(await buildFeedBody(files, META_KEY)).toMatchObject([{heroId: 'orsk', dataDate: '2027-01-24'}]);
    });

    test('/trends holds the newest 14 dates', async () => {
        const rows = Array.from({length: 16}, (_, index) => ({rates: `0.${40 + index},0,0`, dataDate: `2027-01-${10 + index}`}));
        const trends = await buildFeedBody(createFiles(...rows), '/trends?rank=All&region=Global');

        expect(trends.dataDates).toEqual(rows.slice(2).map((row) => row.dataDate));
        expect(trends.winRate).toEqual([Array.from({length: 14}, (_, index) => 4200 + index * 100)]);
    });

    test('/regions starts with Global even when Global has no data', async () => {
        expect(await buildFeedBody(createFiles({region: 'NA'}, {region: 'Europe'}), '/regions')).toEqual(['Global', 'Europe', 'NA']);
    });

    test('spellings of one region are merged', async () => {
        const files = createFiles({region: 'SOUTHEAST ASIA'}, {heroId: 'tey-run', region: 'Southeast  Asia'});

        expect(await buildFeedBody(files, '/meta?rank=All&region=Southeast%20Asia')).toHaveLength(2);
    });

    test.each([
        ['Gloabl', 'Global'],
        ['Globel', 'Global'],
        ['Europ', 'Europe'],
        ['Eurape', 'Europe'],
        ['North Amerika', 'North America'],
        ['North Ameirca', 'North America'],
    ])('the region %s is refused as a misspelling of %s', async (region, expectedRegion) => {
        const report = await buildErrorReport(createFiles({region: 'Europe'}, {region: 'North America'}, {region}));

        expect(report).toContain(`meta.csv:4: region "${region}" looks like a misspelling of "${expectedRegion}"`);
    });

    test.each([
        ['North America', 'South America'],
        ['Iceland', 'Ireland'],
        ['Hebei', 'Hubei'],
        ['Europa Leste', 'Europa Oeste'],
        ['EU', 'NA'],
        ['EU', 'EUW'],
        ['Europe', 'Europe W'],
        ['Server1', 'Server11'],
    ])('%s and %s are two regions', async (firstRegion, secondRegion) => {
        const files = createFiles({region: firstRegion}, {region: secondRegion});

        expect(await buildFeedBody(files, '/regions')).toEqual(['Global', firstRegion, secondRegion]);
    });

    test('more than 250 regions are one error', async () => {
        const rows = Array.from({length: 300}, (_, index) => ({region: `Server ${index}`}));

        expect(await buildErrorReport(createFiles(...rows))).toContain('is over the limit of 250 regions\n1 error');
    });

    test('a missing rate or count is null, not 0', async () => {
        expect(await buildFeedBody(createFiles({rates: '-,0,N/A'}), META_KEY)).toMatchObject([{winRate: null, pickRate: 0, banRate: null, matches: null}]);
    });

    test('a duplicate in another file names the first row', async () => {
        const report = await buildErrorReport({...createFiles({}), 'meta2.csv': [META_HEADER, createRow({heroId: 'The Wall', region: 'global'})]});

        expect(report).toContain('meta2.csv:2: heroId is a duplicate: orsk in All, Global on 2027-01-24 is already in meta.csv:2');
    });

    test('a future date is an error', async () => {
        expect(await buildErrorReport(createFiles({dataDate: '2027-03-21'}))).toContain('dataDate must not be in the future (today is 2027-03-20)');
    });

    test('a rate without a unit beside a percentage is an error', async () => {
        expect(await buildErrorReport(createFiles({rates: '48%,0.25,0'}))).toContain('meta.csv:2: pickRate is ambiguous: 0.25 has no unit');
    });

    test('a win rate written as a fraction does not give a unit to a rate beside a percentage', async () => {
        expect(await buildErrorReport(createFiles({rates: '0.48,2.3%,0.4'}))).toContain('meta.csv:2: banRate is ambiguous: 0.4 has no unit');
    });

    test('a rate without a unit or a win rate is an error in a file of percentages', async () => {
        const report = await buildErrorReport(createFiles({rates: '48%,1%,2%'}, {heroId: 'tey-run', rates: '-,0,0.4'}));

        expect(report).toContain('meta.csv:3: banRate is ambiguous: 0.4 has no unit, but other rows hold percentages');
    });

    test('a row of three fractions is accepted in a file of percentages', async () => {
        const files = createFiles({rates: '48%,1%,2%'}, {heroId: 'tey-run', rates: '0.5,0.01,0.4'});

        expect(await buildFeedBody(files, META_KEY)).toMatchObject([{banRate: 0.02}, {banRate: 0.4}]);
    });

    test('a fraction under a percent header is an error', async () => {
        const report = await buildErrorReport({'meta.csv': [META_HEADER.replaceAll('Rate', 'Rate %'), createRow()]});

        expect(report).toContain('winRate is ambiguous: 0.5 looks like a fraction');
    });
});

describe('matchup tables', () => {
    const createFiles = (...rows) => ({'matchups.csv': [MATCHUP_HEADER, ...rows]});

    test('the rows and the matrix hold the same rounded score', async () => {
        const result = await buildContent(createFiles('Orsk,Tey Run,Counter,all,7 days,-0.022663,99'));

        expect(readFeedBody(result, MATCHUPS_KEY)).toEqual([
            {heroId: 'orsk', otherHeroId: 'tey-run', relation: 'counter', rank: 'All', periodDays: 7, score: -0.0227, matches: 99},
        ]);
        expect(readFeedBody(result, `${MATCHUPS_KEY}&format=matrix`).counter).toEqual([
            [null, -227],
            [227, null],
        ]);
    });

    test('the matches column is optional', async () => {
        const files = {'matchups.csv': [MATCHUP_HEADER.replace(',matches', ''), 'orsk,tey-run,synergy,All,7,+1.5%']};

        expect(await buildFeedBody(files, MATCHUPS_KEY)).toMatchObject([{score: 0.015, matches: null}]);
    });

    test.each([
        ['orsk,orsk,counter,All,7,0.1,', 'otherHeroId must differ from heroId'],
        ['orsk,tey-rum,counter,All,7,0.1,', 'otherHeroId must name a hero in heroes.csv, received "tey-rum". Did you mean "tey-run"?'],
        ['orsk,tey-run,counter,All,15,0.1,', 'periodDays must be one of 7, 14, 30'],
        ['orsk,tey-run,counter,All,7,1.43,', 'score must be between -1 and 1, received 1.43'],
    ])('refuses %s', async (row, expectedMessage) => {
        expect(await buildErrorReport(createFiles(row))).toContain(`matchups.csv:2: ${expectedMessage}`);
    });

    test('scores with and without a percent sign in one file are an error', async () => {
        const report = await buildErrorReport(createFiles('orsk,tey-run,counter,All,7,2.11%,', 'orsk,vael-is,counter,All,7,0.87,'));

        expect(report).toContain('matchups.csv:3: score is ambiguous: the file has both 2.11% and 0.87');
    });

    test('a score of 0 needs no unit', async () => {
        const files = createFiles('orsk,tey-run,counter,All,7,0,', 'orsk,vael-is,counter,All,7,2%,');

        expect(await buildFeedBody(files, MATCHUPS_KEY)).toMatchObject([{score: 0}, {score: 0.02}]);
    });

    test('each file has its own score unit', async () => {
        const files = {...createFiles('orsk,tey-run,counter,All,7,2%,'), 'matchups-2.csv': [MATCHUP_HEADER, 'orsk,vael-is,counter,All,7,0.01,']};

        expect(await buildFeedBody(files, MATCHUPS_KEY)).toMatchObject([{score: 0.02}, {score: 0.01}]);
    });

    test('a repeated pair is an error', async () => {
        const report = await buildErrorReport(
            createFiles('orsk,tey-run,counter,All,7,0.1,', 'orsk,tey-run,synergy,All,7,0.1,', 'orsk,tey-run,counter,All,7,0.2,'),
        );

        expect(report).toMatch(/^matchups.csv:4: otherHeroId is a duplicate: .* is already in matchups.csv:2\n1 error/);
    });
});
