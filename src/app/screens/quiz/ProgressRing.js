import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '#app/theme/ThemeProvider.js';

/** A ring around `children`, filled clockwise from the top to `fraction` in the palette colour `color`. */
export function ProgressRing({fraction, size, strokeWidth, color, children, ...viewProps}) {
    const {colors} = useTheme();
    const center = size / 2;
    const circleProps = {cx: center, cy: center, fill: 'none', r: center - strokeWidth / 2, strokeWidth};
    const circumference = 2 * Math.PI * circleProps.r;

    return (
        <View style={[styles.ring, {height: size, width: size}]} {...viewProps}>
            <Svg height={size} style={StyleSheet.absoluteFill} width={size}>
                <Circle stroke={colors.border} {...circleProps} />
                {fraction > 0 && (
                    <Circle
                        stroke={colors[color]}
                        strokeDasharray={[fraction * circumference, circumference]}
                        strokeLinecap="round"
                        transform={`rotate(-90 ${center} ${center})`}
                        {...circleProps}
                    />
                )}
            </Svg>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {alignItems: 'center', justifyContent: 'center'},
});
