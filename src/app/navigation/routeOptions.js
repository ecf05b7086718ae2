/** A task that opens over the current screen. It is not a native modal, which would cover toasts on iOS. */
export const TASK_SCREEN_OPTIONS = {animation: 'slide_from_bottom', animationDuration: 200};
