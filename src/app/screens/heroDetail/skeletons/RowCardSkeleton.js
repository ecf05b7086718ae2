import {StyleSheet, View} from 'react-native';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';

/** The loading placeholder for a card of three rows. With `imageSize`, each row starts with an image. */
export function RowCardSkeleton({imageSize}) {
    return (
        <Skeleton>
            <ListCard>
                {['70%', '50%', '60%'].map((titleWidth) => (
                    <View key={titleWidth} style={styles.row}>
                        {imageSize !== undefined && <SkeletonBlock height={imageSize} radius={RADIUS.control} width={imageSize} />}
                        <View style={styles.text}>
                            <SkeletonBlock height={14} width={titleWidth} />
                            <SkeletonBlock height={10} width="35%" />
                        </View>
                    </View>
                ))}
            </ListCard>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
    text: {flex: 1, gap: SPACING.sm},
});
