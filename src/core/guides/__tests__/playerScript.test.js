import {runInNewContext} from 'node:vm';
import {buildVideoPage, STALL_TIMEOUT_MS} from '../videoPage.js';

const {jest} = import.meta;

const MEDIA_CONSTANTS = {NETWORK_IDLE: 1, NETWORK_LOADING: 2, HAVE_METADATA: 1, HAVE_FUTURE_DATA: 3};
const {NETWORK_IDLE, NETWORK_LOADING, HAVE_METADATA, HAVE_FUTURE_DATA} = MEDIA_CONSTANTS;

/** Runs the page's script on a fake video that is playing and has run out of data, unless `videoState` overrides that. */
function runPlayerScript(videoState) {
    const video = Object.assign(
        new EventTarget(),
        MEDIA_CONSTANTS,
        {dataset: {}, paused: false, networkState: NETWORK_LOADING, readyState: HAVE_METADATA},
        videoState,
    );
    const document = Object.assign(new EventTarget(), {hidden: false, querySelector: () => video});
    const postMessage = jest.fn();
    const [, script] = buildVideoPage({videoUrl: 'https://feed.test/video.mp4', title: 'Tutorial'}).match(/<script>(.*)<\/script>/s);

    runInNewContext(script, {document, window: {ReactNativeWebView: {postMessage}}, setTimeout, clearTimeout});
    video.dispatchEvent(new Event('progress'));

    return {video, document, postMessage};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
    ['during playback', {paused: false}],
    ['before autoplay starts', {paused: true}],
])('a stall %s posts an error', (_, videoState) => {
    const {postMessage} = runPlayerScript(videoState);

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(postMessage).toHaveBeenCalledWith('error');
});

test.each([
    ['plays from its buffer', {readyState: HAVE_FUTURE_DATA}],
    ['loads nothing until the player starts it', {paused: true, networkState: NETWORK_IDLE}],
])('a video that %s posts no error', (_, videoState) => {
    const {postMessage} = runPlayerScript(videoState);

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(postMessage).not.toHaveBeenCalled();
});

test('data from a slow connection restarts the timeout', () => {
    const {video, postMessage} = runPlayerScript();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

    video.dispatchEvent(new Event('progress'));
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

    expect(postMessage).not.toHaveBeenCalled();
});

test('a hidden page posts no error', () => {
    const {document, postMessage} = runPlayerScript();
    document.hidden = true;

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(postMessage).not.toHaveBeenCalled();
});
