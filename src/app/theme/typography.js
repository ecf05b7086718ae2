import {StyleSheet} from 'react-native';

export const FONTS = {
    regular: 'Inter-Regular',
    italic: 'Inter-Italic',
    semiBold: 'Inter-SemiBold',
    condensed: 'BarlowCondensed-SemiBold',
    condensedBold: 'BarlowCondensed-Bold',
};

/** The largest system font scale that controls, tables and titles follow. */
export const MAX_FONT_SCALE = 1.3;

/** The largest system font scale that text in a narrow, fixed column follows. */
export const MAX_COLUMN_FONT_SCALE = 1.1;

/** The largest system font scale that a score follows: it is already large, and has little room. */
export const MAX_SCORE_FONT_SCALE = 1.05;

/** The largest system font scale that running text follows. */
export const MAX_PARAGRAPH_FONT_SCALE = 2;

export const TEXT_STYLES = StyleSheet.create({
    heroName: {fontFamily: FONTS.condensedBold, fontSize: 38, lineHeight: 44, textTransform: 'uppercase'},
    tabTitle: {fontFamily: FONTS.condensedBold, fontSize: 32, lineHeight: 38, textTransform: 'uppercase'},
    headline: {fontFamily: FONTS.condensed, fontSize: 26, lineHeight: 31},
    title: {fontFamily: FONTS.condensed, fontSize: 22, lineHeight: 27},
    number: {fontFamily: FONTS.condensed, fontSize: 19, lineHeight: 23},
    numberSmall: {fontFamily: FONTS.condensed, fontSize: 16, lineHeight: 19},
    paragraph: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 23},
    body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20},
    emphasis: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20},
    control: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18},
    detail: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
    detailEmphasis: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
    caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
    captionEmphasis: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
    sectionLabel: {fontFamily: FONTS.semiBold, fontSize: 11, letterSpacing: 0.9, lineHeight: 16, textTransform: 'uppercase'},
});
