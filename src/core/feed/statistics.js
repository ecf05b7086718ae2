/** The matchup matrix and the trends hold each score or rate as an integer: the fraction multiplied by this scale. */
export const FIXED_POINT_SCALE = 10000;

export const MIN_SAMPLE_MATCH_COUNT = 100;

/** Returns whether `matchCount` is known and below the minimum sample size. */
export function isLowSample(matchCount) {
    return matchCount !== null && matchCount < MIN_SAMPLE_MATCH_COUNT;
}

/** Converts `fraction` to a fixed-point integer. Halves round away from zero, so opposite scores stay opposite. */
export function convertToFixedPoint(fraction) {
    const magnitude = Math.round(Math.abs(fraction) * FIXED_POINT_SCALE);

    return fraction < 0 && magnitude > 0 ? -magnitude : magnitude;
}
