import {ActionFooter} from '#app/components/layout/ActionFooter.js';
import {STACK_ROUTES} from '#app/navigation/routeTable.js';
import {PickerFooter} from '#app/screens/heroPicker/PickerFooter.js';
import {AddMatchButton} from '#app/screens/matchLog/AddMatchButton.js';
import {getQueriesWithin} from '#test/support/heroDetailDriver.js';
import {getScreenTestId, ROUTE_ENTRIES} from '#test/support/routeTour.js';
import {launchTourEntry} from '#test/support/tourDriver.js';

const BOTTOM_CONTROLS = [ActionFooter, AddMatchButton, PickerFooter];

test.each(STACK_ROUTES)('$name has a toastOffset exactly when it has a footer or a floating button', async ({name, toastOffset = 0}) => {
    await launchTourEntry(ROUTE_ENTRIES.find((entry) => entry.routeName === name));

    const routeScreen = getQueriesWithin(getScreenTestId(name));
    const hasBottomControl = BOTTOM_CONTROLS.some((component) => routeScreen.UNSAFE_queryByType(component) !== null);

    expect(toastOffset > 0).toBe(hasBottomControl);
});
