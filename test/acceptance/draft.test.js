import {screen, within} from '@testing-library/react-native';
import {TAB_ROLE} from '#app/components/controls/TabStrip.js';
import {finishPrefetch, launchApp, pressButton, pressByRole, pressByTestId, pressElement, setOffline} from '#test/support/appDriver.js';
import {launchDraft, listVisibleHeroIds, pressTiles, readStoredLineup} from '#test/support/draftDriver.js';

function readScore(row) {
    return Number(within(row).getByTestId('score').props.children.replace('−', '-'));
}

test('with two enemies, Draft suggests ten other heroes in descending score order', async () => {
    await launchDraft();

    await pressByTestId('draft-slot-enemy-0');
    await pressTiles(['kurai', 'sable']);
    await pressButton('Done');

    const scores = screen.getAllByTestId(/^suggestion-/).map(readScore);
    expect(scores.filter(Number.isFinite)).toHaveLength(10);
    expect(scores).toEqual([...scores].sort((first, second) => second - first));
    expect(screen.queryAllByTestId(/^suggestion-(kurai|sable)$/)).toEqual([]);
});

test('"Add to allies" with five allies says that the team is full and adds nothing', async () => {
    const allyIds = ['aldric', 'ankhet', 'aurel', 'brumm', 'corvo'];
    const device = await launchDraft();
    await pressByTestId('draft-slot-ally-0');
    await pressTiles(allyIds);
    await pressByRole(TAB_ROLE, 'Synergy');

    await pressElement(screen.getAllByText('Add to allies')[0]);

    expect(screen.getByTestId('toast')).toHaveTextContent(/team is full/);
    expect(await readStoredLineup(device)).toEqual({ally: allyIds, enemy: [], ban: []});
});

describe('after an offline relaunch', () => {
    beforeEach(async () => {
        const device = await launchApp();
        await finishPrefetch();
        await setOffline(device, true);
        await launchDraft(device);
    });

    test('Draft shows cached suggestions and the "Last updated" banner', () => {
        expect(listVisibleHeroIds('suggestion-')).toHaveLength(10);
        expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    });

    test('the picker shows the cached roster and the "Last updated" banner', async () => {
        await pressByTestId('draft-slot-enemy-0');

        expect(listVisibleHeroIds('hero-tile-')).toHaveLength(25);
        expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    });

    test('Draft Analysis shows cached picks and the "Last updated" banner', async () => {
        await pressButton('Analysis');

        expect(listVisibleHeroIds('analysis-ally-')).toHaveLength(10);
        expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    });
});
