import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {SkeletonBlock} from './SkeletonBlock.js';

/** The placeholders for a title and a caption and, with `imageSize`, for an image before them. The parent is a row. */
export function SkeletonRowContent({imageSize, titleWidth, captionWidth}) {
    return (
        <>
            {imageSize !== undefined && <SkeletonBlock height={imageSize} radius={RADIUS.control} width={imageSize} />}
            <View style={styles.text}>
                <SkeletonBlock height={14} width={titleWidth} />
                <SkeletonBlock height={10} width={captionWidth} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    text: {flex: 1, gap: SPACING.sm},
});
