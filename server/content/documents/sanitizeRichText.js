import sanitizeHtml from 'sanitize-html';
import {IMAGE_PATH_PATTERN} from '../../../src/core/feed/mediaPaths.js';
import {isHttpsUrl, RICH_TEXT_ATTRIBUTES, RICH_TEXT_TAGS} from '../../../src/core/feed/richText.js';

const SANITIZER_OPTIONS = {
    allowedTags: RICH_TEXT_TAGS,
    allowedAttributes: RICH_TEXT_ATTRIBUTES,
    allowedSchemes: ['https'],
    transformTags: {h1: 'h2', h5: 'h4', h6: 'h4'},
    exclusiveFilter({tag, attribs}) {
        if (tag === 'a' && !isHttpsUrl(attribs.href ?? '')) {
            return 'excludeTag';
        }

        return tag === 'img' && !IMAGE_PATH_PATTERN.test(attribs.src ?? '');
    },
};

/** Reduces `html` to the feed's rich text: the allowed tags, https links, and images on the feed. */
export function sanitizeRichText(html) {
    return sanitizeHtml(html, SANITIZER_OPTIONS).trim();
}
