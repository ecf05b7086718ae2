import {generateMetaStats} from '../generateMetaStats.js';

const DATA_DATES = ['2027-01-08', '2027-01-09'];
const HEROES = [
    {id: 'aldric', difficulty: '22', releaseDate: '2023-09-14'},
    {id: 'sylwen', difficulty: '68', releaseDate: '2027-01-09'},
];

test('returns the same rows on every call', () => {
    expect(generateMetaStats(HEROES, DATA_DATES)).toEqual(generateMetaStats(HEROES, DATA_DATES));
});

test('has no row for a hero before its release date', () => {
    const stats = generateMetaStats(HEROES, DATA_DATES).filter((stat) => stat.heroId === 'sylwen');

    expect(new Set(stats.map((stat) => stat.dataDate))).toEqual(new Set(['2027-01-09']));
});
