import {formatChanges, summarizeChanges} from '../formatComparison.js';

test('caps a long list of ids', () => {
    expect(formatChanges([{label: 'News', added: [...'abcdefghij'], changed: [], removed: []}])).toBe('  News: 10 added (a, b, c, d, e, f, g, h, and 2 more)');
});

test('summarizes changes as counts on one line', () => {
    const changes = [
        {label: 'Heroes', added: [], changed: ['orla'], removed: []},
        {label: 'News', added: ['first', 'second'], changed: [], removed: ['third']},
    ];

    expect(summarizeChanges(changes)).toBe('Heroes ~1, News +2 -1');
});

test('explains a release in which no record changed', () => {
    expect(summarizeChanges([])).toBe('Only the order of records changed');
});
