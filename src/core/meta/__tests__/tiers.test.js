import {createMetaStat} from '#test/support/factories.js';
import {assignTiers} from '../tiers.js';

function createDescendingStats(count) {
    return Array.from({length: count}, (_, index) => createMetaStat({heroId: `hero-${index}`, winRate: 0.56 - index * 0.01}));
}

test('splits heroes into tiers of 10, 20, 40, 20 and 10 percent', () => {
    expect([...assignTiers(createDescendingStats(20)).values()].join('')).toBe('SSAAAABBBBBBBBCCCCDD');
});

// Adjacent win rates are 0.348 z apart, and the single outlier has z = 3, so 0.25 × 3 passes exactly two heroes.
test.each(['pickRate', 'banRate'])('weights %s at a quarter of the win rate', (rateKey) => {
    const stats = createDescendingStats(10);
    stats[3][rateKey] = 0.8;

    expect([...assignTiers(stats).values()].join('')).toBe('SABABBBCCD');
});

test.each([{matches: 99}, {winRate: null}, {banRate: null}])('gives no tier to a row with %p', (fields) => {
    expect(assignTiers([...createDescendingStats(5), createMetaStat({heroId: 'excluded', ...fields})]).has('excluded')).toBe(false);
});

test('gives heroes with equal rates the same tier', () => {
    const stats = createDescendingStats(10);
    stats[1].winRate = stats[0].winRate;

    expect([...assignTiers(stats).values()].slice(0, 3)).toEqual(['S', 'S', 'A']);
});
