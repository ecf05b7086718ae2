import {AppState, BackHandler} from 'react-native';

export const appStateListeners = new Set();
export const backPressListeners = new Set();

function createSubscribeFunction(listeners) {
    return (eventName, listener) => {
        listeners.add(listener);

        return {remove: () => listeners.delete(listener)};
    };
}

/** Collects the app's AppState and BackHandler listeners, so that tests can send them events. */
export function captureSystemEvents() {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation(createSubscribeFunction(appStateListeners));
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(createSubscribeFunction(backPressListeners));
}
