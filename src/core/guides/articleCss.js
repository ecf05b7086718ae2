import {HEADING_FONT_BASE64} from './headingFont.js';

const BASE_FONT_SIZE = 16;
const SYSTEM_FONTS = '-apple-system, Roboto, Arial, sans-serif';

function buildSilhouetteUrl(color) {
    const shapes = '<circle cx="12" cy="8" r="5"/><path d="M20 22a8 8 0 0 0-16 0"/>';
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="${color}" opacity=".55">${shapes}</svg>`;

    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Returns the style sheet of an article in the palette `colors`. A web view does not have the app's fonts, so it embeds the heading font and sets text in the system font. */
export function buildArticleCss({scheme, colors, fontScale}) {
    return `
@font-face {font-family: Heading; font-weight: 600; src: url("data:font/woff2;base64,${HEADING_FONT_BASE64}")}
html {color-scheme: ${scheme}; background: ${colors.background}; -webkit-text-size-adjust: none}
body {color: ${colors.textPrimary}; font: ${BASE_FONT_SIZE * fontScale}px/1.55 ${SYSTEM_FONTS}; margin: 0; overflow-wrap: break-word; padding: 16px 16px 32px}
h1, h2, h3, h4 {font-family: Heading, ${SYSTEM_FONTS}; font-weight: 600; line-height: 1.15; margin: 1.2em 0 .4em}
h1 {font-size: 2em; margin: 4px 0 16px}
h2 {font-size: 1.5em}
h3, h4 {font-size: 1.25em}
p, ul, ol, blockquote, pre, .table-frame {margin: 0 0 1em}
ul, ol {padding-left: 1.6em}
li {margin: .35em 0}
li::marker, a, .details {color: ${colors.accent}; font-weight: 600}
.details {font-size: .72em; letter-spacing: .08em; text-transform: uppercase}
blockquote, pre, .table-frame {background: ${colors.surface}; border: 1px solid ${colors.border}; border-radius: 14px; overflow-x: auto}
blockquote, pre {padding: 12px 16px}
blockquote > :last-child {margin-bottom: 0}
code {font-size: .9em}
hr {border: 0; border-top: 1px solid ${colors.border}; margin: 1.5em 0}
table {border-collapse: collapse; font-size: .9em; width: 100%}
th, td {padding: 8px 12px; text-align: left}
th {color: ${colors.textSecondary}; font-size: .9em}
td {border-top: 1px solid ${colors.border}}
img, .remote-image {border-radius: 14px; display: block; height: auto; margin: 0 auto; max-width: 100%}
.remote-image {background: ${colors.surfaceRaised} url("${buildSilhouetteUrl(colors.textSecondary)}") center / 48px no-repeat; overflow: hidden}
.remote-image span {background-size: cover; display: block}
`;
}
