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

const MAX_COUNT = 99;

export const EXPECTED_COUNT_FORM = `a whole number from 0 to ${MAX_COUNT}`;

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

function isTimestamp(value) {
    return isExistingDate(value, TIMESTAMP_PATTERN);
}

// Plain predicates, because they run for every field of every match and Hermes has no JIT compiler.
const FIELD_RULES = [
    {field: 'id', isValid: (value) => isMatchingString(value, UUID_PATTERN), expectedForm: 'a lowercase UUID'},
    ...['heroId', 'heroName'].map((field) => ({field, isValid: (value) => typeof value === 'string', expectedForm: 'text'})),
    {field: 'result', isValid: (value) => RESULTS.includes(value), expectedForm: RESULTS.join(' or ')},
    ...COUNT_FIELDS.map((field) => ({field, isValid: isCount, expectedForm: EXPECTED_COUNT_FORM})),
    {field: 'lane', isValid: (value) => LANES.includes(value), expectedForm: `one of ${LANES.join(', ')}`},
    {field: 'playedOn', isValid: isCalendarDate, expectedForm: 'a date like 2027-01-31'},
    ...['createdAt', 'updatedAt'].map((field) => ({field, isValid: isTimestamp, expectedForm: 'a UTC time like 2027-01-31T18:30:00.000Z'})),
];

/**
 * Returns the rule of the first field of `value` that is missing or invalid, or undefined if `value` is a UserMatch.
 *
 * @returns {{field: string, expectedForm: string} | undefined}
 */
export function findViolatedRule(value) {
    return FIELD_RULES.find((rule) => !rule.isValid(value?.[rule.field]));
}
