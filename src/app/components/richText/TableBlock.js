import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_FONT_SCALE, TEXT_STYLES} from '#app/theme/typography.js';
import {calculateSum} from '#core/collections.js';
import {Card} from '../layout/Card.js';
import {Text} from '../Text.js';

const CELL_PADDING = 6;

/** A table that fills the width of the body, and scrolls sideways when its columns do not fit. */
export function TableBlock({block, renderBlocks}) {
    const {colors} = useTheme();
    const [availableWidth, setAvailableWidth] = useState(Infinity);
    const fontSize = TEXT_STYLES.detail.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const columnStyles = block.columns.map(({minWidth, maxWidth}) => ({flexGrow: maxWidth - minWidth + 1, width: minWidth * fontSize + 2 * CELL_PADDING}));
    const isOverflowing = calculateSum(columnStyles.map(({width}) => width)) > availableWidth;

    return (
        <View onLayout={({nativeEvent}) => setAvailableWidth(nativeEvent.layout.width)} style={styles.frame}>
            <Card isPadded={false}>
                <ScrollView alwaysBounceHorizontal={false} contentContainerStyle={styles.fill} horizontal persistentScrollbar testID="rich-text-table">
                    <View role="table" style={styles.fill}>
                        {block.rows.map(({isHeader, cells}, rowIndex) => (
                            <View
                                key={rowIndex}
                                role="row"
                                style={[
                                    styles.row,
                                    rowIndex > 0 && styles.dividedRow,
                                    {borderColor: colors.border},
                                    isHeader && {backgroundColor: colors.surfaceRaised},
                                ]}>
                                {columnStyles.map((columnStyle, columnIndex) => (
                                    <View key={columnIndex} role={isHeader ? 'columnheader' : 'cell'} style={[styles.cell, columnStyle]}>
                                        {renderBlocks(cells[columnIndex] ?? [], isHeader ? 'detailEmphasis' : 'detail')}
                                    </View>
                                ))}
                            </View>
                        ))}
                    </View>
                </ScrollView>
            </Card>
            {isOverflowing && (
                <Text color="textSecondary" variant="caption">
                    Swipe the table to see every column
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {gap: SPACING.xs},
    fill: {flexGrow: 1},
    row: {flexDirection: 'row', paddingHorizontal: CELL_PADDING},
    dividedRow: {borderTopWidth: 1},
    cell: {gap: SPACING.xs, paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.sm},
});
