import {StyleSheet, View} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {RATE_KEYS} from '#core/feed/enums.js';
import {PORTRAIT_SIZE} from './header/HeroHeader.js';

export function HeroDetailSkeleton() {
    return (
        <Skeleton style={styles.skeleton}>
            <View style={styles.identity}>
                <SkeletonBlock height={PORTRAIT_SIZE} radius={RADIUS.sheet} width={PORTRAIT_SIZE} />
                <View style={styles.text}>
                    <SkeletonBlock height={30} width="60%" />
                    <SkeletonBlock height={18} width="80%" />
                    <SkeletonBlock height={12} width="50%" />
                </View>
            </View>
            <View style={styles.rates}>
                {RATE_KEYS.map((rateKey) => (
                    <SkeletonBlock height={44} key={rateKey} width={64} />
                ))}
            </View>
            <SkeletonBlock height={24} />
            <SkeletonBlock height={250} radius={RADIUS.card} />
            <SkeletonBlock height={250} radius={RADIUS.card} />
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN},
    identity: {alignItems: 'center', flexDirection: 'row', gap: SPACING.lg},
    text: {flex: 1, gap: SPACING.sm},
    rates: {flexDirection: 'row', justifyContent: 'space-around'},
});
