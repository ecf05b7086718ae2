import {screen} from '@testing-library/react-native';
import {GUIDES_KEY} from '#core/feed/feedKeys.js';
import {finishPrefetch, launchApp, pressButton, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {createGuide, createImagePath} from '#test/support/factories.js';
import {createDeviceWithBodies, getQueriesWithin, launchHeroDetail} from '#test/support/heroDetailDriver.js';

function expectTexts(elements, expectedTexts) {
    expect(elements).toHaveLength(expectedTexts.length);
    elements.forEach((element, index) => expect(element).toHaveTextContent(expectedTexts[index]));
}

test('Overview shows a 4-axis chart with values from 0 to 100', async () => {
    await launchApp();

    await pressByTestId('tab-heroes');
    await pressByTestId('hero-tile-aldric');

    expectTexts(screen.getAllByTestId(/^radar-axis-/), ['Durability90', 'Difficulty30', 'Offense25', 'Ability Effects60']);
    expect(screen.getAllByTestId('radar-vertex')).toHaveLength(4);
});

test('Skills lists the combos as numbered steps', async () => {
    await launchHeroDetail('Skills');

    expectTexts(screen.getAllByTestId('combo-step'), ['1Charge in.', '2Raise the wall.', '3Hold the line.']);
});

describe('after one launch online, a relaunch offline', () => {
    async function relaunchOffline(tabName) {
        const guide = createGuide({body: `<p>Stand in front.</p><img src="${createImagePath(500)}">`});
        const device = await launchApp(createDeviceWithBodies({[GUIDES_KEY]: [guide]}));

        await finishPrefetch();
        await setOffline(device, true);
        await launchHeroDetail(tabName, device);
    }

    function expectBanner(screenTestId) {
        expect(getQueriesWithin(screenTestId).getByText(/^Last updated/)).toBeOnTheScreen();
    }

    test.each([
        ['Overview', 'Strong against'],
        ['Skills', 'Shield Rush'],
        ['Builds', 'Global #1 Aldric'],
        ['Guides', 'Holding the line'],
        ['Lore', 'Aldric guards the northern pass.'],
    ])('%s shows cached content and the "Last updated" banner', async (tabName, expectedText) => {
        await relaunchOffline(tabName);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expectBanner('hero-detail-screen');
    });

    test('an article shows its text, its cached image and the banner', async () => {
        await relaunchOffline('Guides');

        await pressByTestId('guide-row-aldric-guide');

        expect(screen.getByTestId('web-view').props.source.html).toContain('<p>Stand in front.</p><img src="data:image/jpeg;base64,');
        expectBanner('guide-viewer-screen');
    });

    test('Compare shows cached rates and the banner', async () => {
        await relaunchOffline('Overview');

        await pressButton('Compare');
        await pressByTestId('hero-tile-ankhet');

        expect(screen.getByLabelText(/^Win rate: [\d.]+% versus [\d.]+%$/)).toBeOnTheScreen();
        expectBanner('compare-screen');
    });
});
