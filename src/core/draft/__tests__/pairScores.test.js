import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';
import {createMatchupStat} from '#test/support/factories.js';
import {getPairScore} from '../pairScores.js';

const matrix = buildMatchupMatrix([
    createMatchupStat({heroId: 'aldric', otherHeroId: 'ankhet', score: 0.0143, matches: 100}),
    createMatchupStat({heroId: 'aldric', otherHeroId: 'brumm', score: 0, matches: 99}),
]);

test('returns the score of a pair as a fraction', () => {
    expect(getPairScore(matrix, 'counter', 'aldric', 'ankhet')).toEqual({score: 0.0143, isLowSample: false});
});

test('marks a pair under 100 matches', () => {
    expect(getPairScore(matrix, 'counter', 'aldric', 'brumm')).toEqual({score: 0, isLowSample: true});
});

test('marks exactly the low-sample pairs among many', () => {
    const stats = Array.from({length: 20}, (_, index) => createMatchupStat({otherHeroId: `hero-${index}`, matches: index % 3 === 0 ? 500 : 50}));
    const largeMatrix = buildMatchupMatrix(stats);

    const markedStats = stats.filter((stat) => getPairScore(largeMatrix, 'counter', stat.otherHeroId, stat.heroId).isLowSample);

    expect(markedStats).toEqual(stats.filter((stat) => stat.matches === 50));
});

test.each([
    ['counter', 'ankhet', 'brumm'],
    ['synergy', 'aldric', 'ankhet'],
    ['counter', 'unknown', 'aldric'],
    ['counter', 'aldric', 'unknown'],
])('returns a null score for the missing %s pair of %s and %s', (relation, heroId, otherHeroId) => {
    expect(getPairScore(matrix, relation, heroId, otherHeroId)).toEqual({score: null, isLowSample: false});
});
