import {getSettings, subscribeToSettings} from '../previewSettings.js';

const NETWORK_EVENTS = ['online', 'offline'];

function isOffline() {
    return getSettings().isOffline || !navigator.onLine;
}

/** @type {import('#core/ports.js').Connectivity} */
export const browserConnectivity = {
    subscribeToChanges(listener) {
        let wasOffline = null;

        function reportChange() {
            if (isOffline() !== wasOffline) {
                wasOffline = isOffline();
                listener({isOffline: wasOffline, isMetered: false});
            }
        }

        const unsubscribeFromSettings = subscribeToSettings(reportChange);
        NETWORK_EVENTS.forEach((eventName) => window.addEventListener(eventName, reportChange));
        reportChange();

        return () => {
            unsubscribeFromSettings();
            NETWORK_EVENTS.forEach((eventName) => window.removeEventListener(eventName, reportChange));
        };
    },
};
