import {StyleSheet, View} from 'react-native';
import {RADIUS, ROW_HEIGHT, ROW_PORTRAIT_SIZE, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {Skeleton} from './Skeleton.js';
import {SkeletonBlock} from './SkeletonBlock.js';

/** The loading placeholder for a list of hero rows. */
export function ListSkeleton({rowCount = 10}) {
    return (
        <Skeleton>
            {Array.from({length: rowCount}, (_, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    <SkeletonBlock height={ROW_PORTRAIT_SIZE} radius={RADIUS.control} width={ROW_PORTRAIT_SIZE} />
                    <View style={styles.text}>
                        <SkeletonBlock height={14} width="60%" />
                        <SkeletonBlock height={10} width="35%" />
                    </View>
                    <SkeletonBlock height={18} width="30%" />
                </View>
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, height: ROW_HEIGHT, paddingHorizontal: SCREEN_MARGIN},
    text: {flex: 1, gap: SPACING.sm},
});
