import {indexByField} from '../collections.js';
import {RATE_KEYS} from '../feed/enums.js';
import {RATE_LABELS} from '../format/labels.js';
import {formatNumber, formatRate, MISSING_VALUE} from '../format/numbers.js';

/**
 * @typedef {object} ComparisonCell
 * @property {string} text
 * @property {number} fraction The value relative to the larger value of its row, from 0 to 1.
 * @property {boolean} isLower Whether the value is missing, or visibly smaller than the other.
 *
 * @typedef {{label: string, cells: ComparisonCell[]}} ComparisonRow One cell per hero.
 */

/** @returns {ComparisonRow} */
function buildRow(label, values, formatValue) {
    const maxValue = Math.max(...values.filter((value) => value !== null));

    function buildCell(value) {
        if (value === null) {
            return {text: MISSING_VALUE, fraction: 0, isLower: true};
        }

        return {text: formatValue(value), fraction: value > 0 ? value / maxValue : 0, isLower: formatValue(value) !== formatValue(maxValue)};
    }

    return {label, cells: values.map(buildCell)};
}

/** Returns a row for each attribute that any of `heroes` has. */
export function compareAttributes(heroes) {
    const attributeMaps = heroes.map((hero) => indexByField(hero.attributes, 'key'));
    const keys = new Set(attributeMaps.flatMap((attributeByKey) => [...attributeByKey.keys()]));

    return [...keys].map((key) => {
        const values = attributeMaps.map((attributeByKey) => attributeByKey.get(key)?.value ?? null);

        return buildRow(key, values, formatNumber);
    });
}

/** Returns a row for each rate, or no rows when none of `heroes` is in `stats`. */
export function compareRates(heroes, stats) {
    const heroStats = heroes.map((hero) => stats.find((stat) => stat.heroId === hero.id));

    if (!heroStats.some(Boolean)) {
        return [];
    }

    return RATE_KEYS.map((rateKey) => {
        const rates = heroStats.map((stat) => stat?.[rateKey] ?? null);

        return buildRow(`${RATE_LABELS[rateKey]} rate`, rates, formatRate);
    });
}
