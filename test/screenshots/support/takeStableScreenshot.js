// A screen with a running animation, such as a skeleton or a quiz timer, never gives two equal screenshots.
const MAX_ATTEMPT_COUNT = 5;

/** Runs in the page. The timeout covers images that a test delays on purpose. */
async function waitForFontsAndImages() {
    const decodedImages = Promise.allSettled([...document.images].map((image) => image.decode()));
    const timeout = new Promise((resolve) => setTimeout(resolve, 3000));

    await document.fonts.ready;
    await Promise.race([decodedImages, timeout]);
    await new Promise(requestAnimationFrame);
}

async function takeScreenshot(page) {
    await page.evaluate(waitForFontsAndImages);

    return page.screenshot({animations: 'disabled'});
}

/** Returns a PNG of `page` once its fonts and images have loaded and two consecutive screenshots are equal. */
export async function takeStableScreenshot(page) {
    let screenshot = await takeScreenshot(page);

    for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
        const previousScreenshot = screenshot;
        screenshot = await takeScreenshot(page);

        if (screenshot.equals(previousScreenshot)) {
            break;
        }
    }

    return screenshot;
}
