import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {sampleItems, shuffleItems} from '../sampling.js';

test('samples without replacement', () => {
    expect(new Set(sampleItems([1, 2, 3, 4, 5], 4, createSeededRandomSource(1))).size).toBe(4);
});

test('returns every item when count exceeds the number of items', () => {
    expect(sampleItems([1, 2], 5, createSeededRandomSource(1)).sort()).toEqual([1, 2]);
});

test('shuffles into each permutation equally often', () => {
    const randomSource = createSeededRandomSource(1);
    const permutations = Array.from({length: 6000}, () => shuffleItems(['a', 'b', 'c'], randomSource).join(''));

    for (const expectedPermutation of ['abc', 'acb', 'bac', 'bca', 'cab', 'cba']) {
        const count = permutations.filter((permutation) => permutation === expectedPermutation).length;

        expect(Math.abs(count - 1000)).toBeLessThan(100);
    }
});
