import {screen} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {buildMatchupMatrix} from '#core/feed/buildMatchupMatrix.js';
import {getMatrixKey, getMetaKey, HEROES_KEY} from '#core/feed/feedKeys.js';
import {pressAndroidBack, pressButton, pressByTestId, pullToRefresh} from '#test/support/appDriver.js';
import {createMatchupStat, createMetaStat, createRoster} from '#test/support/factories.js';
import {createDeviceWithBodies, launchHeroDetail} from '#test/support/heroDetailDriver.js';

const META_KEY = getMetaKey('All', 'Global');
const MATRIX_KEY = getMatrixKey('All', 7);

async function launchComparison(otherHeroId, bodyByKey = {}) {
    const device = await launchHeroDetail('Lore', createDeviceWithBodies(bodyByKey));

    await pressButton('Compare');
    await pressByTestId(`hero-tile-${otherHeroId}`);

    return device;
}

test('overlays both ability charts', async () => {
    await launchComparison('ankhet');

    expect(screen.getByTestId('radar-chart')).toHaveAccessibleName(/Aldric: Durability 90, .* Ankhet: Durability 87, /);
    expect(screen.getAllByTestId('radar-vertex')).toHaveLength(8);
});

test('shows attributes and rates side by side', async () => {
    await launchComparison('ankhet', {[META_KEY]: [createMetaStat({winRate: 0.51}), createMetaStat({heroId: 'ankhet', winRate: 0.48})]});

    expect(screen.getByLabelText('HP: 2,400 versus 2,420')).toBeOnTheScreen();
    expect(screen.getByLabelText('Win rate: 51.0% versus 48.0%')).toBeOnTheScreen();
});

test('names a hero with a low sample', async () => {
    await launchComparison('ankhet', {[META_KEY]: [createMetaStat(), createMetaStat({heroId: 'ankhet', matches: 99})]});

    expect(screen.getByText(/^Low sample/)).toHaveTextContent('Low sample: Ankhet has fewer than 100 matches.');
});

test('shows the counter score in both directions, and "No data" for a missing synergy', async () => {
    await launchComparison('ankhet', {[MATRIX_KEY]: buildMatchupMatrix([createMatchupStat({score: 0.021})])});

    expect(screen.getByLabelText('Aldric against Ankhet, +2.1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ankhet against Aldric, −2.1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Aldric with Ankhet, No data')).toBeOnTheScreen();
});

test('replaces the second hero', async () => {
    await launchComparison('ankhet');

    await pressButton('Second hero: Ankhet');
    await pressByTestId('hero-tile-aurel');

    expect(screen.getByText('Aldric with Aurel')).toBeOnTheScreen();
});

test('swaps the heroes', async () => {
    await launchComparison('ankhet');

    await pressButton('Swap');

    expect(screen.getByLabelText('HP: 2,420 versus 2,400')).toBeOnTheScreen();
});

test('asks for another hero when the first is chosen again', async () => {
    await launchComparison('aldric');

    expect(screen.getByText('Pick a different hero')).toBeOnTheScreen();
});

test('reports a first hero that a refresh removes', async () => {
    const {feedServer} = await launchComparison('ankhet');
    feedServer.bodies.set(HEROES_KEY, createRoster());

    await pullToRefresh('compare-scroll-view');

    expect(screen.getByText('Hero not found')).toBeOnTheScreen();
});

test('Android back returns to the same sub-tab of Hero Detail', async () => {
    await launchComparison('ankhet');

    await pressAndroidBack();

    expect(screen.getByRole(TAB_ROLE, {name: 'Lore'})).toBeSelected();
});
