import {removeMatches, upsertMatch} from '#core/matches/matchLog.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {saveRecord} from '../records/recordThunks.js';

/** Adds or edits the match `matchId`, so repeating a save never adds a second match. Resolves with a SaveResult. */
export function saveMatch(matchId, fields) {
    return (dispatch, getState, {clock}) => dispatch(saveRecord(matchLogRecord, (matches) => upsertMatch(matches, matchId, fields, clock.getTime())));
}

/** Resolves with a SaveResult. */
export function deleteMatches(matchIds) {
    return saveRecord(matchLogRecord, (matches) => removeMatches(matches, matchIds));
}
