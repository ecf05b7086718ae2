import {LANES, RANKS, RATE_KEYS, ROLES} from '#core/feed/enums.js';
import {formatRank, RATE_LABELS} from '#core/format/labels.js';

/** Returns the `{value, label}` options that the selection controls take. */
export function createOptions(values, formatLabel = String) {
    return values.map((value) => ({value, label: formatLabel(value)}));
}

export const RANK_OPTIONS = createOptions(RANKS, formatRank);
export const RATE_OPTIONS = createOptions(RATE_KEYS, (rateKey) => RATE_LABELS[rateKey]);
export const LANE_FILTER_OPTIONS = [{value: null, label: 'All lanes'}, ...createOptions(LANES)];
export const ROLE_FILTER_OPTIONS = [{value: null, label: 'All roles'}, ...createOptions(ROLES)];
