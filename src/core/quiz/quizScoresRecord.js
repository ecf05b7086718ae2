import * as v from 'valibot';
import {QUIZ_LENGTHS, QUIZ_MODES} from './quizRules.js';

/**
 * @typedef {object} QuizScore
 * @property {string} mode One of QUIZ_MODES.
 * @property {number} length One of QUIZ_LENGTHS.
 * @property {number} best The highest number of correct answers.
 * @property {string} lastPlayed An ISO 8601 datetime.
 */

const quizScoreSchema = v.pipe(
    v.object({
        mode: v.picklist(QUIZ_MODES),
        length: v.picklist(QUIZ_LENGTHS),
        best: v.pipe(v.number(), v.integer(), v.minValue(0)),
        lastPlayed: v.pipe(v.string(), v.isoTimestamp()),
    }),
    v.check(({best, length}) => best <= length),
);

/** @type {import('../records/recordFormat.js').RecordDefinition} The value is a list of QuizScore, one per mode and length played. */
export const quizScoresRecord = {
    key: 'quizScores',
    label: 'quiz scores',
    schema: v.array(quizScoreSchema),
    defaultValue: [],
    migrations: [],
};
