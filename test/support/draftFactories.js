import {draftRecord} from '#core/draft/draftRecord.js';
import {resolveTeams} from '#core/draft/lineup.js';
import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';

/** Returns a value of the draft record. `ally`, `enemy` and `ban` are lists of hero ids. */
export function createDraft({ally = [], enemy = [], ban = [], ...overrides} = {}) {
    return {...draftRecord.defaultValue, lineup: {ally, enemy, ban}, ...overrides};
}

/** Returns a DraftInput. `matchups` is a list of MatchupStat rows. */
export function createDraftInput({heroes, matchups = [], ally = [], enemy = [], ban = [], ...overrides}) {
    return {
        heroes,
        matrix: buildMatchupMatrix(matchups),
        stats: [],
        teams: resolveTeams({ally, enemy, ban}, heroes),
        lane: null,
        myHeroIds: null,
        ...overrides,
    };
}
