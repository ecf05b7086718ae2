import {LANES, ROLES} from '#core/feed/enums.js';
import {sampleItems} from '#core/random/sampling.js';
import {createHero, createImagePath} from './factories.js';

/** Returns heroes that often share roles, lanes, ability scores and portraits, and sometimes have no portrait. */
export function createRandomHeroes(heroCount, randomSource) {
    const {getInteger} = randomSource;

    return Array.from({length: heroCount}, (_, index) =>
        createHero({
            name: `Hero ${index}`,
            roles: sampleItems(ROLES, 1 + getInteger(2), randomSource),
            lanes: sampleItems(LANES, 1 + getInteger(2), randomSource),
            portraitUrl: getInteger(5) === 0 ? null : createImagePath(getInteger(4 * heroCount)),
            scores: {durability: 50 * getInteger(3), offense: 50 * getInteger(2), abilityEffects: 50, difficulty: 50},
        }),
    );
}
