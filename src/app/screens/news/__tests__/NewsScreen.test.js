import {screen, within} from '@testing-library/react-native';
import {NEWS_CATEGORIES} from '#core/feed/enums.js';
import {NEWS_KEY} from '#core/feed/feedKeys.js';
import {CATEGORY_LABELS} from '#core/news/newsLabels.js';
import {dispatchEvent, launchApp, pressButton, pressByRole, pressByTestId, pullToRefresh, setOffline} from '#test/support/appDriver.js';
import {createImagePath, createNewsPost} from '#test/support/factories.js';
import {launchNews} from '#test/support/newsDriver.js';
import {createTestDevice} from '#test/support/testDevice.js';

function listPostIds() {
    return screen.getAllByTestId(/^news-post-/).map((card) => card.props.testID.replace('news-post-', ''));
}

test('has the seven category chips', async () => {
    await launchNews([]);

    const labels = screen.getAllByRole('radio').map((chip) => within(chip).getByText(/./).props.children);

    expect(labels).toEqual(['All', 'Patch', 'Event', 'Esports', 'New Content', 'Skins', 'Fair Play']);
});

test('each chip lists only its category', async () => {
    await launchNews(NEWS_CATEGORIES.map((category) => createNewsPost({id: category, category})));

    for (const category of NEWS_CATEGORIES) {
        await pressByRole('radio', CATEGORY_LABELS[category]);

        expect(listPostIds()).toEqual([category]);
    }
});

test('features the newest post', async () => {
    await launchNews([createNewsPost({id: 'old', publishedAt: '2027-01-01T12:00:00.000Z'}), createNewsPost({id: 'new', title: 'Newest'})]);

    expect(screen.getByTestId('featured-post')).toHaveTextContent(/Newest/);
});

test('a card shows the image, the title, the local date and the lowest cost', async () => {
    const costs = [1499, 899].map((diamonds) => ({label: 'Skin', diamonds}));
    const publishedAt = new Date(2027, 0, 8, 0, 30).toISOString();

    await launchNews(['featured', 'row'].map((id) => createNewsPost({id, costs, publishedAt, imageUrls: [createImagePath(500)]})));

    for (const card of screen.getAllByTestId(/^news-post-/)) {
        expect(within(card).getByTestId('post-cover').props.source.uri).toContain(createImagePath(500));
        expect(within(card).getByText('Patch 2.4 notes')).toBeOnTheScreen();
        expect(within(card).getByText('8 Jan 2027')).toBeOnTheScreen();
        expect(within(card).getByTestId('cost-badge')).toHaveTextContent('from 899');
    }
});

test('a post without costs has no badge', async () => {
    await launchNews([createNewsPost()]);

    expect(screen.queryByTestId('cost-badge')).toBeNull();
});

test('a post without an image has the artwork of its category', async () => {
    await launchNews([createNewsPost()]);

    expect(within(screen.getByTestId('featured-post')).getByTestId('icon-artwork', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('a broken image becomes a silhouette', async () => {
    const device = await launchNews([createNewsPost({imageUrls: [createImagePath(500)]})]);

    await device.services.mediaCache.pruneImages([]);
    await dispatchEvent(screen.getByTestId('post-cover'), 'error');

    expect(screen.getByTestId('image-placeholder')).toBeOnTheScreen();
});

test('mounts one screen of cards for 5,000 posts', async () => {
    await launchNews(Array.from({length: 5000}, (_, index) => createNewsPost({id: `post-${index}`})));

    expect(listPostIds()).toHaveLength(6);
});

test('pull-to-refresh loads new posts', async () => {
    const {feedServer} = await launchNews([createNewsPost()]);

    feedServer.bodies.set(NEWS_KEY, [createNewsPost({id: 'hotfix'})]);
    await pullToRefresh('news-list');

    expect(listPostIds()).toEqual(['hotfix']);
});

test('Refresh in the empty state loads the first post', async () => {
    const {feedServer} = await launchNews([]);

    feedServer.bodies.set(NEWS_KEY, [createNewsPost({id: 'first'})]);
    await pressButton('Refresh');

    expect(listPostIds()).toEqual(['first']);
});

test('an empty category leads back to all news', async () => {
    await launchNews([createNewsPost({id: 'patch'})]);
    await pressByRole('radio', 'Esports');
    expect(screen.getByText('Nothing in Esports yet')).toBeOnTheScreen();

    await pressButton('Show all news');

    expect(listPostIds()).toEqual(['patch']);
});

test('shows a skeleton while loading', async () => {
    const device = createTestDevice();

    device.feedServer.faultMode = 'delay';
    await launchApp(device);
    await pressByTestId('tab-news');

    expect(within(screen.getByTestId('news-screen')).getByTestId('skeleton')).toBeOnTheScreen();
});

test('asks to connect once without a cache', async () => {
    const device = createTestDevice();

    await setOffline(device, true);
    await launchApp(device);
    await pressByTestId('tab-news');

    expect(screen.getByTestId('news-screen')).toHaveTextContent(/Connect once to load data/);
});
