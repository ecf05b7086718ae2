import {StyleSheet, useWindowDimensions} from 'react-native';
import {Text} from '#app/components/Text.js';
import {FONTS, MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';

const LINE_HEIGHT = 14;
const MIN_WIDTH_WITH_REGULAR_FONT = 390;

export const MAX_NAME_HEIGHT = Math.ceil(2 * LINE_HEIGHT * MAX_COLUMN_FONT_SCALE);

/**
 * A hero's name on up to two lines of a narrow column. A small phone or large text selects the condensed font, so that no word breaks.
 * So does a name of more than `maxRegularLength` characters.
 */
export function NarrowHeroName({name, variant = 'caption', maxRegularLength = Infinity, style}) {
    const {width, fontScale} = useWindowDimensions();
    const isCondensed = width / fontScale < MIN_WIDTH_WITH_REGULAR_FONT || name.length > maxRegularLength;

    return (
        <Text maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} numberOfLines={2} style={[styles.name, isCondensed && styles.condensed, style]} variant={variant}>
            {name}
        </Text>
    );
}

const styles = StyleSheet.create({
    name: {lineHeight: LINE_HEIGHT},
    condensed: {fontFamily: FONTS.condensed},
});
