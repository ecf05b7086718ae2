import {useCallback, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {Divider} from '#app/components/layout/Divider.js';
import {useFilteredList} from '#app/hooks/useFilteredList.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {createRateScale} from '#core/meta/metaRows.js';
import {MetaColumnHeader} from './MetaColumnHeader.js';
import {MetaRow} from './MetaRow.js';

const VISIBLE_ROW_COUNT = 10;

export function MetaTable({rows, stats, filters, emptyState, onOpenHero, onRefresh}) {
    const {sortKey} = filters;
    const isCompact = useIsCompact();
    const listProps = useFilteredList(rows, JSON.stringify(filters), VISIBLE_ROW_COUNT);
    const scaleRate = useMemo(() => createRateScale(stats ?? [], sortKey), [sortKey, stats]);
    const renderRow = useCallback(
        ({item, index}) => <MetaRow isCompact={isCompact} onPress={onOpenHero} position={index + 1} row={item} scaleRate={scaleRate} sortKey={sortKey} />,
        [isCompact, onOpenHero, scaleRate, sortKey],
    );

    return (
        <>
            {rows.length > 0 && <MetaColumnHeader isCompact={isCompact} sortKey={sortKey} />}
            <FlatList
                contentContainerStyle={styles.content}
                initialNumToRender={VISIBLE_ROW_COUNT}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={emptyState}
                refreshControl={<FeedRefreshControl onRefresh={onRefresh} />}
                renderItem={renderRow}
                strictMode
                testID="meta-list"
                windowSize={3}
                {...listProps}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
});
