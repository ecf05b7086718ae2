import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {TierBadge} from '#app/components/heroes/TierBadge.js';
import {Text} from '#app/components/Text.js';
import {COMPACT_ROW_PORTRAIT_SIZE, ROW_HEIGHT, ROW_PORTRAIT_SIZE, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {getScoreColor, getWinRateColor} from '#app/theme/valueColors.js';
import {RATE_KEYS} from '#core/feed/enums.js';
import {RATE_LABELS} from '#core/format/labels.js';
import {formatRate, formatScore, formatTrend, getDisplayedSign} from '#core/format/numbers.js';
import {RateCell} from './RateCell.js';

function describeRow({hero, stat, tier, isLowSample, winRateChange}) {
    const parts = [
        hero.name,
        ...hero.roles,
        tier && `tier ${tier}`,
        isLowSample && 'low sample',
        ...RATE_KEYS.map((rateKey) => `${RATE_LABELS[rateKey]} rate ${stat[rateKey] === null ? 'unknown' : formatRate(stat[rateKey])}`),
        winRateChange !== null && `win rate change ${formatScore(winRateChange, 1)}`,
    ];

    return parts.filter(Boolean).join(', ');
}

/** `scaleRate` maps the sorted rate to the fill of its bar. `isCompact` drops the position number to leave room for the name. */
export const MetaRow = memo(function MetaRow({row, position, sortKey, scaleRate, isCompact, onPress}) {
    const {hero, stat, tier, isLowSample, winRateChange} = row;
    const sortedRateColor = sortKey === 'winRate' ? getWinRateColor(stat.winRate) : 'accent';

    return (
        <Touchable aria-label={describeRow(row)} onPress={() => onPress(hero.id)} style={styles.row} testID={`meta-row-${hero.id}`}>
            {!isCompact && (
                <Text allowFontScaling={false} color="textSecondary" style={styles.position} variant="numberSmall">
                    {position}
                </Text>
            )}
            <HeroPortrait hero={hero} size={isCompact ? COMPACT_ROW_PORTRAIT_SIZE : ROW_PORTRAIT_SIZE} />
            <View style={styles.identity}>
                <Text style={tier ? styles.name : styles.nameWithoutTier} variant={isCompact ? 'detailEmphasis' : 'emphasis'}>
                    {hero.name}
                </Text>
                {tier && <TierBadge tier={tier} />}
                <View style={styles.detailLine}>
                    <Text color="textSecondary" variant="caption">
                        {hero.roles[0]}
                    </Text>
                    {isLowSample && <Badge color="accent" isTinted label="low sample" style={styles.tag} />}
                    {!isLowSample && getDisplayedSign(winRateChange, 1) !== 0 && (
                        <Text color={getScoreColor(winRateChange, 1)} variant="caption">
                            {formatTrend(winRateChange)}
                        </Text>
                    )}
                </View>
            </View>
            {RATE_KEYS.map((rateKey) => {
                const isHighlighted = rateKey === sortKey && stat[rateKey] !== null && !isLowSample;

                return (
                    <RateCell
                        color={isHighlighted ? sortedRateColor : 'textSecondary'}
                        isCompact={isCompact}
                        key={rateKey}
                        meterFraction={isHighlighted ? scaleRate(stat[rateKey]) : null}
                        rate={stat[rateKey]}
                    />
                );
            })}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', minHeight: ROW_HEIGHT, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs},
    position: {width: 24},
    identity: {alignItems: 'center', columnGap: SPACING.xs, flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginLeft: SPACING.sm},
    name: {flexShrink: 1},
    nameWithoutTier: {width: '100%'},
    // The basis is too wide to fit after the name, but fits after a tier badge that a long name has wrapped.
    detailLine: {alignItems: 'center', columnGap: SPACING.xs, flexBasis: '75%', flexDirection: 'row', flexGrow: 1, flexWrap: 'wrap'},
    tag: {paddingHorizontal: SPACING.xs, paddingVertical: 0},
});
