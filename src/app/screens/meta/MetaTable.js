import {useCallback, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {Divider} from '#app/components/layout/Divider.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {createRateScale} from '#core/meta/metaRows.js';
import {MetaColumnHeader} from './MetaColumnHeader.js';
import {MetaRow} from './MetaRow.js';

function getRowKey(row) {
    return row.hero.id;
}

export function MetaTable({rows, stats, filters, emptyState, onOpenHero, onRefresh}) {
    const {sortKey} = filters;
    const isCompact = useIsCompact();
    const scaleRate = useMemo(() => createRateScale(stats ?? [], sortKey), [sortKey, stats]);
    const renderRow = useCallback(
        ({item, index}) => <MetaRow isCompact={isCompact} onPress={onOpenHero} position={index + 1} row={item} scaleRate={scaleRate} sortKey={sortKey} />,
        [isCompact, onOpenHero, scaleRate, sortKey],
    );

    // The key remounts the list when a filter changes, which returns to the top and renders only one screen of rows.
    return (
        <>
            {rows.length > 0 && <MetaColumnHeader isCompact={isCompact} sortKey={sortKey} />}
            <FlatList
                contentContainerStyle={styles.content}
                data={rows}
                initialNumToRender={10}
                ItemSeparatorComponent={Divider}
                key={JSON.stringify(filters)}
                keyExtractor={getRowKey}
                ListEmptyComponent={emptyState}
                refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
                renderItem={renderRow}
                testID="meta-list"
                windowSize={5}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
});
