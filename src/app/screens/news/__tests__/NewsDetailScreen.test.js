import {screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {FONTS} from '#app/theme/typography.js';
import {NEWS_KEY} from '#core/feed/feedKeys.js';
import {RICH_TEXT_TAGS} from '#core/feed/richText.js';
import {dispatchEvent, pressAndroidBack, pressButton, pressByRole, pressByTestId, pressElement} from '#test/support/appDriver.js';
import {createImagePath, createNewsPost} from '#test/support/factories.js';
import {launchNews, launchPost, publishBody, scrollPager} from '#test/support/newsDriver.js';

const IMAGE_PATHS = [500, 501, 502].map(createImagePath);

describe('gallery', () => {
    test('the page indicator follows a swipe', async () => {
        await launchPost({imageUrls: IMAGE_PATHS});

        await scrollPager('gallery', 1);

        expect(screen.getByTestId('page-indicator')).toHaveAccessibleName('Page 2 of 3');
    });

    test('an overscroll stays on the last page', async () => {
        await launchPost({imageUrls: IMAGE_PATHS});

        await scrollPager('gallery', 2.6);

        expect(screen.getByTestId('page-indicator')).toHaveAccessibleName('Page 3 of 3');
    });

    test('a single image has no page indicator', async () => {
        await launchPost({imageUrls: [IMAGE_PATHS[0]]});

        expect(screen.getByTestId('gallery-image')).toBeOnTheScreen();
        expect(screen.queryByTestId('page-indicator')).toBeNull();
    });

    test('returns to the first page when a refresh changes the images', async () => {
        const device = await launchPost({imageUrls: IMAGE_PATHS});

        await scrollPager('gallery', 2);
        await publishBody(device, NEWS_KEY, [createNewsPost({imageUrls: IMAGE_PATHS.slice(0, 2)})]);

        expect(screen.getByTestId('page-indicator')).toHaveAccessibleName('Page 1 of 2');
    });
});

describe('body', () => {
    test('renders the content of every rich text tag in order', async () => {
        const body =
            '<h2>A</h2><h3>B</h3><h4>C</h4><p><strong>D</strong><em>E</em><s>F</s><code>G</code><br><a href="https://example.com">H</a></p>' +
            `<ul><li>I<ol><li>J</li></ol></li></ul><blockquote>K</blockquote><pre>L</pre><hr><img src="${IMAGE_PATHS[0]}" alt="The map">` +
            '<table><thead><tr><th>M</th></tr></thead><tbody><tr><td>N</td></tr></tbody></table>';

        expect(new Set(body.match(/(?<=<)\w+/g))).toEqual(new Set(RICH_TEXT_TAGS));
        await launchPost({body});

        expect(screen.getByTestId('rich-text')).toHaveTextContent('ABCDEFG H•I1.JKLMN');
        expect(screen.getByRole('img', {name: 'The map'})).toBeOnTheScreen();
    });

    test('a long body renders to its end', async () => {
        await launchPost({body: `${'<p>Change</p>'.repeat(100)}<p>Last change</p>`});

        expect(screen.getByText('Last change')).toBeOnTheScreen();
    });

    test.each([
        [2, 0],
        [9, 1],
    ])('a table of %i columns has %i swipe hints', async (columnCount, expectedHintCount) => {
        await launchPost({body: `<table><tr>${'<td>Towers</td>'.repeat(columnCount)}</tr></table>`});

        await dispatchEvent(screen.getByTestId('rich-text-table'), 'layout', {nativeEvent: {layout: {width: 358}}});

        expect(screen.queryAllByText(/^Swipe the table/)).toHaveLength(expectedHintCount);
    });

    test('emphasis selects a font file', async () => {
        await launchPost({body: '<p>Plain <strong>bold</strong> <em>italic</em></p>'});

        expect(screen.getByText('bold')).toHaveStyle({fontFamily: FONTS.semiBold});
        expect(screen.getByText('italic')).toHaveStyle({fontFamily: FONTS.italic});
    });

    test('an https link opens the browser', async () => {
        await launchPost({body: '<p>Read the <a href="https://example.com/notes">notes</a>.</p>'});

        await pressByRole('link', 'notes');

        expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/notes');
    });

    test.each([
        ['an http link', {body: '<p><a href="http://example.com">notes</a></p>'}],
        ['an https link in a fair-play post', {category: 'fairPlay', body: '<p><a href="https://example.com">notes</a></p>'}],
    ])('%s is plain text', async (_, postFields) => {
        await launchPost(postFields);

        await pressElement(screen.getByText('notes'));

        expect(screen.queryByRole('link')).toBeNull();
        expect(Linking.openURL).not.toHaveBeenCalled();
    });

    test('scripts and remote images render nothing', async () => {
        await launchPost({body: '<script>run()</script><img src="https://example.com/pixel.png" onerror="run()">'});

        expect(screen.getByTestId('rich-text')).toBeEmptyElement();
    });

    test('a fair-play post shows handles exactly as published', async () => {
        await launchPost({category: 'fairPlay', body: '<ul><li>_Kai_  #2231 &lt;b&gt;&amp;amp;</li></ul>'});

        expect(screen.getByText('_Kai_  #2231 <b>&amp;', {normalizer: (text) => text})).toBeOnTheScreen();
    });
});

test('lists the tips', async () => {
    await launchPost({tips: ['Ward the river.', 'Recall early.']});

    expect(screen.getAllByTestId('tip').map((tip) => within(tip).getByText(/./).props.children)).toEqual(['Ward the river.', 'Recall early.']);
});

test('omits the sections that a post has no content for', async () => {
    await launchPost({heroIds: ['unreleased']});

    expect(screen.getByText('Shields are weaker.')).toBeOnTheScreen();
    expect(screen.queryByText(/Diamond cost|Quick tips|Related heroes/)).toBeNull();
});

test('a related hero opens Hero Detail', async () => {
    await launchPost({heroIds: ['kurai']});

    await pressButton('View Kurai');

    expect(screen.getByTestId('hero-header')).toHaveTextContent(/Kurai/);
});

test('says when a refresh removes the post', async () => {
    const device = await launchPost();

    await publishBody(device, NEWS_KEY, []);

    expect(screen.getByText('Post not found')).toBeOnTheScreen();
});

test('Android back returns to the same category', async () => {
    await launchNews([createNewsPost()]);
    await pressByRole('radio', 'Patch');
    await pressByTestId('featured-post');

    await pressAndroidBack();

    expect(screen.getByRole('radio', {name: 'Patch'})).toBeChecked();
});
