import {formatCount, formatNumber, formatRate, formatScore, formatTrend, getDisplayedSign} from '../numbers.js';

test.each([
    [0.564, '56.4%'],
    [0, '0.0%'],
    [1, '100.0%'],
    [0.5005, '50.1%'],
    [0.0145, '1.5%'],
    [null, '–'],
])('formats the rate %p as %s', (fraction, expected) => {
    expect(formatRate(fraction)).toBe(expected);
});

test.each([
    [0.0143, 2, '+1.43'],
    [-0.012, 1, '−1.2'],
    [0.6566, 2, '+65.66'],
    [-0.0004, 1, '0.0'],
    [-0, 2, '0.00'],
    [null, 1, '–'],
])('formats the score %p with %i decimals as %s', (fraction, decimalCount, expected) => {
    expect(formatScore(fraction, decimalCount)).toBe(expected);
});

test('gives no sign to a score that rounds to zero', () => {
    expect(getDisplayedSign(-0.0004, 1)).toBe(0);
});

test.each([
    [0.004, '↑0.4'],
    [-0.0125, '↓1.3'],
])('formats the trend %p as %s', (fraction, expected) => {
    expect(formatTrend(fraction)).toBe(expected);
});

test.each([
    [2480, '2,480'],
    [1234567.1234, '1,234,567.1234'],
    [-1500, '-1,500'],
    [1.06, '1.06'],
])('formats the number %p as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
});

test.each([
    [1, '1 match'],
    [1200, '1,200 matches'],
])('formats the count %i as %s', (count, expected) => {
    expect(formatCount(count, 'match', 'matches')).toBe(expected);
});
