import {screen} from '@testing-library/react-native';
import {MAX_BACKUP_BYTES} from '#core/backup/backupFile.js';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {quizScoresRecord} from '#core/quiz/quizScoresRecord.js';
import {pressButton, pressByTestId} from '#test/support/appDriver.js';
import {createBackupText, createQuizScore} from '#test/support/backupFixtures.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {importBackupText, launchAtRoute} from '#test/support/matchLogDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const DEFINITIONS = [matchLogRecord, quizScoresRecord, starredHeroesRecord];
const VALUE_BY_KEY = {matches: createMatches([{}, {}]), quizScores: [createQuizScore()], starredHeroes: ['brumm']};
const BACKUP_TEXT = createBackupText(VALUE_BY_KEY);

let device;
let documentPicker;
let recordStorage;

function expectOutcome(title, message) {
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
}

beforeEach(() => {
    device = createTestDevice();
    ({documentPicker, recordStorage} = device.services);
});

describe('export', () => {
    async function runExport() {
        await launchAtRoute('Settings', device);
        await pressByTestId('export-backup-button');
    }

    beforeEach(() => Promise.all(DEFINITIONS.map((definition) => device.seedRecord(definition, VALUE_BY_KEY[definition.key]))));

    test('reports what the file holds', async () => {
        await runExport();

        expectOutcome('Backup saved', 'It has 2 matches, 1 quiz score and 1 starred hero.');
    });

    test('gives a file that restores every record on another phone', async () => {
        await runExport();
        const newDevice = await launchAtRoute('Settings');

        await importBackupText(newDevice, documentPicker.exportedFiles[0].text);

        expect(await Promise.all(DEFINITIONS.map(newDevice.readRecord))).toEqual(Object.values(VALUE_BY_KEY));
    });

    test('reports a failed write', async () => {
        jest.spyOn(documentPicker, 'exportJson').mockRejectedValue(new Error('ENOSPC'));

        await runExport();

        expectOutcome('No backup was saved', /couldn’t be written/);
    });

    test('reports nothing when the dialog is cancelled', async () => {
        jest.spyOn(documentPicker, 'exportJson').mockResolvedValue({status: 'cancelled'});

        await runExport();

        expect(screen.queryByTestId('backup-outcome')).not.toBeOnTheScreen();
    });

    test('stops at an unreadable record and names it', async () => {
        recordStorage.textByKey.set(matchLogRecord.key, '{');

        await runExport();

        expectOutcome('No backup was saved', 'Your match log can’t be opened.');
        expect(documentPicker.exportedFiles).toEqual([]);
    });

    test('omits an unreadable record on request, and says so', async () => {
        recordStorage.textByKey.set(matchLogRecord.key, '{');
        await runExport();

        await pressButton('Export the rest');

        expectOutcome('Backup saved without your match log', 'It has 1 quiz score and 1 starred hero.');
        expect(Object.keys(JSON.parse(documentPicker.exportedFiles[0].text).records)).toEqual(['quizScores', 'starredHeroes']);
    });
});

describe('import', () => {
    async function runImport(text) {
        await launchAtRoute('Settings', device);
        await importBackupText(device, text);
    }

    test('reports what it added and updated', async () => {
        await device.seedRecord(matchLogRecord, createMatches([{updatedAt: '2027-01-01T00:00:00.000Z'}]));

        await runImport(BACKUP_TEXT);

        expectOutcome('Backup imported', 'Added 1 match, 1 quiz score and 1 starred hero. Updated 1 match.');
    });

    test.each([
        [/is empty/, ''],
        [/cut off/, BACKUP_TEXT.slice(0, 200)],
        [/isn’t a Lanecall backup/, '[]'],
        [/newer version/, createBackupText(VALUE_BY_KEY, {formatVersion: 2})],
        [/In match 2, “kills” must be a whole number from 0 to 99/, createBackupText({...VALUE_BY_KEY, matches: createMatches([{}, {kills: 120}])})],
        [/Its starred heroes can’t be read/, createBackupText({...VALUE_BY_KEY, starredHeroes: 'brumm'})],
        [/larger than the 20 MB limit/, BACKUP_TEXT.padEnd(MAX_BACKUP_BYTES + 1)],
    ])('writes nothing and reports %s', async (expectedMessage, text) => {
        await runImport(text);

        expectOutcome('Nothing was imported', expectedMessage);
        expect(await recordStorage.listKeys()).toEqual([]);
    });

    test.each([
        [new Error('EIO'), /couldn’t be read/],
        [new URIError('URI malformed'), /isn’t UTF-8/],
    ])('reports the read failure %p', async (error, expectedMessage) => {
        jest.spyOn(documentPicker, 'importText').mockRejectedValue(error);

        await runImport(BACKUP_TEXT);

        expectOutcome('Nothing was imported', expectedMessage);
    });

    test('reports nothing when the dialog is cancelled', async () => {
        await runImport(null);

        expect(screen.queryByTestId('backup-outcome')).not.toBeOnTheScreen();
    });

    test('writes nothing when a record on the phone is unreadable', async () => {
        recordStorage.textByKey.set(quizScoresRecord.key, '{');

        await runImport(BACKUP_TEXT);

        expectOutcome('Nothing was imported', /quiz scores on this phone can’t be opened/);
        expect([...recordStorage.textByKey]).toEqual([[quizScoresRecord.key, '{']]);
    });

    test('reports that nothing was imported on a full disk', async () => {
        recordStorage.isDiskFull = true;

        await runImport(BACKUP_TEXT);

        expectOutcome('Nothing was imported', /^Couldn’t save the match log, quiz scores and starred heroes\./);
    });

    describe('when the disk fills after the matches', () => {
        beforeEach(async () => {
            const writeValue = recordStorage.set;

            jest.spyOn(recordStorage, 'set').mockImplementationOnce(async (key, value) => {
                await writeValue(key, value);
                recordStorage.isDiskFull = true;
            });
            await runImport(BACKUP_TEXT);
        });

        test('reports what was saved and what was not', () => {
            expectOutcome('Backup partly imported', /^Added 2 matches\. Couldn’t save the quiz scores and starred heroes\./);
        });

        test('a second import adds the rest', async () => {
            recordStorage.isDiskFull = false;

            await importBackupText(device, BACKUP_TEXT);

            expectOutcome('Backup imported', 'Added 1 quiz score and 1 starred hero.');
        });
    });
});
