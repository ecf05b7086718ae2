function getConnectionState({type, details}) {
    return {
        // `isConnected` is also false for the type 'unknown', which is not evidence of being offline.
        isOffline: type === 'none',
        // A connection of unknown cost counts as metered, so that it starts no large download.
        isMetered: details?.isConnectionExpensive ?? true,
    };
}

/**
 * @param {{netInfo: typeof import('@react-native-community/netinfo').default}} options
 * @returns {import('#core/ports.js').Connectivity}
 */
export function createConnectivity({netInfo}) {
    // By default NetInfo polls a third-party host to test reachability.
    netInfo.configure({reachabilityShouldRun: () => false});

    function subscribeToChanges(listener) {
        let previousState = null;
        let isSubscribed = true;

        // NetInfo also reports changes of signal strength, and can deliver the initial state after the listener is removed.
        const removeListener = netInfo.addEventListener((netInfoState) => {
            const state = getConnectionState(netInfoState);

            if (isSubscribed && (state.isOffline !== previousState?.isOffline || state.isMetered !== previousState?.isMetered)) {
                previousState = state;
                listener(state);
            }
        });

        return () => {
            isSubscribed = false;
            removeListener();
        };
    }

    return {subscribeToChanges};
}
