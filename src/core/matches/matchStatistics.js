import {groupElements} from '../collections.js';
import {compareHeroNames} from '../heroes/roster.js';
import {getMatchHero} from './matchLog.js';

/**
 * @typedef {object} MatchSummary
 * @property {number} gameCount
 * @property {number} winRate A fraction from 0 to 1.
 * @property {number} kda Computed from the totals, not as the mean of each match's KDA.
 * @property {{kills: number, deaths: number, assists: number}} averages
 */

export function calculateKda({kills, deaths, assists}) {
    return (kills + assists) / Math.max(deaths, 1);
}

/** @returns {MatchSummary} `matches` must not be empty. */
export function summarizeMatches(matches) {
    const gameCount = matches.length;
    const totals = {wins: 0, kills: 0, deaths: 0, assists: 0};

    for (const match of matches) {
        totals.wins += match.result === 'win' ? 1 : 0;
        totals.kills += match.kills;
        totals.deaths += match.deaths;
        totals.assists += match.assists;
    }

    return {
        gameCount,
        winRate: totals.wins / gameCount,
        kda: calculateKda(totals),
        averages: {kills: totals.kills / gameCount, deaths: totals.deaths / gameCount, assists: totals.assists / gameCount},
    };
}

/**
 * Returns one entry per logged hero: most games first, then by name. `id` is the hero's id, and each `matches` keeps the given order.
 *
 * @returns {{id: string, hero: object, matches: import('./userMatch.js').UserMatch[], summary: MatchSummary}[]}
 */
export function listHeroStatistics(matches, heroesById) {
    return [...groupElements(matches, (match) => match.heroId).values()]
        .map((heroMatches) => ({
            id: heroMatches[0].heroId,
            hero: getMatchHero(heroMatches[0], heroesById),
            matches: heroMatches,
            summary: summarizeMatches(heroMatches),
        }))
        .sort((first, second) => second.matches.length - first.matches.length || compareHeroNames(first.hero, second.hero));
}
