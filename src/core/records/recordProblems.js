/** Returns whether `status` says that a stored record exists and cannot be opened. */
export function isRecordProblem(status) {
    return status === 'unreadable' || status === 'newer';
}

/**
 * Returns the `title` and `message` that tell the player why the record cannot be opened.
 *
 * @param {import('./recordFormat.js').RecordDefinition} definition
 * @param {'unreadable' | 'newer'} status
 */
export function describeRecordProblem({label}, status) {
    if (status === 'newer') {
        return {title: `Update Lanecall to open your ${label}`, message: 'A newer version of the app saved this data. It’s kept as it is.'};
    }

    return {title: `Your ${label} can’t be opened`, message: 'The saved file couldn’t be read. Nothing will be saved over it.'};
}
