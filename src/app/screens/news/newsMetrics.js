export const THUMBNAIL_SIZE = {width: 104, height: 76};
export const COMPACT_THUMBNAIL_SIZE = {width: 76, height: 76};
export const FEATURED_ASPECT_RATIO = 2;
