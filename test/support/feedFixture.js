import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';
import {buildTrends} from '#core/feed/buildTrends.js';
import {RELATIONS} from '#core/feed/enums.js';
import {BUILDS_KEY, FAN_ART_KEY, getMatrixKey, getMetaKey, getTrendsKey, GUIDES_KEY, HEROES_KEY, NEWS_KEY, REGIONS_KEY} from '#core/feed/feedKeys.js';
import {createSeededRandomSource} from '../fakes/seededRandomSource.js';
import * as factories from './factories.js';

const HERO_NAMES =
    "Aldric Ankhet Aurel Brumm Corvo Dorn Elka Fenn Harim Ignar K.Nine Korvath Kurai Lys Maro Nefra Nyx Oswin Ra'el Raijo Sable Skiv Sylwen Thessa Vesper".split(
        ' ',
    );
const POSITIONS = [
    {roles: ['Tank'], lanes: ['Roam']},
    {roles: ['Assassin'], lanes: ['Jungle']},
    {roles: ['Mage', 'Support'], lanes: ['Mid']},
    {roles: ['Fighter'], lanes: ['EXP']},
    {roles: ['Marksman'], lanes: ['Gold']},
];
const FIXTURE_RANKS = ['All', 'Mythic'];
const FIXTURE_REGIONS = ['Global', 'Europe'];

/** 25 heroes, five for each lane. */
export const FIXTURE_HEROES = HERO_NAMES.map((name, index) =>
    factories.createHero({
        name,
        ...POSITIONS[index % POSITIONS.length],
        portraitUrl: factories.createImagePath(index),
        attributes: [
            {key: 'HP', value: 2400 + index * 20},
            {key: 'Movement speed', value: 240 + index},
        ],
        scores: {durability: 90 - index * 3, offense: 25 + index * 3, abilityEffects: 60, difficulty: 30 + index},
        lore: `${name} guards the northern pass.`,
        releaseDate: '2024-03-14',
    }),
);

function createMetaStats(randomSource, fields) {
    return FIXTURE_HEROES.map((hero) =>
        factories.createMetaStat({
            heroId: hero.id,
            winRate: (4400 + randomSource.getInteger(1300)) / 10000,
            pickRate: randomSource.getInteger(400) / 10000,
            banRate: randomSource.getInteger(6000) / 10000,
            ...fields,
        }),
    );
}

function createMatchupStats(randomSource, rank) {
    const pairs = FIXTURE_HEROES.flatMap((hero, index) => FIXTURE_HEROES.slice(index + 1).map((otherHero) => ({heroId: hero.id, otherHeroId: otherHero.id})));

    return RELATIONS.flatMap((relation) =>
        pairs.map((pair) => factories.createMatchupStat({...pair, relation, rank, score: (randomSource.getInteger(601) - 300) / 10000})),
    );
}

/** Returns feed bodies by key: statistics for All and Mythic in Global and Europe, 7-day matchups, and one of each other record, all about Aldric. */
export function createFeedBodies() {
    const randomSource = createSeededRandomSource(1);
    const build = factories.createBuild();
    const items = build.itemIds.map((id) => factories.createItem({id, name: `Swift ${id}`}));
    const bodies = new Map([
        [HEROES_KEY, {heroes: FIXTURE_HEROES, skills: [factories.createSkill()], combos: [factories.createCombo()], items}],
        [REGIONS_KEY, FIXTURE_REGIONS],
        [BUILDS_KEY, [build]],
        [GUIDES_KEY, [factories.createGuide()]],
        [NEWS_KEY, [factories.createNewsPost({heroIds: ['aldric']})]],
        [FAN_ART_KEY, [factories.createFanArt()]],
    ]);

    for (const rank of FIXTURE_RANKS) {
        bodies.set(getMatrixKey(rank, 7), buildMatchupMatrix(createMatchupStats(randomSource, rank)));

        for (const region of FIXTURE_REGIONS) {
            const previousStats = createMetaStats(randomSource, {rank, region, dataDate: '2027-01-01'});
            const stats = createMetaStats(randomSource, {rank, region});

            bodies.set(getMetaKey(rank, region), stats);
            bodies.set(getTrendsKey(rank, region), buildTrends([...previousStats, ...stats]));
        }
    }

    return bodies;
}
