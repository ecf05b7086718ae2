import moment from 'moment';

/** Returns local noon on `calendarDate`. Midnight does not exist on some days when daylight saving time starts. */
export function toPickerDate(calendarDate) {
    return moment(calendarDate, moment.HTML5_FMT.DATE, true).hour(12).toDate();
}

export function fromPickerDate(date) {
    return moment(date).format(moment.HTML5_FMT.DATE);
}
