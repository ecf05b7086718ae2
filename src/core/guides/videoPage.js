import {buildHtmlPage, escapeHtml} from './htmlPage.js';

export const METADATA_TIMEOUT_MS = 15000;
export const STALL_TIMEOUT_MS = 15000;
export const VIDEO_BACKGROUND_COLOR = '#000000';

const VIDEO_EVENTS = ['loadedmetadata', 'error'];

// A connection that hangs during playback raises no error event, so the script posts one after STALL_TIMEOUT_MS without data.
// The source is set last, so that no event can precede its listener.
const PLAYER_SCRIPT = `
const video = document.querySelector('video');
let stallTimer;

function checkForStall() {
    const isDataExpected = !video.paused || video.networkState === video.NETWORK_LOADING;

    if (isDataExpected && video.readyState < video.HAVE_FUTURE_DATA && !document.hidden) {
        window.ReactNativeWebView.postMessage('error');
    }
}

function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(checkForStall, ${STALL_TIMEOUT_MS});
}

for (const eventName of ${JSON.stringify(VIDEO_EVENTS)}) {
    video.addEventListener(eventName, () => window.ReactNativeWebView.postMessage(eventName));
}

for (const eventName of ['loadedmetadata', 'progress', 'seeking', 'waiting']) {
    video.addEventListener(eventName, restartStallTimer);
}

document.addEventListener('visibilitychange', () => (document.hidden ? video.pause() : restartStallTimer()));
video.src = video.dataset.src;
`;

/** Returns a page that plays `videoUrl` and posts the name of each of VIDEO_EVENTS to the app. */
export function buildVideoPage({videoUrl, title}) {
    const features = 'autoplay controls playsinline disablepictureinpicture disableremoteplayback controlslist="nodownload"';

    return buildHtmlPage({
        // The system's media controls load their icons from data: and blob: URLs.
        directives: [`media-src ${videoUrl}`, 'img-src data: blob:', "script-src 'unsafe-inline'"],
        css: `html, body, video {background: ${VIDEO_BACKGROUND_COLOR}; display: block; height: 100%; margin: 0; width: 100%}`,
        body: `<video ${features} aria-label="${escapeHtml(title)}" data-src="${escapeHtml(videoUrl)}"></video><script>${PLAYER_SCRIPT}</script>`,
    });
}

/** @returns {'loadedmetadata' | 'error' | null} The event that the web view's `message` names, or null for any other message. */
export function parseVideoEvent(message) {
    return VIDEO_EVENTS.includes(message) ? message : null;
}
