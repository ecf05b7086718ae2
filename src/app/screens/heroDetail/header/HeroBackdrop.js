import {memo, useId} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useImageSource} from '#app/hooks/useImageSource.js';
import {tintColor} from '#app/theme/colors.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

const BACKDROP_HEIGHT = 200;
const BLUR_RADIUS = 24;

/** The gradient's opacity at the top edge. The light theme needs more, because portraits are mostly dark. */
const TOP_OPACITY = {dark: 0.6, light: 0.82};

/** The blurred portrait, or a neutral tint without one, under a gradient to the screen's background. */
export const HeroBackdrop = memo(function HeroBackdrop({hero}) {
    const {scheme, colors} = useTheme();
    const insets = useSafeAreaInsets();
    const gradientId = useId();
    const {source, reportError} = useImageSource(hero.portraitUrl);

    return (
        <View aria-hidden style={[styles.backdrop, {height: insets.top + BACKDROP_HEIGHT}]}>
            {source === null ? (
                <View style={[styles.fill, {backgroundColor: tintColor(colors.textSecondary, 0.6)}]} />
            ) : (
                <Image blurRadius={BLUR_RADIUS} onError={reportError} source={source} style={styles.fill} testID="hero-backdrop-image" />
            )}
            <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" x2="0" y1="0" y2="1">
                        <Stop offset={0} stopColor={colors.background} stopOpacity={TOP_OPACITY[scheme]} />
                        <Stop offset={0.98} stopColor={colors.background} stopOpacity={1} />
                    </LinearGradient>
                </Defs>
                <Rect fill={`url(#${gradientId})`} height="100%" width="100%" />
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    backdrop: {overflow: 'hidden'},
    fill: {height: '100%', width: '100%'},
});
