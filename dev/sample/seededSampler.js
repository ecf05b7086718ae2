import {createHash} from 'node:crypto';
import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';

const RESOLUTION = 2 ** 30;

/** Returns a sampler whose sequence depends only on the text `seed`. */
export function createSeededSampler(seed) {
    const randomSource = createSeededRandomSource(createHash('sha256').update(seed).digest().readInt32BE());
    const getFraction = () => (randomSource.getInteger(RESOLUTION) + 0.5) / RESOLUTION;

    return {
        getUniform: (min, max) => min + (max - min) * getFraction(),

        /** Samples a normal distribution with mean 0, by the Box-Muller transform. */
        getNormal: (deviation) => deviation * Math.sqrt(-2 * Math.log(getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    };
}
