import {isSideFull} from '#core/draft/lineup.js';

export const BEST_PICK_EXPLANATION =
    'Best pick adds up three things: how far the hero’s win rate is above 50%, its score against each enemy, and its score with each ally. ' +
    'It only offers heroes for your lane or, if you haven’t set one, for a lane your team still needs. ' +
    'It’s a total, where Counters and Synergy show averages, and it isn’t your chance of winning.';

/** The fields of a BestPick that add up to its score. */
export const BEST_PICK_TERMS = [
    {key: 'winRateEdge', label: 'Win rate'},
    {key: 'counterSum', label: 'Counter'},
    {key: 'synergySum', label: 'Synergy'},
];

const COMPLETE_TEAM_MESSAGES = {ally: 'Your team is complete.', enemy: 'The enemy team is complete.'};

/** Returns why `bestPicks`, the best picks for `side`, are not worth showing; null when they are. */
export function describeMissingPicks(bestPicks, teams, side) {
    if (isSideFull(teams, side)) {
        return COMPLETE_TEAM_MESSAGES[side];
    }

    if (bestPicks.length === 0) {
        return 'No available hero fits your lane and filters.';
    }

    return bestPicks.every((bestPick) => bestPick.score === null) ? 'No statistics for this rank and date range yet.' : null;
}
