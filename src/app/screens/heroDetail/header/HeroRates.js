import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Caption} from '#app/components/Caption.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {InfoButton} from '#app/components/overlays/InfoButton.js';
import {Statistic} from '#app/components/Statistic.js';
import {SPACING} from '#app/theme/metrics.js';
import {getWinRateColor} from '#app/theme/valueColors.js';
import {RATE_KEYS} from '#core/feed/enums.js';
import {RATE_LABELS} from '#core/format/labels.js';
import {formatRate} from '#core/format/numbers.js';
import {RatesPlaceholder} from '../skeletons/RatesPlaceholder.js';

const EXPLANATION =
    'Win rate is the share of its matches that this hero wins; pick and ban rate show how often it is chosen or blocked. ' +
    'The tier letter grades it against the other heroes, from S, the strongest tenth, down to D; with fewer than 100 matches it is a low sample and has no tier. ' +
    'Change the rank and region on the Meta tab.';

function formatCaption({metaRow, status, filterLabel}) {
    if (status === 'unavailable') {
        return `${filterLabel} isn’t downloaded yet`;
    }

    return status === 'ready' && !metaRow ? `No data for ${filterLabel} yet` : filterLabel;
}

function getRateColor(metaRow, rateKey) {
    if (!metaRow || metaRow.isLowSample) {
        return 'textSecondary';
    }

    return rateKey === 'winRate' ? getWinRateColor(metaRow.stat.winRate) : 'textPrimary';
}

/** `metaRow` is undefined for a hero without statistics. */
export function HeroRates({metaRow, status, filterLabel}) {
    return (
        <View>
            {status === 'loading' ? (
                <Skeleton>
                    <RatesPlaceholder />
                </Skeleton>
            ) : (
                <View style={styles.rates}>
                    {RATE_KEYS.map((rateKey) => (
                        <Statistic
                            color={getRateColor(metaRow, rateKey)}
                            key={rateKey}
                            label={`${RATE_LABELS[rateKey]} rate`}
                            value={formatRate(metaRow?.stat[rateKey] ?? null)}
                        />
                    ))}
                </View>
            )}
            <View style={styles.captionRow}>
                {metaRow?.isLowSample && <Badge color="accent" isTinted label="low sample" />}
                <Caption style={styles.caption}>{formatCaption({metaRow, status, filterLabel})}</Caption>
                <InfoButton explanation={EXPLANATION} title="How rates work" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rates: {flexDirection: 'row'},
    // The bottom padding keeps the info button's touch target clear of the tabs.
    captionRow: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'center', paddingBottom: 14, paddingTop: 6},
    caption: {textAlign: 'center'},
});
