import {createMatch} from '#test/support/factories.js';
import {openFromMore} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {createMatchRecords, exportBackupFile, importBackupFile, importBackupText} from './support/matchLogSteps.js';

test('the System theme follows the device', async ({app, page}) => {
    await page.emulateMedia({colorScheme: 'light'});
    await app.launch();
    await openFromMore(page, 'Settings');

    await page.getByRole('radio', {name: 'System'}).click();
    await expect(page.getByTestId('settings-screen')).toHaveCSS('background-color', 'rgb(244, 245, 249)');

    await page.emulateMedia({colorScheme: 'dark'});
    await expect(page.getByTestId('settings-screen')).toHaveCSS('background-color', 'rgb(11, 14, 23)');
});

test('an exported file restores the matches to an empty log', async ({app, page}) => {
    await app.launch({records: createMatchRecords([createMatch()])});
    await openFromMore(page, 'Settings');
    const backupPath = await exportBackupFile(page);
    await app.launch({records: createMatchRecords([])});
    await openFromMore(page, 'Settings');

    await importBackupFile(page, backupPath);

    await expect(page.getByText('Added 1 match.')).toBeVisible();
    await page.getByRole('button', {name: 'Back', exact: true}).click();
    await page.getByTestId('more-MyHeroStats').click();
    await expect(page.getByTestId('hero-stats-row-aldric')).toBeVisible();
});

test('importing another kind of file names the cause', async ({app, page}) => {
    await app.launch();
    await openFromMore(page, 'Settings');

    await importBackupText(page, '{"matches": []}');

    await expect(page.getByText('This file isn’t a Lanecall backup.')).toBeVisible();
});

test('"Download everything for offline" completes and updates the cache size', async ({app, page}) => {
    await app.launch();
    await openFromMore(page, 'Settings');

    await page.getByTestId('download-everything-button').click();

    await expect(page.getByText('Everything is ready for offline use')).toBeVisible({timeout: 90000});
    await expect(page.getByTestId('cache-size')).toHaveText(/\d MB$/);
});

test('with the cache cleared and no connection, the matches remain', async ({app, page}) => {
    await app.launch({records: createMatchRecords([createMatch()])});
    await expect(page.getByTestId(/^meta-row-/).first()).toBeVisible();
    await app.goOffline();
    await app.relaunch();
    await openFromMore(page, 'Settings');

    await page.getByTestId('clear-cache-button').click();
    await page.getByTestId('confirm-button').click();
    await expect(page.getByTestId('cache-size')).toHaveText('Cache size: 0 KB');

    await app.relaunch();
    await expect(page.getByText('Connect once to load data')).toBeVisible();
    await openFromMore(page, 'MyHeroStats');
    await expect(page.getByTestId('hero-stats-row-aldric')).toContainText('Aldric');
});
