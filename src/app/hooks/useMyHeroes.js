import {useMemo} from 'react';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {useRecord} from './useRecord.js';

/**
 * Returns the ids of the starred and logged heroes for the "My heroes" filter. While `isEnabled` is false, nothing is read and `heroIds` is null.
 *
 * @returns {{heroIds: Set<string> | null, isLoading: boolean}}
 */
export function useMyHeroes(isEnabled) {
    const starredHeroes = useRecord(starredHeroesRecord, isEnabled);
    const matchLog = useRecord(matchLogRecord, isEnabled);
    const heroIds = useMemo(
        () => (isEnabled ? new Set([...starredHeroes.value, ...matchLog.value.map((match) => match.heroId)]) : null),
        [isEnabled, matchLog.value, starredHeroes.value],
    );

    return {heroIds, isLoading: isEnabled && (starredHeroes.status === 'loading' || matchLog.status === 'loading')};
}
