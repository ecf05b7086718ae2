import ChartLine from 'lucide-react-native/icons/chart-line';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RateChart} from '#app/components/charts/RateChart.js';
import {RATE_OPTIONS} from '#app/components/controls/options.js';
import {SegmentedControl} from '#app/components/controls/SegmentedControl.js';
import {Card} from '#app/components/layout/Card.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {getScoreColor} from '#app/theme/valueColors.js';
import {formatCalendarDate} from '#core/format/dates.js';
import {RATE_LABELS} from '#core/format/labels.js';
import {formatRate, formatTrend, getDisplayedSign} from '#core/format/numbers.js';
import {buildRateHistory} from '#core/heroDetail/rateHistory.js';

function describeChange({change, firstPoint}) {
    if (change === null) {
        return 'Only one day of data so far';
    }

    return `${getDisplayedSign(change, 1) === 0 ? 'Unchanged' : formatTrend(change)} since ${formatCalendarDate(firstPoint.dataDate)}`;
}

export const RateHistoryCard = memo(function RateHistoryCard({hero, trends}) {
    const [rateKey, setRateKey] = useState('winRate');
    const history = buildRateHistory(trends, hero.id, rateKey);
    const label = `${RATE_LABELS[rateKey]} rate`;

    if (!trends.heroIds.includes(hero.id)) {
        return <MessageCard icon={ChartLine} message={`No rates for ${hero.name} in this rank and region yet. Try another on the Meta tab.`} />;
    }

    return (
        <Card style={styles.card}>
            <SegmentedControl label="Rate" onChange={setRateKey} options={RATE_OPTIONS} value={rateKey} />
            {history === null ? (
                <Text color="textSecondary" style={styles.emptyMessage} variant="detail">
                    {label} isn’t known for {hero.name} yet.
                </Text>
            ) : (
                <>
                    <View style={styles.summary}>
                        <Text variant="headline">{formatRate(history.lastPoint.rate)}</Text>
                        <Text color={rateKey === 'winRate' ? getScoreColor(history.change, 1) : 'textSecondary'} style={styles.change} variant="detail">
                            {describeChange(history)}
                        </Text>
                    </View>
                    <RateChart history={history} label={label} />
                </>
            )}
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {gap: SPACING.sm},
    summary: {alignItems: 'baseline', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap'},
    change: {flexShrink: 1},
    emptyMessage: {paddingVertical: SPACING.xl, textAlign: 'center'},
});
