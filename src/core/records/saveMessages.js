/**
 * Returns the message that tells the player why the record was not saved.
 *
 * @param {import('./recordFormat.js').RecordDefinition} definition
 * @param {'writeFailed' | 'unreadable' | 'newer'} reason
 */
export function getSaveFailureMessage({label}, reason) {
    const messages = {
        writeFailed: `Couldn’t save your ${label}. Free up some storage and try again.`,
        unreadable: `Not saved: your ${label} can’t be opened. See Settings.`,
        newer: `Not saved: your ${label} came from a newer version of Lanecall. Update the app.`,
    };

    return messages[reason];
}
