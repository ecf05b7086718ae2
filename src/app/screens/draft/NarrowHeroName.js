import {StyleSheet} from 'react-native';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {FONTS} from '#app/theme/typography.js';

const LINE_HEIGHT = 14;

/** At a larger scale, a long word is wider than a slot. */
const MAX_NAME_FONT_SCALE = 1.1;

export const MAX_NAME_HEIGHT = Math.ceil(2 * LINE_HEIGHT * MAX_NAME_FONT_SCALE);

/** A hero's name on up to two lines of a narrow column. The compact layout uses the condensed font, so that no word breaks. */
export function NarrowHeroName({name, variant = 'caption', style}) {
    const isCompact = useIsCompact();

    return (
        <Text maxFontSizeMultiplier={MAX_NAME_FONT_SCALE} numberOfLines={2} style={[styles.name, isCompact && styles.condensed, style]} variant={variant}>
            {name}
        </Text>
    );
}

const styles = StyleSheet.create({
    name: {lineHeight: LINE_HEIGHT},
    condensed: {fontFamily: FONTS.condensed},
});
