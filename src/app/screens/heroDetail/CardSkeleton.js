import {StyleSheet} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';

export function CardSkeleton({height, cardCount = 1}) {
    return (
        <Skeleton style={styles.cards}>
            {Array.from({length: cardCount}, (_, cardIndex) => (
                <SkeletonBlock height={height} key={cardIndex} radius={RADIUS.card} />
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    cards: {gap: SPACING.lg},
});
