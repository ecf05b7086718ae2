import {memo} from 'react';
import {Text as NativeText} from 'react-native';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_FONT_SCALE, MAX_PARAGRAPH_FONT_SCALE, TEXT_STYLES} from '#app/theme/typography.js';

/** `variant` names a style in TEXT_STYLES and `color` names a palette colour. `push-out` keeps a single word off the last line. */
export const Text = memo(function Text({variant = 'body', color = 'textPrimary', style, ...textProps}) {
    const {textStyles} = useTheme();

    return (
        <NativeText
            lineBreakStrategyIOS="push-out"
            maxFontSizeMultiplier={variant === 'paragraph' ? MAX_PARAGRAPH_FONT_SCALE : MAX_FONT_SCALE}
            style={[TEXT_STYLES[variant], textStyles[color], style]}
            {...textProps}
        />
    );
});
