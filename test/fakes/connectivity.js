/** @returns {import('#core/ports.js').Connectivity} It starts online and unmetered; tests call `setState`. */
export function createFakeConnectivity() {
    const listeners = new Set();
    let state = {isOffline: false, isMetered: false};

    return {
        subscribeToChanges(listener) {
            listeners.add(listener);
            listener(state);

            return () => listeners.delete(listener);
        },
        setState(changes) {
            state = {...state, ...changes};
            listeners.forEach((listener) => listener(state));
        },
    };
}
