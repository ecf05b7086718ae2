import {DEFAULT_IMAGE_SIZE} from '../feed/richText.js';
import {buildArticleCss} from './articleCss.js';
import {formatGuideDetails} from './guideLabels.js';
import {buildHtmlPage, escapeHtml} from './htmlPage.js';
import {sanitizeArticleBody} from './sanitizeArticleBody.js';

function parseImageSize({width, height}) {
    return Number(width) > 0 && Number(height) > 0 ? {width: Number(width), height: Number(height)} : DEFAULT_IMAGE_SIZE;
}

/**
 * Returns the page that shows the title, date and body of `guide`.
 *
 * @param {object} options
 * @param {import('../feed/records.js').Guide} options.guide
 * @param {Map<string, string | null>} options.dataUrlByPath The cached images. Any other image loads from the feed.
 * @param {(path: string) => string} options.resolveUrl
 * @param {{scheme: 'dark' | 'light', colors: Record<string, string>, fontScale: number}} options.appearance
 */
export function buildArticlePage({guide, dataUrlByPath, resolveUrl, appearance}) {
    function renderImage(attributes) {
        const {width, height} = parseImageSize(attributes);
        const label = escapeHtml(attributes.alt ?? '');
        const dataUrl = dataUrlByPath.get(attributes.src);

        if (dataUrl) {
            return `<img src="${dataUrl}" alt="${label}" width="${width}" height="${height}">`;
        }

        // Without JavaScript the page cannot detect a failed load, so the image is a background that covers the silhouette.
        const imageStyle = escapeHtml(`aspect-ratio: ${width} / ${height}; background-image: url("${resolveUrl(attributes.src)}")`);

        return `<span class="remote-image" role="img" aria-label="${label}" style="width: ${width}px"><span style="${imageStyle}"></span></span>`;
    }

    const header = `<div class="details">${escapeHtml(formatGuideDetails(guide))}</div><h1>${escapeHtml(guide.title)}</h1>`;

    return buildHtmlPage({
        directives: ['font-src data:', `img-src data: ${resolveUrl('/media/')}`],
        css: buildArticleCss(appearance),
        body: header + sanitizeArticleBody(guide.body ?? '', renderImage),
    });
}
