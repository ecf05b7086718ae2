import {useCallback, useEffect, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Divider} from '#app/components/layout/Divider.js';
import {useFilteredList} from '#app/hooks/useFilteredList.js';
import {ADD_BUTTON_CLEARANCE} from './AddMatchButton.js';
import {DeleteMatchesDialog} from './DeleteMatchesDialog.js';
import {MatchLogRow} from './MatchLogRow.js';
import {RowMenu} from './RowMenu.js';

const VISIBLE_ROW_COUNT = 10;

/**
 * A list of swipeable rows, of which at most one is open. `createRow` converts one of `items` to a RowModel when it is rendered.
 * `onPressRow` and `onEditRow` receive that RowModel, and must be stable for the rows to stay memoized. A new `listKey` means that all items were replaced.
 */
export function MatchLogList({items, listKey, createRow, heroesById, header, onPressRow, onEditRow}) {
    const {ref, data} = useFilteredList(items, listKey, VISIBLE_ROW_COUNT);
    const [openRowId, setOpenRowId] = useState(null);
    const [draggedRowId, setDraggedRowId] = useState(null);
    const [lastAction, setLastAction] = useState(null);
    // A row that is deleted during its drag never reports the end of the swipe.
    const isSwiping = draggedRowId !== null && items.some((item) => item.id === draggedRowId);

    useEffect(() => setOpenRowId(null), [listKey]);

    const startSwipe = useCallback((rowId) => {
        setDraggedRowId(rowId);
        setOpenRowId((currentRowId) => (currentRowId === rowId ? rowId : null));
    }, []);

    const endSwipe = useCallback((rowId, isOpen) => {
        setDraggedRowId(null);
        setOpenRowId(isOpen ? rowId : null);
    }, []);

    const runAction = useCallback(
        (name, row) => {
            setOpenRowId(null);
            setLastAction({name, row});

            if (name === 'press') {
                onPressRow(row);
            } else if (name === 'edit') {
                onEditRow(row);
            }
        },
        [onEditRow, onPressRow],
    );

    const renderRow = useCallback(
        ({item}) => (
            <MatchLogRow
                createRow={createRow}
                heroesById={heroesById}
                isOpen={item.id === openRowId}
                item={item}
                onAction={runAction}
                onSwipeEnd={endSwipe}
                onSwipeStart={startSwipe}
            />
        ),
        [createRow, endSwipe, heroesById, openRowId, runAction, startSwipe],
    );

    return (
        <>
            <FlatList
                contentContainerStyle={styles.content}
                data={data}
                initialNumToRender={VISIBLE_ROW_COUNT}
                ItemSeparatorComponent={Divider}
                ListHeaderComponent={header}
                onScrollBeginDrag={() => setOpenRowId(null)}
                ref={ref}
                renderItem={renderRow}
                scrollEnabled={!isSwiping}
                strictMode
                testID="match-log-list"
                windowSize={5}
            />
            {lastAction?.name === 'menu' && <RowMenu onAction={runAction} onClose={() => setLastAction(null)} row={lastAction.row} />}
            {lastAction?.name === 'delete' && <DeleteMatchesDialog onClose={() => setLastAction(null)} row={lastAction.row} />}
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
