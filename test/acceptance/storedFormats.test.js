// The files in test/fixtures/version-1 are what version 1 wrote. Every later version must open them, so they are never edited.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {ALL_RECORDS} from '#core/records/allRecords.js';
import {decodeRecord} from '#core/records/recordFormat.js';
import {launchApp} from '#test/support/appDriver.js';
import {createFileDevice} from '#test/support/fileDevice.js';
import {importBackupText, launchAtRoute, logMatch} from '#test/support/matchLogDriver.js';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version-1');

const EXPECTED_VALUES = {
    matches: [
        {heroId: 'aldric', heroName: 'Aldric', result: 'win', kills: 7, deaths: 1, assists: 22, lane: 'Roam', playedOn: '2027-01-07'},
        {heroId: 'aldric', heroName: 'Aldric', result: 'loss', kills: 25, deaths: 0, assists: 13, lane: 'EXP', playedOn: '2027-01-08'},
        {heroId: 'halvek', heroName: 'Hålvek', result: 'win', kills: 5, deaths: 2, assists: 7, lane: 'EXP', playedOn: '2024-02-29'},
    ],
    quizScores: [{mode: 'portrait', length: 10, best: 8, lastPlayed: '2027-01-08T12:00:00.000Z'}],
    starredHeroes: ['brumm', 'sylwen'],
    draft: {lineup: {ally: ['aldric'], enemy: ['ankhet'], ban: ['aurel']}, rank: 'Mythic', periodDays: 14, lane: 'Gold', relation: 'synergy'},
    metaFilters: {rank: 'Mythic', region: 'Europe', lane: null, sortKey: 'banRate'},
    settings: {theme: 'light'},
};

async function createUpdatedDevice() {
    const device = createFileDevice();

    for (const directoryName of ['records', 'feed']) {
        await device.fileSystem.mkdir(`${device.dataDirectory}/${directoryName}`);

        for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, directoryName))) {
            const base64 = readFileSync(path.join(FIXTURE_DIRECTORY, directoryName, fileName), 'base64');

            await device.fileSystem.writeFile(`${device.dataDirectory}/${directoryName}/${fileName}`, base64, 'base64');
        }
    }

    return device;
}

test.each(ALL_RECORDS)('opens the stored $key record', async (definition) => {
    const {services} = await createUpdatedDevice();

    const {value} = decodeRecord(definition, await services.recordStorage.get(definition.key));

    expect(value).toMatchObject(EXPECTED_VALUES[definition.key]);
});

test('shows the stored match log', async () => {
    await launchAtRoute('MyHeroStats', await createUpdatedDevice());

    expect(screen.getByLabelText(/^Aldric, 2 games, 50\.0% wins, KDA 67\.0/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Hålvek, 1 game, 100% wins, KDA 6\.0/)).toBeOnTheScreen();
});

test('adds a match to the stored match log', async () => {
    const device = await launchAtRoute('MyHeroStats', await createUpdatedDevice());

    await logMatch({heroId: 'brumm'});

    device.restartProcess();
    expect(await device.readRecord(matchLogRecord)).toMatchObject([...EXPECTED_VALUES.matches, {heroId: 'brumm'}]);
});

test('shows the stored feed cache without a connection', async () => {
    const device = await createUpdatedDevice();
    device.feedServer.faultMode = 'networkError';
    jest.setSystemTime(Date.parse('2027-01-10T12:00:00Z'));

    await launchApp(device);

    expect(screen.getAllByTestId(/^meta-row-/)).toHaveLength(3);
    expect(screen.getByText('Last updated 2 days ago')).toBeOnTheScreen();
});

test('imports the backup file', async () => {
    const device = await launchAtRoute('Settings', createFileDevice());

    await importBackupText(device, readFileSync(path.join(FIXTURE_DIRECTORY, 'lanecall-backup-2027-01-08.json'), 'utf8'));

    expect(screen.getByText('Added 3 matches, 1 quiz score and 2 starred heroes.')).toBeOnTheScreen();
    expect(await device.readRecord(matchLogRecord)).toMatchObject(EXPECTED_VALUES.matches);
});
