import {createFakeFileSystem} from '#test/fakes/fileSystem.js';
import {checksummedFormat} from '../files/storageFile.js';
import {createJsonFileStorage} from '../jsonFileStorage.js';

const DIRECTORY = '/storage';

describe.each(['ios', 'android'])('JSON file storage on %s', (platform) => {
    let fileSystem;
    let storage;

    function openStorage(copyCount = 2) {
        return createJsonFileStorage({fileSystem, directory: DIRECTORY, copyCount});
    }

    function corruptAllFiles() {
        fileSystem.listFilePaths().forEach(fileSystem.corruptFile);
    }

    async function listCallsDuring(operation) {
        const previousCallCount = fileSystem.listOperations().length;

        await operation();

        return fileSystem
            .listOperations()
            .slice(previousCallCount)
            .map(({name}) => name);
    }

    beforeEach(() => {
        fileSystem = createFakeFileSystem({platform});
        storage = openStorage();
    });

    test('returns null for an absent key', async () => {
        expect(await storage.get('matches')).toBeNull();
    });

    test.each([[{heroName: 'Or’iné 東 🐉', control: '\u0000\u007f\u2028\ud800'}], [[]], [0], [false], ['']])('returns %j after a relaunch', async (value) => {
        await storage.set('record', value);

        expect(await openStorage().get('record')).toEqual(value);
    });

    test('keeps keys apart that differ in URI syntax, case or accents', async () => {
        const keys = ['body:/meta?rank=Epic', 'body:/meta?rank=Mythic', 'a#1', 'a#2', 'a%20b', 'a b', 'A b', '../a', 'São', 'Sa\u0303o', 'a.1', 'a', ''];

        await Promise.all(keys.map((key) => storage.set(key, key)));

        expect(await Promise.all(keys.map(openStorage().get))).toEqual(keys);
    });

    test('stores a key that is longer than a file name', async () => {
        const key = `body:/meta?rank=Mythic&region=${encodeURIComponent('เอเชียตะวันออกเฉียงใต้')}`;

        await storage.set(key, 'rows');

        expect(await openStorage().get(key)).toBe('rows');
    });

    test('runs concurrent operations on one key in call order', async () => {
        const results = await Promise.all([storage.set('key', 1), storage.set('key', 2), storage.get('key'), storage.remove('key'), storage.get('key')]);

        expect(results).toEqual([undefined, undefined, 2, undefined, null]);
    });

    test.each([
        [1, ['/storage/key.2.json', '/storage/key.3.json']],
        [2, ['/storage/key.5.json', '/storage/key.6.json']],
    ])('keeps two generations with copyCount %i', async (copyCount, expectedPaths) => {
        storage = openStorage(copyCount);

        await Promise.all(['first', 'second', 'third'].map((value) => storage.set('key', value)));

        expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
    });

    test('orders generations by number', async () => {
        await fileSystem.mkdir(DIRECTORY);
        await fileSystem.writeFile('/storage/key.10.json', checksummedFormat.encodeFile('new'), 'base64');
        await fileSystem.writeFile('/storage/key.9.json', checksummedFormat.encodeFile('old'), 'base64');

        expect(await storage.get('key')).toBe('new');
    });

    test('lists the keys of this launch and earlier ones, except removed and absent keys', async () => {
        await storage.set('earlier', 1);
        await storage.set('removed', 1);
        storage = openStorage();

        await Promise.all([storage.set('body:/News', 1), storage.remove('removed'), storage.get('absent')]);

        expect(await storage.listKeys()).toEqual(['earlier', 'body:/News']);
    });

    test('ignores foreign files', async () => {
        await fileSystem.mkdir(DIRECTORY);
        await fileSystem.writeFile('/storage/.DS_Store', 'binary');

        expect(await storage.listKeys()).toEqual([]);
    });

    test('reports the bytes of all generations', async () => {
        await storage.set('key', 'value');

        expect(await storage.getSize()).toBe(2 * atob(checksummedFormat.encodeFile('value')).length);
    });

    test('excludes its files from device backups', async () => {
        await storage.set('key', 'value');

        expect(fileSystem.listFilePaths().map(fileSystem.isExcludedFromBackup)).toEqual([true, true]);
    });

    test('lists the directory once per launch and reads one file per key', async () => {
        await Promise.all(['a', 'b', 'c'].map((key) => storage.set(key, key)));

        expect(await listCallsDuring(() => Promise.all(['a', 'b', 'absent'].map(openStorage().get)))).toEqual(['mkdir', 'readDir', 'readFile', 'readFile']);
    });

    test('does not read a value again to replace it', async () => {
        await storage.set('key', 'old');

        expect(await listCallsDuring(() => storage.set('key', 'new'))).toEqual(['writeFile', 'writeFile', 'unlink', 'unlink']);
    });

    test('with one copy, retains the previous valid generation in place of a corrupt one', async () => {
        await openStorage(1).set('key', 'old');
        await openStorage(1).set('key', 'new');
        fileSystem.corruptFile('/storage/key.2.json');

        await openStorage(1).set('key', 'newer');

        expect(fileSystem.listFilePaths()).toEqual(['/storage/key.1.json', '/storage/key.3.json']);
    });

    describe('with damaged files', () => {
        beforeEach(async () => {
            await storage.set('key', 'old');
            await storage.set('key', 'new');
            storage = openStorage();
        });

        test.each([3, 4])('returns the last value when generation %i is corrupt', async (generation) => {
            fileSystem.corruptFile(`/storage/key.${generation}.json`);

            expect(await storage.get('key')).toBe('new');
        });

        test('rejects a read error without falling back', async () => {
            fileSystem.makeFileUnreadable('/storage/key.4.json');

            await expect(storage.get('key')).rejects.toThrow('/storage/key.4.json');
        });

        test('rejects get when no generation is valid', async () => {
            corruptAllFiles();

            await expect(storage.get('key')).rejects.toThrow('No generation of storage key "key"');
        });

        test('refuses to replace files when no generation is valid', async () => {
            corruptAllFiles();

            await expect(storage.set('key', 'newer')).rejects.toThrow('No generation of storage key "key"');
            expect(fileSystem.listFilePaths()).toEqual(['/storage/key.3.json', '/storage/key.4.json']);
        });

        test('accepts a value after the unreadable one is removed', async () => {
            corruptAllFiles();

            await storage.remove('key');
            await storage.set('key', 'newer');

            expect(await openStorage().get('key')).toBe('newer');
        });

        test('removes a key whose file has already been deleted', async () => {
            await storage.get('key');
            await fileSystem.unlink('/storage/key.3.json');

            await storage.remove('key');

            expect(fileSystem.listFilePaths()).toEqual([]);
        });
    });
});
