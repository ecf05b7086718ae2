import {createHero} from '#test/support/factories.js';
import {filterHeroes} from '../filterHeroes.js';
import {sortHeroesByName} from '../roster.js';

const HEROES = [
    createHero({name: 'Nefra', roles: ['Support', 'Mage'], lanes: ['Roam', 'Mid']}),
    createHero({name: "Ra'el", roles: ['Marksman'], lanes: ['Gold']}),
    createHero({name: 'K.Nine', aliases: ['Robo Dog']}),
    createHero({name: 'Yu Sol-min', roles: ['Mage'], lanes: ['Jungle']}),
    createHero({name: 'Éloïse'}),
];

function listNames(filter) {
    return filterHeroes(HEROES, filter).map((hero) => hero.name);
}

test.each([
    ['rael', "Ra'el"],
    ['Ra’el', "Ra'el"],
    [' k nine ', 'K.Nine'],
    ['ysm', 'Yu Sol-min'],
    ['ELOISE', 'Éloïse'],
    ['robodog', 'K.Nine'],
])('the query %p finds %s', (query, expectedName) => {
    expect(listNames({query})).toEqual([expectedName]);
});

test('lists prefix matches before other matches', () => {
    expect(listNames({query: 'ra'})).toEqual(["Ra'el", 'Nefra']);
});

test('finds nothing for an unknown name', () => {
    expect(listNames({query: 'zzz'})).toEqual([]);
});

test('matches a second role and a second lane together', () => {
    expect(listNames({role: 'Mage', lane: 'Mid'})).toEqual(['Nefra']);
});

test('keeps only the heroes in heroIds', () => {
    expect(listNames({heroIds: new Set(['k-nine'])})).toEqual(['K.Nine']);
});

test('sorts an accented name with its base letter', () => {
    expect(sortHeroesByName(HEROES).map((hero) => hero.name)).toEqual(['Éloïse', 'K.Nine', 'Nefra', "Ra'el", 'Yu Sol-min']);
});
