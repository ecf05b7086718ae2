import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {formatGenerationPath, parseGenerationPath} from '../generationPaths.js';

const KEY_FRAGMENTS = [...'aAzZ09-_./\\?#%&=:* é東🐉\u0000', '_41_', '.1.json', '..'];

const randomSource = createSeededRandomSource(1);
const randomKeys = Array.from({length: 300}, (_, fragmentCount) =>
    Array.from({length: fragmentCount}, () => KEY_FRAGMENTS[randomSource.getInteger(KEY_FRAGMENTS.length)]).join(''),
);

test.each([
    ['matches', 'matches.7.json'],
    ['quizScores', 'quiz_53_cores.7.json'],
    ['body:/news', 'body_3a__2f_news.7.json'],
])('keeps the file name that installed apps use for %s', (key, expectedPath) => {
    expect(formatGenerationPath(key, 7)).toBe(expectedPath);
});

test('recovers any key from its path', () => {
    for (const key of randomKeys) {
        expect(parseGenerationPath(formatGenerationPath(key, 12))).toEqual({key, generation: 12});
    }
});

test('uses only lowercase, URI-safe names of at most 255 bytes', () => {
    const names = randomKeys.flatMap((key) => formatGenerationPath(key, Number.MAX_SAFE_INTEGER).split('/'));

    expect(names.filter((name) => !/^[a-z0-9_.-]{1,255}$/.test(name) || name === '..')).toEqual([]);
});

test('returns null for a foreign file name', () => {
    expect(parseGenerationPath('matches.json')).toBeNull();
});
