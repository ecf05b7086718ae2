import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '#app/components/controls/IconButton.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';

const BACKGROUND_FADE_OFFSETS = [0, 32];
const TITLE_FADE_OFFSETS = [32, 64];

function createFadeIn(scrollOffset, inputRange) {
    return scrollOffset.interpolate({inputRange, outputRange: [0, 1], extrapolate: 'clamp'});
}

/** A transparent bar that gains its background and `title` as the header scrolls under it. `children` appear at the right. */
export function CollapsingBar({title, scrollOffset, onBack, children}) {
    const {colors} = useTheme();
    const isCompact = useIsCompact();
    const insets = useSafeAreaInsets();
    const [backgroundOpacity] = useState(() => createFadeIn(scrollOffset, BACKGROUND_FADE_OFFSETS));
    const [titleOpacity] = useState(() => createFadeIn(scrollOffset, TITLE_FADE_OFFSETS));

    return (
        <View style={[styles.bar, {paddingTop: insets.top + SPACING.xs}]}>
            <Animated.View style={[StyleSheet.absoluteFill, {backgroundColor: colors.background, opacity: backgroundOpacity}]} />
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
            <Animated.View aria-hidden style={[styles.title, {opacity: titleOpacity}]}>
                <Text adjustsFontSizeToFit maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} numberOfLines={1} variant={isCompact ? 'number' : 'title'}>
                    {title}
                </Text>
            </Animated.View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs},
    title: {flex: 1, marginRight: SPACING.xs},
});
