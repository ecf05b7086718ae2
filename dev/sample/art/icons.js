import {createRequire} from 'node:module';
import {defineStops, formatHsl} from './svg.js';

const ICON_SIZE = 512;
const require = createRequire(import.meta.url);

/** Returns the icon's paths without a fill of their own. */
function getIconPaths(icon) {
    const {icons} = require('@iconify-json/game-icons/icons.json');

    if (!icons[icon]) {
        throw new Error(`icon must be a name in @iconify-json/game-icons, received "${icon}"`);
    }

    return icons[icon].body.replaceAll('fill="currentColor"', '');
}

function formatTransform({x, y, size, rotation = 0, isMirrored = false}) {
    const scale = size / ICON_SIZE;

    return `translate(${x} ${y}) rotate(${rotation}) scale(${isMirrored ? -scale : scale} ${scale}) translate(${-ICON_SIZE / 2} ${-ICON_SIZE / 2})`;
}

/** Draws an icon in one colour, centred on `x` and `y`. `outlineWidth` is in the icon's own units. */
export function drawFlatIcon({icon, color, outlineWidth = 0, ...placement}) {
    return `
        <g transform="${formatTransform(placement)}" fill="${color}" stroke="${color}" stroke-width="${outlineWidth}" stroke-linejoin="round">
            ${getIconPaths(icon)}
        </g>`;
}

/** Draws an icon with a gradient fill, a dark outline and a blurred shadow, centred on `x` and `y`. */
export function drawShadedIcon({id = 'icon', icon, hue, ...placement}) {
    const paths = getIconPaths(icon);
    const outlineColor = formatHsl(hue, 60, 9);

    return `
        <linearGradient id="${id}-fill" x1="0.3" x2="0.6" y2="1">${defineStops(['white', formatHsl(hue + 40, 90, 86), formatHsl(hue, 75, 62)])}</linearGradient>
        <filter id="${id}-blur" x="-20%" y="-20%" width="140%" height="140%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="14"/></filter>
        <g transform="${formatTransform(placement)}">
            <g transform="translate(0 14)" fill-opacity="0.6" filter="url(#${id}-blur)">${paths}</g>
            <g fill="${outlineColor}" stroke="${outlineColor}" stroke-width="18" stroke-linejoin="round">${paths}</g>
            <g fill="url(#${id}-fill)">${paths}</g>
        </g>`;
}
