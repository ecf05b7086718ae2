import {Platform, StyleSheet, Text} from 'react-native';
import {useOpenLink} from '#app/hooks/useOpenLink.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FONTS} from '#app/theme/typography.js';
import {MONOSPACE_FONT} from './monospaceFont.js';

/** A run of text that inherits its size and colour from the enclosing paragraph. The app has no bold italic font, so bold takes precedence. */
export function TextSpan({span}) {
    const {colors} = useTheme();
    const openLink = useOpenLink();
    const formatStyles = [
        span.isItalic && !span.isBold && styles.italic,
        span.isBold && styles.bold,
        span.isCode && [styles.code, {backgroundColor: colors.surfaceRaised}],
        span.isStruck && styles.struck,
    ].filter(Boolean);

    if (span.url !== undefined) {
        return (
            <Text onPress={() => openLink(span.url)} role="link" style={[styles.link, {color: colors.accent}, formatStyles]}>
                {span.text}
            </Text>
        );
    }

    return formatStyles.length === 0 ? span.text : <Text style={formatStyles}>{span.text}</Text>;
}

const styles = StyleSheet.create({
    bold: {fontFamily: FONTS.semiBold},
    // iOS selects a family member by `fontStyle` even when given a PostScript name. On Android, italic would select the system font.
    italic: {fontFamily: FONTS.italic, fontStyle: Platform.select({ios: 'italic', default: 'normal'})},
    code: {fontFamily: MONOSPACE_FONT},
    struck: {textDecorationLine: 'line-through'},
    link: {textDecorationLine: 'underline'},
});
