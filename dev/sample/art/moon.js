import {drawFlatIcon} from './icons.js';
import {defineVerticalGradient, drawGlow, drawRepeated, drawStars, formatHsl} from './svg.js';

const RIDGE_SEGMENT_WIDTH = 70;
const TREE_SPACING = 22;
const TREE_PATH = 'M0-100L13-68H6L20-38H10L27-8H3V20H-3V-8H-27L-10-38H-20L-6-68H-13Z';

function drawCraters({hue, sampler}, {x, y, radius}) {
    return drawRepeated(11, (index) => {
        const craterRadius = radius * sampler.getUniform(0.03, 0.11);
        const distance = (radius - craterRadius) * sampler.getUniform(0.7, 0.96);

        return `<circle cx="${x + distance}" cy="${y}" r="${craterRadius}" transform="rotate(${index * 33} ${x} ${y})" fill="${formatHsl(hue, 45, 50)}" fill-opacity="0.15"/>`;
    });
}

/** `baseline` and `amplitude` are fractions of the scene's height. */
function drawRidge({width, height, sampler}, {baseline, amplitude, fill}) {
    const outline = drawRepeated(Math.ceil(width / RIDGE_SEGMENT_WIDTH) + 2, (index) => {
        const x = (index - sampler.getUniform(0, 0.6)) * RIDGE_SEGMENT_WIDTH;
        const centreDistance = Math.abs((2 * x) / width - 1);
        const elevation = (0.25 + centreDistance) * (sampler.getUniform(0.3, 0.7) + 0.3 * (index % 2));

        return `L${x} ${height * (baseline - amplitude * elevation)}`;
    });

    return `<path d="M0 ${height}${outline}V${height}Z" fill="${fill}"/>`;
}

function drawForest({width, height, shortSide, sampler}, color) {
    return drawRepeated(Math.ceil(width / TREE_SPACING) + 1, (index) => {
        const x = index * TREE_SPACING + sampler.getUniform(-8, 8);
        const centreDistance = Math.abs((2 * x) / width - 1);
        const scale = (shortSide / 630) * (0.55 + 1.5 * centreDistance ** 2) * sampler.getUniform(0.6, 1.1);

        return `<path d="${TREE_PATH}" transform="translate(${x} ${height + 8 * scale}) scale(${scale})" fill="${color}"/>`;
    });
}

/** An icon's silhouette against the full moon, above mountains and a forest. */
export function drawMoon(scene) {
    const {width, height, shortSide, icon, hue} = scene;
    const moon = {x: width / 2, y: height * 0.44, radius: shortSide * 0.38};

    return `
        ${defineVerticalGradient('sky', [formatHsl(hue + 15, 60, 6), formatHsl(hue, 58, 17), formatHsl(hue - 15, 60, 38)])}
        ${defineVerticalGradient('moon', ['#FFFDF2', formatHsl(hue, 80, 90), formatHsl(hue, 70, 74)])}
        ${defineVerticalGradient('mist', [formatHsl(hue, 42, 24), formatHsl(hue - 10, 50, 50)])}
        <rect width="${width}" height="${height}" fill="url(#sky)"/>
        ${drawStars(scene, {count: 150, maxRadius: 9, color: 'white'})}
        ${drawGlow({id: 'halo', ...moon, radius: moon.radius * 1.8, color: formatHsl(hue, 85, 72), opacity: 0.85})}
        <circle cx="${moon.x}" cy="${moon.y}" r="${moon.radius}" fill="url(#moon)"/>
        ${drawCraters(scene, moon)}
        ${drawFlatIcon({icon, color: formatHsl(hue + 10, 58, 11), x: moon.x, y: moon.y, size: moon.radius * 1.5})}
        ${drawRidge(scene, {baseline: 0.84, amplitude: 0.24, fill: 'url(#mist)'})}
        ${drawRidge(scene, {baseline: 0.92, amplitude: 0.17, fill: formatHsl(hue, 48, 16)})}
        ${drawForest(scene, formatHsl(hue + 10, 55, 6))}`;
}
