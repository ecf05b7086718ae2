import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {createHero} from '#test/support/factories.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';
import {LANES} from '../../feed/enums.js';
import {arrangeTeam} from '../arrangeTeam.js';
import {completeTeams} from '../completeTeams.js';
import {generateTeams} from '../generateTeams.js';
import {describeGenerationFailure, describeSlotConflict} from '../teamMessages.js';
import {DEFAULT_TEAM_OPTIONS, resolveTeam} from '../teams.js';

const LANE_HEROES = LANES.map((lane) => createHero({name: `${lane} hero`, lanes: [lane]}));
const [EXP_HERO, JUNGLE_HERO, MID_HERO, GOLD_HERO, ROAM_HERO] = LANE_HEROES;
const SECOND_MID_HERO = createHero({name: 'Nyx', lanes: ['Mid']});
const TWO_LANE_HERO = createHero({name: 'Vesper', lanes: ['Mid', 'Gold']});
const LANE_OPTIONS = {...DEFAULT_TEAM_OPTIONS, isOnePerLane: true};

function createTeam(heroes = [], lockedHeroes = []) {
    return LANES.map((_, index) => ({hero: heroes[index] ?? null, isLocked: lockedHeroes.includes(heroes[index])}));
}

describe('generateTeams', () => {
    test.each([false, true])('draws every hero equally often for each team when isOnePerLane is %s', (isOnePerLane) => {
        const randomSource = createSeededRandomSource(1);
        const request = {teams: [createTeam(), createTeam()], heroes: FIXTURE_HEROES, options: {...DEFAULT_TEAM_OPTIONS, isOnePerLane}};
        const results = Array.from({length: 1000}, () => generateTeams(request, randomSource));

        for (const teamIndex of [0, 1]) {
            const slots = results.flatMap((teams) => teams[teamIndex]);
            const deviations = FIXTURE_HEROES.map((hero) => Math.abs(slots.filter((slot) => slot.hero === hero).length - 200));

            expect(Math.max(...deviations)).toBeLessThan(50);
        }
    });

    test('brings in new heroes rather than reordering the previous ones', () => {
        const heroes = FIXTURE_HEROES.slice(0, 10);
        const [team] = generateTeams({teams: [createTeam(heroes)], heroes, options: DEFAULT_TEAM_OPTIONS}, createSeededRandomSource(1));

        expect(new Set(team.map(({hero}) => hero))).toEqual(new Set(heroes.slice(5)));
    });

    test('moves a locked hero to its other lane when nobody else plays it', () => {
        const heroes = [EXP_HERO, JUNGLE_HERO, MID_HERO, TWO_LANE_HERO, ROAM_HERO];
        const teams = [createTeam([null, null, TWO_LANE_HERO], [TWO_LANE_HERO])];

        expect(generateTeams({teams, heroes, options: LANE_OPTIONS}, createSeededRandomSource(1))).toEqual([createTeam(heroes, [TWO_LANE_HERO])]);
    });
});

describe('arrangeTeam', () => {
    test('moves each hero to its lane, together with its lock', () => {
        expect(arrangeTeam(createTeam([...LANE_HEROES].reverse(), [ROAM_HERO]))).toEqual(createTeam(LANE_HEROES, [ROAM_HERO]));
    });

    test('gives a contested lane to the locked hero', () => {
        expect(arrangeTeam(createTeam([SECOND_MID_HERO, null, MID_HERO], [SECOND_MID_HERO]))[2].hero).toBe(SECOND_MID_HERO);
    });

    test('moves a locked two-lane hero to make room for another locked hero', () => {
        const lockedHeroes = [MID_HERO, TWO_LANE_HERO];

        expect(arrangeTeam(createTeam([MID_HERO, null, TWO_LANE_HERO], lockedHeroes))).toEqual(createTeam([null, null, MID_HERO, TWO_LANE_HERO], lockedHeroes));
    });
});

describe('describeGenerationFailure', () => {
    const midHeroes = [MID_HERO, SECOND_MID_HERO];
    const lockedGoldTeam = createTeam([GOLD_HERO], [GOLD_HERO]);

    test.each([
        ['A team needs five heroes, and the roster has 2.', {heroes: midHeroes}],
        ['Two teams need ten heroes, and the roster has 5.', {heroes: LANE_HEROES, teams: [createTeam(), createTeam()]}],
        ['Gold hero is locked in both teams.', {teams: [lockedGoldTeam, lockedGoldTeam]}],
        ['Your locks leave no lane for Nyx.', {teams: [createTeam([SECOND_MID_HERO, null, MID_HERO], midHeroes)]}],
        ['No hero plays Gold.', {heroes: FIXTURE_HEROES.filter((hero) => !hero.lanes.includes('Gold'))}],
        ['Too few heroes are left to cover every lane.', {heroes: [EXP_HERO, JUNGLE_HERO, TWO_LANE_HERO, ROAM_HERO, createHero({lanes: ['Roam']})]}],
    ])('says "%s"', (expectedSentence, fields) => {
        const request = {teams: [createTeam()], heroes: [...FIXTURE_HEROES, ...LANE_HEROES, SECOND_MID_HERO], options: LANE_OPTIONS, ...fields};

        expect(describeGenerationFailure(request)).toContain(expectedSentence);
    });
});

test('labels a hero in a lane that it does not play', () => {
    expect(describeSlotConflict({teams: [createTeam([MID_HERO])], options: LANE_OPTIONS}, 0, 0)).toBe('Off lane');
});

test('labels a hero in both teams while duplicates are not allowed', () => {
    expect(describeSlotConflict({teams: [createTeam([MID_HERO]), createTeam([MID_HERO])], options: DEFAULT_TEAM_OPTIONS}, 1, 0)).toBe('Duplicate');
});

test('empties and unlocks the slot of a hero that left the roster', () => {
    expect(resolveTeam([{heroId: 'removed', isLocked: true}], FIXTURE_HEROES)).toEqual([{hero: null, isLocked: false}]);
});

describe('completeTeams', () => {
    function completeTeam(team, heroes = [...LANE_HEROES, SECOND_MID_HERO]) {
        return completeTeams({teams: [team], heroes, options: LANE_OPTIONS}, createSeededRandomSource(1))[0];
    }

    test('fills the empty slots and keeps the others', () => {
        expect(completeTeam(createTeam([null, null, MID_HERO]))).toEqual(createTeam(LANE_HEROES));
    });

    test('replaces an unlocked hero that is off lane', () => {
        expect(completeTeam(createTeam([SECOND_MID_HERO, ...LANE_HEROES.slice(1)]))).toEqual(createTeam(LANE_HEROES));
    });

    test('keeps the locks', () => {
        expect(completeTeam(createTeam([null, null, MID_HERO], [MID_HERO]))).toEqual(createTeam(LANE_HEROES, [MID_HERO]));
    });

    test('returns the same team when a slot cannot be filled', () => {
        const team = createTeam([EXP_HERO]);

        expect(completeTeam(team, [EXP_HERO])).toBe(team);
    });
});
