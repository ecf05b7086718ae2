import {createHero, createMetaStat, createRoster} from '#test/support/factories.js';
import {createFeedBodies} from '#test/support/feedFixture.js';
import {getEmptyBody} from '../emptyBodies.js';
import {getMatrixKey, getMetaKey, HEROES_KEY} from '../feedKeys.js';
import {isValidFeedBody} from '../schemas.js';

const bodies = createFeedBodies();
const META_KEY = getMetaKey('All', 'Global');
const MATRIX_KEY = getMatrixKey('All', 7);

describe.each([...bodies.keys()])('%s', (feedKey) => {
    test('accepts a body with data', () => {
        expect(isValidFeedBody(feedKey, bodies.get(feedKey))).toBe(true);
    });

    test('accepts the empty body', () => {
        expect(isValidFeedBody(feedKey, getEmptyBody(feedKey))).toBe(true);
    });

    test('rejects an error object', () => {
        expect(isValidFeedBody(feedKey, {error: 'Sign in'})).toBe(false);
    });
});

test('accepts a field that a newer server added', () => {
    expect(isValidFeedBody(META_KEY, [createMetaStat({mvpRate: 0.1})])).toBe(true);
});

test('rejects a rate above 1', () => {
    expect(isValidFeedBody(META_KEY, [createMetaStat({winRate: 52})])).toBe(false);
});

test('rejects an image on another host', () => {
    expect(isValidFeedBody(HEROES_KEY, createRoster({heroes: [createHero({portraitUrl: 'https://images.example/a.jpg'})]}))).toBe(false);
});

test('rejects a matrix that is not square', () => {
    const matrix = bodies.get(MATRIX_KEY);

    expect(isValidFeedBody(MATRIX_KEY, {...matrix, counter: matrix.counter.map((row) => row.slice(1))})).toBe(false);
});

test('rejects a matrix with text in a cell', () => {
    const matrix = bodies.get(MATRIX_KEY);

    expect(isValidFeedBody(MATRIX_KEY, {...matrix, synergy: matrix.synergy.map((row) => row.map(String))})).toBe(false);
});
