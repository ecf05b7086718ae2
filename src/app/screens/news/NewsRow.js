import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {formatTimestampDate} from '#core/format/dates.js';
import {describePost} from '#core/news/newsLabels.js';
import {CategoryLabel} from './CategoryLabel.js';
import {CostBadge} from './CostBadge.js';
import {COMPACT_THUMBNAIL_SIZE, THUMBNAIL_SIZE} from './newsMetrics.js';
import {PostCover} from './PostCover.js';

/** A post in a list, with its own side padding. `onPress` receives the post's id. */
export const NewsRow = memo(function NewsRow({post, onPress}) {
    const thumbnailSize = useIsCompact() ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;

    return (
        <Touchable aria-label={describePost(post)} onPress={() => onPress(post.id)} style={styles.row} testID={`news-post-${post.id}`}>
            <PostCover iconSize={34} post={post} style={[styles.thumbnail, thumbnailSize]} />
            <View style={styles.text}>
                <CategoryLabel category={post.category} />
                <Text numberOfLines={3} variant="emphasis">
                    {post.title}
                </Text>
                <View style={styles.footer}>
                    <Text color="textSecondary" variant="caption">
                        {formatTimestampDate(post.publishedAt)}
                    </Text>
                    <CostBadge costs={post.costs} />
                </View>
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md},
    thumbnail: {borderRadius: RADIUS.control},
    text: {flex: 1, gap: SPACING.xxs},
    footer: {alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xxs},
});
