import moment from 'moment';

const NEWEST_DATA_DATE = '2027-01-09';
const DATA_DATE_COUNT = 14;

/** Returns the sample's data dates, oldest first. They end before NEWEST_DATA_DATE only when that date is after `currentTime`. */
export function listDataDates(currentTime) {
    const lastDate = moment.min(moment(NEWEST_DATA_DATE), moment(currentTime));

    return Array.from({length: DATA_DATE_COUNT}, (_, dayCount) => lastDate.clone().subtract(dayCount, 'days').format('YYYY-MM-DD')).reverse();
}
