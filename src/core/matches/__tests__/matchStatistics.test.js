import {createHero} from '#test/support/factories.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {indexHeroesById} from '../../heroes/roster.js';
import {calculateKda, listHeroStatistics, summarizeMatches} from '../matchStatistics.js';

test('divides by one when there are no deaths', () => {
    expect(calculateKda({kills: 4, deaths: 0, assists: 5})).toBe(9);
});

test('computes KDA from the totals', () => {
    const matches = createMatches([
        {kills: 7, deaths: 1, assists: 22},
        {kills: 25, deaths: 0, assists: 13},
    ]);

    expect(summarizeMatches(matches).kda).toBe(67);
});

test('computes the win rate as wins divided by games', () => {
    expect(summarizeMatches(createMatches([{}, {}, {}, {result: 'loss'}]))).toMatchObject({gameCount: 4, winRate: 0.75});
});

test('averages kills, deaths and assists per game', () => {
    expect(summarizeMatches(createMatches([{}, {kills: 0, deaths: 3, assists: 1}])).averages).toEqual({kills: 2.5, deaths: 2.5, assists: 4});
});

test('orders heroes by games, then by name', () => {
    const matches = createMatches(['Corvo', 'Dorn', 'Brumm', 'Dorn'].map((heroName) => ({heroId: heroName.toLowerCase(), heroName})));

    expect(listHeroStatistics(matches, new Map()).map(({hero, summary}) => `${hero.name} ${summary.gameCount}`)).toEqual(['Dorn 2', 'Brumm 1', 'Corvo 1']);
});

test('prefers the name in the roster to the stored name', () => {
    const heroesById = indexHeroesById([createHero({id: 'aldric', name: 'King Aldric'})]);

    expect(listHeroStatistics(createMatches([{}]), heroesById)[0].hero.name).toBe('King Aldric');
});
