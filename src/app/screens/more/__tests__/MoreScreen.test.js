import {screen} from '@testing-library/react-native';
import {launchApp, openFromMore, pressAndroidBack, pressButton, pressByTestId, setOffline} from '#test/support/appDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

test.each([
    ['Fan Art', 'fan-art-screen'],
    ['Quizzes', 'quiz-setup-screen'],
    ['Random Team', 'random-team-screen'],
    ['My Hero Stats', 'my-hero-stats-screen'],
    ['Settings', 'settings-screen'],
    ['About', 'about-screen'],
])('%s opens without a cache or a connection', async (name, screenTestId) => {
    const device = createTestDevice();

    await setOffline(device, true);
    await launchApp(device);
    await pressByTestId('tab-more');
    await pressButton(name);

    expect(screen.getByTestId(screenTestId)).toBeOnTheScreen();
});

test('Android back returns to the menu', async () => {
    await launchApp();
    await openFromMore('About');

    await pressAndroidBack();

    expect(screen.getByTestId('more-screen')).toBeOnTheScreen();
});
