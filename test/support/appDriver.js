// Drives the whole app, through the real navigator and store, as a player and the operating system do.
import {act, cleanupAsync, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '#app/App.js';
import {PREFETCH_DELAY_MS} from '#app/hooks/useFeedSynchronization.js';
import {appStateListeners, backPressListeners} from './systemEvents.js';
import {createTestDevice} from './testDevice.js';

/** Advances the clock, and runs the timers, promises and renders that become due. */
export async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on `device`, after ending any running instance, and returns the device. */
export async function launchApp(device = createTestDevice()) {
    await cleanupAsync();
    render(<App services={device.services} />);
    await advanceTime(0);
    await advanceTime(0);

    return device;
}

export async function finishPrefetch() {
    await advanceTime(PREFETCH_DELAY_MS);
}

/** Fires `eventName` on `element` and waits for the promises and renders that follow. */
export async function dispatchEvent(element, eventName, ...eventArguments) {
    fireEvent(element, eventName, ...eventArguments);
    await advanceTime(0);
}

export async function pressElement(element) {
    await dispatchEvent(element, 'press');
}

export async function pressByRole(role, name) {
    await pressElement(screen.getByRole(role, {name}));
}

export async function pressButton(name) {
    await pressByRole('button', name);
}

export async function pressByTestId(testId) {
    await pressElement(screen.getByTestId(testId));
}

export async function enterText(testId, text) {
    await dispatchEvent(screen.getByTestId(testId), 'changeText', text);
}

export async function selectDropdownOption(dropdownLabel, optionLabel) {
    await pressButton(new RegExp(`^${dropdownLabel}:`));
    await pressByRole('radio', optionLabel);
}

export async function openFromMore(routeName) {
    await pressByTestId('tab-more');
    await pressByTestId(`more-${routeName}`);
}

export async function pullToRefresh(listTestId) {
    act(() => {
        screen.getByTestId(listTestId).props.refreshControl.props.onRefresh();
    });
    await advanceTime(0);
}

export async function setOffline(device, isOffline) {
    device.feedServer.faultMode = isOffline ? 'networkError' : 'none';
    act(() => device.services.connectivity.setState({isOffline}));
    await advanceTime(0);
}

/** @param {'active' | 'background'} appState */
export async function setAppState(appState) {
    AppState.currentState = appState;
    act(() => appStateListeners.forEach((listener) => listener(appState)));
    await advanceTime(0);
}

/** Presses Android's back button. Resolves with false when no listener handles it, which leaves the app. */
export async function pressAndroidBack() {
    let isHandled = false;

    act(() => {
        isHandled = [...backPressListeners].reverse().some((listener) => listener());
    });
    await advanceTime(0);

    return isHandled;
}
