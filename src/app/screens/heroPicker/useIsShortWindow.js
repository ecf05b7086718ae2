import {useWindowDimensions} from 'react-native';

/** Below this height, the picker's full-size controls leave fewer than three rows of tiles. */
const MIN_REGULAR_HEIGHT = 740;

export function useIsShortWindow() {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
