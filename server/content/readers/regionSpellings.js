import {distance} from 'fastest-levenshtein';
import {compareStrings, groupElements} from '../../../src/core/collections.js';
import {GLOBAL_REGION} from '../../../src/core/feed/enums.js';
import {normalizeName} from '../../../src/core/heroes/normalizeName.js';
import {MAX_REGION_COUNT} from '../limits.js';
import {quoteText} from '../values/invalidValue.js';

/** Shorter words and numbers are codes, in which one character is a real difference: EU and EUW, Server 1 and Server 11. */
const MIN_WORD_LENGTH = 5;

/**
 * The words in which a replaced letter is a typing error, because no other region is one letter away from them.
 * In any other word it can be a real difference: Iceland and Ireland, Hubei and Hebei.
 */
const COMMON_REGION_WORDS = ['global', 'africa', 'america', 'americas', 'europe', 'oceania', 'pacific', 'central', 'middle', 'north', 'south', 'southeast'];

function isMixedCase(text) {
    return text !== text.toLowerCase() && text !== text.toUpperCase();
}

/** Gives all rows of a region one spelling of it: a mixed-case one if there is any, then the most frequent. */
export function unifyRegionSpellings(rows) {
    const rowsBySpelling = groupElements(rows, (row) => row.values.region);
    const compareSpellings = (first, second) =>
        isMixedCase(second) - isMixedCase(first) || rowsBySpelling.get(second).length - rowsBySpelling.get(first).length || compareStrings(first, second);

    for (const spellings of groupElements(rowsBySpelling.keys(), normalizeName).values()) {
        const [preferredSpelling, ...otherSpellings] = spellings.sort(compareSpellings);

        for (const row of otherSpellings.flatMap((spelling) => rowsBySpelling.get(spelling))) {
            row.values.region = preferredSpelling;
        }
    }
}

/** Returns whether the words differ by a missing letter, by two swapped ones, or by a replaced letter in one of COMMON_REGION_WORDS. */
function isMistypedWord(first, second) {
    const sortLetters = (word) => [...word].sort().join('');
    const editDistance = distance(first, second);
    const hasMissingLetter = editDistance === 1 && first.length !== second.length;
    const hasSwappedLetters = editDistance === 2 && sortLetters(first) === sortLetters(second);
    const isMistypedCommonWord = editDistance === 1 && [first, second].some((word) => COMMON_REGION_WORDS.includes(word));
    const isSimilar = hasMissingLetter || hasSwappedLetters || isMistypedCommonWord;

    return isSimilar && Math.max(first.length, second.length) >= MIN_WORD_LENGTH && !/\d/.test(first + second);
}

function isMistypedRegion(region, otherRegion) {
    const [words, otherWords] = [region, otherRegion].map((name) => name.split(/[ _/-]+/).map(normalizeName));

    return words.length === otherWords.length && words.every((word, index) => word === otherWords[index] || isMistypedWord(word, otherWords[index]));
}

/** Reports each region that is a typing error for Global or for a region with more rows. Players would see it in the Region dropdown. */
export function checkRegionSpellings(source, rows) {
    const rowsByRegion = groupElements(rows, (row) => row.values.region);
    rowsByRegion.delete(GLOBAL_REGION);
    const acceptedRegions = [GLOBAL_REGION];

    for (const [{file, line, values}] of [...rowsByRegion.values()].sort((first, second) => second.length - first.length)) {
        const location = {file, line, field: 'region'};
        const similarRegion = acceptedRegions.find((region) => isMistypedRegion(values.region, region));

        if (similarRegion !== undefined) {
            source.addError(location, `${quoteText(values.region)} looks like a misspelling of ${quoteText(similarRegion)}. Use one spelling`);
        } else if (acceptedRegions.length === MAX_REGION_COUNT) {
            source.addError(location, `${quoteText(values.region)} is over the limit of ${MAX_REGION_COUNT} regions`);

            return;
        } else {
            acceptedRegions.push(values.region);
        }
    }
}
