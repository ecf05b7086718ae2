import {act} from '@testing-library/react-native';
import {advanceTime} from './appDriver.js';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 50;
const SETTLE_TIME_MS = 300;

function createTouchEvent(step, {deltaX = 0, deltaY = 0}) {
    const previousStep = Math.max(step - 1, 0);
    const touch = {
        touchActive: true,
        currentPageX: (deltaX * step) / STEP_COUNT,
        currentPageY: (deltaY * step) / STEP_COUNT,
        previousPageX: (deltaX * previousStep) / STEP_COUNT,
        previousPageY: (deltaY * previousStep) / STEP_COUNT,
        currentTimeStamp: (step + 1) * STEP_INTERVAL_MS,
    };

    return {
        nativeEvent: {touches: [touch]},
        touchHistory: {touchBank: [touch], numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: touch.currentTimeStamp},
    };
}

function findPanResponderView(element) {
    return element.props.onMoveShouldSetResponderCapture ? element : findPanResponderView(element.parent);
}

/**
 * Sends the responder events of a slow drag by `{deltaX, deltaY}` to the nearest PanResponder around `element`.
 * `isCancelled` ends it as a native scroll does. Resolves with whether that responder claimed the drag.
 */
export async function dragElement(element, {isCancelled = false, ...delta}) {
    const view = findPanResponderView(element);
    let isClaimed = false;

    view.props.onStartShouldSetResponderCapture(createTouchEvent(0, delta));

    for (let step = 1; step <= STEP_COUNT; step++) {
        const event = createTouchEvent(step, delta);

        if (isClaimed) {
            act(() => view.props.onResponderMove(event));
        } else if (view.props.onMoveShouldSetResponderCapture(event)) {
            isClaimed = true;
            act(() => view.props.onResponderGrant(event));
        }
    }

    if (isClaimed) {
        const endTouch = isCancelled ? view.props.onResponderTerminate : view.props.onResponderRelease;

        act(() => endTouch(createTouchEvent(STEP_COUNT, delta)));
    }

    await advanceTime(SETTLE_TIME_MS);

    return isClaimed;
}
