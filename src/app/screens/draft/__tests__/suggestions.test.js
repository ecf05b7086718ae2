import {screen, within} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {getMatrixKey, getMetaKey} from '#core/feed/feedKeys.js';
import {starredHeroesRecord} from '#core/heroes/starredHeroesRecord.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {metaFiltersRecord} from '#core/meta/metaFiltersRecord.js';
import {pressButton, pressByRole, pullToRefresh, selectDropdownOption, setOffline} from '#test/support/appDriver.js';
import {createDraftDevice, launchDraft, launchStoredDraft, listVisibleHeroIds} from '#test/support/draftDriver.js';
import {createMatch, createMetaStat} from '#test/support/factories.js';

const listSuggestionIds = () => listVisibleHeroIds('suggestion-');

describe('General picks', () => {
    async function launchWithEuropeStats(europeStats) {
        const device = await createDraftDevice({stats: [{heroId: 'dorn'}]});
        device.feedServer.bodies.set(getMetaKey('All', 'Europe'), europeStats);
        await device.seedRecord(metaFiltersRecord, {...metaFiltersRecord.defaultValue, rank: 'Mythic', region: 'Europe'});
        await launchDraft(device);
    }

    test('fill only the tab whose side is empty', async () => {
        await launchStoredDraft({enemy: ['kurai']});
        expect(screen.queryByText('General picks')).not.toBeOnTheScreen();

        await pressByRole(TAB_ROLE, 'Synergy');

        expect(screen.getByText('General picks')).toBeOnTheScreen();
    });

    test('use the rank of the draft and the region of the Meta tab', async () => {
        await launchWithEuropeStats([createMetaStat({heroId: 'elka', region: 'Europe'})]);

        expect(listSuggestionIds()).toEqual(['elka']);
    });

    test('use Global when that region has no rows', async () => {
        await launchWithEuropeStats([]);

        expect(listSuggestionIds()).toEqual(['dorn']);
    });
});

describe('a counter row', () => {
    const matchups = [
        {heroId: 'dorn', otherHeroId: 'kurai', score: 0.055},
        {heroId: 'dorn', otherHeroId: 'sable', score: -0.012, matches: 99},
    ];

    beforeEach(() => launchStoredDraft({enemy: ['kurai', 'sable', 'oswin'], matchups}));

    test('shows the mean and its positive, negative, low-sample and missing pairs', () => {
        const row = within(screen.getByTestId('suggestion-dorn'));

        for (const expectedText of ['+1.43', '+5.5', '−1.2*', '–']) {
            expect(row.getByText(expectedText)).toBeOnTheScreen();
        }
    });

    test('has a caption that explains the low-sample mark', () => {
        expect(screen.getByText('* low sample')).toBeOnTheScreen();
    });

    test('shows "No data" when no pair has data', () => {
        expect(screen.getAllByTestId(/^suggestion-/)[1]).toHaveTextContent(/No data/);
    });
});

test('says that the sample size is unknown when the data has no match counts', async () => {
    await launchStoredDraft({enemy: ['ankhet'], matchups: [{matches: null}]});

    expect(screen.getByText('Sample size unknown')).toBeOnTheScreen();
});

test('tags only the suggestions that fit no open lane', async () => {
    await launchStoredDraft({ally: ['aldric'], stats: [{heroId: 'dorn'}, {heroId: 'elka'}]});

    expect(screen.getByTestId('suggestion-dorn')).toHaveTextContent(/Lane taken/);
    expect(screen.getByTestId('suggestion-elka')).not.toHaveTextContent(/Lane taken/);
});

test('"My lane" lists every available hero of that lane', async () => {
    await launchStoredDraft({enemy: ['kurai'], ban: ['nyx']});

    await selectDropdownOption('My lane', 'Jungle');

    expect(listSuggestionIds().sort()).toEqual(['ankhet', 'elka', 'korvath', 'skiv']);
});

test('"My heroes" lists the starred and logged heroes', async () => {
    const device = await createDraftDevice({enemy: ['kurai']});
    await device.seedRecord(starredHeroesRecord, ['elka']);
    await device.seedRecord(matchLogRecord, [createMatch({heroId: 'aldric'})]);
    await launchDraft(device);

    await pressByRole('checkbox', 'My heroes');

    expect(listSuggestionIds().sort()).toEqual(['aldric', 'elka']);
});

test('"My heroes" without any hero offers to show all', async () => {
    await launchStoredDraft({isMyHeroesOnly: true});

    await pressButton('Show all heroes');

    expect(listSuggestionIds()).toHaveLength(10);
});

test('a rank and period without matchups shows an empty state that names both', async () => {
    await launchStoredDraft({enemy: ['kurai']});

    await selectDropdownOption('Rank', 'Mythic Honor');
    await selectDropdownOption('Date range', '14 days');

    expect(screen.getByText(/None are published for Mythic Honor · 14 days/)).toBeOnTheScreen();
});

test('an uncached rank says so offline and keeps the picks', async () => {
    await setOffline(await launchStoredDraft({enemy: ['kurai']}), true);

    await selectDropdownOption('Rank', 'Mythic');

    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
    expect(screen.getByTestId('draft-slot-enemy-0')).toHaveTextContent('Kurai');
});

test('pull-to-refresh requests the matchups again', async () => {
    const {feedServer} = await launchDraft();

    await pullToRefresh('draft-list');

    expect(feedServer.listRequests(getMatrixKey('All', 7))).toHaveLength(2);
});

test('an info sheet explains the scores', async () => {
    await launchDraft();

    await pressButton('How scores work');

    expect(screen.getByTestId('sheet')).toHaveTextContent(/turns 50% into 52%/);
});
