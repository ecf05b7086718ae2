import {StyleSheet, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Text} from '../Text.js';

export function ListBlock({block, renderBlocks, textVariant}) {
    return (
        <View role="list" style={styles.list}>
            {block.items.map((item, itemIndex) => (
                <View key={itemIndex} role="listitem" style={styles.item}>
                    <Text color="accent" style={styles.marker} variant={textVariant}>
                        {item.marker}
                    </Text>
                    <View style={styles.content}>{renderBlocks(item.blocks, textVariant)}</View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: {gap: SPACING.xs},
    item: {flexDirection: 'row', gap: SPACING.sm},
    marker: {fontVariant: 'tabular-nums', minWidth: SPACING.md, textAlign: 'center'},
    content: {flex: 1, gap: SPACING.xs},
});
