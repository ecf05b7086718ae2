/** A task that opens over the current screen. It is not a native modal, which would cover toasts on iOS. */
export const TASK_SCREEN_OPTIONS = {animation: 'slide_from_bottom', animationDuration: 200};

/** A screen with its own horizontal gestures. On iOS, only a swipe from the edge goes back. */
export const EDGE_BACK_GESTURE_OPTIONS = {fullScreenGestureEnabled: false};

/** The `toastOffset` of a route with an ActionFooter, the picker's footer or the floating button. */
export const MAIN_ACTION_HEIGHT = 72;
