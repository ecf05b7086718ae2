import {sampleItem, sampleItems, shuffleItems} from '../random/sampling.js';
import {listClues} from './questionPool.js';
import {OPTION_COUNT} from './quizRules.js';

/**
 * A question holds copies of its heroes, so a later change of the roster does not affect it.
 *
 * @typedef {object} Question
 * @property {string} clue
 * @property {{id: string, name: string, portraitUrl: string | null, scores: object, attributes: object[]}[]} options
 * @property {number} answerIndex The index of the only option that matches `clue`.
 */

const CLUE_ATTRIBUTE_COUNT = 3;

export function getAnswerHero({options, answerIndex}) {
    return options[answerIndex];
}

/** Takes attributes from evenly spaced positions, because neighbouring ones tend to be variants of one figure. */
function selectClueAttributes(attributes) {
    const count = Math.min(CLUE_ATTRIBUTE_COUNT, attributes.length);

    return Array.from({length: count}, (_, index) => attributes[Math.floor((index * attributes.length) / count)]);
}

function createOption({id, name, portraitUrl, scores, attributes}) {
    return {id, name, portraitUrl, scores, attributes: selectClueAttributes(attributes)};
}

/** Uses every answer once before any repeats, and the same answer twice in a row only when there is no other. */
function sampleAnswers(answers, count, randomSource) {
    const sequence = [];

    while (sequence.length < count) {
        const candidates = answers.length === 1 ? answers : answers.filter((answer) => answer !== sequence.at(-1));
        const firstAnswer = sampleItem(candidates, randomSource);
        const otherAnswers = answers.filter((answer) => answer !== firstAnswer);

        sequence.push(firstAnswer, ...sampleItems(otherAnswers, count - sequence.length - 1, randomSource));
    }

    return sequence;
}

function createQuestion({mode, heroes}, answer, randomSource) {
    const clue = sampleItem(answer.clues, randomSource);
    const wrongHeroes = heroes.filter((hero) => !listClues(mode, hero).includes(clue));
    const optionHeroes = shuffleItems([answer.hero, ...sampleItems(wrongHeroes, OPTION_COUNT - 1, randomSource)], randomSource);

    return {clue, options: optionHeroes.map(createOption), answerIndex: optionHeroes.indexOf(answer.hero)};
}

/**
 * @param {import('./questionPool.js').QuestionPool} pool
 * @returns {Question[]}
 */
export function createQuestions(pool, length, randomSource) {
    if (pool.answers.length === 0) {
        throw new RangeError(`pool.answers must not be empty, received none for mode ${pool.mode}`);
    }

    return sampleAnswers(pool.answers, length, randomSource).map((answer) => createQuestion(pool, answer, randomSource));
}

/** Returns the media paths of the portraits in `questions`, in order of appearance. */
export function listPortraitPaths(questions) {
    const paths = questions.flatMap((question) => [getAnswerHero(question), ...question.options].map((hero) => hero.portraitUrl));

    return [...new Set(paths)].filter((path) => path !== null);
}
