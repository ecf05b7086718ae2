import {useWindowDimensions} from 'react-native';
import {MIN_REGULAR_WIDTH} from '#app/hooks/useIsCompact.js';
import {MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE} from '#app/theme/typography.js';

/** Returns the largest font scale at which a long one-word hero name fits on one line beside its portrait. */
export function useMaxNameFontScale() {
    return useWindowDimensions().width < MIN_REGULAR_WIDTH ? MAX_COLUMN_FONT_SCALE : MAX_FONT_SCALE;
}
