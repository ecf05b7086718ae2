import {drawShadedIcon} from './icons.js';
import {drawRadialBackdrop} from './radial.js';
import {drawGlow, drawStars} from './svg.js';

const SECOND_HUE_OFFSET = 120;

/** The lightning bolt between the two sides, as fractions of the scene's long and short side. */
const BOLT_POINTS = [
    [0.57, -0.05],
    [0.49, 0.42],
    [0.53, 0.46],
    [0.47, 0.7],
    [0.495, 0.72],
    [0.43, 1.05],
];

/** Two icons in opposing hues, divided by a lightning bolt across the scene's long side. */
export function drawPair(scene) {
    const {width, height, icon, secondIcon, hue} = scene;
    const isLandscape = width > height;
    const getPoint = (longFraction, shortFraction) =>
        isLandscape ? {x: width * longFraction, y: height * shortFraction} : {x: width * shortFraction, y: height * longFraction};
    const formatPoints = (fractionPairs) => fractionPairs.map((fractions) => Object.values(getPoint(...fractions))).join(' ');

    const size = Math.max(width, height) * 0.38;
    const stagger = isLandscape ? 0.02 : 0.14;
    const first = {id: 'first', icon, hue, size, ...getPoint(0.26, 0.5 - stagger)};
    const second = {id: 'second', icon: secondIcon, hue: hue + SECOND_HUE_OFFSET, size, isMirrored: true, ...getPoint(0.74, 0.5 + stagger)};
    const drawBackdrop = (side) => drawRadialBackdrop({...side, width, height, y: side.y - height * 0.15});
    const drawBolt = (strokeWidth, opacity) => `<polyline points="${formatPoints(BOLT_POINTS)}" stroke-width="${strokeWidth}" stroke-opacity="${opacity}"/>`;

    return `
        <clipPath id="second-side"><polygon points="${formatPoints([...BOLT_POINTS, [1, 1.05], [1, -0.05]])}"/></clipPath>
        ${drawBackdrop(first)}
        <g clip-path="url(#second-side)">${drawBackdrop(second)}</g>
        ${drawGlow({id: 'flash', ...getPoint(0.5, 0.5), radius: size * 0.75, color: 'white', opacity: 0.35})}
        <g fill="none" stroke="#FFF6DC" stroke-miterlimit="8">${drawBolt(40, 0.08)}${drawBolt(22, 0.18)}${drawBolt(8, 1)}</g>
        ${drawStars(scene, {count: 36, maxRadius: 14, color: '#FFF6DC'})}
        ${drawShadedIcon(first)}
        ${drawShadedIcon(second)}`;
}
