import {getDisplayedSign} from '#core/format/numbers.js';

/** Returns the name of the palette colour for a score that is shown with `decimalCount` decimals. */
export function getScoreColor(score, decimalCount) {
    const sign = getDisplayedSign(score, decimalCount);

    if (sign === 0) {
        return 'textSecondary';
    }

    return sign > 0 ? 'positive' : 'negative';
}

/** Returns the name of the palette colour for a win rate: positive above 50%, negative below. */
export function getWinRateColor(winRate) {
    return getScoreColor(winRate === null ? null : winRate - 0.5, 1);
}
