import {BUILD_ITEM_COUNT} from '../../../src/core/feed/enums.js';
import {parseYaml} from '../documents/parseYaml.js';
import {readDocuments} from '../documents/readDocuments.js';
import {parseNonNegativeDecimal} from '../values/numbers.js';
import {parseMultiline, parseParagraphs, parseSingleLine} from '../values/text.js';

const SKILL_FIELDS = {
    name: {parse: parseSingleLine},
    icon: {parse: parseSingleLine, isOptional: true},
    cooldownSec: {parse: parseNonNegativeDecimal, isOptional: true},
    description: {parse: parseMultiline},
};

const COMBO_FIELDS = {title: {parse: parseSingleLine}, steps: {element: {parse: parseMultiline}, minLength: 1}};

function createDetailFields(parseItemId) {
    const buildFields = {
        sourceLabel: {parse: parseSingleLine},
        patch: {parse: parseSingleLine},
        itemIds: {element: {parse: parseItemId}, length: BUILD_ITEM_COUNT},
        emblem: {parse: parseSingleLine},
        spell: {parse: parseSingleLine},
    };

    return {
        lore: {parse: parseParagraphs, isOptional: true},
        skills: {element: {fields: SKILL_FIELDS}},
        combos: {element: {fields: COMBO_FIELDS}},
        builds: {element: {fields: buildFields}},
    };
}

async function buildHeroDetails(heroId, {values, getLocation}, mediaLibrary) {
    const {lore, skills = [], combos = [], builds = []} = values;

    async function buildSkill({name, icon, cooldownSec, description} = {}, index) {
        const iconUrl = await mediaLibrary.loadImageUrl(icon, 'icon', getLocation(`skills[${index}].icon`));

        return {id: `${heroId}-skill-${index + 1}`, heroId, order: index + 1, name, iconUrl, cooldownSec, description};
    }

    return {
        heroId,
        lore,
        skills: await Promise.all(skills.map(buildSkill)),
        combos: combos.map((combo, index) => ({id: `${heroId}-combo-${index + 1}`, heroId, ...combo})),
        builds: builds.map((build, index) => ({id: `${heroId}-build-${index + 1}`, heroId, ...build})),
    };
}

/** Returns the lore and the Skill, Combo and Build records of each file in heroes/, sorted by hero id. */
export async function readHeroDetails(source, files, {parseHeroId, parseItemId, mediaLibrary}) {
    const fields = createDetailFields(parseItemId);
    const pendingDetails = [];

    for (const {id, file, text} of await readDocuments(source, files, parseHeroId)) {
        const document = parseYaml(source, file, text, fields);

        if (document !== null) {
            pendingDetails.push(buildHeroDetails(id, document, mediaLibrary));
        }
    }

    return Promise.all(pendingDetails);
}
