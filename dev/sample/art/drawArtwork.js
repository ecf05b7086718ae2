import {createSeededSampler} from '../seededSampler.js';
import {drawDuotone} from './duotone.js';
import {drawMoon} from './moon.js';
import {drawPair} from './pair.js';
import {drawEmblem, drawPortrait, drawRays} from './radial.js';
import {drawSkyline} from './skyline.js';
import {createSvgDocument} from './svg.js';

const COMPOSITIONS = {portrait: drawPortrait, emblem: drawEmblem, rays: drawRays, skyline: drawSkyline, moon: drawMoon, duotone: drawDuotone, pair: drawPair};

/** Returns `artwork` as an SVG document. Its path seeds the random details. */
export function drawArtwork(artwork, size) {
    const drawComposition = COMPOSITIONS[artwork.composition];

    if (!drawComposition) {
        throw new Error(`art.csv: composition must be one of ${Object.keys(COMPOSITIONS).join(', ')}, received "${artwork.composition}"`);
    }

    const scene = {...artwork, ...size, shortSide: Math.min(size.width, size.height), sampler: createSeededSampler(artwork.path)};

    return createSvgDocument(size, drawComposition(scene));
}
