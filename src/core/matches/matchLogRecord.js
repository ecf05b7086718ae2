import * as v from 'valibot';
import {LANES} from '../feed/enums.js';

const matchSchema = v.object({
    ...v.entriesFromList(['id', 'heroId', 'heroName', 'playedOn', 'createdAt', 'updatedAt'], v.string()),
    ...v.entriesFromList(['kills', 'deaths', 'assists'], v.number()),
    result: v.picklist(['win', 'loss']),
    lane: v.picklist(LANES),
});

/** @type {import('../records/recordFormat.js').RecordDefinition} The value is the list of logged matches. */
export const matchLogRecord = {
    key: 'matches',
    label: 'match log',
    schema: v.array(matchSchema),
    defaultValue: [],
    migrations: [],
};
