import {Parser} from 'htmlparser2';
import {IMAGE_PATH_PATTERN} from '../feed/mediaPaths.js';
import {isHttpsUrl, RICH_TEXT_TAGS} from '../feed/richText.js';
import {escapeHtml} from './htmlPage.js';

/** Elements whose content is not text for the reader. Any other unknown element is replaced by its content. */
const HIDDEN_TAGS = ['script', 'style', 'title', 'template', 'textarea', 'iframe', 'object', 'svg'];

const NO_MARKUP = ['', ''];

/** Returns the markup before and after the content of an element. */
function renderElement(tagName, attributes, renderImage) {
    if (!RICH_TEXT_TAGS.includes(tagName)) {
        return NO_MARKUP;
    }

    switch (tagName) {
        case 'a':
            // A new-window request never navigates the web view, even when Android stops waiting for the app's decision.
            return isHttpsUrl(attributes.href ?? '') ? [`<a href="${escapeHtml(attributes.href)}" target="_blank">`, '</a>'] : NO_MARKUP;
        case 'img':
            return IMAGE_PATH_PATTERN.test(attributes.src ?? '') ? [renderImage(attributes), ''] : NO_MARKUP;
        case 'ol':
            return [`<ol start="${escapeHtml(attributes.start ?? '1')}">`, '</ol>'];
        case 'table':
            return ['<div class="table-frame"><table>', '</table></div>'];
        case 'br':
        case 'hr':
            return [`<${tagName}>`, ''];
        default:
            return [`<${tagName}>`, `</${tagName}>`];
    }
}

/**
 * Rebuilds `html` from its rich text tags, https links and feed images. The feed is already sanitized; this repeats it on the device,
 * because a content security policy does not stop a meta refresh. `renderImage(attributes)` returns the markup of a feed image.
 */
export function sanitizeArticleBody(html, renderImage) {
    const parts = [];
    const openElements = [{isHidden: false}];
    const parser = new Parser({
        onopentag(tagName, attributes) {
            const isHidden = openElements.at(-1).isHidden || HIDDEN_TAGS.includes(tagName);
            const [openingMarkup, closingMarkup] = isHidden ? NO_MARKUP : renderElement(tagName, attributes, renderImage);

            parts.push(openingMarkup);
            openElements.push({tagName, isHidden, closingMarkup});
        },
        ontext(text) {
            if (!openElements.at(-1).isHidden) {
                parts.push(escapeHtml(text));
            }
        },
        onclosetag(tagName) {
            // The parser also closes a tag that the input ends inside of, without having opened it.
            if (openElements.at(-1).tagName === tagName) {
                parts.push(openElements.pop().closingMarkup);
            }
        },
    });

    parser.end(html);

    return parts.join('');
}
