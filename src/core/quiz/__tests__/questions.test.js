import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';
import {createRandomHeroes} from '#test/support/randomRoster.js';
import {createQuestionPool} from '../questionPool.js';
import {createQuestions, getAnswerHero} from '../questions.js';
import {QUIZ_MODES} from '../quizRules.js';

const CLUE_MATCHERS = {
    portrait: (hero, {clue}) => hero.portraitUrl === clue,
    name: (hero, {clue}) => hero.name === clue,
    role: (hero, {clue}) => hero.roles.includes(clue),
    lane: (hero, {clue}) => hero.lanes.includes(clue),
    attributes: (hero, question) => JSON.stringify(hero.scores) === JSON.stringify(getAnswerHero(question).scores),
};

/** Returns a 20-question quiz for each random roster, of 0 to 39 heroes, that supports `mode`. */
function createRandomQuizzes(mode) {
    return Array.from({length: 120}, (_, seed) => seed).flatMap((seed) => {
        const randomSource = createSeededRandomSource(seed);
        const heroes = createRandomHeroes(randomSource.getInteger(seed % 2 === 0 ? 8 : 40), randomSource);
        const pool = createQuestionPool(mode, heroes, () => true);

        return pool.unavailableReason === null ? [{heroes, pool, questions: createQuestions(pool, 20, randomSource)}] : [];
    });
}

function createFixtureQuestions(mode, heroes, length) {
    const pool = createQuestionPool(mode, heroes, () => true);

    return createQuestions(pool, length, createSeededRandomSource(1));
}

describe.each(QUIZ_MODES)('%s quizzes over random rosters', (mode) => {
    const quizzes = createRandomQuizzes(mode);

    test('have the requested length', () => {
        expect(new Set(quizzes.map(({questions}) => questions.length))).toEqual(new Set([20]));
    });

    test('offer four different heroes', () => {
        const optionCounts = quizzes.flatMap(({questions}) => questions.map(({options}) => new Set(options.map(({id}) => id)).size));

        expect(new Set(optionCounts)).toEqual(new Set([4]));
    });

    test('have exactly one option that matches the clue', () => {
        for (const {heroes, questions} of quizzes) {
            for (const question of questions) {
                const matchingIds = heroes.filter((hero) => CLUE_MATCHERS[mode](hero, question)).map(({id}) => id);

                expect(question.options.map(({id}) => id).filter((id) => matchingIds.includes(id))).toEqual([getAnswerHero(question).id]);
            }
        }
    });

    test('repeat no answer until every possible answer is used', () => {
        for (const {pool, questions} of quizzes) {
            const answerIds = questions.slice(0, pool.answers.length).map((question) => getAnswerHero(question).id);

            expect(new Set(answerIds).size).toBe(answerIds.length);
        }
    });

    test('never have the same answer twice in a row when there is another', () => {
        for (const {questions} of quizzes.filter(({pool}) => pool.answers.length > 1)) {
            const answerIds = questions.map((question) => getAnswerHero(question).id);

            expect(answerIds.filter((id, index) => id === answerIds[index - 1])).toEqual([]);
        }
    });
});

test.each(['portrait', 'name'])('%s questions over random rosters have four different portraits', (mode) => {
    const questions = createRandomQuizzes(mode).flatMap((quiz) => quiz.questions);
    const portraitCounts = questions.map(({options}) => new Set(options.map(({portraitUrl}) => portraitUrl).filter(Boolean)).size);

    expect(new Set(portraitCounts)).toEqual(new Set([4]));
});

test('puts the answer at each option index equally often', () => {
    const questions = createFixtureQuestions('portrait', FIXTURE_HEROES, 4000);

    for (const optionIndex of [0, 1, 2, 3]) {
        expect(Math.abs(questions.filter(({answerIndex}) => answerIndex === optionIndex).length - 1000)).toBeLessThan(100);
    }
});

test('limits the clue to three evenly spaced attributes', () => {
    const attributes = [...'ABCDEF'].map((key) => ({key, value: 1}));
    const heroes = FIXTURE_HEROES.map((hero) => ({...hero, attributes}));
    const [question] = createFixtureQuestions('attributes', heroes, 1);

    expect(getAnswerHero(question).attributes.map(({key}) => key)).toEqual(['A', 'C', 'E']);
});

test('rejects a pool without answers', () => {
    expect(() => createFixtureQuestions('role', [], 10)).toThrow('pool.answers must not be empty');
});
