import {createDraftInput} from '#test/support/draftFactories.js';
import {createHero, createMatchupStat, createMetaStat} from '#test/support/factories.js';
import {listGeneralPicks, listSuggestions} from '../suggestions.js';

const heroes = ['Aldric', 'Brumm', 'Corvo', 'Xhiri', 'Yarrock'].map((name) => createHero({name}));

function createCounter(heroId, otherHeroId, score, matches = 1000) {
    return createMatchupStat({heroId, otherHeroId, score, matches});
}

function listCounters(fields) {
    return listSuggestions(createDraftInput({heroes, enemy: ['xhiri', 'yarrock'], ...fields}), 'counter');
}

function listHeroIds(rows) {
    return rows.map((row) => row.hero.id);
}

test('the score is the mean over the selected enemies', () => {
    const [suggestion] = listCounters({matchups: [createCounter('corvo', 'xhiri', 0.05), createCounter('corvo', 'yarrock', -0.01)]});

    expect(suggestion).toMatchObject({hero: {id: 'corvo'}, score: 0.02, pairs: [{score: 0.05}, {score: -0.01}]});
});

test('a missing pair counts as zero', () => {
    const [suggestion] = listCounters({matchups: [createCounter('corvo', 'xhiri', 0.04)]});

    expect(suggestion).toMatchObject({score: 0.02, pairs: [{score: 0.04}, {score: null}]});
});

test('a hero without data has a null score and ranks between positive and negative scores', () => {
    const suggestions = listCounters({matchups: [createCounter('aldric', 'xhiri', -0.02), createCounter('corvo', 'xhiri', 0.02)]});

    expect(suggestions.map((suggestion) => suggestion.score)).toEqual([0.01, null, -0.01]);
});

test('a tie goes to the higher win rate, then to the name', () => {
    expect(listHeroIds(listCounters({stats: [createMetaStat({heroId: 'corvo'})]}))).toEqual(['corvo', 'aldric', 'brumm']);
});

test('floating-point error does not break a tie', () => {
    const matchups = [createCounter('brumm', 'xhiri', 0.1), createCounter('brumm', 'yarrock', 0.2), createCounter('aldric', 'xhiri', 0.3)];

    expect(listHeroIds(listCounters({matchups}))).toEqual(['aldric', 'brumm', 'corvo']);
});

test('a low-sample pair is marked and keeps its position', () => {
    const [suggestion] = listCounters({matchups: [createCounter('corvo', 'xhiri', 0.04, 12), createCounter('aldric', 'xhiri', 0.02)]});

    expect(suggestion).toMatchObject({hero: {id: 'corvo'}, pairs: [{isLowSample: true}, {isLowSample: false}]});
});

test('general picks are ordered by win rate, with low samples last', () => {
    const stats = [
        createMetaStat({heroId: 'aldric', winRate: 0.9, matches: 99}),
        createMetaStat({heroId: 'brumm', winRate: 0.48}),
        createMetaStat({heroId: 'corvo', winRate: 0.53}),
    ];

    expect(listHeroIds(listGeneralPicks(createDraftInput({heroes, stats})))).toEqual(['corvo', 'brumm', 'aldric']);
});

test('general picks exclude placed and banned heroes', () => {
    const stats = heroes.map((hero) => createMetaStat({heroId: hero.id}));
    const input = createDraftInput({heroes, stats, ally: ['aldric'], enemy: ['brumm'], ban: ['corvo']});

    expect(listHeroIds(listGeneralPicks(input))).toEqual(['xhiri', 'yarrock']);
});
