import {starredHeroesRecord as definition} from '#core/heroes/starredHeroesRecord.js';
import {createTestDevice} from '#test/support/testDevice.js';
import {createStore} from '../../createStore.js';
import {selectRecordValue} from '../recordsSlice.js';
import {deleteRecord, loadRecord, saveRecord, saveRecordOptimistically} from '../recordThunks.js';

let device;
let recordStorage;
let store;

function appendHeroId(heroId) {
    return (heroIds) => [...heroIds, heroId];
}

beforeEach(() => {
    device = createTestDevice();
    recordStorage = device.services.recordStorage;
    store = createStore(device.services);
});

describe.each([saveRecord, saveRecordOptimistically])('%p', (saveValue) => {
    test('applies simultaneous saves, made before the load, to the stored value', async () => {
        await device.seedRecord(definition, ['aldric']);

        await Promise.all([store.dispatch(saveValue(definition, appendHeroId('brumm'))), store.dispatch(saveValue(definition, appendHeroId('corvo')))]);

        expect(await device.readRecord(definition)).toEqual(['aldric', 'brumm', 'corvo']);
    });

    test.each([
        ['unreadable', '{"schemaVersion": 1, "val'],
        ['newer', '{"schemaVersion": 2, "value": {}}'],
    ])('does not overwrite a record that is %s', async (expectedResult, text) => {
        recordStorage.textByKey.set(definition.key, text);

        expect(await store.dispatch(saveValue(definition, appendHeroId('brumm')))).toBe(expectedResult);
        expect(recordStorage.textByKey.get(definition.key)).toBe(text);
    });
});

test.each([
    [saveRecord, []],
    [saveRecordOptimistically, ['brumm']],
])('after a failed write, %p leaves %p in the store', async (saveValue, expectedValue) => {
    recordStorage.isDiskFull = true;

    expect(await store.dispatch(saveValue(definition, appendHeroId('brumm')))).toBe('writeFailed');
    expect(selectRecordValue(store.getState(), definition)).toEqual(expectedValue);
});

test('reads a record again after a temporary read error', async () => {
    await device.seedRecord(definition, ['aldric']);
    jest.spyOn(recordStorage, 'get').mockRejectedValueOnce(new Error('EIO'));

    expect(await store.dispatch(loadRecord(definition))).toBe('unreadable');
    expect(await store.dispatch(loadRecord(definition))).toBe('ready');
});

test('can save again once the player has deleted an unreadable record', async () => {
    recordStorage.textByKey.set(definition.key, '{');
    await store.dispatch(loadRecord(definition));

    await store.dispatch(deleteRecord(definition));

    expect(await store.dispatch(saveRecord(definition, appendHeroId('brumm')))).toBe('saved');
});
