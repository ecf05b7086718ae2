import {buildContent, buildErrorReport, buildFeedBody, HERO_HEADER, META_HEADER, removeContentDirectories} from '../../../test/support/contentDirectory.js';

const ITEM_IDS = ['boots', 'plate', 'cloak', 'horn', 'lantern', 'dagger'];
const ITEM_LINES = ['id,name', ...ITEM_IDS.map((id) => `${id},Old ${id}`)];

function createBuildLines(itemIds) {
    return ['builds:', "  - sourceLabel: 'Kai #2231'", '    patch: 1.10', `    itemIds: [${itemIds}]`, '    emblem: No', '    spell: 007'];
}

afterAll(removeContentDirectories);

describe('heroes.csv', () => {
    test('a row becomes a Hero', async () => {
        const lines = [
            `${HERO_HEADER},Release Date,aliases,attributes.HP (level 1),attributes.Mana,Attributes.HP regen`,
            'orsk,Orsk,tank | FIGHTER,Exp lane/Roam,90,30,60,20,14 Mar 2024,The Wall|Ors,2 480,,8.4',
        ];

        expect((await buildFeedBody({'heroes.csv': lines}, '/heroes')).heroes).toEqual([
            {
                id: 'orsk',
                name: 'Orsk',
                aliases: ['The Wall', 'Ors'],
                roles: ['Tank', 'Fighter'],
                lanes: ['EXP', 'Roam'],
                portraitUrl: null,
                attributes: [
                    {key: 'HP (level 1)', value: 2480},
                    {key: 'HP regen', value: 8.4},
                ],
                scores: {durability: 90, offense: 30, abilityEffects: 60, difficulty: 20},
                lore: '',
                releaseDate: '2024-03-14',
            },
        ]);
    });

    test('heroes are sorted by name', async () => {
        const lines = [HERO_HEADER, ...['Zeth', 'Émbra', 'ash', 'Fyn'].map((name, index) => `h${index},${name},Tank,Roam,1,1,1,1`)];
        const {heroes} = await buildFeedBody({'heroes.csv': lines}, '/heroes');

        expect(heroes.map((hero) => hero.name)).toEqual(['ash', 'Émbra', 'Fyn', 'Zeth']);
    });

    test('every invalid cell is reported, and references to the hero add no errors', async () => {
        const {errors} = await buildContent({
            'heroes.csv': [HERO_HEADER, 'orsk,Orsk,Healer,,101,1,1,1'],
            'meta.csv': [META_HEADER, 'orsk,All,Global,0.5,0,0,,2027-01-24'],
        });

        expect(errors.map((error) => error.field)).toEqual(['roles', 'lanes', 'durability']);
    });

    test.each([
        ['a missing file', null, 'heroes.csv: the file does not exist'],
        ['a table without heroes', [HERO_HEADER], 'the file must list 1 to 2000 heroes, received 0'],
        ['a repeated id', [HERO_HEADER, 'a,Ash,Tank,Roam,1,1,1,1', 'A,Fyn,Tank,Roam,1,1,1,1'], 'heroes.csv:3: id is a duplicate'],
        ['a repeated name', [HERO_HEADER, 'a,Ash,Tank,Roam,1,1,1,1', 'b,Ash,Tank,Roam,1,1,1,1'], 'heroes.csv:3: name is a duplicate'],
    ])('%s is an error', async (_, lines, expectedMessage) => {
        expect(await buildErrorReport({'heroes.csv': lines})).toContain(expectedMessage);
    });
});

describe('heroes/<id>.yaml', () => {
    const buildRoster = (lines) => buildFeedBody({'heroes/orsk.yaml': lines}, '/heroes');

    test('skills keep their order, repeated names and any cooldown', async () => {
        const {skills} = await buildRoster([
            'skills:',
            ...['null', '0', '7.5'].map((cooldown) => `  - {name: Slam, description: Hits., cooldownSec: ${cooldown}}`),
        ]);

        expect(skills).toMatchObject([
            {id: 'orsk-skill-1', heroId: 'orsk', order: 1, name: 'Slam', cooldownSec: null},
            {id: 'orsk-skill-2', heroId: 'orsk', order: 2, name: 'Slam', cooldownSec: 0},
            {id: 'orsk-skill-3', heroId: 'orsk', order: 3, name: 'Slam', cooldownSec: 7.5},
        ]);
    });

    test('comments on their own line or after quotes are ignored', async () => {
        const {combos} = await buildRoster([
            'combos: # two steps',
            "  - title: 'Open' # short",
            '    steps:',
            '      - Slam',
            '      # then',
            '      - Wait',
            '# end',
        ]);

        expect(combos).toEqual([{id: 'orsk-combo-1', heroId: 'orsk', title: 'Open', steps: ['Slam', 'Wait']}]);
    });

    test('a section whose entries are commented out is empty', async () => {
        expect((await buildRoster(['skills:', '  # - name: Slam', 'combos:'])).skills).toEqual([]);
    });

    test.each(['|', '>', ''])('lore in the style "%s" has one line per paragraph', async (indicator) => {
        const {heroes} = await buildRoster([`lore: ${indicator}`, '  He kept', '  the gate.', '', '  He left.']);

        expect(heroes[0].lore).toBe('He kept the gate.\n\nHe left.');
    });

    test('the text of a build stays as typed', async () => {
        const builds = await buildFeedBody({'items.csv': ITEM_LINES, 'heroes/orsk.yaml': createBuildLines(ITEM_IDS.with(0, 'Old Boots'))}, '/builds');

        expect(builds).toEqual([{id: 'orsk-build-1', heroId: 'orsk', sourceLabel: 'Kai #2231', patch: '1.10', itemIds: ITEM_IDS, emblem: 'No', spell: '007'}]);
    });

    test.each([
        ['a renamed item', ITEM_IDS.with(4, 'lanterns'), 'itemIds[4] must name an item in items.csv, received "lanterns". Did you mean "lantern"?'],
        ['five items', ITEM_IDS.slice(1), 'itemIds must have exactly 6 entries, received 5'],
    ])('a build with %s is an error', async (_, itemIds, expectedMessage) => {
        const report = await buildErrorReport({'items.csv': ITEM_LINES, 'heroes/orsk.yaml': createBuildLines(itemIds)});

        expect(report).toContain(`heroes/orsk.yaml:4: builds[0].${expectedMessage}`);
    });

    test('an unreadable items.csv adds no errors to builds', async () => {
        const {errors} = await buildContent({'items.csv': '', 'heroes/orsk.yaml': createBuildLines(ITEM_IDS)});

        expect(errors.map((error) => error.file)).toEqual(['items.csv']);
    });

    test.each([
        ['lore: Kai #2231', '1: lore would lose "#2231"'],
        ['lore: #1 in the north', '1: lore would lose "#1 in the north"'],
        ['lore: He was\n  #1 in the north\nskills:', '1: lore would lose "#1 in the north"'],
        ['lore: #1 in\n  the north', '1: lore would lose "#1 in"'],
        ['lore: &co was here', '1: lore starts with "&"'],
        ['lore: *star', '1: lore starts with "*"'],
        ['lore: !bang he said', '1: lore starts with "!"'],
        ['lore: "x\\_x"', '1: lore has a backslash'],
        ['lore: [Redacted]', '1: lore must be text'],
        ['combos:\n  - title: A\n    steps:\n      - First: slam', '4: combos[0].steps[0] must be text'],
        ['combos:\n  - title: A', '2: combos[0].steps must have 1 or more entries'],
        ['skills: Slam', '1: skills must be a list'],
        ['skills:\n  - Slam', '2: skills[0] must be "key: value" lines'],
        ['skills:\n  - {name: A, description: B, cooldownSec: -1}', '2: skills[0].cooldownSec must not be negative'],
        ['skils: []', '1: skils is not one of the keys lore, skills, combos, builds. Did you mean "skills"?'],
        ['lore: a\nLore: b', '2: lore is a duplicate of the key on line 1'],
        ['lore: a\n---\nlore: b', '2: the YAML is invalid: a "---" line starts a second document'],
        ['skills:\n\t- name: A', '2: the YAML is invalid: Tabs are not allowed'],
    ])('refuses %j', async (text, expectedMessage) => {
        expect(await buildErrorReport({'heroes/orsk.yaml': text})).toContain(`heroes/orsk.yaml:${expectedMessage}`);
    });

    test('a file that names no hero is an error', async () => {
        expect(await buildErrorReport({'heroes/orks.yaml': 'lore: a'})).toContain('heroes/orks.yaml: the file name must name a hero in heroes.csv');
    });

    test('two files for one hero are an error', async () => {
        expect(await buildErrorReport({'heroes/orsk.yaml': 'lore: a', 'heroes/orsk.yml': 'lore: b'})).toContain('is already in heroes/orsk.yaml');
    });
});
