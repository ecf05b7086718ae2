const BLOCK_TAGS = ['p', 'h2', 'h3', 'h4', 'ul', 'ol', 'li', 'blockquote', 'pre', 'hr', 'img'];
const INLINE_TAGS = ['strong', 'em', 's', 'code', 'a', 'br'];
const TABLE_TAGS = ['table', 'thead', 'tbody', 'tr', 'th', 'td'];

/** The HTML tags that the body of a guide or news post may contain. */
export const RICH_TEXT_TAGS = [...BLOCK_TAGS, ...INLINE_TAGS, ...TABLE_TAGS];

/** The attributes that those tags may have. */
export const RICH_TEXT_ATTRIBUTES = {a: ['href'], img: ['src', 'alt', 'width', 'height'], ol: ['start']};

/** The size assumed for an image without a valid `width` and `height`. */
export const DEFAULT_IMAGE_SIZE = {width: 1280, height: 720};

/** Returns whether `url` is an absolute https URL, the only kind of link that a body may open. */
export function isHttpsUrl(url) {
    return /^https:\/\/[^\s/\\]\S*$/i.test(url);
}
