import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '#app/components/controls/IconButton.js';
import {Touchable} from '#app/components/controls/Touchable.js';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {ROW_ACTIONS} from './rowActions.js';
import {RowContent} from './RowContent.js';
import {SwipeableRow} from './SwipeableRow.js';

const ACCESSIBILITY_ACTIONS = ROW_ACTIONS.map(({name, label}) => ({name, label}));

/** Shows `createRow(item, heroesById)`. `onAction` receives `press`, `menu` or a name from ROW_ACTIONS, and the RowModel. */
export const MatchLogRow = memo(function MatchLogRow({item, createRow, heroesById, isOpen, onAction, onSwipeStart, onSwipeEnd}) {
    const row = createRow(item, heroesById);
    const runAction = (actionName) => onAction(actionName, row);

    return (
        <SwipeableRow actions={ROW_ACTIONS} isOpen={isOpen} onAction={runAction} onSwipeEnd={onSwipeEnd} onSwipeStart={onSwipeStart} rowId={item.id}>
            <View style={styles.row}>
                <Touchable
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    aria-label={row.description}
                    onAccessibilityAction={({nativeEvent}) => runAction(nativeEvent.actionName)}
                    onPress={() => runAction('press')}
                    style={styles.content}
                    testID={row.testID}>
                    <RowContent row={row} />
                </Touchable>
                <IconButton color="textSecondary" icon={EllipsisVertical} label={`Options for ${row.hero.name}`} onPress={() => runAction('menu')} size={18} />
            </View>
        </SwipeableRow>
    );
});

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row'},
    content: {flex: 1, paddingLeft: SCREEN_MARGIN},
});
