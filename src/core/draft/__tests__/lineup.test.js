import {createHero} from '#test/support/factories.js';
import {addHero, EMPTY_LINEUP, removeHero, removeUnknownHeroes, replaceHero, SIDES} from '../lineup.js';

const lineup = {ally: ['aldric', 'brumm'], enemy: ['corvo'], ban: ['dorn']};

test('adds a hero to the next empty slot', () => {
    expect(addHero(lineup, 'enemy', 'elka')).toEqual({...lineup, enemy: ['corvo', 'elka']});
});

test.each([
    ['ally', 5],
    ['enemy', 5],
    ['ban', 10],
])('limits the %s side to %i heroes', (side, expectedCount) => {
    const heroIds = Array.from({length: 12}, (_, index) => `hero-${index}`);

    const fullLineup = heroIds.reduce((currentLineup, heroId) => addHero(currentLineup, side, heroId), EMPTY_LINEUP);

    expect(fullLineup[side]).toEqual(heroIds.slice(0, expectedCount));
});

test.each(SIDES)('does not add a placed hero to the %s side', (side) => {
    expect(addHero(lineup, side, 'corvo')).toBe(lineup);
});

test('a replacement keeps the slot index', () => {
    expect(replaceHero(lineup, 'aldric', 'elka').ally).toEqual(['elka', 'brumm']);
});

test('does not replace a hero with one that is already placed', () => {
    expect(replaceHero(lineup, 'aldric', 'dorn')).toBe(lineup);
});

test('removes only the given hero', () => {
    expect(removeHero(lineup, 'aldric')).toEqual({...lineup, ally: ['brumm']});
});

test('removes the ids that the roster lacks', () => {
    expect(removeUnknownHeroes(lineup, [createHero({name: 'Brumm'})])).toEqual({...EMPTY_LINEUP, ally: ['brumm']});
});
