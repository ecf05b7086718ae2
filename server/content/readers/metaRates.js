import {RATE_KEYS} from '../../../src/core/feed/enums.js';
import {InvalidValue} from '../values/invalidValue.js';
import {createFractionParser, isPercentage} from '../values/numbers.js';

/** No real win rate is above 0 and this low, so such a value is a fraction that was taken for a percentage. */
const MAX_IMPLAUSIBLE_WIN_RATE = 0.01;

/** @typedef {{fraction: number, hasUnit: boolean}} Rate */

/** Returns the three rate fields, whose values are Rates. With `assumePercent`, a number without a unit is a percentage. */
export function createRateFields({assumePercent, unitAdvice}) {
    const parseFraction = createFractionParser(0, unitAdvice);

    function parseRate(text, columnFormat) {
        const format = assumePercent ? {...columnFormat, hasPercentHeader: true} : columnFormat;
        const fraction = parseFraction(text, format);

        return fraction instanceof InvalidValue ? fraction : {fraction, hasUnit: isPercentage(text, format)};
    }

    function parseWinRate(text, format) {
        const rate = parseRate(text, format);

        if (rate.hasUnit && !text.endsWith('%') && rate.fraction > 0 && rate.fraction <= MAX_IMPLAUSIBLE_WIN_RATE) {
            return new InvalidValue(
                `is ambiguous: ${text} looks like a fraction, but the column is marked as percentages. Remove the mark, or multiply by 100`,
            );
        }

        return rate;
    }

    return {
        winRate: {parse: parseWinRate, isNullable: true, aliases: ['win', 'wr']},
        pickRate: {parse: parseRate, isNullable: true, aliases: ['pick', 'pr']},
        banRate: {parse: parseRate, isNullable: true, aliases: ['ban', 'br']},
    };
}

function lacksUnit(rate) {
    return rate !== null && !rate.hasUnit && rate.fraction !== 0;
}

/** Reports a rate such as 0.25 beside a win rate of 48%: it can mean 25% or 0.25%. A win rate written as a fraction settles the unit. */
export function checkRateUnits(source, {file, line, values}, unitAdvice) {
    if (lacksUnit(values.winRate) || !RATE_KEYS.some((key) => values[key]?.hasUnit)) {
        return;
    }

    for (const field of RATE_KEYS.filter((key) => lacksUnit(values[key]))) {
        const advice = `If the column holds percentages, ${unitAdvice}; otherwise write all three rates as fractions`;
        source.addError({file, line, field}, `is ambiguous: ${values[field].fraction} has no unit, but another rate in the row is a percentage. ${advice}`);
    }
}
