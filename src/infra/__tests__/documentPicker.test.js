import {createFakeFileSystem} from '#test/fakes/fileSystem.js';
import {createDocumentPicker} from '../documentPicker.js';
import {createFakePicker} from './fakePicker.js';

const DOCUMENT_PATH = '/backup.json';
const BACKUP = {heroName: 'Or’iné 東 🐉', note: '100%41'};
const BACKUP_TEXT = JSON.stringify(BACKUP);
const BACKUP_SIZE = Buffer.byteLength(BACKUP_TEXT);

describe.each(['ios', 'android'])('document picker on %s', (platform) => {
    let fileSystem;
    let picker;

    function exportBackup() {
        return createDocumentPicker({picker, fileSystem, platform}).exportJson({fileName: 'Lanecall backup.json', value: BACKUP});
    }

    function importBackup(maxBytes = 1000) {
        return createDocumentPicker({picker, fileSystem, platform}).importText({maxBytes});
    }

    beforeEach(() => {
        fileSystem = createFakeFileSystem({platform});
        picker = createFakePicker({fileSystem, platform, documentPath: DOCUMENT_PATH});
    });

    describe('exportJson', () => {
        test('saves the value as JSON', async () => {
            expect(await exportBackup()).toEqual({status: 'saved'});
            expect(JSON.parse(await fileSystem.readFile(DOCUMENT_PATH))).toEqual(BACKUP);
        });

        test('suggests fileName', async () => {
            await exportBackup();

            expect(picker.suggestedFileName).toBe('Lanecall backup.json');
        });

        test('reports cancellation', async () => {
            picker.isCancelled = true;

            expect(await exportBackup()).toEqual({status: 'cancelled'});
        });

        test('rejects when the dialog resolves with an error', async () => {
            picker.saveError = 'No output stream';

            await expect(exportBackup()).rejects.toThrow('No output stream');
        });

        test('rejects without opening the dialog when the disk is full', async () => {
            fileSystem.setDiskFull(true);

            await expect(exportBackup()).rejects.toThrow();
            expect(picker.suggestedFileName).toBeUndefined();
        });

        test.each([{}, {isCancelled: true}, {saveError: 'No output stream'}])('leaves no temporary file with the dialog behaviour %j', async (behaviour) => {
            Object.assign(picker, behaviour);

            await Promise.allSettled([exportBackup()]);

            expect(fileSystem.listFilePaths().filter((path) => path !== DOCUMENT_PATH)).toEqual([]);
        });
    });

    describe('importText', () => {
        beforeEach(() => fileSystem.writeFile(DOCUMENT_PATH, BACKUP_TEXT));

        test('decodes a UTF-8 file of exactly maxBytes', async () => {
            expect(await importBackup(BACKUP_SIZE)).toEqual({status: 'picked', text: BACKUP_TEXT});
        });

        test('drops a byte order mark', async () => {
            await fileSystem.writeFile(DOCUMENT_PATH, `\uFEFF${BACKUP_TEXT}`);

            expect(await importBackup()).toEqual({status: 'picked', text: BACKUP_TEXT});
        });

        test('rejects a file that is not UTF-8', async () => {
            await fileSystem.writeFile(DOCUMENT_PATH, '{"heroName":"Oriné"}', 'latin1');

            await expect(importBackup()).rejects.toThrow(URIError);
        });

        test.each([false, true])('refuses a file over maxBytes without reading it when isSizeUnknown is %j', async (isSizeUnknown) => {
            picker.isSizeUnknown = isSizeUnknown;

            expect(await importBackup(BACKUP_SIZE - 1)).toEqual({status: 'tooLarge'});
            expect(fileSystem.listOperations()).not.toContainEqual({name: 'readFile', path: expect.stringContaining(fileSystem.CachesDirectoryPath)});
        });

        test('reports cancellation', async () => {
            picker.isCancelled = true;

            expect(await importBackup()).toEqual({status: 'cancelled'});
        });

        test('rejects when the copy resolves with an error', async () => {
            picker.copyError = 'Provider unavailable';

            await expect(importBackup()).rejects.toThrow('Provider unavailable');
        });

        test.each([{maxBytes: 1000}, {maxBytes: 1}, {maxBytes: 1000, copyError: 'Provider unavailable'}])(
            "leaves only the player's file with %j",
            async ({maxBytes, copyError}) => {
                picker.copyError = copyError;

                await Promise.allSettled([importBackup(maxBytes)]);

                expect(fileSystem.listFilePaths()).toEqual([DOCUMENT_PATH]);
            },
        );
    });
});
