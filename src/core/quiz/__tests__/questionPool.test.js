import {createHero} from '#test/support/factories.js';
import {FIXTURE_HEROES} from '#test/support/feedFixture.js';
import {createQuestionPool} from '../questionPool.js';
import {QUIZ_MODES} from '../quizRules.js';

const FOUR_HEROES = FIXTURE_HEROES.slice(0, 4);

function createOnlinePool(mode, heroes) {
    return createQuestionPool(mode, heroes, () => true);
}

test.each(QUIZ_MODES)('four different heroes support %s mode', (mode) => {
    expect(createOnlinePool(mode, FOUR_HEROES).answers).toHaveLength(4);
});

test.each(QUIZ_MODES)('three heroes do not support %s mode', (mode) => {
    expect(createOnlinePool(mode, FOUR_HEROES.slice(1)).unavailableReason).toMatch(/^Needs /);
});

test('leaves out heroes with the same name', () => {
    const namesakes = [createHero({id: 'first', name: 'Twin'}), createHero({id: 'second', name: 'Twin'})];

    expect(createOnlinePool('role', [...FOUR_HEROES, ...namesakes]).heroes).toEqual(FOUR_HEROES);
});

test('uses only available portraits', () => {
    const isImageAvailable = (path) => FOUR_HEROES.some((hero) => hero.portraitUrl === path);

    expect(createQuestionPool('name', FIXTURE_HEROES, isImageAvailable).heroes).toEqual(FOUR_HEROES);
});

test('asks for a connection when the portraits exist and are unavailable', () => {
    expect(createQuestionPool('portrait', FIXTURE_HEROES, () => false).unavailableReason).toBe('Connect to download the portraits');
});

test('needs no portraits in lane mode', () => {
    expect(createQuestionPool('lane', FIXTURE_HEROES, () => false).heroes).toEqual(FIXTURE_HEROES);
});

test('asks only about the roles that leave three wrong options', () => {
    const tanks = ['Brumm', 'Corvo', 'Dorn'].map((name) => createHero({name, roles: ['Tank']}));
    const hero = createHero({name: 'Elka', roles: ['Tank', 'Mage']});

    expect(createOnlinePool('role', [...tanks, hero]).answers).toEqual([{hero, clues: ['Mage']}]);
});
