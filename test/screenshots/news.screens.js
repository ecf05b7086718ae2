import {mockFeedBody, unpublishContent} from '../browser/support/heroDetail.js';
import {openNewestPost, openNews, selectCategory} from '../browser/support/newsSteps.js';
import {expect, test} from './support/fixtures.js';

function createBodyWithEveryTag(imagePath) {
    const headings = ['Team', 'Played', 'Won', 'Lost', 'Kills', 'Deaths', 'Towers', 'Points'];
    const figures = ['Rimewood Stags', 14, 11, 3, 212, 148, 96, 33];

    return `<h2>Balance changes</h2>
<p>Plain, <strong>bold</strong>, <em>italic</em>, <s>struck</s>, <code>code</code> &amp; a <a href="https://example.com">link</a>.<br />
A second line.</p><h3>Nested lists</h3>
<ol start="9"><li>Tanks<ul><li>Korvath<ul><li>Cinder Aegis absorbs less damage at every level</li></ul></li></ul></li><li>Marksmen</li></ol>
<h4>Handles</h4><ul><li>a-&gt;b  3x9 *star* &lt;=&gt;</li><li>${'Unbroken'.repeat(9)}</li></ul>
<blockquote><p>We practised that fight for a month.</p></blockquote>
<table><thead><tr><th>${headings.join('</th><th>')}</th></tr></thead><tbody><tr><td>${figures.join('</td><td>')}</td></tr></tbody></table>
<pre><code>damage = attack * 120 / (120 + defence) + bonus damage from items\n  minimum 1</code></pre><hr />
<p><img src="${imagePath}" alt="Key art" width="1120" height="630" /></p>`;
}

function createLongestPosts(posts) {
    return posts.map((post) => ({
        ...post,
        title: `${post.title}, and everything else that changes in the Southeast Asia championship season`,
        body: createBodyWithEveryTag(post.imageUrls[0]),
        imageUrls: [],
        costs: [
            {label: 'The complete collector’s bundle with every recall effect', diamonds: 128999},
            {label: 'Skin', diamonds: 12999},
        ],
    }));
}

async function scrollPost(page, offset) {
    await page.getByTestId('news-detail-content').evaluate((element, distance) => (element.scrollTop += distance), offset);
}

test('news', async ({app, page, captureScreen}) => {
    await app.setAdResult('fail');
    await app.launch();
    await openNews(page);
    await captureScreen('news');
    await app.setAdResult('load');
    await selectCategory(page, 'Skins');
    await captureScreen('news-skins-ad');
    await page.getByTestId('featured-post').click();
    await captureScreen('news-detail');
    await scrollPost(page, 5000);
    await captureScreen('news-detail-tips');
    await page.getByRole('button', {name: 'Back'}).click();
    await openNewestPost(page, 'Patch');
    await scrollPost(page, 560);
    await captureScreen('news-detail-tables');
    await page.getByRole('button', {name: 'Back'}).click();
    await openNewestPost(page, 'Fair Play');
    await scrollPost(page, 5000);
    await captureScreen('news-detail-fair-play');
});

test('news with the longest text, every tag and no images', async ({app, page, captureScreen}) => {
    await mockFeedBody(page, /\/news$/, createLongestPosts);
    await app.launch();
    await openNews(page);
    await captureScreen('news-longest-without-images');
    await page.getByTestId('featured-post').click();
    await captureScreen('news-detail-longest');
    await scrollPost(page, 450);
    await captureScreen('news-detail-text-tags');
    await scrollPost(page, 450);
    await captureScreen('news-detail-block-tags');
});

test('news offline with broken images', async ({app, page, captureScreen}) => {
    app.allowNetworkErrors();
    await page.route(/\/media\//, (route) => route.abort());
    await app.launch();
    await openNews(page);
    await app.goOffline();
    await captureScreen('news-offline-broken-images');
    await page.getByTestId('featured-post').click();
    await captureScreen('news-detail-offline-broken-images');
});

test('a post that no longer exists', async ({app, page, captureScreen}) => {
    await app.launch();
    await openNewestPost(page, 'All');
    await unpublishContent(app);
    await expect(page.getByText('Post not found')).toBeVisible();
    await captureScreen('news-detail-not-found');
});

test('news without posts', async ({app, page, captureScreen}) => {
    await app.setFaultMode('empty');
    await app.launch();
    await page.getByTestId('tab-news').click();
    await expect(page.getByText('No news yet')).toBeVisible();
    await captureScreen('news-empty');
    await selectCategory(page, 'New Content');
    await captureScreen('news-empty-category');
});

test('news while loading and without a cache', async ({app, page, captureScreen}) => {
    await app.setFaultMode('timeout');
    await app.launch();
    await page.getByTestId('tab-news').click();
    await captureScreen('news-loading');
    await expect(page.getByTestId('news-screen').getByText('Connect once to load data')).toBeVisible();
    await captureScreen('news-connect-once');
});
