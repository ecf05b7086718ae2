import {screen} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {BUILDS_KEY, GUIDES_KEY, HEROES_KEY, NEWS_KEY} from '#core/feed/feedKeys.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {advanceTime, launchApp, pressButton, pressByRole, pressByTestId, pullToRefresh} from '#test/support/appDriver.js';
import {createBuild, createHero, createItem, createMatch, createNewsPost, createRoster, createSkill} from '#test/support/factories.js';
import {createDeviceWithBodies, launchHeroDetail} from '#test/support/heroDetailDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const EMPTY_BODIES = {[HEROES_KEY]: createRoster({heroes: [createHero()]}), [BUILDS_KEY]: [], [GUIDES_KEY]: [], [NEWS_KEY]: []};

test.each([
    ['Skills', 'No skills yet'],
    ['Builds', 'No builds yet'],
    ['Guides', 'No guides yet'],
    ['Lore', 'No lore yet'],
    ['My Stats', 'Log your first match'],
])('%s has an empty state', async (tabName, expectedTitle) => {
    await launchHeroDetail(tabName, createDeviceWithBodies(EMPTY_BODIES));

    expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

test('Refresh in an empty state loads newly published content', async () => {
    const {feedServer} = await launchHeroDetail('Builds', createDeviceWithBodies(EMPTY_BODIES));
    feedServer.bodies.set(BUILDS_KEY, [createBuild()]);

    await pressButton('Refresh');

    expect(screen.getByText('Global #1 Aldric')).toBeOnTheScreen();
});

test('Skills shows a skill’s name, cooldown and description', async () => {
    await launchHeroDetail('Skills');

    expect(screen.getByTestId('skill-row')).toHaveTextContent('Shield Rush8 sCharges forward.');
});

test('Skills lists 14 skills that share a name', async () => {
    const skills = Array.from({length: 14}, (_, order) => createSkill({id: `aldric-${order}`, order, cooldownSec: [null, 0, 0.5][order % 3]}));

    await launchHeroDetail('Skills', createDeviceWithBodies({[HEROES_KEY]: createRoster({heroes: [createHero()], skills})}));

    expect(screen.getAllByText('Shield Rush')).toHaveLength(14);
});

test('Builds shows the source, patch, six items, emblem and spell', async () => {
    await launchHeroDetail('Builds');

    expect(screen.getByTestId('build-card')).toHaveTextContent(/^Global #1 AldricPatch 2\.4(Swift [a-z]+){6}EmblemGuardianSpellBlink$/);
});

test.each([
    ['Gale Edge', '16%'],
    ['Orb of Haste', '33%'],
    ['Stormbringer', '33%'],
])('Builds gives an item named %s %s of the width', async (name, width) => {
    const items = createBuild().itemIds.map((id) => createItem({id, name}));

    await launchHeroDetail('Builds', createDeviceWithBodies({[HEROES_KEY]: createRoster({heroes: [createHero()], items})}));

    expect(screen.getAllByTestId('build-item')[0]).toHaveStyle({width});
});

test('Builds keeps the slots of items that the roster lacks', async () => {
    await launchHeroDetail('Builds', createDeviceWithBodies({[HEROES_KEY]: createRoster({heroes: [createHero()]})}));

    expect(screen.getAllByText('Unknown item')).toHaveLength(6);
});

test('Builds goes from a skeleton to "Connect once to load data" when its first request times out', async () => {
    const {feedServer} = await launchApp();
    feedServer.faultMode = 'timeout';
    await pressByTestId('tab-heroes');
    await pressByTestId('hero-tile-aldric');
    await pressByRole(TAB_ROLE, 'Builds');
    expect(screen.getByTestId('skeleton')).toBeOnTheScreen();

    await advanceTime(10000);

    expect(screen.getByText('Connect once to load data')).toBeOnTheScreen();
});

test.each([
    ['Overview', []],
    ['Builds', [BUILDS_KEY]],
    ['Guides', [GUIDES_KEY, NEWS_KEY]],
])('%s does not load the resources of other sub-tabs', async (tabName, expectedKeys) => {
    const {feedServer} = await launchHeroDetail(tabName);

    expect([BUILDS_KEY, GUIDES_KEY, NEWS_KEY].filter((feedKey) => feedServer.listRequests(feedKey).length > 0)).toEqual(expectedKeys);
});

test('Guides shows the guides before the related news has loaded', async () => {
    const {services} = await launchHeroDetail();
    const {fetchResource} = services.feedClient;
    services.feedClient.fetchResource = (feedKey, etag) => (feedKey === NEWS_KEY ? new Promise(() => {}) : fetchResource(feedKey, etag));

    await pressByRole(TAB_ROLE, 'Guides');

    expect(screen.getByText('Holding the line')).toBeOnTheScreen();
    expect(screen.queryByText('Related news')).not.toBeOnTheScreen();
});

test('Guides does not load the news while the guides are loading', async () => {
    const {feedServer} = await launchHeroDetail();
    feedServer.faultMode = 'timeout';

    await pressByRole(TAB_ROLE, 'Guides');

    expect(feedServer.listRequests(NEWS_KEY)).toEqual([]);
});

test('pull-to-refresh on Guides reloads the related news', async () => {
    const {feedServer} = await launchHeroDetail('Guides');
    feedServer.bodies.set(NEWS_KEY, [createNewsPost({title: 'Patch 2.5 notes', heroIds: ['aldric']})]);

    await pullToRefresh('hero-detail-scroll-view');

    expect(screen.getByText('Patch 2.5 notes')).toBeOnTheScreen();
});

test('Guides opens a related news post', async () => {
    await launchHeroDetail('Guides');

    await pressButton(/Patch 2\.4 notes/);

    expect(screen.getByText('Shields are weaker.')).toBeOnTheScreen();
});

test('Guides lists related news for a hero without guides', async () => {
    await launchHeroDetail('Guides', createDeviceWithBodies({[GUIDES_KEY]: []}));

    expect(screen.getByText('Patch 2.4 notes')).toBeOnTheScreen();
});

test('My Stats opens Log Match with the hero selected', async () => {
    await launchHeroDetail('My Stats');

    await pressButton('Log a match');

    expect(screen.getByTestId('match-hero-field')).toHaveTextContent(/Aldric/);
});

test('My Stats opens the hero’s matches', async () => {
    const device = createTestDevice();
    await device.seedRecord(matchLogRecord, [createMatch()]);
    await launchHeroDetail('My Stats', device);

    await pressButton('See all matches');

    expect(screen.getByTestId('hero-matches-screen')).toBeOnTheScreen();
});
