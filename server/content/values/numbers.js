import {InvalidValue, quoteText, rejectText} from './invalidValue.js';

const PLAIN_NUMBER_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d{1,3})?$/i;
const GROUPED_NUMBER_PATTERN = /^(?<whole>[+-]?[1-9]\d{0,2}(?<separator>[.,'’\s])\d{3}(?:\k<separator>\d{3})*)(?:(?!\k<separator>)[.,](?<fraction>\d+))?$/;

/** Matches a number whose only separator can be a decimal mark or a thousands separator, such as 2,480. */
const TWO_READINGS_PATTERN = /^(?<whole>[+\-−–]?[1-9]\d{0,2})(?<separator>[.,])(?<digits>\d{3})$/;

/** Returns the number that `text` spells, or NaN. A single dot or comma is the decimal mark. */
function convertToNumber(text) {
    const signedText = text.replace(/^[−–]/, '-');

    if (PLAIN_NUMBER_PATTERN.test(signedText)) {
        return Number(signedText.replace(',', '.'));
    }

    const groups = GROUPED_NUMBER_PATTERN.exec(signedText)?.groups;

    return groups ? Number(`${groups.whole.replaceAll(groups.separator, '')}.${groups.fraction ?? 0}`) : NaN;
}

function rejectAmbiguousNumber(text, {whole, separator, digits}) {
    const decimalText = digits.endsWith('0') ? text.replace(/[.,]?0{1,3}$/, '') : `${text}0`;

    return new InvalidValue(
        `is ambiguous: the "${separator}" in ${quoteText(text)} can be a thousands separator or a decimal mark. Write ${whole}${digits} or ${decimalText}`,
    );
}

function removePercentSign(text) {
    return text.endsWith('%') ? text.slice(0, -1).trimEnd() : text;
}

/** Parses a number that may have decimals. Under a header with a percent sign, `10%` is 10. */
export function parseDecimal(text, {decimalMark, hasPercentHeader}) {
    const numberText = hasPercentHeader ? removePercentSign(text) : text;
    const groups = TWO_READINGS_PATTERN.exec(numberText)?.groups;

    if (groups && (groups.separator === ',' || decimalMark !== '.')) {
        return rejectAmbiguousNumber(numberText, groups);
    }

    const number = convertToNumber(numberText);

    return Number.isFinite(number) ? number : rejectText(text, 'must be a number without a unit');
}

export function parseNonNegativeDecimal(text, format) {
    const number = parseDecimal(text, format);

    return number < 0 ? rejectText(text, 'must not be negative') : number;
}

/** Returns a ValueParser for an integer from 0 to `maxValue`, with or without thousands separators. */
export function createIntegerParser(maxValue) {
    return (text, {decimalMark}) => {
        const groups = TWO_READINGS_PATTERN.exec(text)?.groups;

        // Both readings of 12.000 are integers.
        if (groups?.digits === '000' && groups.separator === decimalMark) {
            return rejectAmbiguousNumber(text, groups);
        }

        const number = convertToNumber(groups ? groups.whole + groups.digits : text);

        if (!Number.isInteger(number) || number < 0) {
            return rejectText(text, 'must be a whole number of 0 or more');
        }

        return number <= maxValue ? number : new InvalidValue(`must be between 0 and ${maxValue}, received ${text}`);
    };
}

export const parseCount = createIntegerParser(Number.MAX_SAFE_INTEGER);

export function isPercentage(text, {hasPercentHeader}) {
    return hasPercentHeader || text.endsWith('%');
}

/** Returns a ValueParser for a fraction from `minValue` to 1, written as such or as a percentage. `unitAdvice` says how to mark percentages. */
export function createFractionParser(minValue, unitAdvice) {
    return (text, format) => {
        const number = convertToNumber(removePercentSign(text));

        if (!Number.isFinite(number)) {
            return rejectText(text, 'must be a number');
        }

        if (isPercentage(text, format)) {
            // Division alone turns 59.32 into 0.5931999999999999.
            const fraction = Number((number / 100).toPrecision(15));

            return fraction >= minValue && fraction <= 1 ? fraction : new InvalidValue(`must be between ${minValue * 100}% and 100%, received ${text}`);
        }

        if (number >= minValue && number <= 1) {
            return number;
        }

        const advice = number >= minValue * 100 && number <= 100 ? `. If the column holds percentages, ${unitAdvice}` : '';

        return new InvalidValue(`must be between ${minValue} and 1, received ${text}${advice}`);
    };
}
