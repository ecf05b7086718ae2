import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_FONT_SCALE} from '#app/theme/typography.js';
import {Card} from '../layout/Card.js';

/** Above the mean character width of the cell font, so that a word with wide letters still fits on one line. */
const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = {left: SPACING.md, right: SPACING.xs};

/** A table that fills the width of the body, and scrolls sideways when its columns do not fit. */
export function TableBlock({block, renderBlocks}) {
    const {colors} = useTheme();
    const characterWidth = CHARACTER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const columnStyles = block.columns.map(({minLength, maxLength}) => ({
        flexGrow: maxLength - minLength + 1,
        width: minLength * characterWidth + CELL_PADDING.left + CELL_PADDING.right,
    }));

    return (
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
    );
}

const styles = StyleSheet.create({
    fill: {flexGrow: 1},
    row: {flexDirection: 'row'},
    dividedRow: {borderTopWidth: 1},
    cell: {gap: SPACING.xs, paddingLeft: CELL_PADDING.left, paddingRight: CELL_PADDING.right, paddingVertical: SPACING.sm},
});
