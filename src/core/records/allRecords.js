import {draftRecord} from '../draft/draftRecord.js';
import {starredHeroesRecord} from '../heroes/starredHeroesRecord.js';
import {matchLogRecord} from '../matches/matchLogRecord.js';
import {metaFiltersRecord} from '../meta/metaFiltersRecord.js';
import {quizScoresRecord} from '../quiz/quizScoresRecord.js';
import {settingsRecord} from '../settings/settingsRecord.js';

/** @type {import('./recordFormat.js').RecordDefinition[]} */
export const ALL_RECORDS = [matchLogRecord, quizScoresRecord, starredHeroesRecord, draftRecord, metaFiltersRecord, settingsRecord];
