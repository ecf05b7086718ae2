import {useCallback, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {Divider} from '#app/components/layout/Divider.js';
import {listPosts} from '#core/news/newsLists.js';
import {FeaturedPost} from './FeaturedPost.js';
import {NewsRow} from './NewsRow.js';

export function NewsList({posts, category, emptyState, onOpenPost, onRefresh}) {
    const visiblePosts = useMemo(() => listPosts(posts, category), [category, posts]);
    const renderPost = useCallback(
        ({item, index}) => (
            <>
                {index > 1 && <Divider />}
                {index === 0 ? <FeaturedPost onPress={onOpenPost} post={item} /> : <NewsRow onPress={onOpenPost} post={item} />}
            </>
        ),
        [onOpenPost],
    );

    // The key remounts the list when the category changes, which returns to the top and renders only one screen of posts.
    return (
        <FlatList
            contentContainerStyle={styles.content}
            data={visiblePosts}
            initialNumToRender={6}
            key={category}
            ListEmptyComponent={emptyState}
            refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
            renderItem={renderPost}
            testID="news-list"
            windowSize={7}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
});
