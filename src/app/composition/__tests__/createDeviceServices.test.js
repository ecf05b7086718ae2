import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import fileSystem from 'react-native-fs';
import {DialogDatePicker} from '#infra/device/DialogDatePicker.js';
import {InlineDatePicker} from '#infra/device/InlineDatePicker.js';
import {createDeviceServices} from '../createDeviceServices.js';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => require('#test/fakes/fileSystem.js').createFakeFileSystem({platform: require('react-native').Platform.OS}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const DATA_DIRECTORY = Platform.select({ios: '/container/Library/Application Support', android: '/data/files'});
const IMAGE_PATH = '/media/aaaaaaaaaaaaaaaa.jpg';

let services;

beforeEach(async () => {
    await Promise.all(fileSystem.listFilePaths().map((path) => fileSystem.unlink(path)));
    services = createDeviceServices({feedUrl: 'https://feed.example', AdBanner: () => null});
});

test('writes two copies of a record to the persistent directory', async () => {
    await services.recordStorage.set('matches', []);

    expect(fileSystem.listFilePaths()).toEqual([`${DATA_DIRECTORY}/records/matches.1.json`, `${DATA_DIRECTORY}/records/matches.2.json`]);
});

test('writes one copy of a cache entry to a separate directory', async () => {
    await services.cacheStorage.set('news', []);

    expect(fileSystem.listFilePaths()).toEqual([`${DATA_DIRECTORY}/feed/news.1.json`]);
});

test('downloads images from feedUrl', async () => {
    fileSystem.setDownloadHandler((url) => ({content: `image at ${url}`}));

    await services.mediaCache.downloadImage(IMAGE_PATH);

    expect(await fileSystem.readFile(DATA_DIRECTORY + IMAGE_PATH)).toBe(`image at https://feed.example${IMAGE_PATH}`);
});

test('generates version 4 UUIDs', () => {
    expect(services.idGenerator.generateId()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
});

test("provides the platform's date picker", () => {
    expect(services.DatePicker).toBe(Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker);
});

test('provides a web view without safe-browsing lookups', () => {
    render(<services.WebView testID="article" />);

    expect(screen.getByTestId('article')).toHaveProp('fraudulentWebsiteWarningEnabled', false);
});
