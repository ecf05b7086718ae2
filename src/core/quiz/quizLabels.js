import {getAnswerHero} from './questions.js';

export const MODE_TEXTS = {
    portrait: {label: 'Portrait', description: 'See a portrait, pick the name', prompt: 'Who is this hero?'},
    name: {label: 'Name', description: 'See a name, pick the portrait', prompt: 'Find this hero'},
    role: {label: 'Role', description: 'Pick the hero with the role', prompt: 'Who has this role?'},
    lane: {label: 'Lane', description: 'Pick the hero for the lane', prompt: 'Who plays this lane?'},
    attributes: {label: 'Attributes', description: 'Know a hero by the numbers', prompt: 'Whose stats are these?'},
};

export const OUTCOME_LABELS = {correct: 'Correct', wrong: 'Wrong', timeout: 'Time’s up'};

export function formatQuizScore(score, length) {
    return `${score}/${length}`;
}

export function formatProgress({questionIndex, questions}) {
    return `Question ${questionIndex + 1} of ${questions.length}`;
}

/** Returns what a screen reader says when the current question of `round` opens. */
export function describeQuestion(round) {
    const introduction = `${formatProgress(round)}. ${MODE_TEXTS[round.mode].prompt}`;
    const isTextClue = ['name', 'role', 'lane'].includes(round.mode);

    return isTextClue ? `${introduction} ${round.questions[round.questionIndex].clue}` : introduction;
}

export function describeOutcome(question, outcome) {
    return outcome === 'correct' ? OUTCOME_LABELS.correct : `${OUTCOME_LABELS[outcome]}. It’s ${getAnswerHero(question).name}`;
}

/** Returns the `heading` and `detail` lines of a missed question on the result screen. */
export function describeMissedQuestion(mode, {questionIndex, question, response}) {
    const number = `Question ${questionIndex + 1}`;

    return {
        heading: mode === 'role' || mode === 'lane' ? `${number} · ${question.clue}` : number,
        detail: response.outcome === 'timeout' ? 'Time ran out' : `You picked ${question.options[response.optionIndex].name}`,
    };
}

export function describeScore(score, length) {
    if (score === length) {
        return 'Flawless';
    }

    if (score / length >= 0.8) {
        return 'You know your heroes';
    }

    return score / length >= 0.5 ? 'Good game' : 'Keep practising';
}
