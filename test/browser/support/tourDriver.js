// Follows test/support/routeTour.js in the browser.
import {expect} from '@playwright/test';
import {QUIZ_LENGTHS} from '#core/quiz/quizRules.js';
import {getScreenTestId, runSteps, TOUR_RECORDS} from '#test/support/routeTour.js';
import {expireQuestion, finishFeedback, freezeClock} from './gameSteps.js';

/** @returns {import('#test/support/routeTour.js').TourDriver} */
function createTourDriver({app, page}) {
    const exposedElements = page.locator(':not([aria-hidden=true] *)').filter({visible: true});

    async function getScope() {
        const overlay = page.locator('[aria-modal=true]');

        return (await overlay.count()) > 0 ? overlay : page;
    }

    return {
        pressByTestId: (testId) => page.getByTestId(testId).and(exposedElements).first().click(),
        pressByRole: async (role, name) => (await getScope()).getByRole(role, {name, exact: true}).first().click(),
        enterText: (testId, text) => page.getByTestId(testId).fill(text),
        async expireQuiz() {
            for (let questionIndex = 0; questionIndex < QUIZ_LENGTHS[0]; questionIndex++) {
                await expect(page.getByTestId('quiz-timer')).toHaveText('20');
                await expireQuestion({app, page});
                await finishFeedback({app, page});
            }
        },
    };
}

/** Launches the app without motion, runs the steps of the TourEntry `entry`, and waits for its content and fonts. */
export async function launchTourEntry({app, page}, entry) {
    const routeScreen = page.getByTestId(getScreenTestId(entry.routeName));

    await freezeClock(page);
    await app.launch({records: {...TOUR_RECORDS, ...entry.records}});
    await runSteps(entry, createTourDriver({app, page}));
    await expect(routeScreen).toBeVisible();
    await expect(routeScreen.getByTestId('skeleton')).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
}
