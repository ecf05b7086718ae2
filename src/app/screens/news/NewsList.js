import {useCallback, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {Divider} from '#app/components/layout/Divider.js';
import {useFilteredList} from '#app/hooks/useFilteredList.js';
import {listPosts} from '#core/news/newsLists.js';
import {FeaturedPost} from './FeaturedPost.js';
import {NewsRow} from './NewsRow.js';

const VISIBLE_POST_COUNT = 6;

export function NewsList({posts, category, emptyState, onOpenPost, onRefresh}) {
    const visiblePosts = useMemo(() => listPosts(posts, category), [category, posts]);
    const listProps = useFilteredList(visiblePosts, category, VISIBLE_POST_COUNT);
    const renderPost = useCallback(
        ({item, index}) => (
            <>
                {index > 1 && <Divider />}
                {index === 0 ? <FeaturedPost onPress={onOpenPost} post={item} /> : <NewsRow onPress={onOpenPost} post={item} />}
            </>
        ),
        [onOpenPost],
    );

    return (
        <FlatList
            contentContainerStyle={styles.content}
            initialNumToRender={VISIBLE_POST_COUNT}
            ListEmptyComponent={emptyState}
            refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
            renderItem={renderPost}
            strictMode
            testID="news-list"
            windowSize={3}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
});
