import {createFakeFileSystem} from '#test/fakes/fileSystem.js';
import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {createJsonFileStorage} from '../jsonFileStorage.js';

const CONFIGURATIONS = ['ios', 'android'].flatMap((platform) => [1, 2].map((copyCount) => ({platform, copyCount})));

describe.each(CONFIGURATIONS)('JSON file storage on $platform with copyCount $copyCount', ({platform, copyCount}) => {
    let fileSystem;

    function openStorage() {
        return createJsonFileStorage({fileSystem, directory: '/storage', copyCount});
    }

    /** Launches, runs `operation` in a process that dies after `operationCount` file-system calls, relaunches and reads the key. */
    async function runUntilDeath(operationCount, operation) {
        fileSystem.killProcessAfter(operationCount);

        const [{status}] = await Promise.allSettled([operation(openStorage())]);
        const hasDied = fileSystem.hasProcessDied();

        fileSystem.restartProcess();

        return {hasDied, isAcknowledged: status === 'fulfilled', value: await openStorage().get('key')};
    }

    /** Returns the distinct values that a relaunch finds, in order, as the process dies at each step of `operation`. */
    async function listValuesAfterDeath(earlierValues, operation) {
        const results = [];

        do {
            fileSystem = createFakeFileSystem({platform});

            for (const value of earlierValues) {
                await openStorage().set('key', value);
            }

            results.push(await runUntilDeath(results.length, operation));
        } while (results.at(-1).hasDied);

        return results.map(({value}) => value).filter((value, index, values) => index === 0 || value !== values[index - 1]);
    }

    beforeEach(() => {
        fileSystem = createFakeFileSystem({platform});
    });

    describe('process death', () => {
        test('during the first write leaves no value or the new one', async () => {
            expect(await listValuesAfterDeath([], (storage) => storage.set('key', 'new'))).toEqual([null, 'new']);
        });

        test('during two consecutive first writes leaves the key absent', async () => {
            // A launch calls mkdir and readDir before its first writeFile.
            await runUntilDeath(2, (storage) => storage.set('key', 'first'));
            await runUntilDeath(2, (storage) => storage.set('key', 'second'));

            expect(await openStorage().listKeys()).toEqual([]);
        });

        test('during a later write leaves the previous value or the new one', async () => {
            expect(await listValuesAfterDeath(['oldest', 'previous'], (storage) => storage.set('key', 'new'))).toEqual(['previous', 'new']);
        });

        test('during the write of a number never leaves its leading digits', async () => {
            expect(await listValuesAfterDeath([111111], (storage) => storage.set('key', 222222))).toEqual([111111, 222222]);
        });

        test('during remove never restores an earlier value', async () => {
            expect(await listValuesAfterDeath(['oldest', 'previous'], (storage) => storage.remove('key'))).toEqual(['previous', null]);
        });

        test('in 500 consecutive launches loses no acknowledged write', async () => {
            const randomSource = createSeededRandomSource(1);
            let previousValue = null;

            for (let launchIndex = 0; launchIndex < 500; launchIndex++) {
                const newValue = `value ${launchIndex}`;
                const {isAcknowledged, value} = await runUntilDeath(randomSource.getInteger(16), (storage) => storage.set('key', newValue));

                expect(isAcknowledged ? [newValue] : [previousValue, newValue]).toContain(value);
                previousValue = value;
            }
        });
    });

    describe('a full disk', () => {
        test('rejects the write and keeps the previous value', async () => {
            await openStorage().set('key', 'previous');
            fileSystem.setDiskFull(true);

            await expect(openStorage().set('key', 'new')).rejects.toThrow();
            expect(await openStorage().get('key')).toBe('previous');
        });

        test('at the last copy leaves no file of the rejected write', async () => {
            const {writeFile} = fileSystem;

            fileSystem.writeFile = (path, ...parameters) => {
                fileSystem.setDiskFull(path.endsWith(`.${copyCount}.json`));

                return writeFile(path, ...parameters);
            };

            await expect(openStorage().set('key', 'new')).rejects.toThrow();
            expect(fileSystem.listFilePaths()).toEqual([]);
        });

        test('at the first launch does not prevent a write once space is free', async () => {
            const storage = openStorage();

            fileSystem.setDiskFull(true);
            await expect(storage.set('key', 'first')).rejects.toThrow();
            fileSystem.setDiskFull(false);
            await storage.set('key', 'second');

            expect(await openStorage().get('key')).toBe('second');
        });
    });
});
