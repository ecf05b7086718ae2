import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {createMetaStat} from '#test/support/factories.js';
import {buildTrends} from '../../feed/buildTrends.js';
import {formatRate} from '../../format/numbers.js';
import {buildRateHistory} from '../rateHistory.js';

/** `winRateByDay` is indexed by the day of January 2027, from 1 to 9. */
function buildHistory(winRateByDay, heroId = 'aldric') {
    const stats = Object.entries(winRateByDay).map(([day, winRate]) => createMetaStat({dataDate: `2027-01-0${day}`, winRate}));

    return buildRateHistory(buildTrends(stats), heroId, 'winRate');
}

test('spaces points by the days between them', () => {
    const [points] = buildHistory({1: 0.5, 2: 0.5, 5: 0.5}).segments;

    expect(points.map(({x}) => x)).toEqual([0, 0.25, 1]);
});

test('ends a segment at a date without a rate', () => {
    const {segments} = buildHistory({1: null, 2: 0.5, 3: 0.51, 4: null, 5: null, 6: 0, 7: null});

    expect(segments.map((points) => points.map(({rate}) => rate))).toEqual([[0.5, 0.51], [0]]);
});

test('measures the change from the first known rate to the last', () => {
    expect(buildHistory({1: null, 2: 0.5, 3: 0.6, 4: 0.48, 5: null}).change).toBeCloseTo(-0.02);
});

test('has no change with one date', () => {
    expect(buildHistory({1: 0.5}).change).toBeNull();
});

test('centres the point of a single date', () => {
    expect(buildHistory({1: 0.5}).lastPoint).toMatchObject({x: 0.5, y: expect.closeTo(0.5)});
});

test.each([
    [0, ['0.4%', '0.2%', '0.0%']],
    [1, ['100.0%', '99.8%', '99.6%']],
])('keeps the axis of the constant rate %p within 0 and 1', (rate, expectedLabels) => {
    expect(buildHistory({1: rate, 2: rate}).axisRates.map(formatRate)).toEqual(expectedLabels);
});

test('keeps every point of random histories on the axis', () => {
    const randomSource = createSeededRandomSource(7);

    for (let caseIndex = 0; caseIndex < 300; caseIndex++) {
        const baseRate = randomSource.getInteger(9900);
        const generateRate = () => (baseRate + randomSource.getInteger(100)) / 10000;

        for (const {y} of buildHistory({1: generateRate(), 2: generateRate(), 3: generateRate()}).segments.flat()) {
            expect(y).toBeGreaterThanOrEqual(0);
            expect(y).toBeLessThanOrEqual(1);
        }
    }
});

test('returns null when every rate is missing', () => {
    expect(buildHistory({1: null, 2: null})).toBeNull();
});

test('returns null for a hero outside the trends', () => {
    expect(buildHistory({1: 0.5}, 'ankhet')).toBeNull();
});
