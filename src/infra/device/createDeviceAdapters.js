import netInfo from '@react-native-community/netinfo';
import * as picker from '@react-native-documents/picker';
import {Platform} from 'react-native';
import fileSystem from 'react-native-fs';
import uuid from 'react-native-uuid';
import {createConnectivity} from '../connectivity.js';
import {createDocumentPicker} from '../documentPicker.js';
import {createJsonFileStorage} from '../jsonFileStorage.js';
import {createMediaCache} from '../mediaCache.js';
import {DeviceWebView} from './DeviceWebView.js';
import {DialogDatePicker} from './DialogDatePicker.js';
import {InlineDatePicker} from './InlineDatePicker.js';

/**
 * Returns the services that are backed by native modules.
 *
 * @param {{resolveUrl: (path: string) => string, clock: import('#core/ports.js').Clock}} options
 */
export function createDeviceAdapters({resolveUrl, clock}) {
    // The caches also live here: the system may empty its own cache directory, which would break offline use.
    const dataDirectory = Platform.select({ios: `${fileSystem.LibraryDirectoryPath}/Application Support`, android: fileSystem.DocumentDirectoryPath});

    return {
        recordStorage: createJsonFileStorage({fileSystem, directory: `${dataDirectory}/records`, copyCount: 2}),
        cacheStorage: createJsonFileStorage({fileSystem, directory: `${dataDirectory}/feed`, copyCount: 1}),
        mediaCache: createMediaCache({fileSystem, directory: `${dataDirectory}/media`, resolveUrl, clock}),
        connectivity: createConnectivity({netInfo}),
        documentPicker: createDocumentPicker({picker, fileSystem, platform: Platform.OS}),
        idGenerator: {generateId: () => uuid.v4()},
        WebView: DeviceWebView,
        DatePicker: Platform.select({ios: InlineDatePicker, android: DialogDatePicker}),
    };
}
