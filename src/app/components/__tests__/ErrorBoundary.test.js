import {screen} from '@testing-library/react-native';
import {launchApp, pressButton, pressByTestId} from '#test/support/appDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

// Each test starts on a Meta tab that threw while rendering, with the cause gone.
beforeEach(async () => {
    const AdBanner = jest.fn(() => {
        throw new Error('Render failure');
    });
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

    await launchApp(createTestDevice({AdBanner}));
    AdBanner.mockImplementation(() => null);
    logError.mockRestore();
});

test('replaces the screen with a message', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('leaves the other tabs working', async () => {
    await pressByTestId('tab-heroes');

    expect(screen.getByTestId('hero-tile-aldric')).toBeOnTheScreen();
});

test('Retry renders the screen again', async () => {
    await pressButton('Retry');

    expect(screen.getByTestId('meta-list')).toBeOnTheScreen();
});
