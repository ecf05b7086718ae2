import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';
import {createHero, createMatchupStat} from '#test/support/factories.js';
import {buildMatchupRows, summarizeTeam} from '../analysis.js';

const aldric = createHero({name: 'Aldric', scores: {durability: 90, offense: 21, abilityEffects: 50, difficulty: 10}});
const [brumm, corvo, xhiri] = ['Brumm', 'Corvo', 'Xhiri'].map((name) => createHero({name}));
const matrix = buildMatchupMatrix([
    createMatchupStat({heroId: 'aldric', otherHeroId: 'xhiri', score: 0.06}),
    createMatchupStat({heroId: 'aldric', otherHeroId: 'brumm', relation: 'synergy', score: 0.03}),
]);

test('the counter mean covers every pair of opposing heroes', () => {
    expect(summarizeTeam(matrix, [aldric, brumm], [corvo, xhiri]).counter).toBeCloseTo(0.015, 10);
});

test('the synergy mean covers every pair of different teammates', () => {
    expect(summarizeTeam(matrix, [aldric, brumm, corvo], []).synergy).toBeCloseTo(0.01, 10);
});

test('ability scores are rounded means', () => {
    expect(summarizeTeam(matrix, [aldric, brumm], []).abilityScores).toEqual({durability: 70, offense: 36, abilityEffects: 50, difficulty: 30});
});

test('every mean of an empty team is null', () => {
    expect(summarizeTeam(matrix, [], [xhiri])).toMatchObject({counter: null, synergy: null, abilityScores: {offense: null}});
});

test('the grid has a row for each ally and a column for each enemy', () => {
    const rows = buildMatchupRows(matrix, {ally: [xhiri], enemy: [aldric, brumm]});

    expect(rows).toMatchObject([{hero: xhiri, pairs: [{score: -0.06}, {score: null}]}]);
});
