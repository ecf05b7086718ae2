import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polygon} from 'react-native-svg';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {ABILITY_KEYS} from '#core/feed/enums.js';
import {EntranceView} from '../EntranceView.js';

export const MAX_SCORE = 100;

const GRID_SCORES = [25, 50, 75, MAX_SCORE];
const VERTEX_RADIUS = 3.5;
const PLOT_PADDING = 6;

/** Every series after the first is dashed, so that colour is not the only difference. */
export function getDashPattern(seriesIndex) {
    return seriesIndex === 0 ? undefined : '5 3';
}

/** Returns one vertex per ability, clockwise from the top. */
function calculateVertices(size, getScore) {
    const center = size / 2;

    return ABILITY_KEYS.map((abilityKey, axisIndex) => {
        const angle = (2 * Math.PI * axisIndex) / ABILITY_KEYS.length;
        const distance = ((center - PLOT_PADDING) * getScore(abilityKey)) / MAX_SCORE;

        return {x: center + distance * Math.sin(angle), y: center - distance * Math.cos(angle)};
    });
}

function formatPoints(vertices) {
    return vertices.map(({x, y}) => `${x},${y}`).join(' ');
}

export function RadarPlot({series, size}) {
    const {colors} = useTheme();

    return (
        <View>
            <Svg height={size} width={size}>
                <G fill="none" stroke={colors.textSecondary} strokeOpacity={0.25}>
                    {GRID_SCORES.map((score) => (
                        <Polygon key={score} points={formatPoints(calculateVertices(size, () => score))} />
                    ))}
                    {calculateVertices(size, () => MAX_SCORE).map(({x, y}, axisIndex) => (
                        <Line key={axisIndex} x1={size / 2} x2={x} y1={size / 2} y2={y} />
                    ))}
                </G>
            </Svg>
            <EntranceView delayMs={120} initialScale={0.7} style={StyleSheet.absoluteFill}>
                <Svg height={size} width={size}>
                    {series.map(({scores, color}, seriesIndex) => {
                        const vertices = calculateVertices(size, (abilityKey) => scores[abilityKey]);

                        return (
                            <G fill={colors[color]} key={seriesIndex}>
                                <Polygon
                                    fillOpacity={0.22}
                                    points={formatPoints(vertices)}
                                    stroke={colors[color]}
                                    strokeDasharray={getDashPattern(seriesIndex)}
                                    strokeLinejoin="round"
                                    strokeWidth={2}
                                />
                                {vertices.map(({x, y}, axisIndex) => (
                                    <Circle cx={x} cy={y} key={axisIndex} r={VERTEX_RADIUS} testID="radar-vertex" />
                                ))}
                            </G>
                        );
                    })}
                </Svg>
            </EntranceView>
        </View>
    );
}
