import {StyleSheet, View} from 'react-native';
import {ROW_HEIGHT, ROW_PORTRAIT_SIZE, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {Skeleton} from './Skeleton.js';
import {SkeletonBlock} from './SkeletonBlock.js';
import {SkeletonRowContent} from './SkeletonRowContent.js';

/** The loading placeholder for a list of hero rows. */
export function ListSkeleton({rowCount = 10}) {
    return (
        <Skeleton>
            {Array.from({length: rowCount}, (_, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    <SkeletonRowContent captionWidth="35%" imageSize={ROW_PORTRAIT_SIZE} titleWidth="60%" />
                    <SkeletonBlock height={18} width="30%" />
                </View>
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, height: ROW_HEIGHT, paddingHorizontal: SCREEN_MARGIN},
});
