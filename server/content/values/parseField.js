import {InvalidValue} from './invalidValue.js';

/** Case-sensitive, so that names such as Nan and Na stay names. */
const NULL_PATTERN = /^(?:|[-–—~]|--|#?N\/A|n\/a|NA|NaN|[Nn]one|null|NULL)$/;

/**
 * @typedef {object} Field
 * @property {import('./invalidValue.js').ValueParser} parse
 * @property {boolean} [isNullable] The value may be empty.
 * @property {boolean} [isOptional] The value may be empty, and its column or key may be absent.
 * @property {string[]} [aliases] Other headers of the column.
 * @property {string} [missingAdvice] What to do when the column is absent.
 */

/** Returns whether `text` is one of the spellings of "no value". */
export function isNullText(text) {
    return NULL_PATTERN.test(text);
}

/** Returns the value of `field` that `text` spells, null for a permitted empty value, or an InvalidValue. */
export function parseField(field, text, format) {
    if ((field.isNullable || field.isOptional) && isNullText(text)) {
        return null;
    }

    return text === '' ? new InvalidValue('is required') : field.parse(text, format);
}
