import {NEWS_CATEGORIES} from '#core/feed/enums.js';
import {createFanArt, createHero, createNewsPost} from '#test/support/factories.js';
import {CATEGORY_LABELS, describeFanArt, describePost, formatLowestCost} from '../newsLabels.js';

function createCosts(amounts) {
    return amounts.map((diamonds) => ({label: 'Skin', diamonds}));
}

test('every category has a label', () => {
    expect(Object.keys(CATEGORY_LABELS)).toEqual(NEWS_CATEGORIES);
});

test.each([
    [[], null],
    [[1499], '1,499'],
    [[599, 599], '599'],
    [[1049, 899, 1499], 'from 899'],
    [[0, 269], 'from 0'],
])('the costs %j have the badge text %j', (amounts, expectedText) => {
    expect(formatLowestCost(createCosts(amounts))).toBe(expectedText);
});

test('the description of a post names the currency, which the badge shows only as an icon', () => {
    expect(describePost(createNewsPost({costs: createCosts([899, 1499])}))).toMatch(/^Patch 2\.4 notes, Patch, \d Jan 2027, from 899 diamonds$/);
});

test('the description of fan art names the hero and the artist', () => {
    expect(describeFanArt(createFanArt(), createHero())).toBe('Fan art of Aldric by @sample_artist');
});

test('the description of fan art without a hero names only the artist', () => {
    expect(describeFanArt(createFanArt(), undefined)).toBe('Fan art by @sample_artist');
});
