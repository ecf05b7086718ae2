// The entry point of release builds. Debug builds load dev/index.js.
import {AppRegistry} from 'react-native';
import {App} from '#app/App.js';
import {BlankAdBanner} from '#app/components/BlankAdBanner.js';
import {createDeviceServices} from '#app/composition/createDeviceServices.js';
import appConfig from './app.json';

const services = createDeviceServices({feedUrl: appConfig.feedUrl, AdBanner: BlankAdBanner});

function ReleaseApp() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => ReleaseApp);
