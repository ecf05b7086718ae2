import {screen} from '@testing-library/react-native';
import {advanceTime, finishPrefetch, launchApp, pressByTestId, pressElement, selectDropdownOption, setOffline} from '#test/support/appDriver.js';
import {launchDraft, listVisibleHeroIds} from '#test/support/draftDriver.js';

const READ_DELAY_MS = 50;

function delayCacheReads({cacheStorage}) {
    const readValue = cacheStorage.get;

    jest.spyOn(cacheStorage, 'get').mockImplementation((key) => new Promise((resolve) => setTimeout(() => resolve(readValue(key)), READ_DELAY_MS)));
}

describe.each([
    ['meta', /^meta-row-/],
    ['draft', /^suggestion-/],
])('changing the rank on the %s tab', (tabName, rowTestId) => {
    const listRowIds = () => screen.queryAllByTestId(rowTestId).map((row) => row.props.testID);
    let device;
    let initialRowIds;

    beforeEach(async () => {
        device = await launchApp();
        await pressByTestId(`tab-${tabName}`);
        initialRowIds = listRowIds();
    });

    describe('to a cached rank', () => {
        beforeEach(async () => {
            await finishPrefetch();
            delayCacheReads(device.services);
            await selectDropdownOption('Rank', 'Mythic');
        });

        test('keeps the rows during the disk read', () => {
            expect(listRowIds()).toEqual(initialRowIds);
        });

        test('replaces the rows after the disk read', async () => {
            await advanceTime(READ_DELAY_MS);

            expect(listRowIds()).toHaveLength(initialRowIds.length);
            expect(listRowIds()).not.toEqual(initialRowIds);
        });
    });

    test('to an uncached rank replaces the rows with a skeleton during the request', async () => {
        device.feedServer.faultMode = 'timeout';

        await selectDropdownOption('Rank', 'Mythic');

        expect(listRowIds()).toEqual([]);
        expect(screen.getByTestId('skeleton')).toBeOnTheScreen();
    });
});

test('an ally who is added during the disk read of a rank leaves the suggestions at once', async () => {
    const device = await launchDraft();
    await finishPrefetch();
    delayCacheReads(device.services);
    await selectDropdownOption('Rank', 'Mythic');
    const [allyId] = listVisibleHeroIds('suggestion-');

    await pressElement(screen.getAllByRole('button', {name: /^Add to allies/})[0]);

    expect(listVisibleHeroIds('suggestion-')).not.toContain(allyId);
});

test('"Not downloaded yet" names the uncached rank during the disk read of a cached one', async () => {
    const device = await launchDraft();
    await setOffline(device, true);
    await selectDropdownOption('Rank', 'Mythic');
    delayCacheReads(device.services);

    await selectDropdownOption('Rank', 'All ranks');

    expect(screen.getByText(/^Connect to load Mythic/)).toBeOnTheScreen();
});

test('the first visit to Draft shows a skeleton during the disk read', async () => {
    const device = await launchApp();
    await finishPrefetch();
    delayCacheReads(device.services);

    await pressByTestId('tab-draft');

    expect(screen.getByTestId('skeleton')).toBeOnTheScreen();
});
