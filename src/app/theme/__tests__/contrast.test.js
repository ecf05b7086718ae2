import {PALETTES, TINT_OPACITY} from '../colors.js';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'positive', 'negative', 'enemy', 'ally', 'diamond'];

function parseChannels(color) {
    return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** The relative luminance of WCAG 2. */
function calculateLuminance(channels) {
    const [red, green, blue] = channels.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast of `textColor` on `backgroundColor` under a tint of `textColor` at `tintOpacity`. */
function calculateContrast(textColor, backgroundColor, tintOpacity = 0) {
    const textChannels = parseChannels(textColor);
    const backgroundChannels = parseChannels(backgroundColor).map((channel, index) => channel * (1 - tintOpacity) + textChannels[index] * tintOpacity);
    const luminances = [textChannels, backgroundChannels].map(calculateLuminance);

    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(backgroundNames) {
    return TEXT_COLORS.flatMap((textName) => backgroundNames.map((backgroundName) => [textName, backgroundName]));
}

describe.each(Object.keys(PALETTES))('the %s palette', (scheme) => {
    const palette = PALETTES[scheme];

    test.each(listColorPairs(['background', 'surface', 'surfaceRaised']))('%s on %s has a contrast of at least 5', (textName, backgroundName) => {
        expect(calculateContrast(palette[textName], palette[backgroundName])).toBeGreaterThanOrEqual(5);
    });

    test.each(listColorPairs(['background', 'surface']))('%s on its tint over %s has a contrast of at least 4.5', (textName, backgroundName) => {
        expect(calculateContrast(palette[textName], palette[backgroundName], TINT_OPACITY)).toBeGreaterThanOrEqual(4.5);
    });

    test.each(['accent', 'negative'])('onAccent on %s has a contrast of at least 5', (fillName) => {
        expect(calculateContrast(palette.onAccent, palette[fillName])).toBeGreaterThanOrEqual(5);
    });
});
