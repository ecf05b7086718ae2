import {screen} from '@testing-library/react-native';
import {launchApp, openFromMore, pressButton} from '#test/support/appDriver.js';
import manifest from '../../../../../package.json';

beforeEach(async () => {
    await launchApp();
    await openFromMore('About');
});

test('states the fair-play stance', () => {
    expect(screen.getByText('Hacks are not supported or endorsed')).toBeOnTheScreen();
});

test('the privacy note says what the server receives', () => {
    expect(screen.getByTestId('privacy-note')).toHaveTextContent(/IP address.*rank and region/);
});

test('shows the version in package.json', () => {
    expect(screen.getByText(`Version ${manifest.version}`)).toBeOnTheScreen();
});

test('tapping a licence shows its text', async () => {
    await pressButton('Open-source licences');

    await pressButton('Inter, OFL-1.1');

    expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
});

test('a second tap hides the text', async () => {
    await pressButton('Open-source licences');
    await pressButton('Inter, OFL-1.1');

    await pressButton('Inter, OFL-1.1');

    expect(screen.queryByText(/The Inter Project Authors/)).toBeNull();
});
