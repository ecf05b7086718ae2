import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {SPACING, TAB_BAR_HEIGHT} from '#app/theme/metrics.js';
import {dispatchEvent, openFromMore, pressButton, pressByTestId} from '#test/support/appDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';

const WINDOW_FRAME = {x: 0, y: 0, width: 390, height: 844};
const KEYBOARD_FRAME = {screenX: 0, screenY: 544, width: 390, height: 300};
const KEYBOARD_SHOW_EVENT = Platform.select({ios: 'keyboardWillShow', android: 'keyboardDidShow'});
const FOOTER_HEIGHT = 72;

beforeEach(async () => {
    await launchAtRoute('Settings');
    await pressByTestId('clear-cache-button');
    await pressByTestId('confirm-button');
});

test('is at the bottom of a screen without a tab bar', () => {
    expect(screen.getByTestId('toast')).toHaveStyle({marginBottom: SPACING.md});
});

test('moves above the tab bar on return to a tab', async () => {
    await pressButton('Back');

    expect(screen.getByTestId('toast')).toHaveStyle({marginBottom: TAB_BAR_HEIGHT + SPACING.md});
});

test('moves above the main action of a screen with a footer', async () => {
    await pressButton('Back');
    await openFromMore('RandomTeam');

    expect(screen.getByTestId('toast')).toHaveStyle({marginBottom: FOOTER_HEIGHT + SPACING.md});
});

test('moves above the keyboard', async () => {
    await dispatchEvent(screen.getByTestId('toast-layer'), 'layout', {nativeEvent: {layout: WINDOW_FRAME}, persist: () => {}});

    await act(async () => DeviceEventEmitter.emit(KEYBOARD_SHOW_EVENT, {endCoordinates: KEYBOARD_FRAME}));

    expect(screen.getByTestId('toast-layer')).toHaveStyle({paddingBottom: KEYBOARD_FRAME.height});
});
