import {calculateSum} from '../collections.js';
import {ABILITY_KEYS} from '../feed/enums.js';
import {divideScore, listPairScores, sumKnownScores} from './pairScores.js';

/** Returns the mean score of each hero of `team` with each other hero of `otherTeam`; null when no such pair has data. */
function calculateMeanPairScore(matrix, relation, team, otherTeam) {
    const pairs = team.flatMap((hero) => listPairScores(matrix, relation, hero, otherTeam).filter((pair) => pair.otherHero !== hero));

    return divideScore(sumKnownScores(pairs.map((pair) => pair.score)), pairs.length);
}

function calculateMeanAbilityScore(team, abilityKey) {
    return team.length === 0 ? null : Math.round(calculateSum(team.map((hero) => hero.scores[abilityKey])) / team.length);
}

/**
 * Returns the means of `team`. Each is null without data.
 *
 * @returns {{counter: number | null, synergy: number | null, abilityScores: Record<string, number | null>}}
 */
export function summarizeTeam(matrix, team, opposingTeam) {
    return {
        counter: calculateMeanPairScore(matrix, 'counter', team, opposingTeam),
        synergy: calculateMeanPairScore(matrix, 'synergy', team, team),
        abilityScores: Object.fromEntries(ABILITY_KEYS.map((abilityKey) => [abilityKey, calculateMeanAbilityScore(team, abilityKey)])),
    };
}

/** Returns a `{hero, pairs}` row for each ally, with its counter score against each enemy. */
export function buildMatchupRows(matrix, teams) {
    return teams.ally.map((hero) => ({hero, pairs: listPairScores(matrix, 'counter', hero, teams.enemy)}));
}
