import {StyleSheet, View} from 'react-native';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonRowContent} from '#app/components/layout/SkeletonRowContent.js';
import {SPACING} from '#app/theme/metrics.js';

/** The loading placeholder for a card of three rows. With `imageSize`, each row starts with an image. */
export function RowCardSkeleton({imageSize}) {
    return (
        <Skeleton>
            <ListCard>
                {['70%', '50%', '60%'].map((titleWidth) => (
                    <View key={titleWidth} style={styles.row}>
                        <SkeletonRowContent captionWidth="35%" imageSize={imageSize} titleWidth={titleWidth} />
                    </View>
                ))}
            </ListCard>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
});
