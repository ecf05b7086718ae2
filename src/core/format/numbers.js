export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';

/** Returns `|fraction| × 100` as text. Rounding to millionths first keeps binary noise from moving a decimal half down. */
function formatPercentMagnitude(fraction, decimalCount) {
    const scale = 10 ** decimalCount;
    const scaledPercent = Math.round(Math.abs(fraction) * 100 * scale * 1e6) / 1e6;

    return (Math.round(scaledPercent) / scale).toFixed(decimalCount);
}

/** Formats a fraction as a percentage with one decimal: 0.564 is "56.4%". */
export function formatRate(fraction) {
    return fraction === null ? MISSING_VALUE : `${formatPercentMagnitude(fraction, 1)}%`;
}

/** Returns the sign (1, -1 or 0) that `fraction` has once it is rounded for display. */
export function getDisplayedSign(fraction, decimalCount) {
    return fraction === null || Number(formatPercentMagnitude(fraction, decimalCount)) === 0 ? 0 : Math.sign(fraction);
}

/** Formats a change in win rate as signed percentage points: 0.0143 is "+1.43". A value that rounds to zero has no sign. */
export function formatScore(fraction, decimalCount) {
    if (fraction === null) {
        return MISSING_VALUE;
    }

    const magnitude = formatPercentMagnitude(fraction, decimalCount);

    if (Number(magnitude) === 0) {
        return magnitude;
    }

    return `${fraction > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** Formats a change in a rate as an arrow and percentage points: 0.004 is "↑0.4". */
export function formatTrend(fraction) {
    return `${fraction > 0 ? '↑' : '↓'}${formatPercentMagnitude(fraction, 1)}`;
}

/** Formats `value` with thousands separators and all of its decimals. */
export function formatNumber(value) {
    return String(value).replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Formats `count` with its noun: "1 game", "1,200 games". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
    return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
