export function createSvgDocument({width, height}, content) {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

export function formatHsl(hue, saturation, lightness) {
    return `hsl(${(hue + 360) % 360}, ${saturation}%, ${lightness}%)`;
}

/** Concatenates the markup that `drawElement` returns for each index below `count`. */
export function drawRepeated(count, drawElement) {
    return Array.from({length: count}, (_, index) => drawElement(index)).join('');
}

/** Returns evenly spaced gradient stops. */
export function defineStops(colors) {
    return colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`).join('');
}

export function defineVerticalGradient(id, colors) {
    return `<linearGradient id="${id}" x2="0" y2="1">${defineStops(colors)}</linearGradient>`;
}

/** Draws a disc of `color` that fades to transparent at `radius`. */
export function drawGlow({id, x, y, radius, color, opacity}) {
    return `
        <radialGradient id="${id}"><stop stop-color="${color}" stop-opacity="${opacity}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
        <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

/** Scatters `count` four-pointed stars over the scene. Most are small. */
export function drawStars({width, height, sampler}, {count, maxRadius, color}) {
    return drawRepeated(count, () => {
        const radius = maxRadius * (0.2 + 0.8 * sampler.getUniform(0, 1) ** 4);
        const transform = `translate(${sampler.getUniform(0, width)} ${sampler.getUniform(0, height)}) scale(${radius})`;

        return `<path d="M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1Z" transform="${transform}" fill="${color}" fill-opacity="${sampler.getUniform(0.35, 0.95)}"/>`;
    });
}
