import {useCallback} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {useFilteredList} from '#app/hooks/useFilteredList.js';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {MAX_FONT_SCALE} from '#app/theme/typography.js';
import {HERO_TILE_GAP} from './HeroTile.js';

const MIN_COLUMN_COUNT = 3;
const ROW_PADDING = SCREEN_MARGIN - HERO_TILE_GAP / 2;
const VISIBLE_ROW_COUNT = 5;

/** A virtualized grid with as many columns of at least `minTileWidth` as fit, up to `maxColumnCount`. `renderTile(hero, width)` returns a HeroTile. */
export function HeroGrid({heroes, filterKey, minTileWidth, maxColumnCount, renderTile, ...listProps}) {
    const {width, fontScale} = useWindowDimensions();
    const rowWidth = width - 2 * ROW_PADDING;
    const fittingColumnCount = Math.floor(rowWidth / (minTileWidth * Math.min(fontScale, MAX_FONT_SCALE)));
    const columnCount = Math.min(Math.max(fittingColumnCount, MIN_COLUMN_COUNT), maxColumnCount);
    const tileWidth = rowWidth / columnCount;
    const filteredListProps = useFilteredList(heroes, filterKey, VISIBLE_ROW_COUNT * columnCount);
    const renderItem = useCallback(({item}) => renderTile(item, tileWidth), [renderTile, tileWidth]);

    return (
        <FlatList
            columnWrapperStyle={styles.row}
            contentContainerStyle={styles.content}
            initialNumToRender={VISIBLE_ROW_COUNT}
            key={columnCount}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maxToRenderPerBatch={4}
            numColumns={columnCount}
            renderItem={renderItem}
            windowSize={3}
            {...filteredListProps}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    row: {paddingHorizontal: ROW_PADDING},
});
