import {useWindowDimensions} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

export const COLUMN_COUNT = 2;
export const GRID_GAP = SPACING.md;

const THUMBNAIL_ASPECT_RATIO = 7 / 8;

export function useThumbnailSize() {
    const width = Math.floor((useWindowDimensions().width - 2 * SCREEN_MARGIN - (COLUMN_COUNT - 1) * GRID_GAP) / COLUMN_COUNT);

    return {width, height: Math.round(width / THUMBNAIL_ASPECT_RATIO)};
}
