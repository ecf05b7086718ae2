import {act, screen} from '@testing-library/react-native';
import {Animated} from 'react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {advanceTime, pressButton, pressByRole} from '#test/support/appDriver.js';
import {dragElement} from '#test/support/dragElement.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {createDeviceWithMatches, launchAtRoute, swipeRowOpen} from '#test/support/matchLogDriver.js';

const ROW_TEST_ID = 'hero-stats-row-aldric';

function countOpenRows() {
    return screen.queryAllByRole('button', {name: 'Delete'}).length;
}

beforeEach(async () => {
    await launchAtRoute('MyHeroStats', await createDeviceWithMatches(createMatches([{}, {heroId: 'brumm', heroName: 'Brumm'}])));
});

test.each([
    ['vertical', {deltaY: -180}],
    ['diagonal', {deltaX: -120, deltaY: -120}],
    ['rightward', {deltaX: 180}],
])('a closed row does not claim a %s drag', async (_, delta) => {
    expect(await dragElement(screen.getByTestId(ROW_TEST_ID), delta)).toBe(false);
});

test.each([
    [-40, 0],
    [-180, 1],
])('a drag by %i points leaves %i rows open', async (deltaX, expectedCount) => {
    await dragElement(screen.getByTestId(ROW_TEST_ID), {deltaX});

    expect(countOpenRows()).toBe(expectedCount);
});

test('a swipe that the native list cancels leaves the row closed', async () => {
    await dragElement(screen.getByTestId(ROW_TEST_ID), {deltaX: -180, isCancelled: true});

    expect(countOpenRows()).toBe(0);
});

test('a rightward swipe closes an open row', async () => {
    await swipeRowOpen(ROW_TEST_ID);

    await dragElement(screen.getByTestId(ROW_TEST_ID), {deltaX: 180});

    expect(countOpenRows()).toBe(0);
});

test('an open row settles after a drag that starts and ends between two renders', async () => {
    await swipeRowOpen(ROW_TEST_ID);
    const timingSpy = jest.spyOn(Animated, 'timing');

    // The outer `act` defers every render until the drag has ended.
    await act(() => dragElement(screen.getByTestId(ROW_TEST_ID), {deltaX: 40}));

    expect(timingSpy).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({toValue: -144}));
});

test('a tap closes an open row', async () => {
    await swipeRowOpen(ROW_TEST_ID);

    await pressButton('Hide actions');
    await advanceTime(300);

    expect(countOpenRows()).toBe(0);
});

test('opening a row closes the other', async () => {
    await swipeRowOpen(ROW_TEST_ID);
    await swipeRowOpen('hero-stats-row-brumm');

    expect(countOpenRows()).toBe(1);
});

test('switching the tab closes the open row', async () => {
    await swipeRowOpen(ROW_TEST_ID);

    await pressByRole(TAB_ROLE, 'Matches');
    await pressByRole(TAB_ROLE, 'Heroes');

    expect(await dragElement(screen.getByTestId(ROW_TEST_ID), {deltaX: 180})).toBe(false);
});

test('the list scrolls again after a swipe', async () => {
    await swipeRowOpen(ROW_TEST_ID);

    expect(screen.getByTestId('match-log-list')).toHaveProp('scrollEnabled', true);
});
