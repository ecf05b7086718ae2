// The panel and the app are separate documents of one origin. localStorage shares the settings between them and keeps them across reloads.

const STORAGE_KEY = 'lanecall-preview-settings';
const DEFAULT_SETTINGS = {isOffline: false, adResult: 'load', clockOffsetMs: 0};

/** @returns {{isOffline: boolean, adResult: 'load' | 'fail', clockOffsetMs: number}} */
export function getSettings() {
    return {...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY))};
}

export function updateSettings(changes) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({...getSettings(), ...changes}));

    // The browser sends this event to the other documents only.
    window.dispatchEvent(new StorageEvent('storage', {key: STORAGE_KEY}));
}

/** Calls `listener` after each change. Returns the unsubscribe function. */
export function subscribeToSettings(listener) {
    window.addEventListener('storage', listener);

    return () => window.removeEventListener('storage', listener);
}
