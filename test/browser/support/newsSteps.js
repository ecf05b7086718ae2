import {expect} from '@playwright/test';

export async function openNews(page) {
    await page.getByTestId('tab-news').click();
    await expect(page.getByTestId('featured-post')).toBeVisible();
}

export async function selectCategory(page, name) {
    await page.getByTestId('news-screen').getByRole('radio', {name, exact: true}).click();
}

/** Opens the newest post in the category that is labelled `categoryName`. */
export async function openNewestPost(page, categoryName) {
    await openNews(page);
    await selectCategory(page, categoryName);
    await page.getByTestId('featured-post').click();
    await expect(page.getByTestId('news-detail-content')).toBeVisible();
}

/** Expects `count` or more images in `locator`, all decoded, and no silhouette. */
export async function expectDecodedImages(locator, count) {
    const images = locator.locator('img');

    await expect(images.nth(count - 1)).toBeAttached();
    await expect.poll(() => images.evaluateAll((elements) => elements.every((image) => image.naturalWidth > 0))).toBe(true);
    await expect(locator.getByTestId('image-placeholder')).toHaveCount(0);
}
