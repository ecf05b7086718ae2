import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE, TEXT_STYLES} from '#app/theme/typography.js';
import {RATE_KEYS} from '#core/feed/enums.js';

/** The header's three rates, for use inside a Skeleton. It is as high as a Statistic, so the tabs do not move when the rates load. */
export function RatesPlaceholder() {
    const {fontScale} = useWindowDimensions();
    const valueHeight = TEXT_STYLES.headline.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
    const labelHeight = TEXT_STYLES.caption.lineHeight * Math.min(fontScale, MAX_COLUMN_FONT_SCALE);

    return (
        <View style={[styles.rates, {height: valueHeight + labelHeight}]}>
            {RATE_KEYS.map((rateKey) => (
                <View key={rateKey} style={styles.rate}>
                    <SkeletonBlock height={24} width={60} />
                    <SkeletonBlock height={10} width={48} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rates: {flexDirection: 'row'},
    rate: {alignItems: 'center', flex: 1, justifyContent: 'space-evenly'},
});
