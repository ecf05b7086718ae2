import {formatErrors, formatOmissions} from '../formatReport.js';

function createErrors(count, getProperties) {
    return Array.from({length: count}, (_, index) => ({
        file: 'meta.csv',
        line: index + 2,
        field: 'rank',
        message: 'rank is required',
        ...getProperties(index),
    }));
}

test('an empty list gives an empty report', () => {
    expect([formatErrors([]), formatOmissions([])]).toEqual(['', '']);
});

test('an error without a line names only the file', () => {
    expect(formatErrors([{file: 'meta.csv', line: null, field: null, message: 'unreadable'}])).toBe('meta.csv: unreadable\n1 error in 1 file');
});

test('equal errors share one line', () => {
    expect(formatErrors(createErrors(8, () => ({})))).toBe('meta.csv:2: rank is required (also on lines 3, 4, 5, 6, 7 and 2 more)\n8 errors in 1 file');
});

test('many errors in one field do not hide another field', () => {
    const errors = [
        ...createErrors(500, (index) => ({message: `rank ${index}`})),
        {file: 'meta.csv', line: 900, field: 'region', message: 'region is required'},
    ];

    expect(formatErrors(errors).split('\n').slice(10)).toEqual([
        'meta.csv: … and 490 more errors in rank',
        'meta.csv:900: region is required',
        '501 errors in 1 file',
    ]);
});

test('the report is capped at 100 lines', () => {
    const report = formatErrors(createErrors(130, (index) => ({file: `meta-${index}.csv`})));

    expect(report.split('\n').slice(100)).toEqual(['… and 30 more errors', '130 errors in 130 files']);
});

test('many omissions for one reason do not hide another reason', () => {
    const unusedFiles = Array.from({length: 12}, (_, index) => ({file: `media/${index}.png`, reason: 'unused'}));
    const report = formatOmissions([...unusedFiles, {file: 'news/a.md', reason: 'scheduled'}]);

    expect(report.split('\n').slice(-2)).toEqual(['  … and 2 more files for the same reason', '  news/a.md: scheduled']);
});
