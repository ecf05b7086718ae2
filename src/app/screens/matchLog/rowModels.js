import {getWinRateColor} from '#app/theme/valueColors.js';
import {formatCalendarDate} from '#core/format/dates.js';
import {formatCount} from '#core/format/numbers.js';
import {describeCounts, formatCounts, formatRatio, formatWinRate, RESULT_LABELS} from '#core/matches/matchLabels.js';
import {getMatchHero} from '#core/matches/matchLog.js';
import {calculateKda} from '#core/matches/matchStatistics.js';
import {RESULT_COLORS} from './resultColors.js';

/**
 * What a hero row or a match row shows.
 *
 * @typedef {object} RowModel
 * @property {object} hero
 * @property {import('#core/matches/userMatch.js').UserMatch[]} matches The matches that Edit and Delete apply to.
 * @property {string[]} details
 * @property {{value: string, label: string, color?: string}[]} figures
 * @property {string} description The row's text for a screen reader.
 * @property {string} testID
 */

/** @returns {RowModel} The row for one entry of `listHeroStatistics`. */
export function createHeroRow({hero, matches, summary}) {
    const games = formatCount(summary.gameCount, 'game');
    const winRate = formatWinRate(summary.winRate);
    const kda = formatRatio(summary.kda);

    return {
        hero,
        matches,
        details: [games, formatCounts(summary.averages, formatRatio)],
        figures: [
            {value: winRate, label: 'wins', color: getWinRateColor(summary.winRate)},
            {value: kda, label: 'KDA'},
        ],
        description: `${hero.name}, ${games}, ${winRate} wins, KDA ${kda}. On average: ${describeCounts(summary.averages, formatRatio)}`,
        testID: `hero-stats-row-${hero.id}`,
    };
}

/** @returns {RowModel} */
export function createMatchRow(match, heroesById) {
    const hero = getMatchHero(match, heroesById);
    const date = formatCalendarDate(match.playedOn);
    const kda = formatRatio(calculateKda(match));

    return {
        hero,
        matches: [match],
        details: [date, match.lane],
        figures: [
            {value: formatCounts(match), label: RESULT_LABELS[match.result], color: RESULT_COLORS[match.result]},
            {value: kda, label: 'KDA'},
        ],
        description: `${hero.name}, ${RESULT_LABELS[match.result]}, ${date}, ${match.lane}, ${describeCounts(match)}, KDA ${kda}`,
        testID: `match-row-${match.id}`,
    };
}
