import {ABILITY_KEYS, LANES, ROLES} from '../../../src/core/feed/enums.js';
import {MAX_HERO_COUNT, MAX_HERO_TABLE_BYTES} from '../limits.js';
import {readTables} from '../tables/readTable.js';
import {parseDate} from '../values/dates.js';
import {createEnumParser, createReferenceParser} from '../values/names.js';
import {createIntegerParser, parseDecimal} from '../values/numbers.js';
import {createListParser, parseId, parseSingleLine} from '../values/text.js';
import {createTextKey, ID_KEY, sortUniqueRows} from '../uniqueRows.js';

const ATTRIBUTE_PREFIX = 'attributes.';
const ATTRIBUTE_HEADER_PATTERN = /^attributes?[\s.:_-]+(?<label>\S.*)$/is;
const ENUM_SEPARATOR_PATTERN = /[|,;/\n]/;

const parseRole = createEnumParser(ROLES);
const parseLane = createEnumParser(LANES, (lane) => [`${lane} lane`]);

const HERO_SCHEMA = {
    maxByteLength: MAX_HERO_TABLE_BYTES,
    fields: {
        id: {parse: parseId, aliases: ['heroId']},
        name: {parse: parseSingleLine, aliases: ['heroName', 'hero']},
        roles: {parse: createListParser(parseRole, ENUM_SEPARATOR_PATTERN), aliases: ['role']},
        lanes: {parse: createListParser(parseLane, ENUM_SEPARATOR_PATTERN), aliases: ['lane']},
        ...Object.fromEntries(ABILITY_KEYS.map((key) => [key, {parse: createIntegerParser(100)}])),
        releaseDate: {parse: parseDate, isOptional: true, aliases: ['released', 'release']},
        aliases: {parse: createListParser(parseSingleLine, /[|,;\n]/), isOptional: true, aliases: ['alias']},
        portrait: {parse: parseSingleLine, isOptional: true, aliases: ['portraitUrl']},
    },
    matchExtraColumn(header) {
        const label = ATTRIBUTE_HEADER_PATTERN.exec(header)?.groups.label.replace(/\s+/g, ' ');

        return label === undefined ? null : {key: ATTRIBUTE_PREFIX + label, field: {parse: parseDecimal, isOptional: true}};
    },
};

/** Returns the rows of heroes.csv and a ValueParser for references to them, or null when the roster is unreadable. */
export async function readHeroTable(source, files) {
    if (files.length === 0) {
        source.addError({file: 'heroes.csv'}, 'the file does not exist. Every content directory needs it; the init command writes an example');

        return null;
    }

    const {rows, isComplete} = await readTables(source, files, HERO_SCHEMA);

    if (!isComplete) {
        return null;
    }

    if (rows.length === 0 || rows.length > MAX_HERO_COUNT) {
        source.addError({file: files[0]}, `the file must list 1 to ${MAX_HERO_COUNT} heroes, received ${rows.length}`);

        return null;
    }

    sortUniqueRows(source, rows, ID_KEY);
    sortUniqueRows(source, rows, createTextKey('name'));

    const records = rows.map((row) => row.values);

    return {rows, parseHeroId: createReferenceParser(records, 'a hero in heroes.csv')};
}

function listAttributes(values) {
    return Object.entries(values)
        .filter(([key, value]) => key.startsWith(ATTRIBUTE_PREFIX) && value !== null)
        .map(([key, value]) => ({key: key.slice(ATTRIBUTE_PREFIX.length), value}));
}

/** Converts a row of heroes.csv to an entry whose record is a Hero. */
export async function buildHeroEntry({file, line, values}, lore, mediaLibrary) {
    const record = {
        id: values.id,
        name: values.name,
        aliases: values.aliases ?? [],
        roles: values.roles,
        lanes: values.lanes,
        portraitUrl: await mediaLibrary.loadImageUrl(values.portrait, 'portrait', {file, line, field: 'portrait'}),
        attributes: listAttributes(values),
        scores: Object.fromEntries(ABILITY_KEYS.map((key) => [key, values[key]])),
        lore,
        releaseDate: values.releaseDate ?? null,
    };

    return {file, record};
}
