import {compareStrings} from '../../src/core/collections.js';
import {getCalendarDate} from '../../src/core/format/dates.js';

/**
 * A content directory that is being read, and what its readers have reported so far.
 *
 * @typedef {object} ContentSource
 * @property {string} directory
 * @property {number} now Milliseconds since the epoch.
 * @property {string} today The local calendar date at `now`.
 * @property {import('./release.js').ContentError[]} errors
 * @property {import('./release.js').Omission[]} omissions
 * @property {(location: import('./release.js').SourceLocation, problem: string) => void} addError `problem` continues the field's name.
 * @property {(file: string, reason: string) => void} addOmission
 */

/** @returns {ContentSource} */
export function createContentSource(directory, now) {
    const errors = [];
    const omissions = [];

    return {
        directory,
        now,
        today: getCalendarDate(now),
        errors,
        omissions,
        addError({file, line = null, field = null}, problem) {
            errors.push({file, line, field, message: field === null ? problem : `${field} ${problem}`});
        },
        addOmission(file, reason) {
            omissions.push({file, reason});
        },
    };
}

/** Returns the errors and omissions of `source` by file and line, whichever file was read first. */
export function listFindings({errors, omissions}) {
    return {
        errors: errors.toSorted((first, second) => compareStrings(first.file, second.file) || (first.line ?? 0) - (second.line ?? 0)),
        omissions: omissions.toSorted((first, second) => compareStrings(first.file, second.file)),
    };
}
