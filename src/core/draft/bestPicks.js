import {isLowSample} from '../feed/statistics.js';
import {listOpenLanes, playsAnyLane} from './lanes.js';
import {isSideFull} from './lineup.js';
import {createScoreSumFunction, sumKnownScores} from './pairScores.js';
import {indexStatsByHeroId, listCandidates, selectTopEntries} from './ranking.js';

/**
 * Each number is a fraction, or null without data.
 *
 * @typedef {object} BestPick
 * @property {import('../feed/records.js').Hero} hero
 * @property {number | null} score The sum of the three terms.
 * @property {number | null} winRateEdge The win rate minus 0.5.
 * @property {number | null} counterSum
 * @property {number | null} synergySum
 */

const SUGGESTED_BAN_COUNT = 5;
const ROUNDING_SCALE = 1e10;

function calculateWinRateEdge(stat) {
    return stat === undefined || stat.winRate === null || isLowSample(stat.matches) ? null : stat.winRate - 0.5;
}

/** Removes floating-point noise, which would otherwise decide a tie. */
function roundScore(score) {
    return score === null ? null : Math.round(score * ROUNDING_SCALE) / ROUNDING_SCALE;
}

/** Returns the lanes that a best pick may play: "My lane" when it is set, else the allies' open lanes. */
export function listBestPickLanes({teams, lane}) {
    return lane === null ? listOpenLanes(teams.ally) : [lane];
}

/**
 * Returns the best next allies; none when the team is full.
 *
 * @param {import('./ranking.js').DraftInput} input
 * @returns {BestPick[]}
 */
export function listBestPicks(input) {
    const {matrix, stats, teams} = input;

    if (isSideFull(teams, 'ally')) {
        return [];
    }

    const statByHeroId = indexStatsByHeroId(stats);
    const sumCounterScores = createScoreSumFunction(matrix, 'counter', teams.enemy);
    const sumSynergyScores = createScoreSumFunction(matrix, 'synergy', teams.ally);

    function scoreHero(hero) {
        const winRateEdge = calculateWinRateEdge(statByHeroId.get(hero.id));
        const counterSum = sumCounterScores(hero);
        const synergySum = sumSynergyScores(hero);

        return {hero, score: roundScore(sumKnownScores([winRateEdge, counterSum, synergySum])), winRateEdge, counterSum, synergySum};
    }

    const lanes = listBestPickLanes(input);
    const candidates = listCandidates(input).filter((hero) => playsAnyLane(hero, lanes));

    return selectTopEntries(candidates.map(scoreHero), stats);
}

/** Returns the enemy's best picks. The player's own filters do not apply to them. */
export function listSuggestedBans(input) {
    const {ally, enemy, ban} = input.teams;

    return listBestPicks({...input, teams: {ally: enemy, enemy: ally, ban}, lane: null, myHeroIds: null}).slice(0, SUGGESTED_BAN_COUNT);
}
