import {createDraftInput} from '#test/support/draftFactories.js';
import {createHero, createMatchupStat, createMetaStat} from '#test/support/factories.js';
import {listBestPicks, listSuggestedBans} from '../bestPicks.js';

const heroes = [
    createHero({name: 'Aldric', lanes: ['Roam']}),
    createHero({name: 'Brumm', lanes: ['Roam']}),
    createHero({name: 'Corvo', lanes: ['Jungle']}),
    createHero({name: 'Xhiri', lanes: ['Jungle']}),
];

function createInput(fields) {
    return createDraftInput({heroes, ally: ['aldric'], enemy: ['xhiri'], ...fields});
}

test('adds the win rate above 50%, the counter scores and the synergy scores', () => {
    const stats = [createMetaStat({heroId: 'corvo', winRate: 0.53})];
    const matchups = [
        createMatchupStat({heroId: 'corvo', otherHeroId: 'xhiri', score: 0.02}),
        createMatchupStat({heroId: 'corvo', otherHeroId: 'aldric', relation: 'synergy', score: -0.005}),
    ];

    expect(listBestPicks(createInput({stats, matchups}))).toMatchObject([
        {score: 0.045, winRateEdge: expect.closeTo(0.03, 10), counterSum: 0.02, synergySum: -0.005},
    ]);
});

test.each([
    ['a low sample', {winRate: 0.9, matches: 99}],
    ['a missing rate', {winRate: null}],
])('omits the win rate term for %s', (_, statFields) => {
    const stats = [createMetaStat({heroId: 'corvo', ...statFields})];
    const matchups = [createMatchupStat({heroId: 'corvo', otherHeroId: 'xhiri', score: 0.02})];

    expect(listBestPicks(createInput({stats, matchups}))).toMatchObject([{score: 0.02, winRateEdge: null}]);
});

test('offers only heroes for an open lane', () => {
    expect(listBestPicks(createInput())).toMatchObject([{hero: {id: 'corvo'}}]);
});

test('"My lane" overrides the open lanes', () => {
    expect(listBestPicks(createInput({lane: 'Roam'}))).toMatchObject([{hero: {id: 'brumm'}}]);
});

test('suggested bans are scored against the allies, for the lanes that the enemy has open', () => {
    const matchups = [createMatchupStat({heroId: 'brumm', otherHeroId: 'aldric', score: 0.03})];

    expect(listSuggestedBans(createInput({matchups}))).toMatchObject([{hero: {id: 'brumm'}, counterSum: 0.03}]);
});

test('suggested bans ignore "My lane" and "My heroes"', () => {
    expect(listSuggestedBans(createInput({lane: 'Gold', myHeroIds: new Set()}))).toMatchObject([{hero: {id: 'brumm'}}]);
});
