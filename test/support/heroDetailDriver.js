import {screen, within} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {launchApp, pressByRole, pressByTestId} from './appDriver.js';
import {createTestDevice} from './testDevice.js';

/** Returns a device whose feed serves `bodyByKey` in place of the fixture's bodies. */
export function createDeviceWithBodies(bodyByKey) {
    const device = createTestDevice();

    Object.entries(bodyByKey).forEach(([feedKey, body]) => device.feedServer.bodies.set(feedKey, body));

    return device;
}

/** Launches the app, opens Aldric on the sub-tab `tabName`, and returns the device. */
export async function launchHeroDetail(tabName = 'Overview', device = createTestDevice()) {
    await launchApp(device);
    await pressByTestId('tab-heroes');
    await pressByTestId('hero-tile-aldric');
    await pressByRole(TAB_ROLE, tabName);

    return device;
}

export function getQueriesWithin(testId) {
    return within(screen.getByTestId(testId));
}
