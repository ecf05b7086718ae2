import {buildTrends} from '#core/feed/buildTrends.js';
import {RATE_KEYS} from '#core/feed/enums.js';
import {createHero, createMetaStat} from '#test/support/factories.js';
import {buildMetaRows, createRateScale, sortMetaRows} from '../metaRows.js';

const heroes = ['Aldric', 'Brumm', 'Corvo'].map((name) => createHero({name}));

function listSortedIds(statFields, rateKey) {
    return sortMetaRows(buildMetaRows({heroes, stats: statFields.map(createMetaStat)}), rateKey).map((row) => row.hero.id);
}

describe.each(RATE_KEYS)('sorting by %s', (rateKey) => {
    test('puts a low-sample row last, whatever its rate', () => {
        expect(
            listSortedIds(
                [
                    {heroId: 'aldric', [rateKey]: 0.9, matches: 99},
                    {heroId: 'brumm', [rateKey]: 0.4},
                ],
                rateKey,
            ),
        ).toEqual(['brumm', 'aldric']);
    });

    test('puts a missing rate after a rate of zero', () => {
        expect(
            listSortedIds(
                [
                    {heroId: 'aldric', [rateKey]: null},
                    {heroId: 'brumm', [rateKey]: 0},
                ],
                rateKey,
            ),
        ).toEqual(['brumm', 'aldric']);
    });
});

test('breaks a tie by name', () => {
    expect(listSortedIds([{heroId: 'corvo'}, {heroId: 'aldric'}], 'winRate')).toEqual(['aldric', 'corvo']);
});

test('skips a row whose hero is not in the roster', () => {
    expect(listSortedIds([{heroId: 'unknown'}, {heroId: 'aldric'}], 'winRate')).toEqual(['aldric']);
});

test.each([
    [99, true],
    [100, false],
    [null, false],
])('a match count of %p gives isLowSample %p', (matches, expected) => {
    expect(buildMetaRows({heroes, stats: [createMetaStat({matches})]})[0].isLowSample).toBe(expected);
});

describe('win-rate change', () => {
    const history = [
        createMetaStat({dataDate: '2026-12-25', winRate: 0.5}),
        createMetaStat({dataDate: '2027-01-01', winRate: 0.512}),
        createMetaStat({dataDate: '2027-01-08', winRate: 0.4}),
    ];
    const trends = buildTrends(history);

    test('compares the row with the data date before its own', () => {
        expect(buildMetaRows({heroes, stats: [history[1]], trends})[0].winRateChange).toBe(0.012);
    });

    test('is null on the first data date', () => {
        expect(buildMetaRows({heroes, stats: [history[0]], trends})[0].winRateChange).toBeNull();
    });

    test('is null when the trends are older than the row', () => {
        expect(buildMetaRows({heroes, stats: [createMetaStat({dataDate: '2027-01-09'})], trends})[0].winRateChange).toBeNull();
    });
});

test('scales a rate without regard to low-sample outliers', () => {
    const stats = [{winRate: 0.4}, {winRate: 0.6}, {winRate: 1, matches: 3}].map(createMetaStat);

    expect(createRateScale(stats, 'winRate')(0.55)).toBeCloseTo(0.75);
});
