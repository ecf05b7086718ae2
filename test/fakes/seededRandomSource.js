import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

/** @returns {import('#core/ports.js').RandomSource} */
export function createSeededRandomSource(seed) {
    const generator = xoroshiro128plus(seed);

    // The first outputs of nearby seeds are correlated; a jump separates the sequences.
    generator.jump();

    return {getInteger: (upperBound) => uniformInt(generator, 0, upperBound - 1)};
}
