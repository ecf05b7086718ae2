import {drawFlatIcon} from './icons.js';
import {drawRepeated, formatHsl} from './svg.js';

const PAPER_COLOR = '#FFF4DF';
const DOT_SPACING = 28;

/** Draws a staggered grid of dots that grow towards the bottom left corner. */
function drawHalftone({width, height}, color) {
    const dots = drawRepeated(Math.ceil(height / DOT_SPACING) + 1, (row) =>
        drawRepeated(Math.ceil(width / DOT_SPACING) + 1, (column) => {
            const x = (column + (row % 2) / 2) * DOT_SPACING;
            const y = row * DOT_SPACING;
            const radius = DOT_SPACING * 0.42 * (y / height - x / width + 0.25);

            return radius > 1 ? `<circle cx="${x}" cy="${y}" r="${radius.toFixed(1)}"/>` : '';
        }),
    );

    return `<g fill="${color}">${dots}</g>`;
}

/** A screen-printed poster in two flat inks, with a halftone and an offset shadow. */
export function drawDuotone(scene) {
    const {width, height, shortSide, icon, hue} = scene;
    const brightInk = formatHsl(hue, 80, 58);
    const darkInk = formatHsl(hue - 30, 65, 14);
    const placement = {icon, x: width / 2, y: height / 2, size: shortSide * 0.74, rotation: -6};
    const stripes = drawRepeated(4, (index) => `<path d="M${width - 300 + index * 56} -20l340 340" stroke-width="${5 + index * 6}"/>`);

    return `
        <rect width="${width}" height="${height}" fill="${brightInk}"/>
        ${drawHalftone(scene, darkInk)}
        <g stroke="${PAPER_COLOR}">${stripes}</g>
        <circle cx="${placement.x}" cy="${placement.y}" r="${shortSide * 0.42}" fill="${darkInk}" stroke="${PAPER_COLOR}" stroke-width="10"/>
        ${drawFlatIcon({...placement, x: placement.x + 16, y: placement.y + 14, color: brightInk, outlineWidth: 26})}
        ${drawFlatIcon({...placement, color: darkInk, outlineWidth: 26})}
        ${drawFlatIcon({...placement, color: PAPER_COLOR})}`;
}
