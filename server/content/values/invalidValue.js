const MAX_QUOTED_LENGTH = 80;

/**
 * Converts the trimmed, non-empty text of a table cell or YAML scalar.
 *
 * @typedef {(text: string, format: ValueFormat) => unknown | InvalidValue} ValueParser
 */

/**
 * What the surrounding file tells about the spelling of a value.
 *
 * @typedef {object} ValueFormat
 * @property {'.' | ',' | null} decimalMark Null when the file leaves it open.
 * @property {boolean} [hasPercentHeader]
 * @property {boolean} [isLiteralBlock] True for a YAML `|` block.
 */

/** The result of a ValueParser that refuses its text. `problem` continues the field's name: "must be a number". */
export class InvalidValue {
    constructor(problem) {
        this.problem = problem;
    }
}

/** Quotes `text` for a message, shortened and with its control characters escaped. */
export function quoteText(text) {
    return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

/** Returns an InvalidValue that reads `<requirement>, received "<text>". <advice>`. */
export function rejectText(text, requirement, advice = '') {
    return new InvalidValue(`${requirement}, received ${quoteText(text)}${advice && `. ${advice}`}`);
}
