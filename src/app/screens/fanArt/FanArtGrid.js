import Palette from 'lucide-react-native/icons/palette';
import {useCallback} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {findRelatedHero, sortFanArt} from '#core/news/newsLists.js';
import {FanArtTile} from './FanArtTile.js';
import {COLUMN_COUNT, GRID_GAP} from './gridLayout.js';

export function FanArtGrid({feed, onOpenPiece}) {
    const {pieces, roster} = feed.bodies;
    const renderTile = useCallback(
        ({item}) => <FanArtTile hero={findRelatedHero(roster, item.heroId)} onPress={onOpenPiece} piece={item} />,
        [onOpenPiece, roster],
    );
    const emptyState = (
        <EmptyFeed feed={feed} icon={Palette} message="Our favourite pieces from the community appear here once they’re published." title="No fan art yet" />
    );

    return (
        <FlatList
            columnWrapperStyle={styles.row}
            contentContainerStyle={styles.content}
            data={sortFanArt(pieces)}
            initialNumToRender={4}
            ListEmptyComponent={emptyState}
            maxToRenderPerBatch={4}
            numColumns={COLUMN_COUNT}
            refreshControl={<FeedRefreshControl onRefresh={feed.refreshAll} />}
            renderItem={renderTile}
            testID="fan-art-grid"
            windowSize={5}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingTop: SPACING.xs},
    row: {gap: GRID_GAP, paddingBottom: GRID_GAP, paddingHorizontal: SCREEN_MARGIN},
});
