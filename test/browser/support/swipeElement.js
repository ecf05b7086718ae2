import {setTimeout as sleep} from 'node:timers/promises';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 16;

/** Drags a finger by `deltaX` and `deltaY` along a path centred on `locator`. A negative `deltaX` swipes left. */
export async function swipeElement(locator, {deltaX = 0, deltaY = 0}) {
    await locator.scrollIntoViewIfNeeded();

    const page = locator.page();
    const box = await locator.boundingBox();
    const start = {x: box.x + (box.width - deltaX) / 2, y: box.y + (box.height - deltaY) / 2};
    const session = await page.context().newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [start]});

    for (let step = 1; step <= STEP_COUNT; step++) {
        const point = {x: start.x + (deltaX * step) / STEP_COUNT, y: start.y + (deltaY * step) / STEP_COUNT};

        await sleep(STEP_INTERVAL_MS);
        await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: [point]});
    }

    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    await session.detach();
}
