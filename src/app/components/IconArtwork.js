import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, RadialGradient, Rect, Stop} from 'react-native-svg';
import {PALETTES} from '#app/theme/colors.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from './Icon.js';

const RAY_COUNT = 12;
const RAY_LENGTH = 80;
const RAY_ANGLE = (2 * Math.PI) / RAY_COUNT;

function formatRayEnd(angle) {
    return `${(RAY_LENGTH * Math.cos(angle)).toFixed(1)} ${(RAY_LENGTH * Math.sin(angle)).toFixed(1)}`;
}

function formatRay(rayIndex) {
    return `M0 0L${formatRayEnd((rayIndex - 0.2) * RAY_ANGLE)}L${formatRayEnd((rayIndex + 0.2) * RAY_ANGLE)}Z`;
}

const RAYS_PATH = Array.from({length: RAY_COUNT}, (_, rayIndex) => formatRay(rayIndex)).join('');

/** An illustration that needs no image file: `icon` over a gradient and rays in the palette colour `color`. `style` must set its size. */
export function IconArtwork({icon, color, iconSize, style}) {
    const {colors} = useTheme();
    const gradientId = useId();

    // The light palette's colours are dark enough for text, and their tints are grey.
    const tint = PALETTES.dark[color];

    return (
        <View aria-hidden style={[styles.frame, {backgroundColor: colors.surface}, style]} testID="icon-artwork">
            <Svg height="100%" preserveAspectRatio="xMidYMid slice" style={StyleSheet.absoluteFill} viewBox="-50 -50 100 100" width="100%">
                <Defs>
                    <RadialGradient id={gradientId} r="60%">
                        <Stop offset={0} stopColor={tint} stopOpacity={0.44} />
                        <Stop offset={1} stopColor={tint} stopOpacity={0.18} />
                    </RadialGradient>
                </Defs>
                <Rect fill={`url(#${gradientId})`} height={100} width={100} x={-50} y={-50} />
                <Path d={RAYS_PATH} fill={tint} fillOpacity={0.07} />
            </Svg>
            <View>
                <Icon color={color} icon={icon} size={iconSize} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
