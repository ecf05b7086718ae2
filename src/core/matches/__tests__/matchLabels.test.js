import {createMatches} from '#test/support/matchFixtures.js';
import {describeDeletion, formatRatio, formatWinRate} from '../matchLabels.js';

test.each([
    [1, '100%'],
    [0, '0%'],
    [0.5, '50.0%'],
    [2 / 3, '66.7%'],
])('formats the win rate %p as %s', (winRate, expectedText) => {
    expect(formatWinRate(winRate)).toBe(expectedText);
});

test.each([
    [6, '6.0'],
    [23 / 20, '1.2'],
    [198, '198.0'],
])('formats the ratio %p as %s', (ratio, expectedText) => {
    expect(formatRatio(ratio)).toBe(expectedText);
});

test('the question before deleting one match identifies that match', () => {
    expect(describeDeletion('Aldric', createMatches([{}]))).toEqual({
        title: 'Delete 1 match with Aldric?',
        message: 'Your 5 / 2 / 7 win on 8 Jan 2027 will be removed. This can’t be undone.',
    });
});
