import {parseCalendarDate} from '#core/format/dates.js';

/** Returns local noon on `calendarDate`. Midnight does not exist on some days when daylight saving time starts. */
export function createPickerDate(calendarDate) {
    return parseCalendarDate(calendarDate).hour(12).toDate();
}
