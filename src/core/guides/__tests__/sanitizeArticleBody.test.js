import {sanitizeArticleBody} from '../sanitizeArticleBody.js';

function sanitizeBody(html) {
    return sanitizeArticleBody(html, ({src}) => `[image ${src}]`);
}

test('keeps rich text unchanged', () => {
    const html = '<h2>Plan</h2><p><strong>Wait</strong>,<br><em>then</em> go.</p><hr><ol start="3"><li>Charge</li></ol>';

    expect(sanitizeBody(html)).toBe(html);
});

test('makes an https link a new-window request', () => {
    expect(sanitizeBody('<a href="https://example.test/?a=1&amp;b=2" ping="https://example.test">Notes</a>')).toBe(
        '<a href="https://example.test/?a=1&#38;b=2" target="_blank">Notes</a>',
    );
});

test.each(['http://example.test', 'tel:5550100', 'intent://open', '//example.test', 'data:text/html,x', 'about:blank', '&#106;avascript:run()'])(
    'reduces a link to %s to its text',
    (url) => {
        expect(sanitizeBody(`<a href="${url}">Notes</a>`)).toBe('Notes');
    },
);

test.each([
    '<script>run()</script>',
    '<SCRIPT src="https://example.test/a.js"></SCRIPT>',
    '<style>body {display: none}</style>',
    '<meta http-equiv="refresh" content="0; url=https://example.test">',
    '<link rel="preconnect" href="https://example.test">',
    '<base href="https://example.test">',
    '<iframe src="https://example.test"><p>Fallback</p></iframe>',
    '<svg onload="run()"><a href="https://example.test">Link</a></svg>',
    '<img src="https://example.test/media/0123456789abcdef.jpg">',
    '<img onerror="run()">',
    '<!-- <p>Comment</p> -->',
])('removes %s', (html) => {
    expect(sanitizeBody(`${html}<p>Text</p>`)).toBe('<p>Text</p>');
});

test('removes event handlers and styles', () => {
    expect(sanitizeBody('<p onclick="run()" style="position: fixed">Text</p>')).toBe('<p>Text</p>');
});

test('keeps the content of an unknown element', () => {
    expect(sanitizeBody('<section><p>Text</p></section>')).toBe('<p>Text</p>');
});

test('keeps escaped markup as text', () => {
    expect(sanitizeBody('&lt;script&gt;')).toBe('&#60;script&#62;');
});

test('keeps a quote inside its attribute', () => {
    expect(sanitizeBody(`<ol start='1" onclick="run()'></ol>`)).toBe('<ol start="1&#34; onclick=&#34;run()"></ol>');
});

test('closes the elements of a truncated body', () => {
    expect(sanitizeBody('<ul><li>Charge <strong class="a')).toBe('<ul><li>Charge </li></ul>');
});

test('passes a feed image to renderImage', () => {
    expect(sanitizeBody('<img src="/media/0123456789abcdef.jpg">')).toBe('[image /media/0123456789abcdef.jpg]');
});
