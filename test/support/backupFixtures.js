/** Returns the text of a backup file with the version 1 values in `valueByKey`. `overrides` replaces top-level fields. */
export function createBackupText(valueByKey, overrides) {
    const records = Object.fromEntries(Object.entries(valueByKey).map(([key, value]) => [key, {schemaVersion: 1, value}]));

    return JSON.stringify({format: 'lanecall-backup', formatVersion: 1, exportedAt: '2027-01-09T10:00:00.000Z', records, ...overrides});
}

export function createQuizScore(overrides) {
    return {mode: 'portrait', length: 10, best: 7, lastPlayed: '2027-01-08T12:00:00.000Z', ...overrides};
}
