import {Platform} from 'react-native';
import {createJsonFileStorage} from '#infra/jsonFileStorage.js';
import {createFakeFileSystem} from '../fakes/fileSystem.js';
import {createTestDevice} from './testDevice.js';

/** Returns a test device that stores through the real adapter, over the file-system fake of the platform under test. */
export function createFileDevice() {
    const device = createTestDevice();
    const fileSystem = createFakeFileSystem({platform: Platform.OS});
    const dataDirectory = fileSystem.DocumentDirectoryPath;

    /** Replaces the adapters as a new process does, so that only the files remain. */
    function restartProcess() {
        fileSystem.restartProcess();
        device.services.recordStorage = createJsonFileStorage({fileSystem, directory: `${dataDirectory}/records`, copyCount: 2});
        device.services.cacheStorage = createJsonFileStorage({fileSystem, directory: `${dataDirectory}/feed`, copyCount: 1});
    }

    restartProcess();

    return {...device, fileSystem, dataDirectory, restartProcess};
}
