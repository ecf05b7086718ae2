import {draftRecord} from '#core/draft/draftRecord.js';
import {encodeRecord} from '#core/records/recordFormat.js';
import {selectDropdownOption} from '../browser/support/controls.js';
import {createDraft} from '../support/draftFactories.js';
import {expect, test} from './support/fixtures.js';

const EARLY_DRAFT = {ally: ['korvath', 'vesper'], enemy: ['kurai', 'oswin', 'sable'], ban: ['nyxelle', 'ignar', 'harim'], rank: 'Mythic', lane: 'Jungle'};
const LATE_DRAFT = {
    ally: ['tibbet-and-moss', 'mordecant', 'granny-sedge', 'korvath'],
    enemy: ['brother-tamb', 'dr-quillon', 'kestrane', 'ysmarch', 'tallowick'],
    ban: ['nyxelle', 'ignar', 'harim', 'ankhet', 'sylwen', 'lys', 'maro', 'skiv', 'elka', 'cairn'],
    rank: 'MythicHonor',
    periodDays: 30,
};

async function openDraft({app, page}, fields) {
    await app.launch({records: {[draftRecord.key]: encodeRecord(draftRecord, createDraft(fields))}});
    await page.getByTestId('tab-draft').click();
}

async function waitForSuggestions(page) {
    await expect(page.getByTestId(/^suggestion-/).first()).toBeVisible();
}

async function scrollToTop(locator) {
    await locator.evaluate((element) => element.scrollIntoView({block: 'start'}));
}

async function scrollToSuggestions(page) {
    await scrollToTop(page.getByTestId('best-pick-card'));
}

test('draft from empty to a searched pick', async ({app, page, captureScreen}) => {
    await openDraft({app, page});
    await waitForSuggestions(page);
    await captureScreen('draft-empty');
    await page.getByRole('button', {name: 'Analysis'}).click();
    await captureScreen('draft-analysis-empty');
    await page.getByRole('button', {name: 'Back'}).click();
    await page.getByTestId('draft-slot-ally-0').click();
    await page.getByTestId('hero-search-input').fill('zzz');
    await captureScreen('draft-picker-no-match');
});

test('draft in progress', async ({app, page, captureScreen}) => {
    await openDraft({app, page}, EARLY_DRAFT);
    await waitForSuggestions(page);
    await captureScreen('draft');
    await page.getByTestId('draft-slot-enemy-3').click();
    await captureScreen('draft-picker');
    await page.getByRole('button', {name: 'Done'}).click();
    await page.getByRole('button', {name: 'Analysis'}).click();
    await scrollToTop(page.getByText('Suggested bans'));
    await captureScreen('draft-analysis-bans');
    await page.getByRole('button', {name: 'Back'}).click();
    await page.getByTestId('draft-slot-ally-0').click();
    await captureScreen('draft-slot-sheet');
    await page.getByRole('button', {name: 'Close Korvath'}).click();
    await page.getByRole('button', {name: 'How scores work'}).click();
    await captureScreen('draft-info-sheet');
    await page.getByRole('button', {name: 'Close How scores work'}).click();
    await page.getByRole('button', {name: 'Reset'}).click();
    await captureScreen('draft-undo');
});

test('draft with five enemies, four allies, ten bans and the longest names', async ({app, page, captureScreen}) => {
    await openDraft({app, page}, LATE_DRAFT);
    await waitForSuggestions(page);
    await captureScreen('draft-late');
    await page.getByTestId('draft-bans').click();
    await captureScreen('draft-picker-bans');
    await page.getByRole('button', {name: 'Done'}).click();
    await scrollToSuggestions(page);
    await captureScreen('draft-late-counters');
    await page.getByRole('button', {name: 'Analysis'}).click();
    await captureScreen('draft-analysis');
    await scrollToTop(page.getByText(/^Best next pick/));
    await captureScreen('draft-analysis-picks');
    await page.getByRole('button', {name: 'Back'}).click();
    await page
        .getByTestId(/^best-pick-hero-/)
        .first()
        .click();
    await captureScreen('draft-best-pick-sheet');
    await page.getByTestId('sheet').getByRole('button', {name: 'Add to allies'}).click();
    await page.getByRole('tab', {name: 'Synergy'}).click();
    await page.getByRole('button', {name: 'Add to allies'}).first().click();
    await captureScreen('draft-team-full');
});

test('draft with the widest scores, all from low samples', async ({app, page, captureScreen}) => {
    await page.route(/format=matrix/, async (route) => {
        const matrix = await app.fetchFeedBody('/matchups?rank=All&periodDays=7&format=matrix');
        const counter = matrix.counter.map((row) => row.map(() => 6566));
        const lowSampleIndexes = {counter: counter.flat().map((_, cellIndex) => cellIndex), synergy: []};

        await route.fulfill({json: {...matrix, counter, lowSampleIndexes}});
    });
    await openDraft({app, page}, LATE_DRAFT);
    await waitForSuggestions(page);
    await scrollToSuggestions(page);
    await captureScreen('draft-widest-scores');
    await page.getByRole('button', {name: 'Analysis'}).click();
    await captureScreen('draft-analysis-widest-scores');
    await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('draft without suggestions', async ({app, page, captureScreen}) => {
    await openDraft({app, page}, {...EARLY_DRAFT, rank: 'Warrior'});
    await expect(page.getByText('No matchups yet')).toBeVisible();
    await scrollToSuggestions(page);
    await captureScreen('draft-no-matchups');
    await selectDropdownOption(page, 'Date range', '14 days');
    await page.getByRole('checkbox', {name: 'My heroes'}).click();
    await scrollToSuggestions(page);
    await captureScreen('draft-no-own-heroes');
});

test('draft while loading', async ({app, page, captureScreen}) => {
    await app.setFaultMode('timeout');
    await openDraft({app, page});
    await captureScreen('draft-loading');
});

test('draft analysis while loading', async ({app, page, captureScreen}) => {
    await page.route(/\/matchups/, () => {});
    await openDraft({app, page}, EARLY_DRAFT);
    await page.getByRole('button', {name: 'Analysis'}).click();
    await captureScreen('draft-analysis-loading');
});

test('picker with a toast', async ({app, page, captureScreen}) => {
    await openDraft({app, page}, LATE_DRAFT);
    await waitForSuggestions(page);
    await page.getByTestId('draft-bans').click();
    await page.locator('[data-testid^="hero-tile-"]:enabled').first().click();
    await expect(page.getByTestId('toast')).toBeVisible();
    await captureScreen('draft-picker-toast');
});

test('draft without a cache', async ({app, page, captureScreen}) => {
    await app.goOffline();
    await openDraft({app, page});
    await expect(page.getByTestId('draft-screen').getByText('Connect once to load data')).toBeVisible();
    await captureScreen('draft-connect-once');
});

test('draft offline, with broken images and an uncached rank', async ({app, page, captureScreen}) => {
    app.allowNetworkErrors();
    await page.route(/\/media\/[0-7]|rank=Epic/, (route) => route.abort());
    await openDraft({app, page}, EARLY_DRAFT);
    await waitForSuggestions(page);
    await app.goOffline();
    await captureScreen('draft-offline-broken-images');
    await page.getByTestId('draft-slot-ally-2').click();
    await captureScreen('draft-picker-offline');
    await page.getByRole('button', {name: 'Done'}).click();
    await selectDropdownOption(page, 'Rank', 'Epic');
    await expect(page.getByText('Not downloaded yet')).toBeVisible();
    await scrollToSuggestions(page);
    await captureScreen('draft-uncached-rank');
});
