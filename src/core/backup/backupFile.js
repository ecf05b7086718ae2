import * as v from 'valibot';
import {getCalendarDate} from '../format/dates.js';
import {decodeRecord, encodeRecord} from '../records/recordFormat.js';
import {BACKUP_SECTIONS} from './backupSections.js';

/**
 * @typedef {{section: import('./backupSections.js').BackupSection, items: unknown[]}} SectionContent
 * @typedef {{status: 'empty' | 'notJson' | 'notBackup' | 'newer'} | {status: 'invalid', defect: string}} BackupRejection
 */

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

const FORMAT_NAME = 'lanecall-backup';
const FORMAT_VERSION = 1;

const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const recordKeySchema = v.picklist(BACKUP_SECTIONS.map(({definition}) => definition.key));
const recordsSchema = v.pipe(v.record(recordKeySchema, v.unknown()), v.minEntries(1));

/**
 * Returns the name and the JSON value of a backup made at `time`.
 *
 * @param {SectionContent[]} contents
 */
export function createBackupFile(contents, time) {
    const records = Object.fromEntries(contents.map(({section: {definition}, items}) => [definition.key, encodeRecord(definition, items)]));

    return {
        fileName: `${FORMAT_NAME}-${getCalendarDate(time)}.json`,
        value: {format: FORMAT_NAME, formatVersion: FORMAT_VERSION, exportedAt: new Date(time).toISOString(), records},
    };
}

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

function decodeSections(records) {
    const contents = [];

    for (const section of BACKUP_SECTIONS.filter(({definition}) => definition.key in records)) {
        const storedRecord = records[section.definition.key] ?? {};
        const {status, value} = decodeRecord(section.definition, storedRecord);

        if (status === 'newer') {
            return {status};
        }

        if (status === 'unreadable') {
            return {status: 'invalid', defect: section.findDefect?.(storedRecord.value) ?? `Its ${section.definition.label} can’t be read.`};
        }

        contents.push({section, items: value});
    }

    return {status: 'valid', contents};
}

/**
 * Validates all of `text` and migrates its records to their current versions.
 *
 * @returns {{status: 'valid', contents: SectionContent[]} | BackupRejection}
 */
export function parseBackup(text) {
    const backup = parseJson(text);

    if (backup === undefined) {
        return {status: text.trim() === '' ? 'empty' : 'notJson'};
    }

    if (backup?.format !== FORMAT_NAME) {
        return {status: 'notBackup'};
    }

    if (!v.is(versionSchema, backup.formatVersion)) {
        return {status: 'invalid', defect: 'Its “formatVersion” must be a whole number from 1.'};
    }

    if (backup.formatVersion > FORMAT_VERSION) {
        return {status: 'newer'};
    }

    return v.is(recordsSchema, backup.records)
        ? decodeSections(backup.records)
        : {status: 'invalid', defect: 'Its “records” are missing or have an unknown name.'};
}
