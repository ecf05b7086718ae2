import {formatRate} from '#core/format/numbers.js';
import {createMetaStat} from '#test/support/factories.js';
import {buildTrends} from '../buildTrends.js';
import {FIXED_POINT_SCALE} from '../statistics.js';

test('keeps the newest 14 data dates, oldest first', () => {
    const dataDates = Array.from({length: 16}, (_, index) => `2026-12-${10 + index}`);
    const stats = dataDates.map((dataDate) => createMetaStat({dataDate})).reverse();

    expect(buildTrends(stats).dataDates).toEqual(dataDates.slice(2));
});

test('has null for a date on which a hero has no row', () => {
    const stats = [createMetaStat({heroId: 'aldric', dataDate: '2027-01-01', winRate: 0.51}), createMetaStat({heroId: 'brumm', winRate: 0.4875})];

    expect(buildTrends(stats).winRate).toEqual([
        [5100, null],
        [null, 4875],
    ]);
});

test.each([
    [0.540464, '54.0%'],
    [0.5005, '50.1%'],
])('keeps the displayed value of the rate %p at %s', (winRate, expectedText) => {
    const [[fixedPointRate]] = buildTrends([createMetaStat({winRate})]).winRate;

    expect(formatRate(fixedPointRate / FIXED_POINT_SCALE)).toBe(expectedText);
});
