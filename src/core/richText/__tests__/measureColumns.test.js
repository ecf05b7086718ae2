import {measureColumns} from '../measureColumns.js';

function measureCell(text) {
    return measureColumns([[text]])[0];
}

test('a column can wrap down to its longest word', () => {
    expect(measureCell('Rime Shot cooldown').minWidth).toBe(measureCell('cooldown').maxWidth);
});

test('a column of short words is wide enough for three lines', () => {
    const {minWidth, maxWidth} = measureCell('ab '.repeat(15));

    expect(minWidth).toBeCloseTo(maxWidth / 3);
});

test('wide letters need more width than narrow ones', () => {
    expect(measureCell('Won').minWidth).toBeGreaterThan(measureCell('Kill').minWidth);
});

test('a very long word does not make its column wider than a phone', () => {
    expect(measureCell('x'.repeat(500)).minWidth).toBe(14);
});

test('the longest row sets the number of columns', () => {
    expect(measureColumns([['a'], ['a', 'b', 'c']])).toHaveLength(3);
});
