import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {MAX_FONT_SCALE} from '#app/theme/typography.js';
import {ABILITY_KEYS} from '#core/feed/enums.js';
import {ABILITY_LABELS} from '#core/format/labels.js';
import {RadarAxisLabel} from './RadarAxisLabel.js';
import {RadarLegend} from './RadarLegend.js';
import {MAX_SCORE, RadarPlot} from './RadarPlot.js';

const SIDE_LABEL_WIDTH = 58;

function describeSeries({label, scores}) {
    const scoreList = ABILITY_KEYS.map((abilityKey) => `${ABILITY_LABELS[abilityKey]} ${scores[abilityKey]}`).join(', ');

    return label ? `${label}: ${scoreList}` : scoreList;
}

/**
 * The four ability scores of one or two heroes. `size` is the width of the plot, which shrinks when its labels would not fit in a card.
 *
 * @param {{series: {label?: string, scores: Record<string, number>, color: string}[], size?: number}} props `color` names a palette colour.
 */
export function RadarChart({series, size = 156}) {
    const {width, fontScale} = useWindowDimensions();
    const sideWidth = SCREEN_MARGIN + SPACING.md + SIDE_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
    const description = [`Ability scores out of ${MAX_SCORE}`, ...series.map(describeSeries)].join('. ');
    const [topKey, rightKey, bottomKey, leftKey] = ABILITY_KEYS;

    return (
        <View accessible aria-label={description} role="img" style={styles.chart} testID="radar-chart">
            <RadarAxisLabel abilityKey={topKey} series={series} />
            <View style={styles.middleRow}>
                <View style={styles.leftColumn}>
                    <RadarAxisLabel abilityKey={leftKey} series={series} />
                </View>
                <RadarPlot series={series} size={Math.min(size, Math.floor(width - 2 * sideWidth))} />
                <View style={styles.rightColumn}>
                    <RadarAxisLabel abilityKey={rightKey} series={series} />
                </View>
            </View>
            <RadarAxisLabel abilityKey={bottomKey} series={series} />
            {series.length > 1 && <RadarLegend series={series} />}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {alignSelf: 'stretch'},
    middleRow: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xxs},
    leftColumn: {alignItems: 'flex-end', flex: 1},
    rightColumn: {alignItems: 'flex-start', flex: 1},
});
