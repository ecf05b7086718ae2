import {formatRank} from '../format/labels.js';
import {formatCount, formatScore} from '../format/numbers.js';

export const SIDE_LABELS = {ally: 'Allies', enemy: 'Enemies', ban: 'Bans'};
export const SUGGESTION_DECIMAL_COUNT = 2;
export const PAIR_DECIMAL_COUNT = 1;

const LOW_SAMPLE_MARK = '*';
const RELATION_PREPOSITIONS = {counter: 'against', synergy: 'with'};

export function formatPeriod(periodDays) {
    return formatCount(periodDays, 'day');
}

export function formatRankAndPeriod({rank, periodDays}) {
    return `${formatRank(rank)} · ${formatPeriod(periodDays)}`;
}

export function formatSuggestionScore(score) {
    return score === null ? 'No data' : formatScore(score, SUGGESTION_DECIMAL_COUNT);
}

/** @param {import('./pairScores.js').PairScore} pair */
export function formatPairScore({score, isLowSample}) {
    return formatScore(score, PAIR_DECIMAL_COUNT) + (isLowSample ? LOW_SAMPLE_MARK : '');
}

/** Returns the screen reader text of a pair: "+1.2 against Kurai, low sample". */
export function describePair({otherHero, score, isLowSample}, relation) {
    const scoreText = score === null ? 'no data' : formatScore(score, PAIR_DECIMAL_COUNT);

    return `${scoreText} ${RELATION_PREPOSITIONS[relation]} ${otherHero.name}${isLowSample ? ', low sample' : ''}`;
}

/** Returns the caption that qualifies the `pairs` of the displayed `rows`, or null when they need none. */
export function getSampleCaption(matrix, rows) {
    if (!matrix.hasMatchCounts) {
        return 'Sample size unknown';
    }

    return rows.some((row) => row.pairs.some((pair) => pair.isLowSample)) ? `${LOW_SAMPLE_MARK} low sample` : null;
}
