import {StyleSheet, View} from 'react-native';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {RichText} from '#app/components/richText/RichText.js';
import {Text} from '#app/components/Text.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {formatTimestampDate} from '#core/format/dates.js';
import {parsePostBody} from '#core/news/parsePostBody.js';
import {CategoryLabel} from '../CategoryLabel.js';
import {PostCover} from '../PostCover.js';
import {CostLines} from './CostLines.js';
import {Gallery} from './Gallery.js';
import {RelatedHeroes} from './RelatedHeroes.js';
import {TipList} from './TipList.js';

export function PostContent({post, heroes, onOpenHero}) {
    return (
        <ScrollContent testID="news-detail-content">
            {post.imageUrls.length > 0 ? (
                <Gallery key={post.imageUrls.join()} paths={post.imageUrls} />
            ) : (
                <PostCover iconSize={52} post={post} style={styles.cover} />
            )}
            <View style={styles.heading}>
                <CategoryLabel category={post.category} />
                <Text role="heading" variant="headline">
                    {post.title}
                </Text>
                <Text color="textSecondary" variant="detail">
                    {formatTimestampDate(post.publishedAt)}
                </Text>
            </View>
            {post.costs.length > 0 && <CostLines costs={post.costs} />}
            <RichText blocks={parsePostBody(post)} />
            {post.tips.length > 0 && <TipList tips={post.tips} />}
            {heroes.length > 0 && <RelatedHeroes heroes={heroes} onOpenHero={onOpenHero} />}
        </ScrollContent>
    );
}

const styles = StyleSheet.create({
    cover: {borderRadius: RADIUS.card, height: 120},
    heading: {gap: SPACING.xs},
});
