import {useId, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, G, Line, LinearGradient, Polygon, Polyline, Stop} from 'react-native-svg';
import {useTheme} from '#app/theme/ThemeProvider.js';

export const PLOT_HEIGHT = 128;

/** Half the height of an axis label, so that each grid line points at the middle of its label. */
const PLOT_PADDING = 8;
const GRID_POSITIONS = [0, 0.5, 1];

function scaleY(y) {
    return PLOT_PADDING + (1 - y) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

export function RatePlot({history: {segments, lastPoint}}) {
    const {colors} = useTheme();
    const gradientId = useId();
    const [width, setWidth] = useState(0);
    const scaleX = (x) => PLOT_PADDING + x * (width - 2 * PLOT_PADDING);
    const formatPoints = (points) => points.map(({x, y}) => `${scaleX(x)},${scaleY(y)}`).join(' ');

    return (
        <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)} style={styles.plot} testID="rate-plot">
            <Svg height={PLOT_HEIGHT} width="100%">
                <Defs>
                    <LinearGradient gradientUnits="userSpaceOnUse" id={gradientId} x1={0} x2={0} y1={0} y2={PLOT_HEIGHT}>
                        <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
                        <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                {width > 0 && (
                    <G>
                        {GRID_POSITIONS.map((y) => (
                            <Line key={y} stroke={colors.border} x1={scaleX(0)} x2={scaleX(1)} y1={scaleY(y)} y2={scaleY(y)} />
                        ))}
                        {segments.map((points) => (
                            <G key={points[0].dataDate}>
                                <Polygon fill={`url(#${gradientId})`} points={formatPoints([{...points[0], y: 0}, ...points, {...points.at(-1), y: 0}])} />
                                <Polyline fill="none" points={formatPoints(points)} stroke={colors.accent} strokeLinejoin="round" strokeWidth={2} />
                            </G>
                        ))}
                        {segments.flat().map((point) => (
                            <Circle cx={scaleX(point.x)} cy={scaleY(point.y)} fill={colors.accent} key={point.dataDate} r={point === lastPoint ? 4.5 : 2.5} />
                        ))}
                    </G>
                )}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    plot: {height: PLOT_HEIGHT},
});
