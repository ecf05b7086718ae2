import {RICH_TEXT_TAGS} from '#core/feed/richText.js';
import {escapeHtml} from '#core/guides/htmlPage.js';
import {createSeededRandomSource} from '#test/fakes/seededRandomSource.js';
import {createImagePath} from '#test/support/factories.js';
import {MAX_INDENT_DEPTH, parseRichText} from '../parseRichText.js';

const IMAGE_PATH = createImagePath(1);

function parseBody(html) {
    return parseRichText(html, {allowsLinks: true});
}

function parseText(html) {
    return parseBody(html).map((block) => block.spans.map((span) => span.text).join(''));
}

function createParagraph(text) {
    return {type: 'paragraph', spans: [{text}]};
}

describe('text', () => {
    test('an empty body has no blocks', () => {
        expect(parseBody('')).toEqual([]);
    });

    test('whitespace between blocks makes no paragraph', () => {
        expect(parseText('<p>One</p>\n <p>Two</p>\n')).toEqual(['One', 'Two']);
    });

    test('a newline in the source is one space', () => {
        expect(parseText('<p>\n<em>One</em> \r\n  two\n</p>')).toEqual(['One two']);
    });

    test('br starts a line without a leading space', () => {
        expect(parseText('<p>One<br />\nTwo</p>')).toEqual(['One\nTwo']);
    });

    test('entities are decoded exactly once', () => {
        expect(parseText('<p>&lt;b&gt; &amp;amp; &eacute; &#x1F525;&nbsp;&rarr;</p>')).toEqual(['<b> &amp; é \u{1F525}\u00a0→']);
    });

    test.each([
        ['strong', {isBold: true}],
        ['em', {isItalic: true}],
        ['s', {isStruck: true}],
        ['code', {isCode: true}],
    ])('%s formats only its own text', (tag, expectedFormat) => {
        expect(parseBody(`<p><${tag}>in</${tag}> out</p>`)[0].spans).toEqual([{text: 'in', ...expectedFormat}, {text: ' out'}]);
    });

    test('nested formats combine', () => {
        const [{spans}] = parseBody('<a href="https://example.com/?a=1&amp;b=2"><strong>Notes</strong></a>');

        expect(spans).toEqual([{text: 'Notes', isBold: true, url: 'https://example.com/?a=1&b=2'}]);
    });

    test.each(['Kai #2231', 'two  spaces', '<b>&amp;</b>', '_a_*b*', '\u3000ace\u3000'])('the handle %j is unchanged', (handle) => {
        expect(parseBody(`<ul><li>${escapeHtml(handle)}</li></ul>`)[0].items[0].blocks).toEqual([createParagraph(handle)]);
    });
});

describe('blocks', () => {
    test.each([2, 3, 4])('h%i is a heading of that level', (headingLevel) => {
        expect(parseBody(`<h${headingLevel}>Items</h${headingLevel}>`)).toEqual([{...createParagraph('Items'), headingLevel}]);
    });

    test('a nested list is a block of its item', () => {
        const nestedList = {type: 'list', items: [{marker: '–', blocks: [createParagraph('Aldric')]}]};

        expect(parseBody('<ul>\n<li>Tanks\n<ul>\n<li>Aldric</li>\n</ul>\n</li>\n</ul>')).toEqual([
            {type: 'list', items: [{marker: '•', blocks: [createParagraph('Tanks'), nestedList]}]},
        ]);
    });

    test.each([
        ['', ['1.', '2.']],
        ['start="9"', ['9.', '10.']],
        ['start="0"', ['0.', '1.']],
        ['start="first"', ['1.', '2.']],
    ])('<ol %s> has the markers %j', (attribute, expectedMarkers) => {
        expect(parseBody(`<ol ${attribute}><li>a</li><li>b</li></ol>`)[0].items.map((item) => item.marker)).toEqual(expectedMarkers);
    });

    test('quotes past the indentation limit keep their text', () => {
        let [block] = parseBody(`${'<blockquote>'.repeat(100)}Deep`);

        for (let depth = 0; depth < MAX_INDENT_DEPTH; depth++) {
            [block] = block.blocks;
        }

        expect(block).toEqual(createParagraph('Deep'));
    });

    test('pre keeps its newlines and indentation', () => {
        expect(parseBody('<pre><code>a\n  b\n</code></pre>')).toEqual([{type: 'code', text: 'a\n  b'}]);
    });

    test('hr is a rule', () => {
        expect(parseBody('<hr />')).toEqual([{type: 'rule'}]);
    });

    test('a table has its header row and its body rows', () => {
        const [table] = parseBody('<table>\n<thead><tr><th>Hero</th><th>HP</th></tr></thead>\n<tbody><tr><td>Aldric</td><td></td></tr></tbody></table>');

        expect(table.rows).toEqual([
            {isHeader: true, cells: [[createParagraph('Hero')], [createParagraph('HP')]]},
            {isHeader: false, cells: [[createParagraph('Aldric')], []]},
        ]);
    });

    test('an image splits its paragraph', () => {
        expect(parseBody(`<p>Before<img src="${IMAGE_PATH}" alt="A &quot;map&quot;" width="800" height="400" />After</p>`)).toEqual([
            createParagraph('Before'),
            {type: 'image', path: IMAGE_PATH, description: 'A "map"', size: {width: 800, height: 400}},
            createParagraph('After'),
        ]);
    });

    test.each(['', 'width="800" height="0"', 'width="wide" height="400"'])('<img %s> has no size', (attributes) => {
        expect(parseBody(`<img src="${IMAGE_PATH}" ${attributes} />`)[0].size).toBeNull();
    });
});

describe('markup outside the format', () => {
    test('an unknown tag is replaced by its text', () => {
        expect(parseBody('<p onclick="run()"><marquee>Sale</marquee></p>')).toEqual([createParagraph('Sale')]);
    });

    test.each(['<script>run()</script>', '<style>p {color: red}</style>', '<iframe src="https://example.com">x</iframe>', '<!-- note -->'])(
        '%s is omitted',
        (html) => {
            expect(parseBody(html)).toEqual([]);
        },
    );

    test.each([`https://example.com${IMAGE_PATH}`, '//example.com/a.png', 'data:image/png;base64,AAAA', ''])('the image %j is omitted', (source) => {
        expect(parseBody(`<img src="${source}" />`)).toEqual([]);
    });

    test.each(['http://example.com', 'tel:123', 'intent://scan', '/news', ''])('a link to %j is only text', (url) => {
        expect(parseBody(`<a href="${url}">Notes</a>`)).toEqual([createParagraph('Notes')]);
    });

    test('an https link is only text without allowsLinks', () => {
        expect(parseRichText('<a href="https://example.com">Notes</a>', {allowsLinks: false})).toEqual([createParagraph('Notes')]);
    });

    test('unbalanced tags in any order do not throw', () => {
        const randomSource = createSeededRandomSource(1);
        const tokens = [...RICH_TEXT_TAGS.flatMap((tag) => [`<${tag}>`, `</${tag}>`, `<${tag} `]), 'text', '\n', '&', '<constructor>'];

        for (let runIndex = 0; runIndex < 500; runIndex++) {
            const html = Array.from({length: 30}, () => tokens[randomSource.getInteger(tokens.length)]).join('');

            expect(() => parseBody(html)).not.toThrow();
        }
    });
});
