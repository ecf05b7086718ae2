import {useMemo} from 'react';
import {useRecord} from '#app/hooks/useRecord.js';
import {sortMatchesByRecency} from '#core/matches/matchLog.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';

/** Loads the match log and returns its `status` and its `matches`, newest first. With `heroId`, returns only that hero's matches. */
export function useMatches(heroId) {
    const {value, status} = useRecord(matchLogRecord);
    const matches = useMemo(() => sortMatchesByRecency(heroId === undefined ? value : value.filter((match) => match.heroId === heroId)), [heroId, value]);

    return {matches, status};
}
