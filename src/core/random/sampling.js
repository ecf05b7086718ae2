/** @typedef {import('../ports.js').RandomSource} RandomSource */

/** @param {RandomSource} randomSource */
export function sampleItem(items, randomSource) {
    return items[randomSource.getInteger(items.length)];
}

/**
 * Returns `count` of `items`, or all of them if there are fewer, without replacement and in random order.
 *
 * @param {RandomSource} randomSource
 */
export function sampleItems(items, count, randomSource) {
    const remainingItems = [...items];
    const removeRandomItem = () => remainingItems.splice(randomSource.getInteger(remainingItems.length), 1)[0];

    return Array.from({length: Math.min(count, items.length)}, removeRandomItem);
}

/** @param {RandomSource} randomSource */
export function shuffleItems(items, randomSource) {
    return sampleItems(items, items.length, randomSource);
}
