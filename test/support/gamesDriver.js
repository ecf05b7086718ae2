// Plays the quizzes and Random Team from what the screen shows, with the fixture roster as the player's knowledge.
import {screen, within} from '@testing-library/react-native';
import {ABILITY_KEYS} from '#core/feed/enums.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {FEEDBACK_DURATIONS_MS} from '#core/quiz/quizRules.js';
import {advanceTime, pressButton, pressByRole, pressElement} from './appDriver.js';
import {createRoster} from './factories.js';
import {FIXTURE_HEROES} from './feedFixture.js';
import {createTestDevice} from './testDevice.js';

export function publishHeroes(device, heroes) {
    device.feedServer.bodies.set(HEROES_KEY, createRoster({heroes}));
}

export function createDeviceWithHeroes(heroes) {
    const device = createTestDevice();

    publishHeroes(device, heroes);

    return device;
}

export async function startQuiz(modeLabel) {
    await pressByRole('radio', modeLabel);
    await pressButton('Start quiz');
}

function showsPortrait(element, hero) {
    return within(element).queryByTestId('quiz-portrait')?.props.source.uri.endsWith(hero.portraitUrl);
}

function matchesClue(clue, hero) {
    const showsText = [hero.name, ...hero.roles, ...hero.lanes].some((text) => within(clue).queryByText(text));
    const showsScores = ABILITY_KEYS.every((abilityKey) => within(clue).queryAllByText(String(hero.scores[abilityKey])).length > 0);

    return showsText || showsScores || showsPortrait(clue, hero);
}

/** Returns the `correct` option and a `wrong` one of the open question, each as `{element, hero}`. */
export function findOptions() {
    const clue = screen.getByTestId('quiz-clue');
    const options = screen.getAllByTestId(/^quiz-option-/).map((element) => ({
        element,
        hero: FIXTURE_HEROES.find((hero) => within(element).queryByText(hero.name) || showsPortrait(element, hero)),
    }));

    return {correct: options.find(({hero}) => matchesClue(clue, hero)), wrong: options.find(({hero}) => !matchesClue(clue, hero))};
}

/** Answers `questionCount` questions, the first `correctCount` of them correctly. */
export async function answerQuestions(correctCount, questionCount = 10) {
    for (let questionIndex = 0; questionIndex < questionCount; questionIndex++) {
        const outcome = questionIndex < correctCount ? 'correct' : 'wrong';

        await pressElement(findOptions()[outcome].element);
        await advanceTime(FEEDBACK_DURATIONS_MS[outcome]);
    }
}

export function listTeamHeroes(teamIndex = 0) {
    const nameElements = within(screen.getByTestId(`random-team-${teamIndex}`)).queryAllByTestId('random-hero-name');

    return nameElements.map((element) => FIXTURE_HEROES.find((hero) => hero.name === element.props.children));
}

export function getLockCheckbox(hero) {
    return screen.getByRole('checkbox', {name: new RegExp(`^Lock ${hero.name},`)});
}
