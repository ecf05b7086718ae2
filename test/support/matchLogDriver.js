// The steps that tests of the match log, Settings and backups share.
import {screen} from '@testing-library/react-native';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {dispatchEvent, enterText, launchApp, openFromMore, pressButton, pressByTestId} from './appDriver.js';
import {dragElement} from './dragElement.js';
import {createTestDevice} from './testDevice.js';

export async function createDeviceWithMatches(matches) {
    const device = createTestDevice();

    await device.seedRecord(matchLogRecord, matches);

    return device;
}

/** Launches the app on `device`, opens the route `routeName` from the More tab, and returns the device. */
export async function launchAtRoute(routeName, device = createTestDevice()) {
    await launchApp(device);
    await openFromMore(routeName);

    return device;
}

/** Opens Log Match from My Hero Stats and fills it in without saving. */
export async function fillNewMatch({heroId = 'aldric', kills = '5', deaths = '2', assists = '7'} = {}) {
    await pressByTestId('add-match-button');
    await pressByTestId('match-hero-field');
    await pressByTestId(`hero-tile-${heroId}`);
    await enterText('kills-input', kills);
    await enterText('deaths-input', deaths);
    await enterText('assists-input', assists);
}

export async function logMatch(input) {
    await fillNewMatch(input);
    await pressButton('Save');
}

export async function selectMatchDate(calendarDate) {
    await pressByTestId('match-date-field');
    await dispatchEvent(screen.getByTestId('date-picker'), 'select', calendarDate);
}

export async function swipeRowOpen(rowTestId) {
    await dragElement(screen.getByTestId(rowTestId), {deltaX: -180});
}

export async function importBackupText(device, text) {
    device.services.documentPicker.textToImport = text;
    await pressByTestId('import-backup-button');
}
