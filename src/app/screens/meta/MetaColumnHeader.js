import {StyleSheet, View} from 'react-native';
import {InfoButton} from '#app/components/overlays/InfoButton.js';
import {Text} from '#app/components/Text.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';
import {RATE_KEYS} from '#core/feed/enums.js';
import {RATE_LABELS} from '#core/format/labels.js';
import {getRateColumnWidth} from './RateCell.js';

const EXPLANATION =
    'Tiers grade the heroes of this rank and region from S, the strongest tenth, down to D, mostly by win rate and a little by how often they are picked and banned. ' +
    'The arrow shows how many points the win rate moved since the previous data. ' +
    'A hero with fewer than 100 matches is a low sample: no tier, and last in the list.';

export function MetaColumnHeader({sortKey, isCompact}) {
    return (
        <View style={styles.header}>
            <View style={styles.heroColumn}>
                <Text color="textSecondary" variant="sectionLabel">
                    Hero
                </Text>
                <InfoButton explanation={EXPLANATION} title="How tiers work" />
            </View>
            {RATE_KEYS.map((rateKey) => (
                <Text
                    color={rateKey === sortKey ? 'accent' : 'textSecondary'}
                    key={rateKey}
                    maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
                    style={[styles.rateColumn, {width: getRateColumnWidth(isCompact)}]}
                    variant="sectionLabel">
                    {RATE_LABELS[rateKey]}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', flexDirection: 'row', paddingBottom: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, zIndex: 1},
    heroColumn: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.sm},
    rateColumn: {textAlign: 'right'},
});
