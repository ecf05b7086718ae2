import {screen, within} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {advanceTime, pressButton, pressByTestId, pressElement} from '#test/support/appDriver.js';
import {doubleTapElement, launchDraft, launchStoredDraft, listVisibleHeroIds, pressTiles, readStoredLineup} from '#test/support/draftDriver.js';
import {DOUBLE_TAP_TIMEOUT_MS} from '../useDoubleTapGuard.js';

test('"Add to allies" fills the next ally slot', async () => {
    await launchStoredDraft({ally: ['aldric'], stats: [{heroId: 'elka'}]});

    await pressButton('Add to allies: Elka');

    expect(screen.getByTestId('draft-slot-ally-1')).toHaveTextContent('Elka');
});

test('a double tap on "Add to allies" adds one hero', async () => {
    const device = await launchStoredDraft({stats: [{heroId: 'dorn'}, {heroId: 'elka'}]});

    await doubleTapElement(() => screen.getAllByText('Add to allies')[0]);

    expect((await readStoredLineup(device)).ally).toEqual(['dorn']);
});

test('"Add to allies" adds another hero after the double-tap timeout', async () => {
    const device = await launchStoredDraft({stats: [{heroId: 'dorn'}, {heroId: 'elka'}]});
    await pressButton('Add to allies: Dorn');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Add to allies: Elka');

    expect((await readStoredLineup(device)).ally).toEqual(['dorn', 'elka']);
});

test('names the open lanes', async () => {
    await launchStoredDraft({ally: ['aldric', 'aurel']});

    expect(screen.getByText('Open: EXP, Jungle, Gold')).toBeOnTheScreen();
});

test('has no ad banner', async () => {
    await launchDraft();

    expect(within(screen.getByTestId('draft-screen')).queryByTestId('ad-banner', {includeHiddenElements: true})).toBeNull();
});

describe('the sheet of a filled ally slot', () => {
    let device;

    beforeEach(async () => {
        device = await launchStoredDraft({ally: ['aldric', 'brumm']});
        await pressByTestId('draft-slot-ally-0');
    });

    test('removes the hero', async () => {
        await pressButton('Remove');

        expect((await readStoredLineup(device)).ally).toEqual(['brumm']);
    });

    test('replaces the hero with one tap in the picker', async () => {
        await pressButton('Replace');
        await pressTiles(['dorn']);

        expect(screen.getByTestId('draft-slot-ally-0')).toHaveTextContent('Dorn');
    });

    test('opens Hero Detail', async () => {
        await pressButton('Hero details');

        expect(screen.getByRole(TAB_ROLE, {name: 'Overview'})).toBeSelected();
    });

    test('opens the builds of the hero', async () => {
        await pressButton('Builds');

        expect(screen.getByText('Global #1 Aldric')).toBeOnTheScreen();
    });

    test('opens Log Match with the hero and its lane', async () => {
        await pressButton('Log match');

        expect(screen.getByTestId('match-hero-field')).toHaveTextContent(/Aldric/);
        expect(screen.getByRole('radio', {name: 'Roam'})).toBeChecked();
    });
});

describe('Best pick', () => {
    const stats = [
        {heroId: 'dorn', winRate: 0.54},
        {heroId: 'elka', winRate: 0.52},
        {heroId: 'fenn', winRate: 0.51},
    ];
    const draftFields = {enemy: ['kurai'], stats, matchups: [{heroId: 'elka', otherHeroId: 'kurai', score: 0.03}]};

    test('shows the top three', async () => {
        await launchStoredDraft(draftFields);

        expect(listVisibleHeroIds('best-pick-hero-')).toEqual(['elka', 'dorn', 'fenn']);
    });

    test('opens the terms of a pick', async () => {
        await launchStoredDraft(draftFields);

        await pressButton('Best pick: Elka, +5.00');

        expect(screen.getByLabelText('Win rate: +2.00')).toBeOnTheScreen();
        expect(screen.getByLabelText('Counter: +3.00')).toBeOnTheScreen();
    });

    test('adds a pick to the allies', async () => {
        await launchStoredDraft(draftFields);
        await pressByTestId('best-pick-hero-elka');

        await pressElement(within(screen.getByTestId('sheet')).getByText('Add to allies'));

        expect(screen.getByTestId('draft-slot-ally-0')).toHaveTextContent('Elka');
    });

    test('says when it has no matchups to use', async () => {
        await launchStoredDraft({...draftFields, matchups: []});

        expect(screen.getByText('Best pick · win rate only')).toBeOnTheScreen();
    });

    test('recommends nobody without statistics', async () => {
        await launchStoredDraft({stats: [], matchups: []});

        expect(screen.getByTestId('best-pick-card')).toHaveTextContent(/No statistics/);
    });

    test('leads to Analysis when the team is complete', async () => {
        await launchStoredDraft({ally: ['aldric', 'ankhet', 'aurel', 'brumm', 'corvo']});

        await pressButton(/Your team is complete/);

        expect(screen.getByTestId('draft-analysis-screen')).toBeOnTheScreen();
    });
});
