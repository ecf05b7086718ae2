import Package from 'lucide-react-native/icons/package';
import {StyleSheet, View} from 'react-native';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {Caption} from '../Caption.js';

/** A word of this length does not fit in one of six columns. */
const LONG_WORD_PATTERN = /\S{9}/;

/** The six items in one row or, when their names need wider columns, in two. A null item is unknown. */
export function BuildItems({items}) {
    const names = items.map((item) => item?.name ?? 'Unknown item');
    const hasTwoRows = useIsCompact() || names.some((name) => LONG_WORD_PATTERN.test(name));

    // In one row, a name breaks after its first word, so that it cannot run into the next name.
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
