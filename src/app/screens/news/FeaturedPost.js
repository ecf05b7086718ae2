import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {formatTimestampDate} from '#core/format/dates.js';
import {describePost} from '#core/news/newsLabels.js';
import {CategoryLabel} from './CategoryLabel.js';
import {CostBadge} from './CostBadge.js';
import {FEATURED_ASPECT_RATIO} from './newsMetrics.js';
import {PostCover} from './PostCover.js';

export const FeaturedPost = memo(function FeaturedPost({post, onPress}) {
    return (
        <Touchable aria-label={describePost(post)} onPress={() => onPress(post.id)} style={styles.target} testID={`news-post-${post.id}`}>
            <Card isPadded={false} testID="featured-post">
                <PostCover iconSize={64} post={post} style={styles.cover} />
                <View style={styles.text}>
                    <View style={styles.labels}>
                        <CategoryLabel category={post.category} />
                        <CostBadge costs={post.costs} />
                    </View>
                    <Text numberOfLines={3} variant="title">
                        {post.title}
                    </Text>
                    <Text color="textSecondary" variant="caption">
                        {formatTimestampDate(post.publishedAt)}
                    </Text>
                </View>
            </Card>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    target: {marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.xs},
    cover: {aspectRatio: FEATURED_ASPECT_RATIO, width: '100%'},
    text: {gap: SPACING.xxs, padding: SPACING.md},
    labels: {alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
});
