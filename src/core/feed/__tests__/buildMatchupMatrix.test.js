import {createMatchupStat} from '#test/support/factories.js';
import {buildMatchupMatrix} from '../buildMatchupMatrix.js';
import {getEmptyBody} from '../emptyBodies.js';
import {getMatrixKey} from '../feedKeys.js';

test('fills a missing counter pair with the negated reverse', () => {
    expect(buildMatchupMatrix([createMatchupStat({score: 0.0143})]).counter).toEqual([
        [null, 143],
        [-143, null],
    ]);
});

test('fills a missing synergy pair with the reverse', () => {
    expect(buildMatchupMatrix([createMatchupStat({relation: 'synergy', score: 0.0143})]).synergy).toEqual([
        [null, 143],
        [143, null],
    ]);
});

test('keeps both directions when both are given', () => {
    const stats = [createMatchupStat({score: 0.02}), createMatchupStat({heroId: 'ankhet', otherHeroId: 'aldric', score: 0.005})];

    expect(buildMatchupMatrix(stats).counter).toEqual([
        [null, 200],
        [50, null],
    ]);
});

test('stores no negative zero', () => {
    expect(buildMatchupMatrix([createMatchupStat({score: 0.00001})]).counter[1][0]).toBe(0);
});

test('marks both directions of a pair under 100 matches', () => {
    expect(buildMatchupMatrix([createMatchupStat({matches: 99})]).lowSampleIndexes).toEqual({counter: [1, 2], synergy: []});
});

test('reports data without match counts', () => {
    expect(buildMatchupMatrix([createMatchupStat({matches: null})]).hasMatchCounts).toBe(false);
});

test('builds the empty body from no rows', () => {
    expect(buildMatchupMatrix([])).toEqual(getEmptyBody(getMatrixKey('All', 7)));
});
