import {formatCalendarDate} from '../format/dates.js';

const KIND_LABELS = {article: 'Article', video: 'Video'};

/** Returns the kind and date of `guide`: "Video · 6 Jan 2027". */
export function formatGuideDetails(guide) {
    return `${KIND_LABELS[guide.kind]} · ${formatCalendarDate(guide.publishedAt)}`;
}
