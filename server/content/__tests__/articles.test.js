import {buildErrorReport, buildFeedBody, createImage, removeContentDirectories} from '../../../test/support/contentDirectory.js';
import {sanitizeRichText} from '../documents/sanitizeRichText.js';

function createPost({category = 'patch', publishedAt = '2027-01-24T09:00:00Z', extraLines = [], body = 'Text'} = {}) {
    return ['---', `category: ${category}`, 'title: Update', `publishedAt: ${publishedAt}`, ...extraLines, '---', body];
}

async function buildPost(options, files = {}) {
    return (await buildFeedBody({'news/update.md': createPost(options), ...files}, '/news'))[0];
}

function buildPostReport(options) {
    return buildErrorReport({'news/update.md': createPost(options)});
}

afterAll(removeContentDirectories);

describe('news', () => {
    test('a file becomes a NewsPost', async () => {
        const extraLines = ['costs:', '  - label: Gilded', '    diamonds: 1,089', 'tips: [Wait]', 'Hero IDs: [Tey Run]'];

        expect(await buildPost({category: 'New Content', extraLines})).toEqual({
            id: 'update',
            category: 'newContent',
            title: 'Update',
            body: '<p>Text</p>',
            imageUrls: [],
            costs: [{label: 'Gilded', diamonds: 1089}],
            tips: ['Wait'],
            heroIds: ['tey-run'],
            publishedAt: '2027-01-24T09:00:00.000Z',
        });
    });

    test('posts are sorted newest first across time zones', async () => {
        const files = {'news/a.md': createPost({publishedAt: '2027-01-24T10:00+08:00'}), 'news/b.md': createPost({publishedAt: '2027-01-24T09:00Z'})};

        expect((await buildFeedBody(files, '/news')).map((post) => post.id)).toEqual(['b', 'a']);
    });

    test('banned handles are appended exactly as typed', async () => {
        const post = await buildPost({
            category: 'fairPlay',
            extraLines: ['bannedHandles:', "  - '**x_x**'", '  - <Kai>&Co', '  - null', '  - 0x1F', '  - Kai.gg'],
        });

        expect(post.body).toBe('<p>Text</p><ul><li>**x_x**</li><li>&lt;Kai&gt;&amp;Co</li><li>null</li><li>0x1F</li><li>Kai.gg</li></ul>');
    });

    test('a handle that YAML would shorten is an error', async () => {
        expect(await buildPostReport({extraLines: ['bannedHandles:', '  - Kai #2231']})).toContain('update.md:6: bannedHandles[0] would lose "#2231"');
    });

    test('two handles that YAML would join are an error', async () => {
        const report = await buildPostReport({extraLines: ['bannedHandles:', '  - Kai', '   - Ink']});

        expect(report).toContain('update.md:6: bannedHandles[0] would be joined with the line "- Ink"');
    });

    test.each([
        {body: '[tool](https://example.com)'},
        {body: '[tool][1]\n\n[1]: https://example.com'},
        {body: 'See www.example.com'},
        {body: '    example.com/tool'},
        {extraLines: ['tips: [Avoid https://example.com]']},
    ])('a fair-play post with the link %j is an error', async (options) => {
        expect(await buildPostReport({category: 'fairPlay', ...options})).toContain('must not contain a link in a fair-play post');
    });

    test.each(['Text', '---\ntitle: Update\nText'])('the file %j has no front matter', async (text) => {
        expect(await buildErrorReport({'news/update.md': text})).toContain('news/update.md:1: the file must start with front matter');
    });
});

describe('guides', () => {
    const createGuide = (publishedAt, body) => ['---', 'heroId: orsk', 'title: Basics', `publishedAt: ${publishedAt}`, '---', body];

    test('articles are sorted newest first', async () => {
        expect(await buildFeedBody({'guides/a.md': createGuide('2027-01-02', 'Old'), 'guides/b.md': createGuide('2027-01-03', 'New')}, '/guides')).toEqual([
            {id: 'b', heroId: 'orsk', kind: 'article', title: 'Basics', body: '<p>New</p>', videoId: null, publishedAt: '2027-01-03'},
            {id: 'a', heroId: 'orsk', kind: 'article', title: 'Basics', body: '<p>Old</p>', videoId: null, publishedAt: '2027-01-02'},
        ]);
    });

    test('a guide needs a body or a video', async () => {
        expect(await buildErrorReport({'guides/a.md': createGuide('2027-01-02', '')})).toContain('guides/a.md:6: body is required');
    });
});

describe('Markdown', () => {
    test.each([
        ['# A\n###### B', '<h2>A</h2>\n<h4>B</h4>'],
        ['##\u00a0Pasted\u00a0heading', '<h2>Pasted heading</h2>'],
        ['a\n\n---\n\nb', '<p>a</p>\n<hr />\n<p>b</p>'],
        ['[a](https://example.com/?b=1&c=2)', '<p><a href="https://example.com/?b=1&amp;c=2">a</a></p>'],
        ['[a][1]\n\n[1]: https://example.com', '<p><a href="https://example.com">a</a></p>'],
        ['\\[Buff]: Orsk', '<p>[Buff]: Orsk</p>'],
        ['<script>alert(1)</script>', '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>'],
        ['<img src=x onerror=alert(1)>', '<p>&lt;img src=x onerror=alert(1)&gt;</p>'],
    ])('renders %j', async (body, expectedHtml) => {
        expect((await buildPost({body})).body).toBe(expectedHtml);
    });

    test('a table cell can hold an escaped bar', async () => {
        expect((await buildPost({body: '| Hero | Roles |\n| - | -: |\n| Orsk | Tank\\|Mage |'})).body).toContain('<td>Tank|Mage</td>');
    });

    test('a table row that would lose a cell is an error', async () => {
        const report = await buildPostReport({body: '| Hero | Roles |\n| - | - |\n| Orsk | Tank|Mage |'});

        expect(report).toContain('news/update.md:8: body has a table row with more cells than its header');
    });

    test.each(['[Buff]: Orsk', '- [Nerf]: Orsk (again)'])('the line %j, which Markdown would hide, is an error', async (text) => {
        expect(await buildPostReport({body: `Changes\n\n${text}`})).toContain('news/update.md:8: body has a "[label]: text" line');
    });

    test('an image gets its feed path, size and alternative text', async () => {
        const files = {'media/lane map.png': await createImage({width: 40, height: 30}).toBuffer()};
        const post = await buildPost({body: '![The "map"](<../media/lane map.png>)'}, files);

        expect(post.body).toMatch(/^<p><img src="\/media\/[\da-f]{32}\.jpg" width="40" height="30" alt="The &quot;map&quot;" \/><\/p>$/);
    });

    test.each([
        ['![a](https://example.com/a.png)', 'must use a file in media/, not a remote URL'],
        ['![a](//example.com/a.png)', 'must use a file in media/, not a remote URL'],
        ['![a](missing.png)', 'uses a file that does not exist in media/'],
        ['[a](http://example.com)', 'has a link that does not start with https://'],
        ['[a](javascript:alert(1))', 'has a link that does not start with https://'],
        ['[a](other.md)', 'has a link that does not start with https://'],
        ['<!-- check the price -->', 'has an HTML comment'],
        ['\u001b[32mgreen', 'has a control character'],
    ])('refuses %j at its line', async (text, expectedMessage) => {
        expect(await buildPostReport({body: `First\n\nSecond\n${text}`})).toContain(`news/update.md:9: body ${expectedMessage}`);
    });
});

test.each([
    ['<p onclick="alert(1)" style="color:red">a</p><script>alert(1)</script>', '<p>a</p>'],
    ['<a href="javascript:alert(1)">a</a><a href="//example.com">b</a>', 'ab'],
    ['<img src="https://example.com/a.png"><iframe src="https://example.com"></iframe>', ''],
])('the sanitizer reduces %s to %j', (html, expectedHtml) => {
    expect(sanitizeRichText(html)).toBe(expectedHtml);
});
