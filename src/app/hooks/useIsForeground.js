import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(onChange) {
    const subscription = AppState.addEventListener('change', onChange);

    return () => subscription.remove();
}

/** The state is `unknown` or null early in a launch, which counts as the foreground. */
function getIsForeground() {
    return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsForeground() {
    return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
