import {calculateSum} from '#core/collections.js';

const RESOLUTION = 1_000_000;

/** Returns one of `candidates`, with a probability proportional to its `weight`. */
export function chooseByWeight(candidates, randomSource) {
    let remainingWeight = (randomSource.getInteger(RESOLUTION) / RESOLUTION) * calculateSum(candidates.map(({weight}) => weight));

    return candidates.find(({weight}) => {
        remainingWeight -= weight;

        return remainingWeight < 0;
    });
}
