import {memoizeByObject} from '../collections.js';
import {ABILITY_KEYS} from '../feed/enums.js';
import {OPTION_COUNT} from './quizRules.js';

/**
 * The heroes that the questions of one mode are drawn from.
 *
 * @typedef {object} QuestionPool
 * @property {string} mode
 * @property {object[]} heroes The possible options.
 * @property {{hero: object, clues: string[]}[]} answers Each possible answer, with those of its clues that leave enough wrong options.
 * @property {string | null} unavailableReason Tells the player why there is no possible answer.
 */

const UNAVAILABLE_REASONS = {
    portrait: 'Needs four different hero portraits',
    name: 'Needs four different hero portraits',
    role: 'Needs more heroes with different roles',
    lane: 'Needs more heroes in different lanes',
    attributes: 'Needs more heroes with different ability scores',
};
const NOT_DOWNLOADED_REASON = 'Connect to download the portraits';

const serializeScores = memoizeByObject((scores) => ABILITY_KEYS.map((abilityKey) => scores[abilityKey]).join());

function isPortraitRequired(mode) {
    return mode === 'portrait' || mode === 'name';
}

/** Returns the clues that `hero` matches in `mode`, as strings that are equal exactly when two heroes share the clue. */
export function listClues(mode, hero) {
    switch (mode) {
        case 'portrait':
            return [hero.portraitUrl];
        case 'name':
            return [hero.name];
        case 'role':
            return hero.roles;
        case 'lane':
            return hero.lanes;
        default:
            return [serializeScores(hero.scores)];
    }
}

function countValues(values) {
    const countByValue = new Map();

    values.forEach((value) => countByValue.set(value, (countByValue.get(value) ?? 0) + 1));

    return countByValue;
}

function filterByUniqueField(heroes, field) {
    const countByValue = countValues(heroes.map((hero) => hero[field]));

    return heroes.filter((hero) => hero[field] !== null && countByValue.get(hero[field]) === 1);
}

/** Leaves out heroes that a player could not tell apart and, where portraits are the question, heroes whose monogram would spell the answer. */
function listIdentifiableHeroes(mode, heroes) {
    return filterByUniqueField(isPortraitRequired(mode) ? filterByUniqueField(heroes, 'portraitUrl') : heroes, 'name');
}

function listAnswers(mode, heroes) {
    const heroCountByClue = countValues(heroes.flatMap((hero) => listClues(mode, hero)));
    const hasEnoughWrongOptions = (clue) => heroes.length - heroCountByClue.get(clue) >= OPTION_COUNT - 1;

    return heroes.map((hero) => ({hero, clues: listClues(mode, hero).filter(hasEnoughWrongOptions)})).filter(({clues}) => clues.length > 0);
}

/**
 * @param {(path: string) => boolean} isImageAvailable
 * @returns {QuestionPool}
 */
export function createQuestionPool(mode, rosterHeroes, isImageAvailable) {
    const identifiableHeroes = listIdentifiableHeroes(mode, rosterHeroes);
    const heroes = identifiableHeroes.filter((hero) => !isPortraitRequired(mode) || isImageAvailable(hero.portraitUrl));
    const answers = listAnswers(mode, heroes);

    if (answers.length > 0) {
        return {mode, heroes, answers, unavailableReason: null};
    }

    const isPlayableOnline = listAnswers(mode, identifiableHeroes).length > 0;

    return {mode, heroes, answers, unavailableReason: isPlayableOnline ? NOT_DOWNLOADED_REASON : UNAVAILABLE_REASONS[mode]};
}
