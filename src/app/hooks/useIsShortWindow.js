import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Returns whether screens that should fit without scrolling need their short layout. */
export function useIsShortWindow() {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
