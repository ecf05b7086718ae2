import * as v from 'valibot';
import {LANES, PERIOD_DAYS, RANKS, RELATIONS} from '../feed/enums.js';
import {EMPTY_LINEUP, SIDE_CAPACITIES, SIDES} from './lineup.js';

const lineupSchema = v.object(Object.fromEntries(SIDES.map((side) => [side, v.pipe(v.array(v.string()), v.maxLength(SIDE_CAPACITIES[side]))])));

/** @type {import('../records/recordFormat.js').RecordDefinition} `lane` is "My lane", and `relation` is the selected suggestion tab. */
export const draftRecord = {
    key: 'draft',
    label: 'draft',
    schema: v.object({
        lineup: lineupSchema,
        rank: v.picklist(RANKS),
        periodDays: v.picklist(PERIOD_DAYS),
        lane: v.nullable(v.picklist(LANES)),
        isMyHeroesOnly: v.boolean(),
        relation: v.picklist(RELATIONS),
        isPickerAlphabetical: v.boolean(),
    }),
    defaultValue: {lineup: EMPTY_LINEUP, rank: 'All', periodDays: 7, lane: null, isMyHeroesOnly: false, relation: 'counter', isPickerAlphabetical: false},
    migrations: [],
};
