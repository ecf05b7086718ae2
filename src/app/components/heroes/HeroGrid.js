import {useCallback} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {MAX_FONT_SCALE} from '#app/theme/typography.js';
import {HERO_TILE_GAP} from './HeroTile.js';

const MIN_COLUMN_COUNT = 3;
const ROW_PADDING = SCREEN_MARGIN - HERO_TILE_GAP / 2;

function getHeroId(hero) {
    return hero.id;
}

/** A virtualized grid with as many columns of at least `minTileWidth` as fit, up to `maxColumnCount`. `renderTile(hero, width)` returns a HeroTile. */
export function HeroGrid({heroes, minTileWidth, maxColumnCount, renderTile, ...listProps}) {
    const {width, fontScale} = useWindowDimensions();
    const rowWidth = width - 2 * ROW_PADDING;
    const fittingColumnCount = Math.floor(rowWidth / (minTileWidth * Math.min(fontScale, MAX_FONT_SCALE)));
    const columnCount = Math.min(Math.max(fittingColumnCount, MIN_COLUMN_COUNT), maxColumnCount);
    const tileWidth = rowWidth / columnCount;
    const renderItem = useCallback(({item}) => renderTile(item, tileWidth), [renderTile, tileWidth]);

    return (
        <FlatList
            columnWrapperStyle={styles.row}
            contentContainerStyle={styles.content}
            data={heroes}
            initialNumToRender={6}
            key={columnCount}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            keyExtractor={getHeroId}
            maxToRenderPerBatch={4}
            numColumns={columnCount}
            renderItem={renderItem}
            windowSize={5}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    row: {paddingHorizontal: ROW_PADDING},
});
