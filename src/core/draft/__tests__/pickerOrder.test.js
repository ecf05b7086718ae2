import {createHero, createMetaStat} from '#test/support/factories.js';
import {sortHeroesByRate} from '../pickerOrder.js';

test('orders heroes by descending rate, then by name, with heroes without statistics last', () => {
    const heroes = ['Dorn', 'Corvo', 'Brumm', 'Aldric'].map((name) => createHero({name}));
    const stats = [
        createMetaStat({heroId: 'corvo', pickRate: 0}),
        createMetaStat({heroId: 'brumm', pickRate: 0}),
        createMetaStat({heroId: 'dorn', pickRate: 0.2}),
    ];

    expect(sortHeroesByRate(heroes, stats, 'pickRate').map((hero) => hero.id)).toEqual(['dorn', 'brumm', 'corvo', 'aldric']);
});
