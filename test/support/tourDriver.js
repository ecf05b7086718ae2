// Follows routeTour.js in Jest.
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {FAN_ART_KEY, GUIDES_KEY, NEWS_KEY} from '#core/feed/feedKeys.js';
import {QUESTION_DURATION_MS, QUIZ_LENGTHS} from '#core/quiz/quizRules.js';
import {advanceTime, enterText, launchApp} from './appDriver.js';
import {createFanArt, createGuide, createImagePath, createNewsPost} from './factories.js';
import {FIXTURE_HEROES} from './feedFixture.js';
import {createDeviceWithBodies} from './heroDetailDriver.js';
import {getAccessibleName, getRole, isPressable, listVisibleNodes, pressNode, readScreenState} from './hostTree.js';
import {runSteps, TOUR_RECORDS} from './routeTour.js';

const QUIZ_TICK_INTERVAL_MS = 100;

/** Each question has two phases: the countdown and the feedback. */
const MAX_QUIZ_PHASE_COUNT = 2 * Math.max(...QUIZ_LENGTHS);

const EDITORIAL_BODIES = {
    [GUIDES_KEY]: FIXTURE_HEROES.flatMap(({id: heroId}) => [
        createGuide({id: heroId, heroId}),
        createGuide({id: `${heroId}-tutorial`, heroId, kind: 'video', videoId: '0123456789abcdef'}),
    ]),
    [NEWS_KEY]: [
        createNewsPost({heroIds: ['aldric']}),
        createNewsPost({
            id: 'winter-skins',
            category: 'skin',
            title: 'Winter skins',
            body: '<p>See the <a href="https://news.test/skins">full list</a>.</p>',
            imageUrls: [createImagePath(2000), createImagePath(2001)],
            costs: [{label: 'Frost Warden', diamonds: 899}],
            tips: ['Wait for the launch discount.'],
            heroIds: ['aldric', 'korvath'],
        }),
    ],
    [FAN_ART_KEY]: [createFanArt(), createFanArt({id: 'art-2', imageUrl: createImagePath(1001), heroId: null})],
};

/** Returns a device with TOUR_RECORDS and `records` in storage, and a feed that has each kind of guide, post and fan art. */
export async function createTourDevice(records) {
    const device = createDeviceWithBodies(EDITORIAL_BODIES);

    await Promise.all(Object.entries({...TOUR_RECORDS, ...records}).map(([key, value]) => device.services.recordStorage.set(key, value)));

    return device;
}

export async function expireQuiz() {
    for (let phaseIndex = 0; phaseIndex < MAX_QUIZ_PHASE_COUNT && readScreenState().routeName === 'QuizPlay'; phaseIndex++) {
        jest.setSystemTime(Date.now() + QUESTION_DURATION_MS);
        await advanceTime(QUIZ_TICK_INTERVAL_MS);
    }
}

function matchesPattern(text, pattern) {
    return pattern instanceof RegExp ? pattern.test(text) : text === pattern;
}

async function pressFirstControl(description, isMatch) {
    const control = readScreenState().reachableNodes.filter(isPressable).find(isMatch);

    if (control === undefined) {
        throw new Error(`No visible control has ${description}`);
    }

    await pressNode(control);
}

/** @type {import('./routeTour.js').TourDriver} */
const tourDriver = {
    pressByTestId: (testId) =>
        pressFirstControl(`the testID ${testId}`, (control) => listVisibleNodes(control).some((node) => matchesPattern(node.props.testID, testId))),
    pressByRole: (role, name) =>
        pressFirstControl(
            `the role ${role} and the name ${name}`,
            (control) => getRole(control) === (role === 'tab' ? TAB_ROLE : role) && matchesPattern(getAccessibleName(control), name),
        ),
    enterText,
    expireQuiz,
};

/** Launches the app, runs the steps of the TourEntry `entry`, and returns the ScreenState at their end. */
export async function launchTourEntry(entry) {
    await launchApp(await createTourDevice(entry.records));
    await runSteps(entry, tourDriver);

    const screenState = readScreenState();

    expect(screenState.routeName).toBe(entry.routeName);

    return screenState;
}
