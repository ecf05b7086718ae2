import moment from 'moment';
import {InvalidValue, quoteText, rejectText} from './invalidValue.js';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const DATE_FORMATS = ['YYYY M D', 'YYYYMMDD', 'D M YYYY', 'M D YYYY', 'D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY', 'YYYY MMM D'];
const TIME_FORMATS = ['H:mm', 'HH:mm', 'H:mm:ss', 'HH:mm:ss', 'HH:mm:ss.SSSSSSSSS', 'h:mmA', 'hh:mmA', 'h:mm:ssA', 'hh:mm:ssA'];
const TIME_PATTERN = /(?:T|,? )(?<time>\d{1,2}:\d\d(?::\d\d(?:\.\d{1,9})?)?(?: ?[AP]M)?) ?(?<utc>Z|UTC|GMT)?(?<offset>[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

/** Reduces a date to its three parts with single spaces: "Tue, March 02nd, 2027" becomes "March 2 2027". */
function simplifyDateText(text) {
    return text
        .replace(TIME_PATTERN, '')
        .replace(WEEKDAY_PATTERN, '')
        .replace(/(?<=\d)(?:st|nd|rd|th)\b/i, '')
        .replace(/\bsept\b/i, 'Sep')
        .replace(/[\s,./–年月日-]+/g, ' ')
        .replace(/\b0(?=\d\b)/g, '')
        .trim();
}

/** Parses a calendar date to YYYY-MM-DD. A time after the date is ignored. */
export function parseDate(text) {
    const dateText = simplifyDateText(text);
    const readings = DATE_FORMATS.map((format) => moment.utc(dateText, format, true)).filter((reading) => reading.isValid() && reading.year() >= 1900);
    const dates = [...new Set(readings.map((reading) => reading.format(ISO_DATE_FORMAT)))];

    if (dates.length > 1) {
        return new InvalidValue(`is ambiguous: ${quoteText(text)} can start with the day or the month. Write ${dates.join(' or ')}`);
    }

    return dates[0] ?? rejectText(text, 'must be a calendar date with a four-digit year, such as 2027-03-24');
}

/** Parses a date and time to ISO 8601 in UTC. A date without a time is midnight UTC. */
export function parseDateTime(text) {
    const date = parseDate(text);

    if (date instanceof InvalidValue) {
        return date;
    }

    const {time, utc, offset} = TIME_PATTERN.exec(text)?.groups ?? {time: '00:00', utc: 'Z'};
    const timeOfDay = moment.utc(time.replace(' ', ''), TIME_FORMATS, true);

    if (!timeOfDay.isValid() || time.startsWith('24')) {
        return rejectText(text, 'must have a time from 00:00 to 23:59');
    }

    if (utc === undefined && offset === undefined) {
        return new InvalidValue(`is ambiguous: ${quoteText(text)} has no time zone. Add Z for UTC, or an offset such as +08:00`);
    }

    return moment.utc(`${date}T${timeOfDay.format('HH:mm:ss.SSS')}${offset ?? 'Z'}`).toISOString();
}

/** Returns a ValueParser for a date that is not after `today`. */
export function createPastDateParser(today) {
    return (text) => {
        const date = parseDate(text);

        return date instanceof InvalidValue || date <= today ? date : rejectText(text, `must not be in the future (today is ${today})`);
    };
}
