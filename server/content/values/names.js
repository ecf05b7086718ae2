import {distance} from 'fastest-levenshtein';
import {groupElements} from '../../../src/core/collections.js';
import {normalizeName} from '../../../src/core/heroes/normalizeName.js';
import {InvalidValue, quoteText, rejectText} from './invalidValue.js';

const MAX_COMPARED_LENGTH = 200;
const MAX_SUGGESTED_DISTANCE_RATIO = 0.5;

/** Returns `{name, editDistance}` for the element of `names` that is nearest to `text`, or undefined when `names` is empty. */
export function findNearestName(text, names) {
    const normalizedText = normalizeName(text.slice(0, MAX_COMPARED_LENGTH));
    const candidates = names.map((name) => ({name, editDistance: distance(normalizedText, normalizeName(name))}));

    return candidates.sort((first, second) => first.editDistance - second.editDistance)[0];
}

/** Returns a question that offers the nearest of `names`, or an empty string when none shares about half of its letters with `text`. */
export function suggestName(text, names) {
    const nearest = findNearestName(text, names);
    const isSimilar =
        nearest !== undefined &&
        nearest.editDistance <= Math.max(normalizeName(text).length, normalizeName(nearest.name).length) * MAX_SUGGESTED_DISTANCE_RATIO;

    return isSimilar ? `Did you mean ${quoteText(nearest.name)}?` : '';
}

/** Returns a ValueParser for one of `values`, in any case and spacing. `listAliases` returns the other spellings of a value. */
export function createEnumParser(values, listAliases = () => []) {
    const valueByName = new Map(values.flatMap((value) => [value, ...listAliases(value)].map((name) => [normalizeName(name), value])));

    // normalizeName drops punctuation, but "Mythic+" is a range of ranks and must not match "Mythic".
    return (text) => valueByName.get(normalizeName(text.replace('+', 'plus'))) ?? rejectText(text, `must be one of ${values.join(', ')}`);
}

function indexByName(records, listNames) {
    const entries = records.flatMap((record) => listNames(record).map((name) => ({id: record.id, normalizedName: normalizeName(name)})));

    return groupElements(
        entries.filter((entry) => entry.normalizedName !== ''),
        (entry) => entry.normalizedName,
    );
}

/**
 * Returns a ValueParser that resolves the id, name or alias of one of `records` to its id. An id or name takes precedence over an alias.
 *
 * @param {{id?: string, name?: string, aliases?: string[] | null}[]} records Invalid rows are included, so that their references add no errors.
 * @param {string} targetDescription Completes "must name …".
 */
export function createReferenceParser(records, targetDescription) {
    const listOwnNames = (record) => [record.id, record.name].filter((name) => name !== undefined);
    const ids = new Set(records.map((record) => record.id));
    const entriesByName = indexByName(records, listOwnNames);
    const entriesByAlias = indexByName(records, (record) => record.aliases ?? []);

    return (text) => {
        if (ids.has(text)) {
            return text;
        }

        const normalizedText = normalizeName(text);
        const entries = entriesByName.get(normalizedText) ?? entriesByAlias.get(normalizedText) ?? [];
        const matchingIds = [...new Set(entries.map((entry) => entry.id))];

        if (matchingIds.length === 0) {
            return rejectText(text, `must name ${targetDescription}`, suggestName(text, records.flatMap(listOwnNames)));
        }

        return matchingIds.length === 1
            ? matchingIds[0]
            : new InvalidValue(`is ambiguous: ${quoteText(text)} matches ${matchingIds.join(' and ')}. Write the id`);
    };
}
