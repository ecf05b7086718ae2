// Predicts the stored records from what the player saw and pressed, without the app's own rules.
import {isDeepStrictEqual} from 'node:util';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {FIXTURE_HEROES} from '../feedFixture.js';
import {findByTestId, getAccessibleName, getRole, getState, getText, listTexts} from '../hostTree.js';

/**
 * @typedef {object} Transition
 * @property {import('../hostTree.js').ScreenState} before
 * @property {import('../hostTree.js').ScreenState} after
 * @property {string} pressedName The name of the pressed control; empty for any other action.
 */

const DELETION_PATTERN = /^Delete (\d+) match(?:es)? with (.+)\?$/;

function findTextMatch({reachableNodes}, pattern) {
    return listTexts(reachableNodes)
        .map((text) => text.match(pattern))
        .find(Boolean);
}

function subtractMatches(matches, otherMatches) {
    return matches.filter((match) => !otherMatches.some((otherMatch) => isDeepStrictEqual(match, otherMatch)));
}

function readMatchForm({nodes}) {
    const [result, lane] = nodes.filter((node) => getRole(node) === 'radio' && getState(node, 'checked')).map(getAccessibleName);
    const [kills, deaths, assists] = ['kills', 'deaths', 'assists'].map((field) => Number(findByTestId(nodes, `${field}-input`).props.value));
    const hero = FIXTURE_HEROES.find(({name}) => getText(findByTestId(nodes, 'match-hero-field')).includes(name));

    return {heroId: hero.id, result: result.toLowerCase(), lane, kills, deaths, assists};
}

/** Checks the difference between two versions of the match log, and returns the kind of change, if any. An edit removes one value and adds one. */
function expectMatchChange({before, after, pressedName}, removedMatches, addedMatches) {
    const deletion = pressedName === 'Delete' && findTextMatch(before, DELETION_PATTERN);
    const isSaved = pressedName === 'Save' && after.routeName !== 'LogMatch';
    const change = {removedMatches, addedMatches};

    if (deletion) {
        expect(change).toEqual({removedMatches: Array(Number(deletion[1])).fill(expect.objectContaining({heroName: deletion[2]})), addedMatches: []});

        return 'match deleted';
    }

    if (isSaved && findTextMatch(before, /^Log Match$/)) {
        expect(change).toMatchObject({removedMatches: [], addedMatches: [readMatchForm(before)]});

        return 'match saved';
    }

    if (isSaved) {
        expect(change).toMatchObject({removedMatches: [{id: addedMatches[0]?.id}], addedMatches: [readMatchForm(before)]});

        return 'match edited';
    }

    // A backup from earlier in the run restores the matches that were deleted since.
    expect(change).toEqual({removedMatches: [], addedMatches: isImport(pressedName) ? addedMatches : []});

    return null;
}

function isImport(pressedName) {
    return pressedName.startsWith('Import backup');
}

/** Returns a model of the matches, stars and best scores on `device`. `changeKinds` collects the kinds of change that it has verified. */
export async function createRecordModel(device) {
    const changeKinds = new Set();
    const bestScoreByQuiz = {};
    let matches = await device.readRecord(matchLogRecord);
    let starredHeroIds = new Set();
    let exportedHeroIds = [];

    async function verifyMatches(transition) {
        const storedMatches = await device.readRecord(matchLogRecord);

        changeKinds.add(expectMatchChange(transition, subtractMatches(matches, storedMatches), subtractMatches(storedMatches, matches)));
        matches = storedMatches;

        if (transition.after.routeName === 'MyHeroStats') {
            expect(listTexts(transition.after.nodes).includes('Log your first match')).toBe(matches.length === 0);
        }
    }

    async function verifyStars({pressedName}) {
        const toggledHero = FIXTURE_HEROES.find(({name}) => pressedName === `Star ${name}`);

        if (toggledHero && starredHeroIds.has(toggledHero.id)) {
            starredHeroIds.delete(toggledHero.id);
        } else if (toggledHero) {
            starredHeroIds.add(toggledHero.id);
            changeKinds.add('hero starred');
        } else if (pressedName.startsWith('Export backup')) {
            exportedHeroIds = [...starredHeroIds];
        } else if (isImport(pressedName)) {
            starredHeroIds = new Set([...starredHeroIds, ...exportedHeroIds]);
        }

        expect(new Set(await device.readRecord(starredHeroesRecord))).toEqual(starredHeroIds);
    }

    /** A score is stored with the last answer, so a best score may rise only during a quiz, and it never falls. */
    async function verifyBestScores({before, after}) {
        const quizScores = (await device.readRecord(quizScoresRecord)) ?? [];
        const storedScoreByQuiz = Object.fromEntries(quizScores.map(({mode, length, best}) => [`${mode} ${length}`, best]));

        function raiseBestScore(quiz, score) {
            bestScoreByQuiz[quiz] = Math.max(bestScoreByQuiz[quiz] ?? 0, score);
        }

        if (after.routeName === 'QuizResult') {
            const [, mode] = findTextMatch(after, /^(\w+) quiz$/);
            const [score, length] = getText(findByTestId(after.nodes, 'quiz-score')).split('/').map(Number);

            raiseBestScore(`${mode.toLowerCase()} ${length}`, score);
            changeKinds.add('quiz finished');
        } else if (before.routeName === 'QuizPlay') {
            Object.entries(storedScoreByQuiz).forEach(([quiz, score]) => raiseBestScore(quiz, score));
        }

        expect(storedScoreByQuiz).toEqual(bestScoreByQuiz);
    }

    return {
        changeKinds,

        /** @param {Transition} transition */
        async verifyTransition(transition) {
            await verifyMatches(transition);
            await verifyStars(transition);
            await verifyBestScores(transition);
        },
    };
}
