import {StyleSheet} from 'react-native';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {Skeleton} from './Skeleton.js';
import {SkeletonBlock} from './SkeletonBlock.js';

const LINE_WIDTHS = ['100%', '94%', '98%', '60%', '96%', '100%', '72%'];

export function ArticleSkeleton() {
    return (
        <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={12} width="40%" />
            <SkeletonBlock height={28} width="80%" />
            <SkeletonBlock height={180} radius={RADIUS.card} />
            {LINE_WIDTHS.map((width, lineIndex) => (
                <SkeletonBlock height={14} key={lineIndex} width={width} />
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    skeleton: {gap: SPACING.md, padding: SCREEN_MARGIN},
});
