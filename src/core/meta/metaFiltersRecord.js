import * as v from 'valibot';
import {GLOBAL_REGION, LANES, RANKS, RATE_KEYS} from '../feed/enums.js';

/** @type {import('../records/recordFormat.js').RecordDefinition} */
export const metaFiltersRecord = {
    key: 'metaFilters',
    label: 'Meta filters',
    schema: v.object({
        rank: v.picklist(RANKS),
        region: v.string(),
        lane: v.nullable(v.picklist(LANES)),
        sortKey: v.picklist(RATE_KEYS),
        isMyHeroesOnly: v.boolean(),
    }),
    defaultValue: {rank: 'All', region: GLOBAL_REGION, lane: null, sortKey: 'winRate', isMyHeroesOnly: false},
    migrations: [],
};
