import {createHero, createMetaStat} from '#test/support/factories.js';
import {compareAttributes, compareRates} from '../comparison.js';

const HEROES = [createHero(), createHero({name: 'Ankhet'})];

function compareValues(...valueMaps) {
    return compareAttributes(valueMaps.map((valueByKey) => createHero({attributes: Object.entries(valueByKey).map(([key, value]) => ({key, value}))})));
}

test('scales both values to the larger one', () => {
    expect(compareValues({HP: 2000}, {HP: 2500})[0].cells).toEqual([
        {text: '2,000', fraction: 0.8, isLower: true},
        {text: '2,500', fraction: 1, isLower: false},
    ]);
});

test('lists an attribute that only one hero has', () => {
    const rows = compareValues({Mana: 400}, {Energy: 100});

    expect(rows.map(({label, cells}) => [label, cells[0].text, cells[1].text])).toEqual([
        ['Mana', '400', '–'],
        ['Energy', '–', '100'],
    ]);
});

test('gives zero and negative values an empty bar', () => {
    expect(compareValues({Mana: 0}, {Mana: -5})[0].cells.map(({fraction}) => fraction)).toEqual([0, 0]);
});

test('treats rates with the same text as equal', () => {
    const [winRateRow] = compareRates(HEROES, [createMetaStat({winRate: 0.5001}), createMetaStat({heroId: 'ankhet', winRate: 0.5003})]);

    expect(winRateRow.cells.map(({isLower}) => isLower)).toEqual([false, false]);
});

test('shows missing rates for a hero without statistics', () => {
    expect(compareRates(HEROES, [createMetaStat()]).map(({cells}) => cells[1].text)).toEqual(['–', '–', '–']);
});

test('returns no rate rows when neither hero has statistics', () => {
    expect(compareRates(HEROES, [])).toEqual([]);
});
