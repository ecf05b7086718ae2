import {StyleSheet, View} from 'react-native';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {Card} from './Card.js';
import {Skeleton} from './Skeleton.js';
import {SkeletonBlock} from './SkeletonBlock.js';
import {SkeletonRowContent} from './SkeletonRowContent.js';

/** The loading placeholder for full-width controls of `controlHeights`, above cards that each have a picture of `imageSize` and two lines. */
export function CardListSkeleton({controlHeights, cardCount, cardPadding, imageSize}) {
    return (
        <Skeleton style={styles.skeleton}>
            {controlHeights.map((height, controlIndex) => (
                <SkeletonBlock height={height} key={controlIndex} radius={RADIUS.card} />
            ))}
            <View style={styles.label}>
                <SkeletonBlock height={10} width={72} />
            </View>
            {Array.from({length: cardCount}, (_, cardIndex) => (
                <Card key={cardIndex} style={[styles.card, {padding: cardPadding}]}>
                    <SkeletonRowContent captionWidth="60%" imageSize={imageSize} titleWidth="35%" />
                </Card>
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    label: {marginTop: SPACING.sm},
    card: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
});
