import {METADATA_TIMEOUT_MS} from '#core/guides/videoPage.js';
import {advanceTime} from '../appDriver.js';
import {getAccessibleName, getRole, getState, readScreenState} from '../hostTree.js';

const REQUEST_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 1000;
const VIDEO_STATE = 'Loading video';

/** These stay busy through a series of requests: "Download everything", and Retry or Refresh while the app itself repeats a failed request. */
const REQUEST_SERIES_PATTERN = /^(Download |Retry$|Refresh$)/;
const MAX_TIMEOUT_COUNT_PER_SERIES = 20;

function isLoadingIndicator(node) {
    return getRole(node) === 'progressbar' || getState(node, 'busy') || node.props.refreshing || node.props['aria-label'] === VIDEO_STATE;
}

/** Returns the name of each visible skeleton, spinner and busy control. */
export function listLoadingStates({nodes}) {
    return nodes.filter(isLoadingIndicator).map((node) => getAccessibleName(node) || node.type);
}

/** Waits for one timeout without input, and returns those of `states` that were visible throughout. */
async function listPersistentStates(states) {
    const timeoutMs = states.includes(VIDEO_STATE) ? METADATA_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    let persistentStates = states;

    for (let elapsedMs = 0; elapsedMs <= timeoutMs && persistentStates.length > 0; elapsedMs += POLL_INTERVAL_MS) {
        await advanceTime(POLL_INTERVAL_MS);

        const currentStates = listLoadingStates(readScreenState());

        persistentStates = persistentStates.filter((state) => currentStates.includes(state));
    }

    return persistentStates;
}

/** Fails if a loading state outlasts its request. A series of requests must send a new one within each timeout, and must end. */
export async function expectLoadingToEnd({feedServer}) {
    let states = listLoadingStates(readScreenState());

    for (let timeoutCount = 1; states.length > 0; timeoutCount++) {
        const requestCount = feedServer.requests.length;

        states = await listPersistentStates(states);

        const canSeriesContinue = feedServer.requests.length > requestCount && timeoutCount < MAX_TIMEOUT_COUNT_PER_SERIES;
        const overdueStates = states.filter((state) => !(canSeriesContinue && REQUEST_SERIES_PATTERN.test(state)));

        expect({timeoutCount, overdueStates}).toEqual({timeoutCount, overdueStates: []});
    }
}
