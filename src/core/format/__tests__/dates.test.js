import {execFileSync} from 'node:child_process';
import {formatElapsedTime, parseCalendarDate} from '../dates.js';

const HOUR_MS = 3600000;
const NOW = Date.UTC(2027, 0, 9, 12);

/** Evaluates `expression` in a new process, because a running process cannot change its time zone under Jest. */
function evaluateInTimeZone(timeZone, expression) {
    const script = `import * as dates from '${new URL('../dates.js', import.meta.url)}'; console.log(${expression});`;

    return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {encoding: 'utf8', env: {TZ: timeZone}}).trim();
}

test.each(['America/Sao_Paulo', 'Asia/Manila'])('shows a calendar date unchanged in %s', (timeZone) => {
    expect(evaluateInTimeZone(timeZone, "dates.formatCalendarDate('2027-01-09')")).toBe('9 Jan 2027');
});

test('returns the local date at 00:30 in Manila', () => {
    expect(evaluateInTimeZone('Asia/Manila', "dates.getCalendarDate(Date.parse('2027-01-08T16:30:00Z'))")).toBe('2027-01-09');
});

test.each(['2027-02-30', '2027-1-9', '09/01/2027'])('rejects the calendar date %s', (text) => {
    expect(parseCalendarDate(text).isValid()).toBe(false);
});

test.each([
    [NOW - 3 * HOUR_MS, '3 hours ago'],
    [NOW, 'a few seconds ago'],
    [NOW + HOUR_MS, 'earlier'],
    [null, 'earlier'],
])('formats the time %p as "%s"', (time, expected) => {
    expect(formatElapsedTime(time, NOW)).toBe(expected);
});
