import * as v from 'valibot';
import {PERIOD_DAYS, RANKS} from '../../src/core/feed/enums.js';
import {getMatchupRowsKey, getMatrixKey, getMetaKey, getTrendsKey, STATIC_KEYS} from '../../src/core/feed/feedKeys.js';
import {HttpError} from './HttpError.js';

function createEnumSchema(values) {
    return v.picklist(values.map(String), `one of ${values.join(', ')}`);
}

const PARAMETER_SCHEMAS = {
    rank: createEnumSchema(RANKS),
    region: v.message(v.pipe(v.string(), v.nonEmpty()), 'one name from /regions'),
    periodDays: createEnumSchema(PERIOD_DAYS),
    format: v.optional(createEnumSchema(['rows', 'matrix'])),
};

function readParameter(query, name) {
    const result = v.safeParse(PARAMETER_SCHEMAS[name], query[name]);

    if (!result.success) {
        throw new HttpError(400, `${name} must be ${result.issues[0].message}, received ${JSON.stringify(query[name]) ?? 'no value'}`);
    }

    return result.output;
}

export const FEED_PATHS = [...STATIC_KEYS, '/meta', '/trends', '/matchups'];

/** Returns the feed key for `feedPath`, one of FEED_PATHS, and the parsed `query`. Throws a 400 error that names an invalid parameter. */
export function parseFeedKey(feedPath, query) {
    switch (feedPath) {
        case '/meta':
            return getMetaKey(readParameter(query, 'rank'), readParameter(query, 'region'));
        case '/trends':
            return getTrendsKey(readParameter(query, 'rank'), readParameter(query, 'region'));
        case '/matchups': {
            const getKey = readParameter(query, 'format') === 'matrix' ? getMatrixKey : getMatchupRowsKey;

            return getKey(readParameter(query, 'rank'), readParameter(query, 'periodDays'));
        }
        default:
            return feedPath;
    }
}
