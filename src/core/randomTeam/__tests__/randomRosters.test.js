import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {createRandomHeroes} from '#test/support/randomRoster.js';
import {LANES} from '../../feed/enums.js';
import {sampleItems} from '../../random/sampling.js';
import {generateTeams} from '../generateTeams.js';
import {listLockedHeroes} from '../teams.js';
import {listLaneSolutions} from './referenceSolver.js';

function createRandomTeam(heroes, randomSource) {
    const teamHeroes = sampleItems(heroes, 5, randomSource);

    return LANES.map((_, index) => ({hero: teamHeroes[index] ?? null, isLocked: index < teamHeroes.length && randomSource.getInteger(5) === 0}));
}

/** The teams start in any state that earlier options could have left, over a roster of 0 to 14 heroes. */
function runTrial(seed) {
    const randomSource = createSeededRandomSource(seed);
    const {getInteger} = randomSource;
    const heroes = createRandomHeroes(getInteger(15), randomSource);
    const options = {teamCount: 1 + getInteger(2), isOnePerLane: getInteger(4) > 0, allowsDuplicates: heroes.length < 10 && getInteger(2) === 0};
    const request = {heroes, options, teams: Array.from({length: options.teamCount}, () => createRandomTeam(heroes, randomSource))};
    const newTeams = generateTeams(request, randomSource);

    return {seed, ...request, newTeams, lineups: newTeams?.map((team) => team.map(({hero}) => hero))};
}

function countSlots(teams, lineups, isCounted) {
    return teams.flatMap((team, teamIndex) => team.filter((slot, slotIndex) => isCounted(slot, lineups[teamIndex][slotIndex]))).length;
}

function countMovedLocks(teams, lineups) {
    return countSlots(teams, lineups, (slot, newHero) => slot.isLocked && slot.hero !== newHero);
}

function countUnchangedSlots(teams, lineups) {
    return countSlots(teams, lineups, (slot, newHero) => !slot.isLocked && slot.hero === newHero);
}

function expectProperty(trials, isSatisfied) {
    expect(trials.length).toBeGreaterThan(50);
    expect(trials.filter((trial) => !isSatisfied(trial)).map(({seed}) => seed)).toEqual([]);
}

const TRIALS = Array.from({length: 2000}, (_, seed) => runTrial(seed));
const isSolved = ({newTeams}) => newTeams !== null;

test('every team has five different heroes', () => {
    expectProperty(TRIALS.filter(isSolved), ({lineups, options}) => lineups.filter((lineup) => new Set(lineup).size === 5).length === options.teamCount);
});

test('no hero is in both teams unless duplicates are allowed', () => {
    expectProperty(TRIALS.filter(isSolved), ({lineups, options}) => options.allowsDuplicates || new Set(lineups.flat()).size === lineups.flat().length);
});

test('locked heroes stay locked in their team', () => {
    const formatLocks = (teams) => JSON.stringify(teams.map(listLockedHeroes).map((heroes) => heroes.map(({id}) => id).sort()));

    expectProperty(TRIALS.filter(isSolved), ({teams, newTeams}) => formatLocks(newTeams) === formatLocks(teams));
});

describe('with one per lane', () => {
    const trials = TRIALS.filter(({options}) => options.isOnePerLane).map((trial) => ({...trial, solutions: listLaneSolutions(trial)}));
    const solvedTrials = trials.filter(isSolved);

    test('each hero plays the lane of its slot', () => {
        expectProperty(solvedTrials, ({lineups}) => lineups.every((lineup) => lineup.every((hero, index) => hero.lanes.includes(LANES[index]))));
    });

    test('generation fails exactly when brute force finds no solution', () => {
        expectProperty(trials, ({newTeams, solutions}) => (newTeams === null) === (solutions.length === 0));
    });

    test('no solution moves fewer locked heroes', () => {
        expectProperty(solvedTrials, ({teams, lineups, solutions}) =>
            solutions.every((solution) => countMovedLocks(teams, solution) >= countMovedLocks(teams, lineups)),
        );
    });

    test('no solution that leaves the locks in their slots changes more unlocked slots', () => {
        expectProperty(solvedTrials, ({teams, lineups, solutions}) =>
            solutions
                .filter((solution) => countMovedLocks(teams, solution) === 0)
                .every((solution) => countUnchangedSlots(teams, solution) >= countUnchangedSlots(teams, lineups)),
        );
    });
});

describe('without one per lane', () => {
    const trials = TRIALS.filter(({options}) => !options.isOnePerLane);
    const countRequiredHeroes = ({allowsDuplicates, teamCount}) => (allowsDuplicates ? 5 : 5 * teamCount);

    test('generation fails only for too few heroes or a forbidden duplicate lock', () => {
        expectProperty(trials, ({teams, heroes, options, newTeams}) => {
            const lockedHeroes = teams.flatMap(listLockedHeroes);
            const hasLockConflict = !options.allowsDuplicates && new Set(lockedHeroes).size < lockedHeroes.length;

            return (newTeams === null) === (hasLockConflict || heroes.length < countRequiredHeroes(options));
        });
    });

    test('locked heroes never move', () => {
        expectProperty(trials.filter(isSolved), ({teams, lineups}) => countMovedLocks(teams, lineups) === 0);
    });

    test('one spare hero is enough to change every unlocked slot', () => {
        const trialsWithSpareHero = trials.filter(isSolved).filter(({heroes, options}) => heroes.length > countRequiredHeroes(options));

        expectProperty(trialsWithSpareHero, ({teams, lineups}) => countUnchangedSlots(teams, lineups) === 0);
    });
});
