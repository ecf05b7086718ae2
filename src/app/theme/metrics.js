export const SPACING = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {badge: 6, control: 10, card: 14, sheet: 22, full: 999};
export const SCREEN_MARGIN = SPACING.lg;
export const TOUCH_TARGET = 44;
export const ROW_HEIGHT = 64;
export const ROW_PORTRAIT_SIZE = 44;
export const OPACITY = {pressed: 0.6, disabled: 0.35};
export const TAB_BAR_HEIGHT = 58;
