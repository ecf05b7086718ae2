import {screen} from '@testing-library/react-native';
import {PALETTES} from '#app/theme/colors.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {ALL_RECORDS} from '#core/records/allRecords.js';
import {advanceTime, finishPrefetch, pressAndroidBack, pressButton, pressByRole, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {createFanArt} from '#test/support/factories.js';
import {launchAtRoute, logMatch} from '#test/support/matchLogDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';
import {formatByteCount} from '../formatByteCount.js';

function createDeviceWithText(key, text) {
    const device = createTestDevice();

    device.services.recordStorage.textByKey.set(key, text);

    return device;
}

test('the light theme survives a relaunch', async () => {
    const device = await launchAtRoute('Settings');
    expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();

    await pressByRole('radio', 'Light');
    await launchAtRoute('Settings', device);

    expect(screen.getByTestId('settings-screen')).toHaveStyle({backgroundColor: PALETTES.light.background});
});

test('Android back returns to More', async () => {
    await launchAtRoute('Settings');

    await pressAndroidBack();

    expect(screen.getByTestId('more-Settings')).toBeOnTheScreen();
});

test.each([
    [0, '0 KB'],
    [1, '1 KB'],
    [999001, '1.0 MB'],
    [12345678, '12.3 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
    expect(formatByteCount(byteCount)).toBe(expectedText);
});

test('the cache size follows the background prefetch', async () => {
    const {cacheStorage, mediaCache} = (await launchAtRoute('Settings')).services;

    await finishPrefetch();
    await advanceTime(3000);

    const expectedSize = formatByteCount((await cacheStorage.getSize()) + (await mediaCache.getSize()));
    expect(screen.getByTestId('cache-size')).toHaveTextContent(`Cache size: ${expectedSize}`);
});

describe('Download everything for offline', () => {
    test('includes fan art on a metered connection', async () => {
        const device = createTestDevice();
        device.services.connectivity.setState({isMetered: true});
        await launchAtRoute('Settings', device);

        await pressByTestId('download-everything-button');

        expect(device.services.mediaCache.cachedPaths).toContain(createFanArt().imageUrl);
        expect(screen.getByText('Everything is ready for offline use')).toBeOnTheScreen();
    });

    test('shows its progress', async () => {
        const {feedServer} = await launchAtRoute('Settings');
        feedServer.faultMode = 'delay';

        await pressByTestId('download-everything-button');
        await advanceTime(30000);

        expect(screen.getByText(/^Downloading… [1-9]\d%$/)).toBeOnTheScreen();
    });

    test('reports that it did not finish offline', async () => {
        await setOffline(await launchAtRoute('Settings'), true);

        await pressByTestId('download-everything-button');

        expect(screen.getByTestId('toast')).toHaveTextContent(/didn’t finish/);
    });
});

describe('Clear cache', () => {
    test('reduces the cache size to zero', async () => {
        const device = await launchAtRoute('Settings');
        await finishPrefetch();
        await setOffline(device, true);
        expect(screen.getByTestId('cache-size')).toHaveTextContent(/^Cache size: [1-9]/);

        await pressByTestId('clear-cache-button');
        await pressByTestId('confirm-button');

        expect(screen.getByTestId('cache-size')).toHaveTextContent('Cache size: 0 KB');
    });

    test('reports a file that cannot be deleted', async () => {
        const device = await launchAtRoute('Settings');
        jest.spyOn(device.services.cacheStorage, 'remove').mockRejectedValue(new Error('EIO'));

        await pressByTestId('clear-cache-button');
        await pressByTestId('confirm-button');

        expect(screen.getByTestId('toast')).toHaveTextContent(/couldn’t be cleared/);
    });
});

describe('Needs attention', () => {
    test('is absent when every record opens', async () => {
        await launchAtRoute('Settings');

        expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
    });

    test.each(ALL_RECORDS)('lists an unreadable $key record', async ({key, label}) => {
        await launchAtRoute('Settings', createDeviceWithText(key, '{'));

        expect(screen.getByText(`Your ${label} can’t be opened`)).toBeOnTheScreen();
    });

    test('offers no deletion of a newer record', async () => {
        await launchAtRoute('Settings', createDeviceWithText(matchLogRecord.key, '{"schemaVersion": 2, "value": {}}'));

        expect(screen.getByText('Update Lanecall to open your match log')).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Delete match log'})).not.toBeOnTheScreen();
    });

    test('keeps an unreadable record when its deletion is cancelled', async () => {
        const device = await launchAtRoute('Settings', createDeviceWithText(matchLogRecord.key, '{'));

        await pressButton('Delete match log');
        await pressButton('Cancel');

        expect(device.services.recordStorage.textByKey.get(matchLogRecord.key)).toBe('{');
    });

    test('lets the player log again after deleting an unreadable match log', async () => {
        const device = await launchAtRoute('MyHeroStats', createDeviceWithText(matchLogRecord.key, '{'));

        await pressButton('Open Settings');
        await pressButton('Delete match log');
        await pressByTestId('confirm-button');
        await pressButton('Back');
        await logMatch();

        expect(await device.readRecord(matchLogRecord)).toHaveLength(1);
    });
});
