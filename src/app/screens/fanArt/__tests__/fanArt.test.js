import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {FAN_ART_KEY} from '#core/feed/feedKeys.js';
import {launchApp, openFromMore, pressAndroidBack, pressButton, pressByTestId, pullToRefresh, setOffline} from '#test/support/appDriver.js';
import {createFanArt} from '#test/support/factories.js';
import {launchFanArt, publishBody, scrollPager} from '#test/support/newsDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

const PIECES = [
    createFanArt({id: 'third', artistHandle: '@third', heroId: null, addedAt: '2027-01-01'}),
    createFanArt({id: 'first', artistHandle: '@first', heroId: 'aldric', addedAt: '2027-01-03'}),
    createFanArt({id: 'second', artistHandle: '@second', heroId: 'kurai', addedAt: '2027-01-02'}),
];

async function launchViewer(pieceId) {
    const device = await launchFanArt(PIECES);

    await pressByTestId(`fan-art-tile-${pieceId}`);

    return device;
}

describe('grid', () => {
    test('lists the pieces newest first, with their artists and heroes', async () => {
        await launchFanArt(PIECES);

        expect(screen.getByTestId('fan-art-grid')).toHaveTextContent('@firstAldric@secondKurai@third');
    });

    test('pull-to-refresh replaces the empty state with new pieces', async () => {
        const {feedServer} = await launchFanArt([]);

        expect(screen.getByText('No fan art yet')).toBeOnTheScreen();
        feedServer.bodies.set(FAN_ART_KEY, PIECES);
        await pullToRefresh('fan-art-grid');

        expect(screen.getAllByTestId(/^fan-art-tile-/)).toHaveLength(3);
    });

    test('shows a skeleton while loading', async () => {
        const device = createTestDevice();

        device.feedServer.faultMode = 'delay';
        await launchApp(device);
        await openFromMore('FanArt');

        expect(screen.getByTestId('skeleton')).toBeOnTheScreen();
    });

    test('asks to connect once without a cache', async () => {
        const device = createTestDevice();

        await setOffline(device, true);
        await launchApp(device);
        await openFromMore('FanArt');

        expect(screen.getByTestId('fan-art-screen')).toHaveTextContent(/Connect once to load data/);
    });
});

describe('viewer', () => {
    test('opens on the tapped piece, with its artist and hero', async () => {
        await launchViewer('second');

        expect(screen.getByRole('img', {name: 'Fan art of Kurai by @second'})).toBeOnTheScreen();
        expect(screen.getByTestId('fan-art-credit')).toHaveTextContent('@secondAdded 2 Jan 2027Kurai');
    });

    test('a swipe changes the credit and the position', async () => {
        await launchViewer('second');

        await scrollPager('fan-art-pager', 0);

        expect(screen.getByTestId('fan-art-credit')).toHaveTextContent(/@first/);
        expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    });

    test('Next scrolls to the following piece', async () => {
        await launchViewer('first');

        await pressButton('Next');

        expect(screen.getByTestId('fan-art-credit')).toHaveTextContent(/@second/);
        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({x: 390, animated: false});
    });

    test.each([
        ['Previous', 'first'],
        ['Next', 'third'],
    ])('%s is disabled on the %s piece', async (name, pieceId) => {
        await launchViewer(pieceId);

        expect(screen.getByRole('button', {name})).toBeDisabled();
    });

    test('the hero link opens Hero Detail', async () => {
        await launchViewer('second');

        await pressButton('View Kurai');

        expect(screen.getByTestId('hero-header')).toHaveTextContent(/Kurai/);
    });

    test('a piece without a hero has no hero link', async () => {
        await launchViewer('third');

        expect(screen.queryByTestId(/^hero-link-/)).toBeNull();
    });

    test('stays on its piece when a refresh adds a newer one', async () => {
        const device = await launchViewer('second');

        await publishBody(device, FAN_ART_KEY, [...PIECES, createFanArt({id: 'newest', addedAt: '2027-01-09'})]);

        expect(screen.getByTestId('fan-art-credit')).toHaveTextContent(/@second/);
        expect(screen.getByText('3 of 4')).toBeOnTheScreen();
    });

    test('stays on its piece when a refresh removes the others', async () => {
        const device = await launchViewer('third');

        await publishBody(device, FAN_ART_KEY, [PIECES[0]]);

        expect(screen.getByTestId('fan-art-page-third')).toBeOnTheScreen();
    });

    test('says when a refresh removes its piece', async () => {
        const device = await launchViewer('second');

        await publishBody(device, FAN_ART_KEY, [PIECES[0]]);

        expect(screen.getByText('Fan art not found')).toBeOnTheScreen();
    });

    test('Android back returns to the grid', async () => {
        await launchViewer('second');

        await pressAndroidBack();

        expect(screen.getByTestId('fan-art-grid')).toBeOnTheScreen();
    });
});
