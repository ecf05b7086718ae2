import Package from 'lucide-react-native/icons/package';
import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';

/** One or two words of up to eight characters, which is what fits in one of six columns. */
const SHORT_NAME_PATTERN = /^\S{1,8}( \S{1,8})?$/;

/** The six items in one row or, when their names need wider columns, in two. A null item is unknown. */
export function BuildItems({items}) {
    const names = items.map((item) => item?.name ?? 'Unknown item');
    const hasTwoRows = useIsCompact() || !names.every((name) => SHORT_NAME_PATTERN.test(name));

    // In one row, each word has its own line, so that adjacent names cannot touch.
    return (
        <View style={styles.grid}>
            {items.map((item, itemIndex) => (
                <View key={itemIndex} style={[styles.item, hasTwoRows && styles.wideItem]} testID="build-item">
                    <FeedImage path={item?.iconUrl ?? null} placeholderIcon={Package} placeholderSize={24} style={styles.icon} />
                    <Caption style={styles.name}>{hasTwoRows ? names[itemIndex] : names[itemIndex].replace(' ', '\n')}</Caption>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs, rowGap: SPACING.md},
    item: {alignItems: 'center', flexGrow: 1, gap: SPACING.xs, width: '16%'},
    wideItem: {paddingHorizontal: SPACING.xxs, width: '33%'},
    icon: {borderRadius: RADIUS.control, height: 48, width: 48},
    name: {alignSelf: 'stretch', fontSize: 11, lineHeight: 14, textAlign: 'center'},
});
