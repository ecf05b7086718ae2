// The compositions that centre one icon on a radial backdrop.
import {drawShadedIcon} from './icons.js';
import {defineStops, drawGlow, drawRepeated, drawStars, formatHsl} from './svg.js';

const RAY_COUNT = 12;

/** Fills the scene with a radial gradient and rays that start at `x` and `y`. */
export function drawRadialBackdrop({id = 'backdrop', width, height, hue, x = width / 2, y = height * 0.3}) {
    const rayLength = width + height;
    const rayPath = `M0 0L${rayLength} ${-rayLength * 0.1}V${rayLength * 0.1}Z`;

    return `
        <radialGradient id="${id}" cx="${x / width}" cy="${y / height}" r="0.85">
            ${defineStops([formatHsl(hue, 70, 44), formatHsl(hue - 15, 66, 21), formatHsl(hue - 25, 60, 8)])}
        </radialGradient>
        <rect width="${width}" height="${height}" fill="url(#${id})"/>
        <g transform="translate(${x} ${y + height * 0.15})" fill="white" fill-opacity="0.05">
            ${drawRepeated(RAY_COUNT, (index) => `<path d="${rayPath}" transform="rotate(${hue + (index * 360) / RAY_COUNT})"/>`)}
        </g>`;
}

function drawCentredIcon({width, height, shortSide, icon, hue}, sizeFraction) {
    return drawShadedIcon({icon, hue, x: width / 2, y: height / 2, size: shortSide * sizeFraction});
}

export function drawPortrait(scene) {
    return drawRadialBackdrop(scene) + drawCentredIcon(scene, 0.8);
}

/** The icon is small enough to survive a circular crop. */
export function drawEmblem(scene) {
    return drawRadialBackdrop(scene) + drawCentredIcon(scene, 0.68);
}

/** An icon inside a halo of rings and sparks. */
export function drawRays(scene) {
    const {width, height, shortSide, hue} = scene;
    const color = formatHsl(hue + 30, 95, 80);

    return `
        ${drawRadialBackdrop(scene)}
        ${drawGlow({id: 'halo', x: width / 2, y: height / 2, radius: shortSide * 0.6, color: formatHsl(hue + 10, 95, 62), opacity: 0.55})}
        <g transform="translate(${width / 2} ${height / 2})" fill="none" stroke="${color}">
            <circle r="${shortSide * 0.44}" stroke-width="3" stroke-opacity="0.45"/>
            <circle r="${shortSide * 0.475}" stroke-width="12" stroke-opacity="0.22" stroke-dasharray="3 17"/>
            <circle r="${shortSide * 0.68}" stroke-width="2" stroke-opacity="0.14"/>
        </g>
        ${drawStars(scene, {count: 46, maxRadius: 18, color})}
        ${drawCentredIcon(scene, 0.68)}`;
}
