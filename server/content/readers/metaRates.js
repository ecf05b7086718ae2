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

function hasPercentage({values}) {
    return RATE_KEYS.some((key) => values[key]?.hasUnit);
}

function reportRatesWithoutUnit(source, {file, line, values}, cause, unitAdvice) {
    const advice = `If the column holds percentages, ${unitAdvice}; otherwise write all three rates as fractions`;

    for (const field of ['pickRate', 'banRate'].filter((key) => lacksUnit(values[key]))) {
        source.addError({file, line, field}, `is ambiguous: ${values[field].fraction} has no unit, but ${cause}. ${advice}`);
    }
}

/** Reports a pick or ban rate such as 0.25 among percentages: it can mean 25% or 0.25%. A win rate such as 0.48 can only be a fraction. */
export function checkRateUnits(source, rows, unitAdvice) {
    const filesWithPercentages = new Set(rows.filter(hasPercentage).map((row) => row.file));

    for (const row of rows) {
        if (hasPercentage(row)) {
            reportRatesWithoutUnit(source, row, 'another rate in the row is a percentage', unitAdvice);
        } else if (filesWithPercentages.has(row.file) && !lacksUnit(row.values.winRate)) {
            reportRatesWithoutUnit(source, row, 'other rows hold percentages', unitAdvice);
        }
    }
}
