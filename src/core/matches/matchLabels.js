import {formatCalendarDate} from '../format/dates.js';
import {formatCount, formatRate} from '../format/numbers.js';
import {COUNT_FIELDS} from './userMatch.js';

export const RESULT_LABELS = {win: 'Win', loss: 'Loss'};
export const COUNT_LABELS = {kills: 'Kills', deaths: 'Deaths', assists: 'Assists'};

/** Formats a player's win rate: "66.7%". Only wins is "100%" and only losses is "0%". */
export function formatWinRate(winRate) {
    return Number.isInteger(winRate) ? `${winRate * 100}%` : formatRate(winRate);
}

/** Formats a KDA or an average with one decimal. `toFixed` alone rounds 1.15 down. */
export function formatRatio(ratio) {
    return (Math.round(ratio * 10) / 10).toFixed(1);
}

/** Formats the kills, deaths and assists of `counts`: "5 / 2 / 7". */
export function formatCounts(counts, formatValue = String) {
    return COUNT_FIELDS.map((field) => formatValue(counts[field])).join(' / ');
}

/** The screen reader's form of `formatCounts`: "Kills 5, Deaths 2, Assists 7". */
export function describeCounts(counts, formatValue = String) {
    return COUNT_FIELDS.map((field) => `${COUNT_LABELS[field]} ${formatValue(counts[field])}`).join(', ');
}

export function formatMatchCount(matchCount) {
    return formatCount(matchCount, 'match', 'matches');
}

/** Returns the `title` and `message` of the question before `matches`, all of one hero, are deleted. */
export function describeDeletion(heroName, matches) {
    const [match] = matches;
    const subject =
        matches.length === 1 ? `Your ${formatCounts(match)} ${match.result} on ${formatCalendarDate(match.playedOn)}` : 'Every match you logged with this hero';

    return {title: `Delete ${formatMatchCount(matches.length)} with ${heroName}?`, message: `${subject} will be removed. This can’t be undone.`};
}
