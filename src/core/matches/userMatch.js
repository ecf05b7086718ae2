import {LANES} from '../feed/enums.js';

/**
 * @typedef {object} UserMatch
 * @property {string} id A lowercase UUID.
 * @property {string} heroId
 * @property {string} heroName The hero's name when the match was saved, for display without the roster.
 * @property {'win' | 'loss'} result
 * @property {number} kills
 * @property {number} deaths
 * @property {number} assists
 * @property {string} lane
 * @property {string} playedOn A calendar date without a time zone, `YYYY-MM-DD`.
 * @property {string} createdAt A UTC timestamp in the form of `Date.toISOString`, so that timestamps compare as strings.
 * @property {string} updatedAt
 */

export const RESULTS = ['win', 'loss'];
export const COUNT_FIELDS = ['kills', 'deaths', 'assists'];
export const MAX_COUNT = 99;

const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function isMatchingString(value, pattern) {
    return typeof value === 'string' && pattern.test(value);
}

/** `Date` moves a day that does not exist, such as 30 February, into the next month. */
function isExistingDate(value, pattern) {
    return isMatchingString(value, pattern) && new Date(value).getUTCDate() === Number(value.slice(8, 10));
}

export function isCalendarDate(value) {
    return isExistingDate(value, CALENDAR_DATE_PATTERN);
}

export function isCount(value) {
    return Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;
}

// Plain predicates: without a JIT compiler, a valibot schema per field dominates the load time of a large log.
const FIELD_RULES = [
    {field: 'id', isValid: (value) => isMatchingString(value, UUID_PATTERN)},
    {field: 'heroId', isValid: (value) => typeof value === 'string'},
    {field: 'heroName', isValid: (value) => typeof value === 'string'},
    {field: 'result', isValid: (value) => RESULTS.includes(value)},
    ...COUNT_FIELDS.map((field) => ({field, isValid: isCount})),
    {field: 'lane', isValid: (value) => LANES.includes(value)},
    {field: 'playedOn', isValid: isCalendarDate},
    {field: 'createdAt', isValid: (value) => isExistingDate(value, TIMESTAMP_PATTERN)},
    {field: 'updatedAt', isValid: (value) => isExistingDate(value, TIMESTAMP_PATTERN)},
];

/** Returns the name of the first field of `value` that is missing or invalid, or null if `value` is a UserMatch. */
export function findInvalidField(value) {
    return FIELD_RULES.find((rule) => !rule.isValid(value?.[rule.field]))?.field ?? null;
}
