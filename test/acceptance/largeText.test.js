import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE, MAX_SCORE_FONT_SCALE} from '#app/theme/typography.js';
import {getQueriesWithin} from '#test/support/heroDetailDriver.js';
import {TOUR_ENTRIES} from '#test/support/routeTour.js';
import {launchTourEntry} from '#test/support/tourDriver.js';

function launchWithLargeText(title, width = 320) {
    const dimensions = {width, height: 568, scale: 2, fontScale: 1.3};

    Dimensions.set({window: dimensions, screen: dimensions});

    return launchTourEntry(TOUR_ENTRIES.find((entry) => entry.title === title));
}

describe.each([
    ['HeroDetail', 'hero-header'],
    ['Compare', 'compare-first-hero'],
])('the hero name on %s', (title, testId) => {
    test.each([
        [320, MAX_COLUMN_FONT_SCALE],
        [360, MAX_FONT_SCALE],
    ])('in a window %d points wide follows the font scale up to %d', async (width, expectedFontScale) => {
        await launchWithLargeText(title, width);

        expect(getQueriesWithin(testId).getByText('Aldric')).toHaveProp('maxFontSizeMultiplier', expectedFontScale);
    });
});

test('the countdown has the font scale limit of a score', async () => {
    await launchWithLargeText('QuizPlay');

    expect(getQueriesWithin('quiz-timer').getByText('20')).toHaveProp('maxFontSizeMultiplier', MAX_SCORE_FONT_SCALE);
});

test('the quiz result has the font scale limit of a score', async () => {
    await launchWithLargeText('QuizResult');

    expect(screen.getByTestId('quiz-score')).toHaveProp('maxFontSizeMultiplier', MAX_SCORE_FONT_SCALE);
});
