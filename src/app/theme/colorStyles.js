import {StyleSheet} from 'react-native';
import {PALETTES, tintColor} from './colors.js';

/**
 * Constant styles by palette colour name. Components that a list repeats use them, because an inline style is processed again at each render.
 *
 * @typedef {object} ColorStyles
 * @property {Record<string, object>} textStyles
 * @property {Record<string, object>} fillStyles
 * @property {Record<string, object>} tintStyles A translucent background, for text of the same colour.
 */

/** @returns {ColorStyles} */
function createColorStyles(palette) {
    const createStyles = (createStyle) => StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, createStyle(color)])));

    return {
        textStyles: createStyles((color) => ({color})),
        fillStyles: createStyles((color) => ({backgroundColor: color})),
        tintStyles: createStyles((color) => ({backgroundColor: tintColor(color)})),
    };
}

export const COLOR_STYLES = {dark: createColorStyles(PALETTES.dark), light: createColorStyles(PALETTES.light)};
