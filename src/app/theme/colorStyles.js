import {StyleSheet} from 'react-native';
import {PALETTES} from './colors.js';

function createStyles(palette, styleProperty) {
    return StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, {[styleProperty]: color}])));
}

function createColorStyles(palette) {
    return {textStyles: createStyles(palette, 'color'), fillStyles: createStyles(palette, 'backgroundColor')};
}

/** A text style and a background style for each palette colour. Components that a list repeats use them, because a constant style is not processed again. */
export const COLOR_STYLES = {dark: createColorStyles(PALETTES.dark), light: createColorStyles(PALETTES.light)};
