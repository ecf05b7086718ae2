import {DomUtils, parseDocument} from 'htmlparser2';
import {createGuide, createImagePath} from '#test/support/factories.js';
import {buildArticlePage} from '../articlePage.js';
import {buildVideoPage, parseVideoEvent} from '../videoPage.js';

const IMAGE_PATH = createImagePath(1);
const DATA_URL = 'data:image/jpeg;base64,AAAA';
const VIDEO_URL = 'https://feed.test/media/0123456789abcdef.mp4';
const MARKUP_TEXT = '"><script>run()</script> & more';
const BASE_POLICY = "default-src 'none'; base-uri 'none'; form-action 'none'; style-src 'unsafe-inline'";

function buildArticle(guideFields, dataUrlByPath = new Map()) {
    const appearance = {scheme: 'dark', colors: {}, fontScale: 1};

    return buildArticlePage({guide: createGuide(guideFields), dataUrlByPath, resolveUrl: (path) => `https://feed.test${path}`, appearance});
}

function findElement(html, isMatch) {
    return DomUtils.findOne(isMatch, parseDocument(html));
}

function getPolicy(html) {
    return findElement(html, ({attribs}) => attribs['http-equiv'] === 'Content-Security-Policy').attribs.content;
}

describe('an article page', () => {
    test('may load only embedded fonts and images, and the feed’s media', () => {
        expect(getPolicy(buildArticle())).toBe(`${BASE_POLICY}; font-src data:; img-src data: https://feed.test/media/`);
    });

    test('shows markup in the title as text', () => {
        const heading = findElement(buildArticle({title: MARKUP_TEXT}), ({name}) => name === 'h1');

        expect(DomUtils.textContent(heading)).toBe(MARKUP_TEXT);
    });

    test('embeds a cached image with its size and text alternative', () => {
        const html = buildArticle(
            {body: `<img src="${IMAGE_PATH}" alt='A "wall"' width="800" height="450" onload="run()">`},
            new Map([[IMAGE_PATH, DATA_URL]]),
        );

        expect(findElement(html, ({name}) => name === 'img').attribs).toEqual({src: DATA_URL, alt: 'A "wall"', width: '800', height: '450'});
    });

    test('loads an uncached image from the feed', () => {
        expect(buildArticle({body: `<img src="${IMAGE_PATH}">`})).toContain(`https://feed.test${IMAGE_PATH}`);
    });

    test('ends after the title when the body is null', () => {
        expect(buildArticle({body: null})).toContain('</h1></body>');
    });
});

describe('a video page', () => {
    test('may request only its video', () => {
        expect(getPolicy(buildVideoPage({videoUrl: VIDEO_URL, title: 'Tutorial'}))).toBe(
            `${BASE_POLICY}; media-src ${VIDEO_URL}; img-src data: blob:; script-src 'unsafe-inline'`,
        );
    });

    test('keeps markup in the title inside the label', () => {
        const video = findElement(buildVideoPage({videoUrl: VIDEO_URL, title: MARKUP_TEXT}), ({name}) => name === 'video');

        expect(video.attribs['aria-label']).toBe(MARKUP_TEXT);
    });

    test.each(['', 'play', '{"type":"error"}', undefined])('has no event for the message %p', (message) => {
        expect(parseVideoEvent(message)).toBeNull();
    });
});
