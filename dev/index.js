// The entry point of debug builds on a phone: real adapters, the stand-in feed of `npm run dev`, and the fake ad banner.
import {AppRegistry, DevSettings, TurboModuleRegistry} from 'react-native';
import {App} from '#app/App.js';
import {createDeviceServices} from '#app/composition/createDeviceServices.js';
import appConfig from '../app.json';
import {createFakeAdBanner} from './FakeAdBanner.js';

const FEED_PORT = 4000;

/** The feed runs on the computer that serves the bundle. A bundle that is embedded in the app has a file URL and no host. */
function getFeedUrl() {
    const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    const metroHost = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';

    return `http://${metroHost}:${FEED_PORT}`;
}

/** Adds a developer menu item that switches the ad between loading and failing, and returns the result source for `createFakeAdBanner`. */
function addAdResultMenuItem() {
    const listeners = new Set();
    let result = 'load';

    DevSettings.addMenuItem('Toggle ad result', () => {
        result = result === 'load' ? 'fail' : 'load';
        listeners.forEach((listener) => listener());
    });

    function subscribeToChanges(listener) {
        listeners.add(listener);

        return () => listeners.delete(listener);
    }

    return {getResult: () => result, subscribeToChanges};
}

const services = createDeviceServices({feedUrl: getFeedUrl(), AdBanner: createFakeAdBanner(addAdResultMenuItem())});

function DebugApp() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => DebugApp);
