import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Caption} from '../Caption.js';
import {getDashPattern} from './RadarPlot.js';

const LINE_WIDTH = 21;

export function RadarLegend({series}) {
    const {colors} = useTheme();

    return (
        <View style={styles.legend}>
            {series.map(({label, color}, seriesIndex) => (
                <View key={seriesIndex} style={styles.entry}>
                    <Svg height={2} width={LINE_WIDTH}>
                        <Line stroke={colors[color]} strokeDasharray={getDashPattern(seriesIndex)} strokeWidth={2} x1={0} x2={LINE_WIDTH} y1={1} y2={1} />
                    </Svg>
                    <Caption>{label}</Caption>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: {columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: SPACING.sm},
    entry: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
});
