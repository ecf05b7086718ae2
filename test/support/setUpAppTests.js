import {Dimensions} from 'react-native';
import {captureSystemEvents} from './systemEvents.js';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

/** Local noon, so that today is 9 January 2027 in every time zone. */
const START_TIME = new Date(2027, 0, 9, 12);

beforeEach(() => {
    jest.clearAllMocks();
    jest.setSystemTime(START_TIME);
    Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});
    captureSystemEvents();
});
