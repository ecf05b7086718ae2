import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {encodeRecord} from '#core/records/recordFormat.js';

/** Returns the `records` option of `app.launch` for a match log. */
export function createMatchRecords(matches) {
    return {[matchLogRecord.key]: encodeRecord(matchLogRecord, matches)};
}

/** Opens Log Match from My Hero Stats and fills it in without saving. */
export async function fillNewMatch(page, {heroId = 'aldric', kills = '5', deaths = '2', assists = '7'} = {}) {
    await page.getByTestId('add-match-button').click();
    await page.getByTestId('match-hero-field').click();
    await page.getByTestId(`hero-tile-${heroId}`).click();
    await page.getByTestId('kills-input').fill(kills);
    await page.getByTestId('deaths-input').fill(deaths);
    await page.getByTestId('assists-input').fill(assists);
}

export async function selectMatchDate(page, calendarDate) {
    await page.getByTestId('match-date-field').click();
    await page.getByTestId('date-picker').fill(calendarDate);
}

/** `file` is a path, or Playwright's `{name, mimeType, buffer}`. */
export async function importBackupFile(page, file) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('import-backup-button').click()]);

    await fileChooser.setFiles(file);
}

export function importBackupText(page, text) {
    return importBackupFile(page, {name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text)});
}

/** Resolves with the path of the downloaded file. */
export async function exportBackupFile(page) {
    const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId('export-backup-button').click()]);

    return download.path();
}
