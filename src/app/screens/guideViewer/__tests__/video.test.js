import {act, screen} from '@testing-library/react-native';
import {GUIDES_KEY} from '#core/feed/feedKeys.js';
import {advanceTime, dispatchEvent, pressAndroidBack, pressButton, pressByTestId, setAppState} from '#test/support/appDriver.js';
import {createGuide} from '#test/support/factories.js';
import {createDeviceWithBodies, getQueriesWithin, launchHeroDetail} from '#test/support/heroDetailDriver.js';
import {GuideViewerScreen} from '../GuideViewerScreen.js';
import {MAX_AUTOMATIC_RESTART_COUNT} from '../useLoadAttempt.js';

const VIDEO_GUIDE = createGuide({kind: 'video', videoId: '0123456789abcdef'});

async function launchVideo(guide = VIDEO_GUIDE) {
    const device = await launchHeroDetail('Guides', createDeviceWithBodies({[GUIDES_KEY]: [guide]}));

    await pressByTestId('guide-row-aldric-guide');

    return device;
}

function getPlayer() {
    return getQueriesWithin('video-player').getByTestId('web-view');
}

async function postMessage(data) {
    await dispatchEvent(getPlayer(), 'message', {nativeEvent: {data}});
}

function expectUnavailable() {
    expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
}

test('plays the feed’s video inline and allows full screen', async () => {
    await launchVideo();

    expect(getPlayer().props).toMatchObject({
        allowsFullscreenVideo: true,
        allowsInlineMediaPlayback: true,
        source: {html: expect.stringContaining('https://feed.test/media/0123456789abcdef.mp4')},
    });
});

test('shows the title and description below the player', async () => {
    await launchVideo();

    expect(screen.getByRole('heading', {name: 'Holding the line'})).toBeOnTheScreen();
    expect(screen.getByText('Stand in front.')).toBeOnTheScreen();
});

test('a media error during playback shows "Video unavailable"', async () => {
    await launchVideo();
    await postMessage('loadedmetadata');

    await postMessage('error');

    expectUnavailable();
});

test('a page error shows "Video unavailable"', async () => {
    await launchVideo();

    await dispatchEvent(getPlayer(), 'error');

    expectUnavailable();
});

test('15 s without metadata shows "Video unavailable"', async () => {
    await launchVideo();
    await advanceTime(14999);
    expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();

    await advanceTime(1);

    expectUnavailable();
});

test('metadata cancels the timeout', async () => {
    await launchVideo();

    await postMessage('loadedmetadata');
    await advanceTime(15000);

    expect(getPlayer()).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading video')).not.toBeOnTheScreen();
});

test('time in the background does not count toward the timeout', async () => {
    await launchVideo();

    await setAppState('background');
    await advanceTime(15000);
    await setAppState('active');

    expect(getPlayer()).toBeOnTheScreen();
});

test('an unknown message is ignored', async () => {
    await launchVideo();

    await postMessage('{"type":');

    expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();
});

test('Retry mounts a player with a new timeout', async () => {
    await launchVideo();
    await postMessage('loadedmetadata');
    await postMessage('error');

    await pressButton('Retry');
    expect(getPlayer()).toBeOnTheScreen();
    await advanceTime(15000);

    expectUnavailable();
});

test('Retry finds a video that was published after the guide was cached', async () => {
    const {feedServer} = await launchVideo({...VIDEO_GUIDE, videoId: null});
    expectUnavailable();
    feedServer.bodies.set(GUIDES_KEY, [VIDEO_GUIDE]);

    await pressButton('Retry');

    expect(getPlayer().props.source.html).toContain(VIDEO_GUIDE.videoId);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('%s remounts the player', async (eventName) => {
    await launchVideo();
    const firstPlayer = getPlayer();

    await dispatchEvent(firstPlayer, eventName);

    expect(firstPlayer).not.toBeOnTheScreen();
    expect(getPlayer()).toBeOnTheScreen();
});

test('a process that keeps exiting shows "Video unavailable"', async () => {
    await launchVideo();

    for (let exitCount = 0; exitCount <= MAX_AUTOMATIC_RESTART_COUNT; exitCount++) {
        await dispatchEvent(getPlayer(), 'renderProcessGone');
    }

    expectUnavailable();
});

test('the player is unmounted while another screen has the focus', async () => {
    await launchVideo();
    const {navigation} = screen.UNSAFE_getByType(GuideViewerScreen).parent.props;

    await act(async () => navigation.push('HeroDetail', {heroId: 'ankhet'}));
    expect(screen.queryByTestId('video-player', {includeHiddenElements: true})).toBeNull();
    await pressAndroidBack();

    expect(getPlayer()).toBeOnTheScreen();
});
