import {createBackupText} from '#test/support/backupFixtures.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {createBackupFile, parseBackup} from '../backupFile.js';
import {BACKUP_SECTIONS} from '../backupSections.js';

const MATCHES = createMatches([{heroName: 'Hålvek'}, {}]);
const CONTENTS = [{section: BACKUP_SECTIONS[0], items: MATCHES}];
const VALID_TEXT = createBackupText({matches: MATCHES});

test('parses the file that it creates', () => {
    expect(parseBackup(JSON.stringify(createBackupFile(CONTENTS, 0).value))).toEqual({status: 'valid', contents: CONTENTS});
});

test('names the file after the local date', () => {
    expect(createBackupFile(CONTENTS, new Date(2027, 0, 9, 0, 30).getTime()).fileName).toBe('lanecall-backup-2027-01-09.json');
});

test('parses a file that an editor indented and saved with CRLF', () => {
    const text = JSON.stringify(JSON.parse(VALID_TEXT), null, '\t').replaceAll('\n', '\r\n');

    expect(parseBackup(text)).toEqual({status: 'valid', contents: CONTENTS});
});

test.each([
    ['blank text', 'empty', ' \n'],
    ['a truncated file', 'notJson', VALID_TEXT.slice(0, -1)],
    ['a CSV file', 'notJson', 'hero,kills\nAldric,5'],
    ['null', 'notBackup', 'null'],
    ['another app’s JSON', 'notBackup', '{"matches": []}'],
    ['a later formatVersion', 'newer', createBackupText({}, {formatVersion: 2})],
    ['a later schemaVersion', 'newer', createBackupText({}, {records: {matches: {schemaVersion: 2, value: {}}}})],
    ['a formatVersion in quotes', 'invalid', createBackupText({matches: MATCHES}, {formatVersion: '1'})],
    ['a file without records', 'invalid', createBackupText({})],
    ['a null record', 'invalid', createBackupText({}, {records: {matches: null}})],
    ['an unknown record', 'invalid', createBackupText({matches: MATCHES, matchLog: MATCHES})],
    ['invalid starred heroes after valid matches', 'invalid', createBackupText({matches: MATCHES, starredHeroes: [7]})],
])('rejects %s as %s', (_, expectedStatus, text) => {
    expect(parseBackup(text).status).toBe(expectedStatus);
});
