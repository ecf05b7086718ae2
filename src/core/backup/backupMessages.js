import {MAX_BACKUP_MEGABYTES} from './backupFile.js';

/**
 * @typedef {import('./backupSections.js').BackupSection} BackupSection
 * @typedef {{section: BackupSection, addedCount: number, updatedCount: number}} SectionChanges
 *
 * @typedef {{status: 'saved', contents: import('./backupFile.js').SectionContent[], omittedSections: BackupSection[]}
 *     | {status: 'incomplete' | 'nothingToExport', omittedSections: BackupSection[]}
 *     | {status: 'cancelled' | 'writeFailed'}} ExportResult
 *
 * @typedef {{status: 'merged', changes: SectionChanges[], failedSections: BackupSection[]}
 *     | {status: 'blocked', blockedSections: BackupSection[]}
 *     | {status: 'cancelled' | 'tooLarge' | 'notUtf8' | 'readFailed'}
 *     | import('./backupFile.js').BackupRejection} ImportResult
 *
 * @typedef {{isError: boolean, title: string, message: string}} Outcome
 */

const REJECTION_MESSAGES = {
    tooLarge: `This file is larger than the ${MAX_BACKUP_MEGABYTES} MB limit.`,
    readFailed: 'This file couldn’t be read. If it’s in a cloud drive, download it first.',
    notUtf8: 'This file isn’t UTF-8 text. Choose the .json file that Lanecall exported.',
    empty: 'This file is empty.',
    notJson: 'This file is cut off or isn’t JSON. Choose the .json file that Lanecall exported.',
    notBackup: 'This file isn’t a Lanecall backup.',
    newer: 'This backup came from a newer version of Lanecall. Update the app and try again.',
};

/** Joins `phrases` as "a, b and c". */
function formatList(phrases) {
    return phrases.length === 1 ? phrases[0] : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

function formatSectionLabels(sections) {
    return formatList(sections.map((section) => section.definition.label));
}

function joinSentences(sentences) {
    return sentences.filter(Boolean).join(' ');
}

/** Returns "Added 2 matches and 1 quiz score.", or null when every `countField` of `changes` is 0. */
function describeChangeCounts(verb, changes, countField) {
    const phrases = changes.filter((change) => change[countField] > 0).map((change) => change.section.formatItemCount(change[countField]));

    return phrases.length === 0 ? null : `${verb} ${formatList(phrases)}.`;
}

function describeMerge({changes, failedSections}) {
    const summary = joinSentences([describeChangeCounts('Added', changes, 'addedCount'), describeChangeCounts('Updated', changes, 'updatedCount')]);

    if (failedSections.length > 0) {
        const failure = `Couldn’t save the ${formatSectionLabels(failedSections)}. Free up some storage and import the file again.`;

        return {isError: true, title: changes.length === 0 ? 'Nothing was imported' : 'Backup partly imported', message: joinSentences([summary, failure])};
    }

    if (changes.length === 0) {
        return {isError: false, title: 'Already up to date', message: 'Everything in this backup is already on this phone.'};
    }

    return {isError: false, title: 'Backup imported', message: summary};
}

function describeRejection({status, defect, blockedSections}) {
    if (status === 'blocked') {
        return `The ${formatSectionLabels(blockedSections)} on this phone can’t be opened. See “Needs attention” above.`;
    }

    return status === 'invalid' ? `This backup is damaged. ${defect}` : REJECTION_MESSAGES[status];
}

/**
 * @param {ImportResult} result
 * @returns {Outcome | null} Null when the player cancelled.
 */
export function describeImportResult(result) {
    if (result.status === 'cancelled') {
        return null;
    }

    return result.status === 'merged' ? describeMerge(result) : {isError: true, title: 'Nothing was imported', message: describeRejection(result)};
}

function describeSavedBackup({contents, omittedSections}) {
    const message = `It has ${formatList(contents.map(({section, items}) => section.formatItemCount(items.length)))}.`;

    return omittedSections.length === 0
        ? {isError: false, title: 'Backup saved', message}
        : {isError: true, title: `Backup saved without your ${formatSectionLabels(omittedSections)}`, message};
}

/**
 * @param {ExportResult} result
 * @returns {Outcome | null} Null when the player cancelled.
 */
export function describeExportResult(result) {
    switch (result.status) {
        case 'saved':
            return describeSavedBackup(result);
        case 'incomplete':
        case 'nothingToExport':
            return {isError: true, title: 'No backup was saved', message: `Your ${formatSectionLabels(result.omittedSections)} can’t be opened.`};
        case 'writeFailed':
            return {isError: true, title: 'No backup was saved', message: 'The file couldn’t be written. Free up some storage or choose another location.'};
        default:
            return null;
    }
}
