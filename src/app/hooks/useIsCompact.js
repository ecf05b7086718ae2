import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '#app/theme/typography.js';

export const MIN_REGULAR_WIDTH = 360;

/** Returns whether dense rows need their narrow layout, because of a small phone or large text. */
export function useIsCompact() {
    const {width, fontScale} = useWindowDimensions();

    return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_WIDTH;
}
