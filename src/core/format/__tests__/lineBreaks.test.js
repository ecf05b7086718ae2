import {joinAllWords, joinLastWords} from '../lineBreaks.js';

test('joinLastWords replaces only the last space', () => {
    expect(joinLastWords('No fan art yet')).toBe('No fan art\u00A0yet');
});

test('joinAllWords replaces every space', () => {
    expect(joinAllWords('3 hours ago')).toBe('3\u00A0hours\u00A0ago');
});
