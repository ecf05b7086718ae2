import * as v from 'valibot';
import {findViolatedRule} from './userMatch.js';

/** Returns a sentence for the player about the first defect of `value`, or null if it is a list of UserMatch with distinct ids. */
export function findMatchLogDefect(value) {
    if (!Array.isArray(value)) {
        return 'The list of matches is missing.';
    }

    const matchIds = new Set();

    for (let index = 0; index < value.length; index++) {
        const violatedRule = findViolatedRule(value[index]);

        if (violatedRule !== undefined) {
            return `In match ${index + 1}, “${violatedRule.field}” must be ${violatedRule.expectedForm}.`;
        }

        if (matchIds.has(value[index].id)) {
            return `Match ${index + 1} repeats the “id” of an earlier match.`;
        }

        matchIds.add(value[index].id);
    }

    return null;
}

/** @type {import('../records/recordFormat.js').RecordDefinition} The value is the list of UserMatch, in no particular order. */
export const matchLogRecord = {
    key: 'matches',
    label: 'match log',
    schema: v.custom((value) => findMatchLogDefect(value) === null),
    defaultValue: [],
    migrations: [],
};
