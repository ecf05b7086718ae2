const NO_BREAK_SPACE = '\u00A0';

/** Returns `text` with its last two words joined, so that the last word cannot wrap onto a line of its own. */
export function joinLastWords(text) {
    return text.replace(/ (?=\S+$)/, NO_BREAK_SPACE);
}

/** Returns `text` with all its words joined, so that it wraps as a whole. */
export function joinAllWords(text) {
    return text.replaceAll(' ', NO_BREAK_SPACE);
}
