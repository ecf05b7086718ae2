import {screen} from '@testing-library/react-native';
import {draftRecord} from '#core/draft/draftRecord.js';
import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';
import {getMatrixKey, getMetaKey} from '#core/feed/feedKeys.js';
import {advanceTime, launchApp, pressByTestId, pressElement} from './appDriver.js';
import {createDraft} from './draftFactories.js';
import {createMatchupStat, createMetaStat} from './factories.js';
import {createTestDevice} from './testDevice.js';

/** Starts the app on `device` and opens the Draft tab. */
export async function launchDraft(device = createTestDevice()) {
    await launchApp(device);
    await pressByTestId('tab-draft');

    return device;
}

/** Returns a device with a stored draft. `matchups` and `stats`, lists of factory overrides, replace the feed's rows for the default filters. */
export async function createDraftDevice({matchups, stats, ...draftFields} = {}) {
    const device = createTestDevice();

    if (matchups) {
        device.feedServer.bodies.set(getMatrixKey('All', 7), buildMatchupMatrix(matchups.map(createMatchupStat)));
    }

    if (stats) {
        device.feedServer.bodies.set(getMetaKey('All', 'Global'), stats.map(createMetaStat));
    }

    await device.seedRecord(draftRecord, createDraft(draftFields));

    return device;
}

export async function launchStoredDraft(fields) {
    return launchDraft(await createDraftDevice(fields));
}

export async function pressTiles(heroIds) {
    for (const heroId of heroIds) {
        await pressByTestId(`hero-tile-${heroId}`);
    }
}

/** Presses twice within 150 ms. `getElement` runs for each press, because the first one can replace the element at that position. */
export async function doubleTapElement(getElement) {
    await pressElement(getElement());
    await advanceTime(150);
    await pressElement(getElement());
}

/** Returns the hero ids of the visible elements whose test id is `testIdPrefix` followed by a hero id. */
export function listVisibleHeroIds(testIdPrefix) {
    return screen.queryAllByTestId(new RegExp(`^${testIdPrefix}`)).map((element) => element.props.testID.replace(testIdPrefix, ''));
}

export async function readStoredLineup(device) {
    return (await device.readRecord(draftRecord)).lineup;
}
