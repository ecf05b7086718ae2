import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {FAN_ART_KEY, NEWS_KEY} from '#core/feed/feedKeys.js';
import {advanceTime, dispatchEvent, launchApp, openFromMore, pressByTestId, setAppState} from './appDriver.js';
import {createNewsPost} from './factories.js';
import {createDeviceWithBodies} from './heroDetailDriver.js';

const STALE_AGE_MS = 7 * 60 * 60 * 1000;
const LIST_RENDER_DELAY_MS = 100;

/** Launches the app on a feed with `posts`, opens News, and returns the device. */
export async function launchNews(posts) {
    const device = await launchApp(createDeviceWithBodies({[NEWS_KEY]: posts}));

    await pressByTestId('tab-news');

    return device;
}

/** Opens a post that has `postFields`, and returns the device. */
export async function launchPost(postFields) {
    const device = await launchNews([createNewsPost(postFields)]);

    await pressByTestId('featured-post');

    return device;
}

/** Launches the app on a feed with `pieces`, opens Fan Art, and returns the device. */
export async function launchFanArt(pieces) {
    const device = await launchApp(createDeviceWithBodies({[FAN_ART_KEY]: pieces}));

    await openFromMore('FanArt');

    return device;
}

/** Scrolls the Pager with `testId` to `pageOffset`, which is in page widths. */
export async function scrollPager(testId, pageOffset) {
    const pager = screen.getByTestId(testId);
    const {width, height} = Dimensions.get('window');
    const contentSize = {width: pager.props.data.length * width, height};

    await dispatchEvent(pager, 'contentSizeChange', contentSize.width, contentSize.height);
    await dispatchEvent(pager, 'scroll', {nativeEvent: {contentOffset: {x: pageOffset * width, y: 0}, contentSize, layoutMeasurement: {width, height}}});
    await advanceTime(LIST_RENDER_DELAY_MS);
}

/** Replaces the feed's body at `feedKey` while the app is in the background for long enough to refetch it. */
export async function publishBody(device, feedKey, body) {
    await setAppState('background');
    device.feedServer.bodies.set(feedKey, body);
    jest.setSystemTime(Date.now() + STALE_AGE_MS);
    await setAppState('active');
}
