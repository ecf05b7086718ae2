// One factory per record. Each returns a valid record, and `overrides` replaces the fields that a test is about.

/** Returns a valid image path that is unique for the integer `index`. */
export function createImagePath(index) {
    return `/media/${index.toString(16).padStart(32, '0')}.jpg`;
}

export function createHero(overrides = {}) {
    const name = overrides.name ?? 'Aldric';

    return {
        id: name.toLowerCase().replace(/[^a-z0-9]+/g, '-'),
        name,
        aliases: [],
        roles: ['Tank'],
        lanes: ['Roam'],
        portraitUrl: null,
        attributes: [],
        scores: {durability: 50, offense: 50, abilityEffects: 50, difficulty: 50},
        lore: '',
        releaseDate: null,
        ...overrides,
    };
}

export function createRoster(overrides) {
    return {heroes: [], skills: [], combos: [], items: [], ...overrides};
}

export function createSkill(overrides) {
    return {id: 'aldric-1', heroId: 'aldric', order: 1, name: 'Shield Rush', iconUrl: null, cooldownSec: 8, description: 'Charges forward.', ...overrides};
}

export function createCombo(overrides) {
    return {id: 'aldric-combo-1', heroId: 'aldric', title: 'Open the fight', steps: ['Charge in.', 'Raise the wall.', 'Hold the line.'], ...overrides};
}

export function createItem(overrides) {
    return {id: 'boots', name: 'Boots', iconUrl: null, ...overrides};
}

export function createBuild(overrides) {
    const itemIds = ['boots', 'blade', 'bow', 'cloak', 'plate', 'ward'];

    return {id: 'aldric-build-1', heroId: 'aldric', sourceLabel: 'Global #1 Aldric', patch: '2.4', itemIds, emblem: 'Guardian', spell: 'Blink', ...overrides};
}

export function createMetaStat(overrides) {
    return {heroId: 'aldric', rank: 'All', region: 'Global', winRate: 0.5, pickRate: 0.01, banRate: 0.05, matches: 1000, dataDate: '2027-01-08', ...overrides};
}

export function createMatchupStat(overrides) {
    return {heroId: 'aldric', otherHeroId: 'ankhet', relation: 'counter', rank: 'All', periodDays: 7, score: 0.01, matches: 1000, ...overrides};
}

export function createGuide(overrides) {
    const body = '<p>Stand in front.</p>';

    return {id: 'aldric-guide', heroId: 'aldric', kind: 'article', title: 'Holding the line', body, videoId: null, publishedAt: '2027-01-02', ...overrides};
}

export function createNewsPost(overrides) {
    return {
        id: 'patch-2-4',
        category: 'patch',
        title: 'Patch 2.4 notes',
        body: '<p>Shields are weaker.</p>',
        imageUrls: [],
        costs: [],
        tips: [],
        heroIds: [],
        publishedAt: '2027-01-08T12:00:00.000Z',
        ...overrides,
    };
}

export function createFanArt(overrides) {
    return {id: 'art-1', imageUrl: createImagePath(1000), artistHandle: '@sample_artist', heroId: 'aldric', addedAt: '2027-01-03', ...overrides};
}

export function createMatch(overrides) {
    return {
        id: '00000000-0000-4000-8000-ffffffffffff',
        heroId: 'aldric',
        heroName: 'Aldric',
        result: 'win',
        kills: 5,
        deaths: 2,
        assists: 7,
        lane: 'Roam',
        playedOn: '2027-01-08',
        createdAt: '2027-01-08T12:00:00.000Z',
        updatedAt: '2027-01-08T12:00:00.000Z',
        ...overrides,
    };
}
