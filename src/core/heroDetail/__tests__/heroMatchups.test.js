import {createHero, createMatchupStat} from '#test/support/factories.js';
import {buildMatchupMatrix} from '../../feed/buildMatchupMatrix.js';
import {listHeroMatchups} from '../heroMatchups.js';

const HEROES = ['Aldric', 'Harim', 'Fenn', 'Elka', 'Dorn', 'Corvo', 'Brumm'].map((name) => createHero({name}));
const NO_MATCHUPS = {strongAgainst: [], weakAgainst: [], bestWith: []};

/** Returns the hero ids in each list of Aldric, given his scores for `relation`. */
function listMatchupIds(relation, scoreByHeroId) {
    const stats = Object.entries(scoreByHeroId).map(([otherHeroId, score]) => createMatchupStat({otherHeroId, relation, score}));
    const lists = listHeroMatchups(buildMatchupMatrix(stats), HEROES, 'aldric');

    return Object.fromEntries(Object.entries(lists).map(([key, matchups]) => [key, matchups.map(({hero}) => hero.id)]));
}

test('splits counters by sign, with the largest effect first', () => {
    expect(listMatchupIds('counter', {brumm: 0.01, corvo: 0.03, dorn: -0.01, elka: -0.02})).toEqual({
        strongAgainst: ['corvo', 'brumm'],
        weakAgainst: ['elka', 'dorn'],
        bestWith: [],
    });
});

test('lists only positive synergies as best partners', () => {
    expect(listMatchupIds('synergy', {brumm: -0.05, corvo: 0.01})).toEqual({...NO_MATCHUPS, bestWith: ['corvo']});
});

test('keeps the first five names among equal scores', () => {
    const scoreByHeroId = Object.fromEntries(HEROES.slice(1).map(({id}) => [id, 0.02]));

    expect(listMatchupIds('counter', scoreByHeroId).strongAgainst).toEqual(['brumm', 'corvo', 'dorn', 'elka', 'fenn']);
});

test('omits a score that is displayed as 0.0', () => {
    expect(listMatchupIds('counter', {brumm: 0.0004, corvo: -0.0004})).toEqual(NO_MATCHUPS);
});

test('omits a hero that the roster lacks', () => {
    expect(listMatchupIds('counter', {removed: 0.05})).toEqual(NO_MATCHUPS);
});

test('returns empty lists for a hero outside the matrix', () => {
    expect(listMatchupIds('counter', {})).toEqual(NO_MATCHUPS);
});
