import {LANES} from '#core/feed/enums.js';
import {createSeededRandomSource} from '../fakes/seededRandomSource.js';
import {createMatch} from './factories.js';

const LAST_MATCH_TIME = Date.UTC(2027, 0, 8, 20);
const MATCH_INTERVAL_MS = 5 * 60 * 60 * 1000;

/** Returns a UUID that is unique for the integer `index`, and that the test device's id generator never returns. */
export function createMatchId(index) {
    return `11111111-1111-4111-8111-${String(index).padStart(12, '0')}`;
}

/** Returns one match for each element of `overridesList`. The match at index N has the id `createMatchId(N)`. */
export function createMatches(overridesList) {
    return overridesList.map((overrides, index) => createMatch({id: createMatchId(index), ...overrides}));
}

/** Returns `matchCount` seeded random matches, oldest first. Earlier elements of `heroes` are played more often. */
export function generateMatches(matchCount, heroes, seed = 1) {
    const {getInteger} = createSeededRandomSource(seed);

    return createMatches(
        Array.from({length: matchCount}, (_, index) => {
            const hero = heroes[Math.min(getInteger(heroes.length), getInteger(heroes.length))];
            const createdAt = new Date(LAST_MATCH_TIME - (matchCount - 1 - index) * MATCH_INTERVAL_MS).toISOString();

            return {
                heroId: hero.id,
                heroName: hero.name,
                result: getInteger(100) < 56 ? 'win' : 'loss',
                kills: getInteger(16),
                deaths: getInteger(9),
                assists: getInteger(19),
                lane: LANES[getInteger(LANES.length)],
                playedOn: createdAt.slice(0, 10),
                createdAt,
                updatedAt: createdAt,
            };
        }),
    );
}
