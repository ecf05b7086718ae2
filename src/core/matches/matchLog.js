import {compareStrings, memoizeByObject} from '../collections.js';

/** A later time has a six-digit year, which would make the stored log invalid. An imported match can have this time. */
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

/** Returns `matches` with `fields` as the match `matchId`, added or edited at `time`. */
export function upsertMatch(matches, matchId, fields, time) {
    const existingMatch = matches.find((match) => match.id === matchId);

    if (existingMatch === undefined) {
        const createdAt = new Date(time).toISOString();

        return [...matches, {id: matchId, ...fields, createdAt, updatedAt: createdAt}];
    }

    // An import keeps the newest `updatedAt`, so an edit must advance it even after the clock was set back.
    const updatedAt = new Date(Math.max(time, Math.min(Date.parse(existingMatch.updatedAt) + 1, MAX_TIME))).toISOString();

    return matches.map((match) => (match === existingMatch ? {...match, ...fields, updatedAt} : match));
}

export function removeMatches(matches, matchIds) {
    const removedIds = new Set(matchIds);

    return matches.filter((match) => !removedIds.has(match.id));
}

/** Returns the cached copy of the array `matches`, latest date first. Within a date, the match that was logged last comes first. */
export const sortMatchesByRecency = memoizeByObject((matches) =>
    [...matches].reverse().sort((first, second) => compareStrings(second.playedOn, first.playedOn) || compareStrings(second.createdAt, first.createdAt)),
);

/** Returns the hero of `match` from the map `heroesById`, else a hero without portrait or lanes that has the stored name. */
export function getMatchHero(match, heroesById) {
    return heroesById.get(match.heroId) ?? {id: match.heroId, name: match.heroName || match.heroId, portraitUrl: null, lanes: []};
}
