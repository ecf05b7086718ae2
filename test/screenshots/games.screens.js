import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {openFromMore} from '../browser/support/controls.js';
import {answerLaneQuestion, expireQuestion, finishFeedback, freezeClock, generateTeams, startQuiz, toggleLock} from '../browser/support/gameSteps.js';
import {expect, test} from './support/fixtures.js';

const LAST_PLAYED = '2027-01-08T12:00:00.000Z';
const QUIZ_SCORES = [
    {mode: 'portrait', length: 10, best: 9, lastPlayed: LAST_PLAYED},
    {mode: 'attributes', length: 10, best: 10, lastPlayed: LAST_PLAYED},
];

async function replaceHeroes({app, page}, getHeroes) {
    const roster = await app.fetchFeedBody(HEROES_KEY);
    const json = {...roster, heroes: getHeroes(roster.heroes)};

    await page.route(`**${HEROES_KEY}`, (route) => route.fulfill({json, headers: {'access-control-allow-origin': '*'}}));
}

async function leaveQuiz(page) {
    await page.getByRole('button', {name: 'Close'}).click();
    await page.getByTestId('confirm-button').click();
}

async function playLaneQuiz({app, page}, correctCount) {
    const {heroes} = await app.fetchFeedBody(HEROES_KEY);

    for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
        await answerLaneQuestion(page, heroes, questionIndex < correctCount);
        await finishFeedback({app, page});
    }
}

async function captureBothGames({page, captureScreen}, stateName) {
    await openFromMore(page, 'QuizSetup');
    await captureScreen(`games-quiz-${stateName}`);
    await page.getByRole('button', {name: 'Back'}).click();
    await openFromMore(page, 'RandomTeam');
    await captureScreen(`games-team-${stateName}`);
}

test.beforeEach(({page}) => freezeClock(page));

test('quiz setup and each mode', async ({app, page, captureScreen}) => {
    await app.launch({records: {quizScores: {schemaVersion: 1, value: QUIZ_SCORES}}});
    await openFromMore(page, 'QuizSetup');
    await captureScreen('games-quiz-setup');

    for (const modeLabel of ['Portrait', 'Name', 'Role', 'Lane', 'Attributes']) {
        await startQuiz(page, modeLabel);
        await captureScreen(`games-play-${modeLabel.toLowerCase()}`);
        await page.getByTestId('quiz-option-0').click();
        await captureScreen(`games-play-${modeLabel.toLowerCase()}-answered`);
        await leaveQuiz(page);
    }
});

test('quiz results', async ({app, page, captureScreen}) => {
    await app.launch();
    await openFromMore(page, 'QuizSetup');
    await startQuiz(page, 'Lane');
    await playLaneQuiz({app, page}, 7);
    await captureScreen('games-result');
    await page.getByRole('button', {name: 'Replay'}).click();
    await playLaneQuiz({app, page}, 10);
    await captureScreen('games-result-flawless');
});

test('quiz with unreadable scores', async ({app, page, captureScreen}) => {
    await app.launch({records: {quizScores: {schemaVersion: 1, value: 'corrupt'}}});
    await openFromMore(page, 'QuizSetup');
    await captureScreen('games-quiz-unreadable-scores');
    await startQuiz(page, 'Lane');
    await playLaneQuiz({app, page}, 0);
    await captureScreen('games-result-not-saved');
});

test('random team', async ({app, page, captureScreen}) => {
    await app.launch();
    await openFromMore(page, 'RandomTeam');
    await captureScreen('games-team-initial');
    await page.getByRole('switch', {name: 'One per lane'}).click();
    await generateTeams(page);
    await toggleLock(page, 0, 2);
    await captureScreen('games-team');
    await page.getByRole('radio', {name: 'Two teams'}).click();
    await captureScreen('games-team-two');
});

test('random team with too few heroes for two teams', async ({app, page, captureScreen}) => {
    await replaceHeroes({app, page}, (heroes) => heroes.slice(0, 7));
    await app.launch();
    await openFromMore(page, 'RandomTeam');
    await page.getByRole('radio', {name: 'Two teams'}).click();
    await generateTeams(page);
    await captureScreen('games-team-second-empty');
});

test('games with the longest names and broken images', async ({app, page, captureScreen}) => {
    app.allowNetworkErrors();
    await page.route(/\/media\//, (route) => route.abort());
    await replaceHeroes({app, page}, (heroes) => heroes.map((hero) => ({...hero, name: `${hero.name.split(' ')[0]} and Bramble`})));
    await app.launch();
    await openFromMore(page, 'RandomTeam');
    await page.getByRole('radio', {name: 'Two teams'}).click();
    await generateTeams(page);
    await captureScreen('games-team-longest');
    await page.getByRole('button', {name: 'Back'}).click();
    await openFromMore(page, 'QuizSetup');
    await page.getByRole('radio', {name: '20 questions'}).click();

    for (const modeLabel of ['Name', 'Attributes']) {
        await startQuiz(page, modeLabel);
        await expireQuestion({app, page});
        await captureScreen(`games-play-${modeLabel.toLowerCase()}-longest-timeout`);
        await leaveQuiz(page);
    }

    await startQuiz(page, 'Portrait');
    await app.advanceClock(16000);
    await expect(page.getByTestId('quiz-timer')).toHaveText('4');
    await captureScreen('games-play-broken-image-last-seconds');
    await page.getByRole('button', {name: 'Close'}).click();
    await captureScreen('games-play-leave-dialog');
});

test('games offline, with a roster that lacks portraits and lanes', async ({app, page, captureScreen}) => {
    await replaceHeroes({app, page}, (heroes) => heroes.map((hero) => ({...hero, portraitUrl: null, lanes: ['Mid']})));
    await app.launch();
    await expect(page.getByTestId(/^meta-row-/).first()).toBeVisible();
    await app.goOffline();
    await captureBothGames({page, captureScreen}, 'offline');
    await generateTeams(page);
    await toggleLock(page, 0, 0);
    await toggleLock(page, 0, 1);
    await page.getByRole('switch', {name: 'One per lane'}).click();
    await generateTeams(page);
    await captureScreen('games-team-impossible');
});

test('games with an empty roster', async ({app, page, captureScreen}) => {
    await replaceHeroes({app, page}, () => []);
    await app.launch();
    await captureBothGames({page, captureScreen}, 'empty');
});

test('games while loading', async ({app, page, captureScreen}) => {
    await app.setFaultMode('timeout');
    await app.launch();
    await captureBothGames({page, captureScreen}, 'loading');
});

test('games without a cache', async ({app, page, captureScreen}) => {
    await app.goOffline();
    await app.launch();
    await captureBothGames({page, captureScreen}, 'connect-once');
});
