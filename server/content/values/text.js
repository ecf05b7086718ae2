import {GLOBAL_REGION} from '../../../src/core/feed/enums.js';
import {normalizeName} from '../../../src/core/heroes/normalizeName.js';
import {MAX_ID_LENGTH, MAX_REGION_LENGTH} from '../limits.js';
import {InvalidValue, rejectText} from './invalidValue.js';

const ID_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]*$/u;

export function parseId(text) {
    if (text.length > MAX_ID_LENGTH || !ID_PATTERN.test(text)) {
        return rejectText(text, `must be at most ${MAX_ID_LENGTH} letters, digits, hyphens, underscores and dots, starting with a letter or digit`);
    }

    return text.normalize('NFC');
}

/** Parses a name, title, label, handle or path, which stays as typed. */
export function parseSingleLine(text) {
    return /\p{Cc}/u.test(text) ? rejectText(text, 'must be one line without tabs or control characters') : text;
}

/** Line feeds and tabs do not count. */
export function hasControlCharacter(text) {
    return /[^\P{Cc}\n\t]/u.test(text);
}

export function parseMultiline(text) {
    return hasControlCharacter(text) ? rejectText(text, 'must not contain control characters') : text;
}

/** Returns `text` with one line per paragraph and a blank line between paragraphs. */
export function parseParagraphs(text, {isLiteralBlock}) {
    // Outside a literal block, YAML has already joined wrapped lines, so each remaining line break ends a paragraph.
    const paragraphs = text.split(isLiteralBlock ? /\n\s*\n/ : '\n').map((paragraph) => paragraph.replace(/[ \t\n]+/g, ' ').trim());

    return parseMultiline(paragraphs.filter((paragraph) => paragraph !== '').join('\n\n'));
}

/** The first character is a letter or digit, so that a spreadsheet never evaluates a region as a formula. */
export function parseRegion(text) {
    const region = text.replace(/\s+/g, ' ').normalize('NFC');

    if (region.length > MAX_REGION_LENGTH || !/^[\p{L}\p{N}][\p{L}\p{M}\p{N} &'’(),./_+–-]*$/u.test(region)) {
        return rejectText(
            text,
            `must be a name of at most ${MAX_REGION_LENGTH} letters, digits, spaces and & ' ( ) , . / _ + -, starting with a letter or digit`,
        );
    }

    return normalizeName(region) === normalizeName(GLOBAL_REGION) ? GLOBAL_REGION : region;
}

/** Returns a ValueParser for a cell that holds a list. Repeated elements are kept once. */
export function createListParser(parseElement, separator) {
    return (text) => {
        const elementTexts = text.split(separator).map((elementText) => elementText.trim());
        const elements = elementTexts.filter((elementText) => elementText !== '').map((elementText) => parseElement(elementText));

        if (elements.length === 0) {
            return rejectText(text, 'must list at least one value');
        }

        return elements.find((element) => element instanceof InvalidValue) ?? [...new Set(elements)];
    };
}
