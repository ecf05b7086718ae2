// Each test runs the real thunks or screens over the real storage adapter, then reads the files as a new process does.
import {screen} from '@testing-library/react-native';
import {importBackup} from '#app/store/backup/backupThunks.js';
import {createStore} from '#app/store/createStore.js';
import {deleteMatches, saveMatch} from '#app/store/matches/matchThunks.js';
import {selectRecordValue} from '#app/store/records/recordsSlice.js';
import {loadRecord} from '#app/store/records/recordThunks.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {advanceTime, finishPrefetch, pressButton, pressByTestId} from '#test/support/appDriver.js';
import {createBackupText} from '#test/support/backupFixtures.js';
import {createFileDevice} from '#test/support/fileDevice.js';
import {createMatches, createMatchId} from '#test/support/matchFixtures.js';
import {importBackupText, launchAtRoute, logMatch} from '#test/support/matchLogDriver.js';

const [FIRST_MATCH, SECOND_MATCH, IMPORTED_MATCH] = createMatches([{kills: 1}, {kills: 2}, {kills: 3}]);
const SAVED_MATCHES = [FIRST_MATCH, SECOND_MATCH];
const NEW_FIELDS = {heroId: 'aldric', heroName: 'Aldric', result: 'win', kills: 5, deaths: 2, assists: 7, lane: 'Roam', playedOn: '2027-01-09'};
const NEW_MATCH = expect.objectContaining(NEW_FIELDS);
const BACKUP_TEXT = createBackupText({matches: [SECOND_MATCH, IMPORTED_MATCH]});

async function createDevice(matches = SAVED_MATCHES) {
    const device = createFileDevice();

    if (matches.length > 0) {
        await device.seedRecord(matchLogRecord, matches);
    }

    device.services.documentPicker.textToImport = BACKUP_TEXT;
    device.restartProcess();

    return device;
}

async function readMatchesAfterRestart(device) {
    device.restartProcess();

    const store = createStore(device.services);

    expect(await store.dispatch(loadRecord(matchLogRecord))).toBe('ready');

    return selectRecordValue(store.getState(), matchLogRecord);
}

/** Returns the paths of the match log's files, oldest first. */
function listLogPaths({fileSystem}) {
    return fileSystem.listFilePaths().filter((path) => path.includes('/records/matches.'));
}

/** Dispatches `thunk` once for each file operation at which the process can die. Resolves with the device of each run. */
async function interruptAtEachOperation(initialMatches, thunk) {
    const devices = [];

    while (devices.at(-1)?.fileSystem.hasProcessDied() ?? true) {
        const device = await createDevice(initialMatches);

        device.fileSystem.killProcessAfter(devices.length);
        await createStore(device.services).dispatch(thunk);
        devices.push(device);
    }

    return devices;
}

describe.each([
    ['the first save', [], saveMatch(createMatchId(9), NEW_FIELDS), [NEW_MATCH]],
    ['a save', SAVED_MATCHES, saveMatch(createMatchId(9), NEW_FIELDS), [...SAVED_MATCHES, NEW_MATCH]],
    ['an edit', SAVED_MATCHES, saveMatch(SECOND_MATCH.id, NEW_FIELDS), [FIRST_MATCH, NEW_MATCH]],
    ['a deletion', SAVED_MATCHES, deleteMatches([FIRST_MATCH.id]), [SECOND_MATCH]],
    ['an import', SAVED_MATCHES, importBackup(), [...SAVED_MATCHES, IMPORTED_MATCH]],
])('process death at each step of %s', (_, initialMatches, thunk, expectedMatches) => {
    test('leaves the whole previous log or the whole new log', async () => {
        const logs = await Promise.all((await interruptAtEachOperation(initialMatches, thunk)).map(readMatchesAfterRestart));

        expect([logs[0], logs.at(-1)]).toEqual([initialMatches, expectedMatches]);
        logs.forEach((matches) => expect([logs[0], logs.at(-1)]).toContainEqual(matches));
    });

    test('leaves a log that the next save extends', async () => {
        for (const device of await interruptAtEachOperation(initialMatches, thunk)) {
            const recoveredMatches = await readMatchesAfterRestart(device);

            await createStore(device.services).dispatch(saveMatch(createMatchId(10), NEW_FIELDS));

            expect(await readMatchesAfterRestart(device)).toEqual([...recoveredMatches, NEW_MATCH]);
        }
    });
});

describe('a save on a full disk', () => {
    let device;

    beforeEach(async () => {
        device = await launchAtRoute('MyHeroStats', await createDevice());
        device.fileSystem.setDiskFull(true);
        await logMatch();
    });

    test('keeps the input in the form and says so', () => {
        expect(screen.getByTestId('save-failure')).toHaveTextContent(/isn’t saved yet.*Free up some storage/);
        expect(screen.getByTestId('match-hero-field')).toHaveTextContent('Aldric');
        expect(screen.getByTestId('kills-input')).toHaveDisplayValue('5');
    });

    test('keeps the saved matches', async () => {
        expect(await readMatchesAfterRestart(device)).toEqual(SAVED_MATCHES);
    });

    test('succeeds when it is repeated with free space', async () => {
        device.fileSystem.setDiskFull(false);

        await pressButton('Save');

        expect(await readMatchesAfterRestart(device)).toEqual([...SAVED_MATCHES, NEW_MATCH]);
    });
});

test('two saves and an import at once keep every match', async () => {
    const device = await createDevice();
    const {dispatch} = createStore(device.services);

    await Promise.all([dispatch(saveMatch(createMatchId(8), NEW_FIELDS)), dispatch(importBackup()), dispatch(saveMatch(createMatchId(9), NEW_FIELDS))]);

    const matches = await readMatchesAfterRestart(device);
    expect(matches.map((match) => match.id).sort()).toEqual([0, 1, 2, 8, 9].map(createMatchId));
});

test('a save before the log has loaded keeps the saved matches', async () => {
    const device = await createDevice();
    const {readFile} = device.fileSystem;
    device.fileSystem.readFile = (...readArguments) => new Promise((resolve) => setTimeout(resolve, 1000, readFile(...readArguments)));
    const {dispatch} = createStore(device.services);
    dispatch(loadRecord(matchLogRecord));

    const savePromise = dispatch(saveMatch(createMatchId(9), NEW_FIELDS));
    await advanceTime(1000);

    expect(await savePromise).toBe('saved');
    device.fileSystem.readFile = readFile;
    expect(await readMatchesAfterRestart(device)).toEqual([...SAVED_MATCHES, NEW_MATCH]);
});

test('a corrupt newest file does not lose the match that was saved last', async () => {
    const device = await launchAtRoute('MyHeroStats', await createDevice());
    await logMatch();

    device.fileSystem.corruptFile(listLogPaths(device).at(-1));

    expect(await readMatchesAfterRestart(device)).toEqual([...SAVED_MATCHES, NEW_MATCH]);
});

test.each([
    ['"kills":1', '"kilxs":1'],
    ['"kills":1', '"kills":9'],
    ['"schemaVersion":1', '"schemaVersion":3'],
])('a newest file in which %s became %s loses no match', async (originalText, corruptText) => {
    const device = await createDevice();
    const path = listLogPaths(device).at(-1);
    const text = atob(await device.fileSystem.readFile(path, 'base64'));

    await device.fileSystem.writeFile(path, btoa(text.replace(originalText, corruptText)), 'base64');

    expect(text).toContain(originalText);
    expect(await readMatchesAfterRestart(device)).toEqual(SAVED_MATCHES);
});

test.each(['corruptFile', 'makeFileUnreadable'])('after %s on every copy, neither a save nor an import changes a file', async (faultName) => {
    const device = await createDevice();
    const {dispatch} = createStore(device.services);
    const listChanges = () => device.fileSystem.listOperations().filter(({name}) => name === 'writeFile' || name === 'unlink');
    const initialChanges = listChanges();
    listLogPaths(device).forEach(device.fileSystem[faultName]);

    expect(await dispatch(saveMatch(createMatchId(9), NEW_FIELDS))).toBe('unreadable');
    expect(await dispatch(importBackup())).toMatchObject({status: 'blocked'});
    expect(listChanges()).toEqual(initialChanges);
});

test('clearing the cache keeps the saved matches', async () => {
    const device = await launchAtRoute('Settings', await createDevice());
    await finishPrefetch();

    await pressByTestId('clear-cache-button');
    await pressByTestId('confirm-button');

    expect(screen.getByText('Cache cleared')).toBeOnTheScreen();
    expect(await readMatchesAfterRestart(device)).toEqual(SAVED_MATCHES);
});

test('importing the same backup twice neither loses nor duplicates a match', async () => {
    const device = await launchAtRoute('Settings', await createDevice());

    await importBackupText(device, BACKUP_TEXT);
    await importBackupText(device, BACKUP_TEXT);

    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
    expect(await readMatchesAfterRestart(device)).toEqual([...SAVED_MATCHES, IMPORTED_MATCH]);
});
