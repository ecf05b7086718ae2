import {createBackupText, createQuizScore} from '#test/support/backupFixtures.js';
import {createMatches} from '#test/support/matchFixtures.js';
import {openFromMore} from '../browser/support/controls.js';
import {createMatchRecords, importBackupText} from '../browser/support/matchLogSteps.js';
import {expect, test} from './support/fixtures.js';

test('settings', async ({app, page, captureScreen}) => {
    await app.launch();
    await openFromMore(page, 'Settings');
    await captureScreen('settings');
    await importBackupText(page, createBackupText({matches: createMatches([{}, {}]), quizScores: [createQuizScore()], starredHeroes: ['aldric']}));
    await expect(page.getByText('Backup imported')).toBeVisible();
    await captureScreen('settings-imported');
    await importBackupText(page, createBackupText({matches: createMatches([{}, {kills: 120}])}));
    await expect(page.getByText('Nothing was imported')).toBeVisible();
    await captureScreen('settings-import-refused');
    await page.getByTestId('clear-cache-button').click();
    await captureScreen('settings-clear-dialog');
});

test('settings while downloading', async ({app, page, captureScreen}) => {
    await app.setFaultMode('delay');
    await app.launch();
    await openFromMore(page, 'Settings');
    await page.getByTestId('download-everything-button').click();
    await page.getByTestId('clear-cache-button').scrollIntoViewIfNeeded();
    await captureScreen('settings-downloading');
});

test('settings offline', async ({app, page, captureScreen}) => {
    await app.goOffline();
    await app.launch();
    await openFromMore(page, 'Settings');
    await page.getByTestId('download-everything-button').click();
    await expect(page.getByTestId('toast')).toBeVisible();
    await captureScreen('settings-download-failed');
});

test('settings with records that cannot be opened', async ({app, page, captureScreen}) => {
    await app.launch({records: {...createMatchRecords(null), draft: {schemaVersion: 999, value: {}}}});
    await openFromMore(page, 'Settings');
    await expect(page.getByText('Needs attention')).toBeVisible();
    await captureScreen('settings-record-problems');
    await page.getByRole('button', {name: 'Delete match log'}).click();
    await captureScreen('settings-delete-record-dialog');
    await page.getByRole('button', {name: 'Cancel'}).click();
    await page.getByTestId('export-backup-button').click();
    await page.getByRole('button', {name: 'Export the rest'}).scrollIntoViewIfNeeded();
    await captureScreen('settings-export-incomplete');
});
