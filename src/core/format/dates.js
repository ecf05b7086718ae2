import moment from 'moment';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const DISPLAY_FORMAT = 'D MMM YYYY';

/** Parses `YYYY-MM-DD` strictly, as a moment at the start of that day in the device's time zone. */
export function parseCalendarDate(calendarDate) {
    return moment(calendarDate, CALENDAR_DATE_FORMAT, true);
}

/** Returns the `YYYY-MM-DD` date of `time` in the device's time zone. */
export function getCalendarDate(time) {
    return moment(time).format(CALENDAR_DATE_FORMAT);
}

export function formatCalendarDate(calendarDate) {
    return parseCalendarDate(calendarDate).format(DISPLAY_FORMAT);
}

export function formatCalendarDateWithWeekday(calendarDate) {
    return parseCalendarDate(calendarDate).format(`ddd, ${DISPLAY_FORMAT}`);
}

/** Formats the date that the ISO 8601 `timestamp` has in the device's time zone. */
export function formatTimestampDate(timestamp) {
    return moment(timestamp).format(DISPLAY_FORMAT);
}

/** Formats `time` relative to `now`: "3 hours ago". An unknown or future `time` is "earlier". */
export function formatElapsedTime(time, now) {
    return time === null || time > now ? 'earlier' : moment(time).from(now);
}
