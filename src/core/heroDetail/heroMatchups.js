import {PAIR_DECIMAL_COUNT} from '../draft/draftLabels.js';
import {getPairScore} from '../draft/pairScores.js';
import {getDisplayedSign} from '../format/numbers.js';
import {compareHeroNames} from '../heroes/roster.js';

const MAX_MATCHUP_COUNT = 5;

/** @typedef {{hero: import('../feed/records.js').Hero, score: number, isLowSample: boolean}} Matchup */

/**
 * Returns the five largest effects of each kind for `heroId`, largest first. A pair without data, or displayed as 0.0, is in no list.
 *
 * @returns {{strongAgainst: Matchup[], weakAgainst: Matchup[], bestWith: Matchup[]}}
 */
export function listHeroMatchups(matrix, heroes, heroId) {
    function listTopMatchups(relation, sign) {
        return heroes
            .map((hero) => ({hero, ...getPairScore(matrix, relation, heroId, hero.id)}))
            .filter(({score}) => getDisplayedSign(score, PAIR_DECIMAL_COUNT) === sign)
            .sort((first, second) => Math.abs(second.score) - Math.abs(first.score) || compareHeroNames(first.hero, second.hero))
            .slice(0, MAX_MATCHUP_COUNT);
    }

    return {strongAgainst: listTopMatchups('counter', 1), weakAgainst: listTopMatchups('counter', -1), bestWith: listTopMatchups('synergy', 1)};
}
