import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '#app/components/layout/Card.js';
import {Divider} from '#app/components/layout/Divider.js';
import {Statistic} from '#app/components/Statistic.js';
import {SPACING} from '#app/theme/metrics.js';
import {getWinRateColor} from '#app/theme/valueColors.js';
import {formatNumber} from '#core/format/numbers.js';
import {formatRatio, formatWinRate} from '#core/matches/matchLabels.js';
import {summarizeMatches} from '#core/matches/matchStatistics.js';
import {COUNT_FIELDS} from '#core/matches/userMatch.js';
import {RecentResults} from './RecentResults.js';

/** Summarizes `matches`, a non-empty list ordered newest first. */
export const SummaryCard = memo(function SummaryCard({matches, hasAverages = false, style}) {
    const {gameCount, winRate, kda, averages} = summarizeMatches(matches);

    return (
        <Card style={[styles.card, style]} testID="match-summary">
            <View style={styles.statistics}>
                <Statistic label={gameCount === 1 ? 'Game' : 'Games'} value={formatNumber(gameCount)} />
                <Statistic color={getWinRateColor(winRate)} label="Wins" value={formatWinRate(winRate)} />
                <Statistic label="KDA" value={formatRatio(kda)} />
            </View>
            {hasAverages && (
                <>
                    <View style={styles.statistics}>
                        {COUNT_FIELDS.map((field) => (
                            <Statistic key={field} label={`Avg ${field}`} value={formatRatio(averages[field])} />
                        ))}
                    </View>
                    <Divider />
                </>
            )}
            <RecentResults matches={matches} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {gap: SPACING.md},
    statistics: {flexDirection: 'row'},
});
