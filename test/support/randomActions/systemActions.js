// What the operating system, the network and the feed can do at any moment.
import {Platform} from 'react-native';
import {sampleItem} from '#core/random/sampling.js';
import {advanceTime, launchApp, setAppState, setOffline} from '../appDriver.js';
import {sendAndroidBack, sendHostEvent} from '../hostTree.js';
import {expectLoadingToEnd, listLoadingStates} from './loadingStates.js';

export const FAULT_MODES = ['notModified', 'delay', 'timeout', 'stalledBody', 'serverError', 'empty', 'truncated', 'malformed'];

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [60_000, 7 * HOUR_MS, 7 * HOUR_MS, 40 * 24 * HOUR_MS, -30 * HOUR_MS];
const WAIT_DURATIONS_MS = [100, 1000, 3000];

async function suspendApp(clockOffsetMs) {
    await setAppState('background');
    jest.setSystemTime(Date.now() + clockOffsetMs);
    await setAppState('active');
}

/** The native stack reports a completed iOS swipe, or one that the route prevented. */
function listBackActions({nodes, overlay}) {
    if (Platform.OS === 'android') {
        return [{description: 'Android back', weight: 6, run: sendAndroidBack}];
    }

    const stackScreen = nodes.findLast((node) => node.props.onDismissed);
    const isOnTab = nodes.some((node) => node.props.testID === 'tab-meta');
    const handlerName = stackScreen.props.preventNativeDismiss ? 'onNativeDismissCancelled' : 'onDismissed';
    const swipeBack = () => sendHostEvent(stackScreen, handlerName, {nativeEvent: {dismissCount: 1}});

    return overlay || isOnTab ? [] : [{description: 'swipe back', weight: 6, run: swipeBack}];
}

/** The fault modes take turns, so that a run of any seed uses all of them. */
function createFaultAction(runState) {
    const faultMode = FAULT_MODES[runState.faultCount % FAULT_MODES.length];

    function startFault() {
        runState.faultCount++;
        runState.device.feedServer.faultMode = faultMode;
    }

    return {description: `set the feed to ${faultMode}`, weight: 4, run: startFault};
}

export function listSystemActions(screenState, runState) {
    const {device, randomSource} = runState;
    const clockOffsetMs = sampleItem(CLOCK_OFFSETS_MS, randomSource);
    const waitDurationMs = sampleItem(WAIT_DURATIONS_MS, randomSource);

    return [
        ...listBackActions(screenState),
        createFaultAction(runState),
        {description: 'go offline', weight: 0.7, run: () => setOffline(device, true)},
        {description: 'go online with a working feed', weight: device.feedServer.faultMode === 'none' ? 0 : 5, run: () => setOffline(device, false)},
        {description: `wait ${waitDurationMs} ms`, weight: 3, run: () => advanceTime(waitDurationMs)},
        {description: `move the clock by ${clockOffsetMs} ms`, weight: 1, run: () => jest.setSystemTime(Date.now() + clockOffsetMs)},
        {description: `move the clock by ${clockOffsetMs} ms in the background`, weight: 3, run: () => suspendApp(clockOffsetMs)},
        {description: 'relaunch', weight: 1.2, run: () => launchApp(device)},
        {description: 'wait for the loading states to end', weight: listLoadingStates(screenState).length > 0 ? 30 : 0, run: () => expectLoadingToEnd(device)},
    ];
}
