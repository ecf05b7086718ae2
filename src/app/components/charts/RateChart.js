import {StyleSheet, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {formatCalendarDate} from '#core/format/dates.js';
import {formatRate} from '#core/format/numbers.js';
import {Text} from '../Text.js';
import {PLOT_HEIGHT, RatePlot} from './RatePlot.js';

function describePoint({rate, dataDate}) {
    return `${formatRate(rate)} on ${formatCalendarDate(dataDate)}`;
}

function describeHistory({segments, firstPoint, lastPoint}) {
    if (firstPoint === lastPoint) {
        return describePoint(firstPoint);
    }

    const rates = segments.flat().map(({rate}) => rate);

    return `from ${describePoint(firstPoint)} to ${describePoint(lastPoint)}, lowest ${formatRate(Math.min(...rates))}, highest ${formatRate(Math.max(...rates))}`;
}

/**
 * A line chart of one rate over time.
 *
 * @param {{label: string, history: import('#core/heroDetail/rateHistory.js').RateHistory}} props
 */
export function RateChart({label, history}) {
    const dataDates = [...new Set([history.firstPoint.dataDate, history.lastPoint.dataDate])];

    return (
        <View accessible aria-label={`${label} ${describeHistory(history)}`} role="img" style={styles.chart} testID="rate-chart">
            <View style={styles.rateAxis}>
                {history.axisRates.map((rate) => (
                    <Text color="textSecondary" key={rate} variant="caption">
                        {formatRate(rate)}
                    </Text>
                ))}
            </View>
            <View style={styles.plotColumn}>
                <RatePlot history={history} />
                <View style={[styles.dateAxis, dataDates.length === 1 && styles.singleDate]}>
                    {dataDates.map((dataDate) => (
                        <Text color="textSecondary" key={dataDate} variant="caption">
                            {formatCalendarDate(dataDate)}
                        </Text>
                    ))}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {flexDirection: 'row', gap: SPACING.xs},
    rateAxis: {alignItems: 'flex-end', height: PLOT_HEIGHT, justifyContent: 'space-between'},
    plotColumn: {flex: 1},
    dateAxis: {flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs},
    singleDate: {justifyContent: 'center'},
});
