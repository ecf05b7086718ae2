import {drawShadedIcon} from './icons.js';
import {defineVerticalGradient, drawGlow, drawRepeated, drawStars, formatHsl} from './svg.js';

const WINDOW_COLOR = '#FFD98A';

/** From the farthest row to the nearest. `maxHeight` is a fraction of the scene's height. */
const TOWER_ROWS = [
    {maxHeight: 0.46, towerWidth: 34, lightness: 42, windowCount: 0},
    {maxHeight: 0.35, towerWidth: 48, lightness: 22, windowCount: 2},
    {maxHeight: 0.23, towerWidth: 66, lightness: 8, windowCount: 3},
];

function drawTower({height, sampler}, {x, top, towerWidth, windowCount}) {
    const merlonWidth = towerWidth / 5;
    const roofs = [
        `h-4l${towerWidth / 2 + 4} ${-towerWidth * 1.1}l${towerWidth / 2 + 4} ${towerWidth * 1.1}h-4`,
        `${`v-10h${merlonWidth}v10h${merlonWidth}`.repeat(2)}v-10h${merlonWidth}v10`,
        `q0 ${-towerWidth / 2} ${towerWidth / 2 - 2} ${-towerWidth * 0.6}l2 -22l2 22q${towerWidth / 2 - 2} ${towerWidth * 0.1} ${towerWidth / 2 - 2} ${towerWidth * 0.6}`,
    ];
    const roof = roofs[Math.floor(sampler.getUniform(0, roofs.length))];
    const windows = drawRepeated(windowCount, (index) => {
        const windowX = x + towerWidth * sampler.getUniform(0.2, 0.65);

        return `<path d="M${windowX} ${top + 26 + index * 30}v-9a3.5 3.5 0 0 1 7 0v9z" fill="${WINDOW_COLOR}" fill-opacity="${sampler.getUniform(0.2, 1)}"/>`;
    });

    return `<path d="M${x} ${height}V${top}${roof}V${height}Z"/>${windows}`;
}

/** Towers are lowest in the middle, which leaves the icon visible. */
function drawTowerRow(scene, row) {
    const {width, height, hue, sampler} = scene;
    const towers = [];
    let x = -sampler.getUniform(0, row.towerWidth);

    while (x < width) {
        const towerWidth = row.towerWidth * sampler.getUniform(0.65, 1.3);
        const centreDistance = Math.abs((2 * x + towerWidth) / width - 1);
        const towerHeight = height * row.maxHeight * (0.42 + 0.7 * centreDistance) * sampler.getUniform(0.5, 1);

        towers.push(drawTower(scene, {x, top: height - towerHeight, towerWidth, windowCount: row.windowCount}));
        x += towerWidth - 1;
    }

    return `<g fill="${formatHsl(hue - 10, 52, row.lightness)}">${towers.join('')}</g>`;
}

/** An icon that rises with the sun behind a fortified city. */
export function drawSkyline(scene) {
    const {width, height, shortSide, icon, hue} = scene;
    const centre = {x: width / 2, y: height * 0.44};

    return `
        ${defineVerticalGradient('sky', [formatHsl(hue - 25, 62, 10), formatHsl(hue - 18, 64, 25), formatHsl(hue - 5, 78, 54), formatHsl(hue + 15, 95, 82)])}
        <rect width="${width}" height="${height}" fill="url(#sky)"/>
        ${drawStars({...scene, height: height * 0.45}, {count: 50, maxRadius: 8, color: 'white'})}
        ${drawGlow({id: 'sun', ...centre, radius: shortSide * 0.75, color: formatHsl(hue, 95, 66), opacity: 0.55})}
        ${drawRepeated(3, (index) => `<circle cx="${centre.x}" cy="${centre.y}" r="${shortSide * (0.38 + index * 0.11)}" fill="white" fill-opacity="0.06"/>`)}
        ${drawShadedIcon({icon, hue, ...centre, size: shortSide * 0.66})}
        ${TOWER_ROWS.map((row) => drawTowerRow(scene, row)).join('')}`;
}
