import {memo} from 'react';
import {useTheme} from '#app/theme/ThemeProvider.js';

/** Draws the Lucide component `icon` in the palette colour named `color`. The enclosing control carries the label. */
export const Icon = memo(function Icon({icon: LucideIcon, size = 20, color = 'textPrimary', isFilled = false}) {
    const {colors} = useTheme();

    return <LucideIcon aria-hidden color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} strokeLinecap={isFilled ? 'butt' : 'round'} />;
});
