import {createBackupFile, MAX_BACKUP_BYTES, parseBackup} from '#core/backup/backupFile.js';
import {BACKUP_SECTIONS, mergeItems} from '#core/backup/backupSections.js';
import {selectRecordValue} from '../records/recordsSlice.js';
import {loadRecord, saveRecord} from '../records/recordThunks.js';

/** Loads the records of `sections`, and resolves with the sections whose record cannot be opened. */
async function listUnavailableSections(dispatch, sections) {
    const statuses = await Promise.all(sections.map((section) => dispatch(loadRecord(section.definition))));

    return sections.filter((_, index) => statuses[index] !== 'ready');
}

/** Saves a backup through the system's file dialog. Omits a record that cannot be opened only with `allowsOmission`. Resolves with an ExportResult. */
export function exportBackup({allowsOmission = false} = {}) {
    return async (dispatch, getState, {clock, documentPicker}) => {
        const omittedSections = await listUnavailableSections(dispatch, BACKUP_SECTIONS);
        const sections = BACKUP_SECTIONS.filter((section) => !omittedSections.includes(section));

        if (sections.length === 0) {
            return {status: 'nothingToExport', omittedSections};
        }

        if (omittedSections.length > 0 && !allowsOmission) {
            return {status: 'incomplete', omittedSections};
        }

        const contents = sections.map((section) => ({section, items: selectRecordValue(getState(), section.definition)}));

        try {
            const {status} = await documentPicker.exportJson(createBackupFile(contents, clock.getTime()));

            return {status, contents, omittedSections};
        } catch {
            return {status: 'writeFailed'};
        }
    };
}

async function pickBackup(documentPicker) {
    try {
        const file = await documentPicker.importText({maxBytes: MAX_BACKUP_BYTES});

        return file.status === 'picked' ? parseBackup(file.text) : file;
    } catch (error) {
        return {status: error.name === 'URIError' ? 'notUtf8' : 'readFailed'};
    }
}

/** Each record is a file of its own, so one write can fail after another has succeeded. The result tells which. */
function mergeContents(contents) {
    return async (dispatch, getState) => {
        const changes = [];
        const failedSections = [];

        for (const {section, items} of contents) {
            const {addedCount, updatedCount} = mergeItems(section, selectRecordValue(getState(), section.definition), items);

            if (addedCount + updatedCount === 0) {
                continue;
            }

            // Merged again inside the save, which also sees any save that was queued before it.
            const saveResult = await dispatch(saveRecord(section.definition, (localItems) => mergeItems(section, localItems, items).items));

            if (saveResult === 'saved') {
                changes.push({section, addedCount, updatedCount});
            } else {
                failedSections.push(section);
            }
        }

        return {status: 'merged', changes, failedSections};
    };
}

/** Merges a file from the system's file dialog into the records. Writes nothing unless the whole file is valid. Resolves with an ImportResult. */
export function importBackup() {
    return async (dispatch, getState, {documentPicker}) => {
        const backup = await pickBackup(documentPicker);

        if (backup.status !== 'valid') {
            return backup;
        }

        const contents = backup.contents.filter(({items}) => items.length > 0);
        const sections = contents.map(({section}) => section);
        const blockedSections = await listUnavailableSections(dispatch, sections);

        return blockedSections.length > 0 ? {status: 'blocked', blockedSections} : dispatch(mergeContents(contents));
    };
}
